import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { selectHasNewsFailed } from '../../../../src/store/selectors/newsStatusSelectors';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { toggleSource } from '../../../../src/store/thunks/toggleSource';
import { buildNewsRecord } from '../../../builders';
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

it('reports no failure while one news source is current', async () => {
  const { getState } = await startRefreshedStore();

  expect(selectHasNewsFailed(getState())).toBe(false);
});

it('reports a failure when the only working source is switched off', async () => {
  const { dispatch, getState } = await startRefreshedStore();

  dispatch(toggleSource('dw'));

  expect(selectHasNewsFailed(getState())).toBe(true);
});
