import { selectSearchCandidates } from '../../../../src/store/selectors/feedSelectors';
import { filtersChanged } from '../../../../src/store/slices/feedFiltersSlice';
import {
  clockTicked,
  connectivityChanged,
} from '../../../../src/store/slices/runtimeSlice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const EVENT = buildEvent({ publishedAt: NOW - 23 * HOUR_MS });

const startStoreWithDayWindow = async () => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: [EVENT] });
  const store = await startStore(dependencies);
  store.dispatch(filtersChanged({ window: '24h' }));
  return store;
};

it('drops an event once the clock has moved it out of the window', async () => {
  const { dispatch, getState } = await startStoreWithDayWindow();

  dispatch(clockTicked(NOW + HOUR_MS + 1));

  expect(selectSearchCandidates(getState())).toEqual([]);
});

it('counts the window back from the last update while offline', async () => {
  const { dispatch, getState } = await startStoreWithDayWindow();

  dispatch(connectivityChanged(false));
  dispatch(clockTicked(NOW + 10 * DAY_MS));

  expect(selectSearchCandidates(getState())).toEqual([EVENT]);
});

it('returns the same list after a clock tick that drops no event', async () => {
  const { dispatch, getState } = await startStoreWithDayWindow();
  const events = selectSearchCandidates(getState());

  dispatch(clockTicked(NOW + MINUTE_MS));

  expect(selectSearchCandidates(getState())).toBe(events);
});
