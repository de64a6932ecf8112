import type { KeyValueStorage } from '../../types/dependencies.types';
import { alignToCodePoint } from '../../utils/text';

// Android cannot read a value above 2 MB. A UTF-16 code unit takes at most
// 3 bytes in UTF-8, so a chunk stays within 500 KB.
const MAX_CHUNK_LENGTH = Math.floor(500_000 / 3);

/** The stored bytes were read, but they are not a complete, valid value. */
export class CorruptValueError extends Error {}

const splitIntoChunks = (value: string): string[] => {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const end = alignToCodePoint(value, start + MAX_CHUNK_LENGTH);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
};

// A chunk's key is `<key>/<generation>/<index>`. The entry at `<key>` is the
// manifest, which lists the current chunk keys, one on each line.
const parseGeneration = (chunkKey: string): number =>
  Number(chunkKey.split('/')[1]);

const parseIndex = (chunkKey: string): number => Number(chunkKey.split('/')[2]);

/** Lists the stored chunks of `keys` in order, whether or not a manifest refers to them. */
const listChunkKeys = async (
  storage: KeyValueStorage,
  keys: string[],
): Promise<string[]> =>
  (await storage.getAllKeys())
    .filter(storedKey => keys.some(key => storedKey.startsWith(`${key}/`)))
    .sort(
      (a, b) =>
        parseGeneration(a) - parseGeneration(b) ||
        parseIndex(a) - parseIndex(b),
    );

export const readChunkedValue = async (
  storage: KeyValueStorage,
  key: string,
): Promise<string | null> => {
  const manifest = (await storage.getMany([key]))[key];
  if (typeof manifest !== 'string') {
    return null;
  }
  const chunkKeys = manifest.split('\n');
  const chunks = await storage.getMany(chunkKeys);
  if (chunkKeys.some(chunkKey => typeof chunks[chunkKey] !== 'string')) {
    throw new CorruptValueError(
      `The manifest of "${key}" lists a missing chunk`,
    );
  }
  return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
};

/**
 * Writes a new generation of chunks, and then switches all manifests in one
 * transaction, so an interrupted write keeps every old value.
 */
export const writeChunkedValues = async (
  storage: KeyValueStorage,
  values: Record<string, string>,
): Promise<void> => {
  const oldChunkKeys = await listChunkKeys(storage, Object.keys(values));
  const generation = Math.max(0, ...oldChunkKeys.map(parseGeneration)) + 1;
  const chunks: Record<string, string> = {};
  const manifests: Record<string, string> = {};
  for (const [key, value] of Object.entries(values)) {
    const entries = splitIntoChunks(value).map((chunk, index) => [
      `${key}/${generation}/${index}`,
      chunk,
    ]);
    Object.assign(chunks, Object.fromEntries(entries));
    manifests[key] = entries.map(([chunkKey]) => chunkKey).join('\n');
  }

  await storage.setMany(chunks);
  await storage.setMany(manifests);
  await storage.removeMany(oldChunkKeys);
};

/** Reads what is left of a corrupt value, without relying on its manifest. */
export const readRemainingChunks = async (
  storage: KeyValueStorage,
  key: string,
): Promise<string> => {
  const chunkKeys = await listChunkKeys(storage, [key]);
  const chunks = await storage.getMany(chunkKeys);
  return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
};

export const removeChunkedValue = async (
  storage: KeyValueStorage,
  key: string,
): Promise<void> =>
  storage.removeMany([key, ...(await listChunkKeys(storage, [key]))]);
