import type { KeyValueStorage } from '../../types/dependencies.types';
import { hasEqualFields } from '../../utils/collections';
import {
  CorruptValueError,
  readChunkedValue,
  removeChunkedValue,
  writeChunkedValue,
} from './chunkedStorage';
import { decodeSlice, encodeSlice, NewerVersionError } from './storageFormat';

export type StorageFailure = 'read' | 'newerVersion' | 'write';

interface SliceStorageOptions<State> {
  key: string;
  database: KeyValueStorage;
  initialState: State;
  /** True for data that can be downloaded again, whose corrupt value may be replaced. */
  isDisposable: boolean;
  onFailure(failure: StorageFailure): void;
  onRecovery(): void;
}

/** Stores one slice. Writes are sequential, and none happens unless the read succeeded. No method rejects. */
export const createSliceStorage = <State extends object>({
  key,
  database,
  initialState,
  isDisposable,
  onFailure,
  onRecovery,
}: SliceStorageOptions<State>) => {
  let isWritable = false;
  let latestState = initialState;
  // Null when a failed write has left the stored value unknown.
  let storedState: State | null = initialState;
  let writeQueue = Promise.resolve();

  const enqueueWrite = (write: () => Promise<void>): Promise<void> => {
    writeQueue = writeQueue.then(write).catch(() => {
      storedState = null;
      onFailure('write');
    });
    return writeQueue;
  };

  const writeLatestState = async (): Promise<void> => {
    const state = latestState;
    if (!isWritable || (storedState && hasEqualFields(state, storedState))) {
      return;
    }
    await writeChunkedValue(database, key, encodeSlice(state));
    if (storedState === null) {
      onRecovery();
    }
    storedState = state;
  };

  return {
    readState: async (): Promise<State> => {
      try {
        const text = await readChunkedValue(database, key);
        latestState =
          text === null ? initialState : decodeSlice(text, initialState);
        storedState = latestState;
        isWritable = true;
      } catch (error) {
        isWritable = isDisposable && error instanceof CorruptValueError;
        if (!isWritable) {
          onFailure(
            error instanceof NewerVersionError ? 'newerVersion' : 'read',
          );
        }
      }
      return latestState;
    },
    writeState: (state: State): Promise<void> => {
      latestState = state;
      return enqueueWrite(writeLatestState);
    },
    retryWrite: (): Promise<void> => enqueueWrite(writeLatestState),
    eraseState: (): Promise<void> =>
      enqueueWrite(async () => {
        // The reader has asked for deletion, so even an unreadable value may be replaced.
        isWritable = true;
        await removeChunkedValue(database, key);
        storedState = initialState;
        onRecovery();
      }),
  };
};
