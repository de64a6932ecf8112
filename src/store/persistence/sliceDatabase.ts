import type { KeyValueStorage } from '../../types/dependencies.types';
import { hasEqualFields } from '../../utils/collections';
import {
  CorruptValueError,
  readChunkedValue,
  writeChunkedValues,
} from './chunkedStorage';
import { decodeSlice, encodeSlice, NewerVersionError } from './storageFormat';

export type StorageFailure = 'read' | 'newerVersion' | 'write';

type StatesBySliceName = Record<string, object>;

interface SliceDatabaseOptions {
  storage: KeyValueStorage;
  /** The slices of a group are restored together or not at all. */
  sliceGroups: string[][];
  initialStates: StatesBySliceName;
  /** True for data that can be downloaded again, whose corrupt value may be replaced. */
  isDisposable: boolean;
  writeDelayMs: number;
  onFailure(sliceNames: string[], failure: StorageFailure): void;
  onSuccess(sliceNames: string[]): void;
}

/** Stores slices in one database. A write is atomic, and omits any slice that could not be read. No method rejects. */
export const createSliceDatabase = ({
  storage,
  sliceGroups,
  initialStates,
  isDisposable,
  writeDelayMs,
  onFailure,
  onSuccess,
}: SliceDatabaseOptions) => {
  const sliceNames = sliceGroups.flat();
  // A slice without an entry must not be written. Null means that its stored value is unknown.
  const storedStates = new Map<string, object | null>();
  let latestStates = initialStates;
  let writeQueue = Promise.resolve(true);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const setStoredStates = (names: string[], states: StatesBySliceName | null) =>
    names.forEach(name => storedStates.set(name, states && states[name]));

  const readGroup = async (names: string[]): Promise<void> => {
    try {
      const texts = await Promise.all(
        names.map(name => readChunkedValue(storage, name)),
      );
      const entries = names.map((name, index) => [
        name,
        decodeSlice(name, texts[index], initialStates[name]),
      ]);
      latestStates = { ...latestStates, ...Object.fromEntries(entries) };
      setStoredStates(names, latestStates);
    } catch (error) {
      if (isDisposable && error instanceof CorruptValueError) {
        setStoredStates(names, null);
      } else {
        onFailure(
          names,
          error instanceof NewerVersionError ? 'newerVersion' : 'read',
        );
      }
    }
  };

  /** Runs `write`, which stores `states` for the slices in `names`. Resolves to false if it fails. */
  const runWrite = async (
    names: string[],
    states: StatesBySliceName,
    write: () => Promise<void>,
  ): Promise<boolean> => {
    try {
      await write();
    } catch {
      setStoredStates(names, null);
      onFailure(names, 'write');
      return false;
    }
    setStoredStates(names, states);
    onSuccess(names);
    return true;
  };

  const needsWrite = (name: string): boolean => {
    const storedState = storedStates.get(name);
    return storedState
      ? !hasEqualFields(latestStates[name], storedState)
      : storedState === null;
  };

  const writeChangedSlices = async (): Promise<boolean> => {
    const names = sliceNames.filter(needsWrite);
    const encodeStates = () =>
      Object.fromEntries(
        names.map(name => [name, encodeSlice(latestStates[name])]),
      );
    return (
      names.length === 0 ||
      runWrite(names, latestStates, () =>
        writeChunkedValues(storage, encodeStates()),
      )
    );
  };

  const removeAllKeys = (): Promise<boolean> =>
    runWrite(sliceNames, initialStates, async () =>
      storage.removeMany(await storage.getAllKeys()),
    );

  /** Writes every changed slice now, including any whose last write failed. */
  const flushWrites = (): Promise<boolean> => {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    writeQueue = writeQueue.then(writeChangedSlices);
    return writeQueue;
  };

  return {
    readStates: async (): Promise<StatesBySliceName> => {
      await Promise.all(sliceGroups.map(readGroup));
      return Object.fromEntries(
        sliceNames.map(name => [name, latestStates[name]]),
      );
    },
    scheduleWrite: (states: StatesBySliceName): void => {
      latestStates = states;
      writeTimer ??= setTimeout(flushWrites, writeDelayMs);
    },
    flushWrites,
    /** Removes even unreadable values, which makes their slices writable. Resolves to false on failure. */
    eraseDatabase: (): Promise<boolean> => {
      writeQueue = writeQueue.then(removeAllKeys);
      return writeQueue;
    },
  };
};
