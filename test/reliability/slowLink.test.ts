import { BUILT_IN_SOURCES } from '../../src/config/sources';
import { selectAllSourceHealth } from '../../src/store/selectors/sourceSelectors';
import { startScheduler } from '../../src/store/thunks/startScheduler';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { createTestDependencies } from '../createTestDependencies';
import { startStore } from '../startStore';
import {
  createSourcesOnLink,
  getTransferSizesKb,
  type LinkOptions,
} from './modelledLink';

/** Runs a first launch for `durationMs`, and returns the ids of the requested sources that have not loaded. */
const findUnloadedSourceIds = async (link: LinkOptions, durationMs: number) => {
  const dependencies = createTestDependencies();
  const store = await startStore({
    ...dependencies,
    sources: createSourcesOnLink(link),
  });
  const stopScheduler = store.dispatch(startScheduler());
  await jest.advanceTimersByTimeAsync(durationMs);
  stopScheduler();
  return selectAllSourceHealth(store.getState())
    .filter(({ isEnabled, isOnStandby }) => isEnabled && !isOnStandby)
    .filter(({ status }) => status.lastSuccessAt === null)
    .map(({ definition }) => definition.id);
};

afterEach(() => jest.clearAllTimers());

it.each([300, 1500, 3000])(
  'loads every source within 3 minutes at 128 kbit/s and a latency of %d ms',
  async latencyMs => {
    const link = { kilobitsPerSecond: 128, latencyMs };

    expect(await findUnloadedSourceIds(link, 3 * MINUTE_MS)).toEqual([]);
  },
);

it('loads the world feeds within 10 s at 128 kbit/s', async () => {
  const link = { kilobitsPerSecond: 128, latencyMs: 1500 };

  const unloadedIds = await findUnloadedSourceIds(link, 10 * SECOND_MS);

  expect(
    ['dw', 'france24', 'cna', 'npr'].filter(id => unloadedIds.includes(id)),
  ).toEqual([]);
});

it('loads all other sources but GDELT within 10 s when the first three never respond', async () => {
  const unresponsiveSourceIds = ['dw', 'france24', 'cna'];
  const link = {
    kilobitsPerSecond: 10_000,
    latencyMs: 300,
    unresponsiveSourceIds,
  };

  expect(await findUnloadedSourceIds(link, 10 * SECOND_MS)).toEqual([
    ...unresponsiveSourceIds,
    'gdelt',
  ]);
});

it('transfers under 10 MB in a day of background refreshes', () => {
  const dailySizesKb = BUILT_IN_SOURCES.filter(
    source => source.isEnabledByDefault,
  ).flatMap(({ id, backgroundIntervalMs }) =>
    getTransferSizesKb(id).map(
      sizeKb => (sizeKb * DAY_MS) / (backgroundIntervalMs ?? Infinity),
    ),
  );

  expect(dailySizesKb.reduce((sum, sizeKb) => sum + sizeKb)).toBeLessThan(
    10_000,
  );
});
