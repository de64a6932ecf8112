import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { selectNewsProblem } from '../../../../src/store/selectors/newsStatusSelectors';
import { sourceToggled } from '../../../../src/store/slices/preferencesSlice';
import { clockTicked } from '../../../../src/store/slices/runtimeSlice';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

/** Refreshes once, with a success from `dw` and an error from `npr`. */
const startRefreshedStore = async () => {
  const sources = [
    createFakeEventSource('dw', { records: [buildNewsRecord()] }),
    createFakeEventSource('npr', { status: 503 }),
  ];
  const store = await startStore(createTestDependencies({ sources }));
  await store.dispatch(refreshAllSources());
  return store;
};

it('reports no problem while one news source is current', async () => {
  const { getState } = await startRefreshedStore();

  expect(selectNewsProblem(getState())).toBeNull();
});

it('reports stale news when the last current source has aged', async () => {
  const { dispatch, getState } = await startRefreshedStore();

  dispatch(clockTicked(NOW + HOUR_MS));

  expect(selectNewsProblem(getState())).toBe('stale');
});

it('reports a failure when the only working source is switched off', async () => {
  const { dispatch, getState } = await startRefreshedStore();

  dispatch(sourceToggled('dw'));

  expect(selectNewsProblem(getState())).toBe('failed');
});
