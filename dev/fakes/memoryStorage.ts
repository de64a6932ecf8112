import type { KeyValueStorage } from '../../src/types/dependencies.types';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export const createMemoryStorage = (
  initialEntries: Record<string, string> = {},
): MemoryStorage => {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: async () => Array.from(entries.keys()),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async values =>
      Object.entries(values).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
};
