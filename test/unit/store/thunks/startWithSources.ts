import { selectSourceHealth } from '../../../../src/store/selectors/sourceSelectors';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import type { Source } from '../../../../src/types/source.types';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

/** Starts a store over `sources`. `getHealth` describes the first of them. */
export const startWithSources = async (...sources: Source[]) => {
  const dependencies = createTestDependencies({ sources });
  const store = await startStore(dependencies);
  return {
    ...store,
    dependencies,
    refreshAll: () => store.dispatch(refreshAllSources()),
    getHealth: () => selectSourceHealth(store.getState(), sources[0].id),
  };
};
