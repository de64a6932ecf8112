import { createAppStore } from '../../src/store/createAppStore';
import type { AppThunk } from '../../src/store/store.types';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { endVisit } from '../../src/store/thunks/visitThunks';
import type { Dependencies } from '../../src/types/dependencies.types';
import { HOUR_MS } from '../../src/utils/time';
import { createFictionalSources } from './fictionalSources';

const EARLIER_VISIT_AGES_HOURS = [174, 128, 86, 44];
const LAST_VISIT_AGE_HOURS = 5;

/** Runs the real store once over the scenario's storage, as an earlier launch would have. */
export const runEarlierLaunch = async (
  dependencies: Dependencies,
  thunks: AppThunk<unknown>[],
): Promise<void> => {
  const { store, rehydration, flushStorage } = createAppStore(dependencies);
  await rehydration;
  for (const thunk of thunks) {
    await store.dispatch(thunk);
  }
  await flushStorage();
};

/** Fills the storage with a week of use, so that trends and the brief have a history. */
export const simulateVisits = async (
  dependencies: Dependencies,
): Promise<void> => {
  const now = dependencies.clock.getNow();
  for (const ageHours of [...EARLIER_VISIT_AGES_HOURS, LAST_VISIT_AGE_HOURS]) {
    const until = now - ageHours * HOUR_MS;
    // Travel advice is requested twice a day, and its changes must arrive at this launch.
    const sources = createFictionalSources({ now, until }).filter(
      ({ kind }) => kind !== 'advisory' || ageHours !== LAST_VISIT_AGE_HOURS,
    );
    await runEarlierLaunch(
      {
        ...dependencies,
        clock: { getNow: () => until },
        sources,
      },
      [refreshAllSources(), endVisit()],
    );
  }
};
