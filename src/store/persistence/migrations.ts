import { MIGRATION_TO_FORMAT_2, type StoredState } from './migrateToFormat2';

/** Converts the slices that one format changed, by slice name. Every function is pure. */
type Migration = Partial<Record<string, (state: StoredState) => StoredState>>;

/** The entry at index N converts format N + 1 to format N + 2. A released entry never changes. */
const MIGRATIONS: readonly Migration[] = [MIGRATION_TO_FORMAT_2];

export const STORAGE_VERSION = MIGRATIONS.length + 1;

/** Converts `state` from format `version` to the current format. */
export const migrateState = (
  sliceName: string,
  state: StoredState,
  version: number,
): StoredState =>
  MIGRATIONS.slice(version - 1).reduce(
    (migratedState, migration) =>
      migration[sliceName]?.(migratedState) ?? migratedState,
    state,
  );
