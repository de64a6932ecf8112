import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../store.types';

/**
 * Caches the last result only. The default cache holds a result for every
 * primitive input, so it would grow with each clock tick and each keystroke.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
