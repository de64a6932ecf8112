import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { DatabaseName, Dependencies } from '../types/dependencies.types';
import type { createIngestQueue } from './ingestQueue';
import type { createRequestRunner } from './requestRunner';
import type { rootReducer } from './rootReducer';

export type StoreDependencies = Omit<
  Dependencies,
  'links' | 'setSystemAppearance' | 'TileMap'
>;

export interface ThunkExtra
  extends
    StoreDependencies,
    ReturnType<typeof createIngestQueue>,
    ReturnType<typeof createRequestRunner> {
  /** Writes pending changes without their delay, and retries failed reads and writes. */
  flushStorage(): Promise<void>;
  /** The same for the reader's records alone. Resolves to false if the write fails. */
  flushUserStorage(): Promise<boolean>;
  /** Resolves to false if a database could not be erased. */
  eraseDatabases(names: DatabaseName[]): Promise<boolean>;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
