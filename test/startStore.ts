import { createAppStore } from '../src/store/createAppStore';
import type { Dependencies } from '../src/types/dependencies.types';

/** Creates a store over `dependencies` and waits for its stored state. The scheduler is not started. */
export const startStore = async (dependencies: Dependencies) => {
  const { store, rehydration, flushStorage } = createAppStore(dependencies);
  await rehydration;
  return { ...store, flushStorage };
};
