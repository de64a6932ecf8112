import type { RecoverableSliceName } from '../../types/backup.types';
import type { KeyValueStorage } from '../../types/dependencies.types';
import { hasEqualFields } from '../../utils/collections';
import {
  CorruptValueError,
  readChunkedValue,
  writeChunkedValues,
} from './chunkedStorage';
import {
  isRecoverableSlice,
  listQuarantinedSlices,
  quarantineSlice,
} from './quarantine';
import { decodeSlice, encodeSlice, NewerVersionError } from './storageFormat';

export type StorageFailure = 'read' | 'newerVersion' | 'write';

type StatesBySliceName = Record<string, object>;

/** What the database knows of a slice's stored value. */
type StoredValue =
  /** It may hold the reader's records, so it must not be overwritten. */
  | { status: 'unread' }
  /** It is corrupt and disposable, or its last write failed, so it must be written. */
  | { status: 'outdated' }
  | { status: 'known'; state: object };

interface SliceDatabaseOptions {
  storage: KeyValueStorage;
  /** The slices of a group are restored together or not at all. */
  sliceGroups: string[][];
  initialStates: StatesBySliceName;
  writeDelayMs: number;
  /** Receives a group that was read after `readStates` had failed on it. */
  onLateRead(states: StatesBySliceName): void;
  onQuarantine(sliceName: RecoverableSliceName): void;
  onFailure(sliceNames: string[], failure: StorageFailure): void;
  onSuccess(sliceNames: string[]): void;
}

/** Stores slices in one database. A write is atomic, and omits any unread slice. No method rejects. */
export const createSliceDatabase = ({
  storage,
  sliceGroups,
  initialStates,
  writeDelayMs,
  onLateRead,
  onQuarantine,
  onFailure,
  onSuccess,
}: SliceDatabaseOptions) => {
  const sliceNames = sliceGroups.flat();
  const storedValues: Record<string, StoredValue> = Object.fromEntries(
    sliceNames.map(name => [name, { status: 'unread' }]),
  );
  let latestStates = initialStates;
  let writeQueue = Promise.resolve(true);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const markKnown = (names: string[], states: StatesBySliceName) =>
    names.forEach(
      name => (storedValues[name] = { status: 'known', state: states[name] }),
    );

  const markOutdated = (names: string[]) =>
    names.forEach(name => (storedValues[name] = { status: 'outdated' }));

  const pickLatestStates = (names: string[]): StatesBySliceName =>
    Object.fromEntries(names.map(name => [name, latestStates[name]]));

  const readSlice = async (name: string): Promise<[string, object]> => {
    try {
      const text = await readChunkedValue(storage, name);
      return [name, decodeSlice(name, text, initialStates[name])];
    } catch (error) {
      if (!(error instanceof CorruptValueError && isRecoverableSlice(name))) {
        throw error;
      }
      await quarantineSlice(storage, name);
      return [name, initialStates[name]];
    }
  };

  const readGroup = async (
    names: string[],
    onRead?: typeof onLateRead,
  ): Promise<void> => {
    try {
      const entries = await Promise.all(names.map(readSlice));
      const quarantinedNames = await listQuarantinedSlices(storage, names);
      latestStates = { ...latestStates, ...Object.fromEntries(entries) };
      markKnown(names, latestStates);
      onRead?.(pickLatestStates(names));
      quarantinedNames.forEach(onQuarantine);
      onSuccess(names);
    } catch (error) {
      if (error instanceof CorruptValueError) {
        markOutdated(names);
      } else {
        onFailure(
          names,
          error instanceof NewerVersionError ? 'newerVersion' : 'read',
        );
      }
    }
  };

  const readUnreadGroups = (onRead?: typeof onLateRead) =>
    Promise.all(
      sliceGroups
        .filter(([name]) => storedValues[name].status === 'unread')
        .map(names => readGroup(names, onRead)),
    );

  /** Runs `write`, which stores `states` for the slices in `names`. Resolves to false if it fails. */
  const runWrite = async (
    names: string[],
    states: StatesBySliceName,
    write: () => Promise<void>,
  ): Promise<boolean> => {
    try {
      await write();
    } catch {
      markOutdated(names);
      onFailure(names, 'write');
      return false;
    }
    markKnown(names, states);
    onSuccess(names);
    return true;
  };

  const needsWrite = (name: string): boolean => {
    const storedValue = storedValues[name];
    return storedValue.status === 'known'
      ? !hasEqualFields(latestStates[name], storedValue.state)
      : storedValue.status === 'outdated';
  };

  const writeChangedSlices = async (): Promise<boolean> => {
    await readUnreadGroups(onLateRead);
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

  /** Retries failed reads and writes, and writes every changed slice now. */
  const flushWrites = (): Promise<boolean> => {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    writeQueue = writeQueue.then(writeChangedSlices);
    return writeQueue;
  };

  return {
    /** Retries a failed read once. An unread slice has its initial state. */
    readStates: async (): Promise<StatesBySliceName> => {
      await readUnreadGroups();
      await readUnreadGroups();
      return pickLatestStates(sliceNames);
    },
    scheduleWrite: (states: StatesBySliceName): void => {
      latestStates = states;
      writeTimer ??= setTimeout(flushWrites, writeDelayMs);
    },
    flushWrites,
    /** Removes even unread values, which makes their slices writable. Resolves to false on failure. */
    eraseDatabase: (): Promise<boolean> => {
      // A retried read must not restore the erased records.
      markOutdated(sliceNames);
      writeQueue = writeQueue.then(removeAllKeys);
      return writeQueue;
    },
  };
};
