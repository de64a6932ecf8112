import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Dependencies } from '../types/dependencies.types';
import type { DatabaseName } from './persistence/createPersistence';
import type { createRequestRunner } from './requestRunner';
import type { createRootReducer } from './rootReducer';

export type StoreDependencies = Omit<
  Dependencies,
  'links' | 'deviceLocale' | 'TileMap'
>;

export interface ThunkExtra
  extends StoreDependencies, ReturnType<typeof createRequestRunner> {
  /** Writes pending changes without their throttle, and retries failed writes. */
  flushStorage(): Promise<void>;
  /** Resolves to the names of the slices that the database holds. */
  eraseDatabase(databaseName: DatabaseName): Promise<string[]>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
