import { createFakeMarketSource } from '../../../../dev/fakes/fakeSources';
import { getInstrument } from '../../../../src/domain/markets/instrumentLists';
import { selectHistoryStatus } from '../../../../src/store/selectors/marketSelectors';
import { selectIsSourceStale } from '../../../../src/store/selectors/sourceSelectors';
import { sourceToggled } from '../../../../src/store/slices/preferencesSlice';
import {
  clockTicked,
  connectivityChanged,
} from '../../../../src/store/slices/runtimeSlice';
import { deleteAllData } from '../../../../src/store/thunks/deleteData';
import { fetchMonthHistory } from '../../../../src/store/thunks/fetchMonthHistory';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';
import { buildPoints } from '../../domain/markets/buildPoints';

const OIL = getInstrument('BZ=F');

const startWithYahoo = async (
  response: Parameters<typeof createFakeMarketSource>[1] = {},
) => {
  const source = createFakeMarketSource('yahoo', {
    getHistory: () => buildPoints(3),
    ...response,
  });
  const store = await startStore(createTestDependencies({ sources: [source] }));
  return {
    ...store,
    fetchHistory: jest.spyOn(source, 'fetchMonthHistory'),
    requestOil: () => store.dispatch(fetchMonthHistory(OIL)),
    getStatus: () => selectHistoryStatus(store.getState(), OIL),
  };
};

it.each([
  ['offline', connectivityChanged(false)],
  ['the source is switched off', sourceToggled('yahoo')],
])('sends no request while %s', async (_condition, action) => {
  const { dispatch, fetchHistory, requestOil } = await startWithYahoo();
  dispatch(action);

  await requestOil();

  expect(fetchHistory).not.toHaveBeenCalled();
});

it('sends one request for overlapping calls', async () => {
  const { fetchHistory, requestOil } = await startWithYahoo();

  await Promise.all([requestOil(), requestOil()]);

  expect(fetchHistory).toHaveBeenCalledTimes(1);
});

it.each([
  { status: 200, elapsedMs: 6 * HOUR_MS, expectedCount: 1 },
  { status: 200, elapsedMs: 7 * HOUR_MS, expectedCount: 2 },
  { status: 429, elapsedMs: 14 * MINUTE_MS, expectedCount: 1 },
  { status: 429, elapsedMs: 15 * MINUTE_MS, expectedCount: 2 },
  { status: 503, elapsedMs: 0, expectedCount: 2 },
])(
  'has sent $expectedCount requests if called again $elapsedMs ms after status $status',
  async ({ status, elapsedMs, expectedCount }) => {
    const { dispatch, fetchHistory, requestOil } = await startWithYahoo({
      status,
    });
    await requestOil();

    dispatch(clockTicked(NOW + elapsedMs));
    await requestOil();

    expect(fetchHistory).toHaveBeenCalledTimes(expectedCount);
  },
);

it('fails after the 10 s timeout', async () => {
  const { getStatus, requestOil } = await startWithYahoo({ delayMs: Infinity });

  requestOil();
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(getStatus()).toBe('failed');
});

it('fails for a response with fewer than two valid points', async () => {
  const { getStatus, requestOil } = await startWithYahoo({
    getHistory: () => [
      { t: NOW - HOUR_MS, v: NaN },
      { t: NOW, v: 80 },
    ],
  });

  await requestOil();

  expect(getStatus()).toBe('failed');
});

it('logs an error without marking the quotes of the source as stale', async () => {
  const { getState, requestOil } = await startWithYahoo({ status: 404 });

  await requestOil();

  expect(getState().log.entries).toMatchObject([{ scope: 'yahoo' }]);
  expect(selectIsSourceStale(getState(), 'yahoo')).toBe(false);
});

it('discards a response that arrives after all data has been deleted', async () => {
  const { dispatch, getState, requestOil } = await startWithYahoo({
    delayMs: SECOND_MS,
  });

  requestOil();
  await dispatch(deleteAllData());
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getState().quotes.monthHistories).toEqual({});
});
