import {
  RECOVERABLE_SLICE_NAMES,
  type RecoverableSliceName,
} from '../../types/backup.types';
import type { KeyValueStorage } from '../../types/dependencies.types';
import {
  readRemainingChunks,
  removeChunkedValue,
  writeChunkedValues,
} from './chunkedStorage';

const KEY_PREFIX = 'quarantine:';

export const readQuarantinedText = (
  storage: KeyValueStorage,
  sliceName: string,
) => readRemainingChunks(storage, KEY_PREFIX + sliceName);

export const removeQuarantinedText = (
  storage: KeyValueStorage,
  sliceName: string,
) => removeChunkedValue(storage, KEY_PREFIX + sliceName);

export const isRecoverableSlice = (
  sliceName: string,
): sliceName is RecoverableSliceName =>
  RECOVERABLE_SLICE_NAMES.some(name => name === sliceName);

/** Returns those of `sliceNames` that have a quarantined value. */
export const listQuarantinedSlices = async (
  storage: KeyValueStorage,
  sliceNames: string[],
): Promise<RecoverableSliceName[]> => {
  const keys = await storage.getAllKeys();
  return sliceNames
    .filter(isRecoverableSlice)
    .filter(name => keys.includes(KEY_PREFIX + name));
};

/** Moves a corrupt value to another key, so that the slice can store new records without overwriting it. */
export const quarantineSlice = async (
  storage: KeyValueStorage,
  sliceName: string,
): Promise<void> => {
  const corruptText = await readRemainingChunks(storage, sliceName);
  const earlierText = await readQuarantinedText(storage, sliceName);
  await writeChunkedValues(storage, {
    [KEY_PREFIX + sliceName]: corruptText + earlierText,
  });
  await removeChunkedValue(storage, sliceName);
};
