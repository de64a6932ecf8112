import type { Backup } from '../../types/backup.types';
import {
  readQuarantinedText,
  removeQuarantinedText,
} from '../persistence/quarantine';
import { salvageRecords } from '../persistence/salvageRecords';
import { quarantineRemoved } from '../slices/storageSlice';
import type { AppThunk } from '../store.types';

export interface QuarantinedValue {
  text: string;
  intactContents: Backup;
}

export const readQuarantine =
  (sliceName: string): AppThunk<Promise<QuarantinedValue>> =>
  async (_dispatch, _getState, { userStorage, yieldToEventLoop }) => {
    const text = await readQuarantinedText(userStorage, sliceName);
    return {
      text,
      intactContents: await salvageRecords(sliceName, text, yieldToEventLoop),
    };
  };

export const discardQuarantine =
  (sliceName: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { userStorage }) => {
    await removeQuarantinedText(userStorage, sliceName);
    dispatch(quarantineRemoved(sliceName));
  };
