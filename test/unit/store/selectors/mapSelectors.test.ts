import { createSourceStatus } from '../../../../src/domain/sources/sourceStatus';
import { selectFeaturesByLayer } from '../../../../src/store/selectors/mapSelectors';
import { mapFeaturesSlice } from '../../../../src/store/slices/mapFeaturesSlice';
import { sourceToggled } from '../../../../src/store/slices/preferencesSlice';
import { clockTicked } from '../../../../src/store/slices/runtimeSlice';
import { sourcesSlice } from '../../../../src/store/slices/sourcesSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildMapFeature, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const earthquakes = [1, 30, 100].map(ageHours =>
  buildMapFeature({ observedAt: NOW - ageHours * HOUR_MS }),
);

const startMapStore = async (events: WorldEvent[] = [], statuses = {}) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: events });
  await storeSlice(dependencies.cacheStorage, mapFeaturesSlice, {
    bySourceId: { usgs: earthquakes },
  });
  await storeSlice(dependencies.cacheStorage, sourcesSlice, { statuses });
  const store = await startStore(dependencies);
  store.dispatch(clockTicked(NOW));
  return store;
};

it.each([
  ['24h', 1],
  ['72h', 2],
  ['7d', 3],
] as const)(
  'limits a live layer to the last %s',
  async (window, expectedCount) => {
    const { getState } = await startMapStore();

    expect(selectFeaturesByLayer(getState(), window).earthquakes).toHaveLength(
      expectedCount,
    );
  },
);

it('returns the same result after a clock tick that expires nothing', async () => {
  const { dispatch, getState } = await startMapStore();
  const previousResult = selectFeaturesByLayer(getState(), '24h');

  dispatch(clockTicked(NOW + HOUR_MS));

  expect(selectFeaturesByLayer(getState(), '24h')).toBe(previousResult);
});

it('drops a feature that has aged out of the window', async () => {
  const { dispatch, getState } = await startMapStore();

  dispatch(clockTicked(NOW + 24 * HOUR_MS));

  expect(selectFeaturesByLayer(getState(), '24h').earthquakes).toEqual([]);
});

it('counts the window of a stale layer back from its last success', async () => {
  const usgs = { ...createSourceStatus('usgs'), lastSuccessAt: NOW };
  const { dispatch, getState } = await startMapStore([], { usgs });

  dispatch(clockTicked(NOW + 24 * HOUR_MS));

  expect(selectFeaturesByLayer(getState(), '24h').earthquakes).toHaveLength(1);
});

it('keeps an incident that an enabled source also delivered', async () => {
  const { dispatch, getState } = await startMapStore([
    buildEvent({ sourceIds: ['dw', 'gdelt'] }),
  ]);

  dispatch(sourceToggled('dw'));

  expect(selectFeaturesByLayer(getState(), '24h').incidents).toHaveLength(1);
});

it('drops the features of a disabled source', async () => {
  const { dispatch, getState } = await startMapStore();

  dispatch(sourceToggled('usgs'));

  expect(selectFeaturesByLayer(getState(), '7d').earthquakes).toEqual([]);
});

it('maps one feature for each cyber story, from its lead report', async () => {
  const story = { layer: 'cyber', storyId: 'port-ransomware' } as const;
  const lead = buildEvent({ ...story, severity: 4 });
  const { getState } = await startMapStore([
    buildEvent(story),
    lead,
    buildEvent(),
  ]);

  expect(selectFeaturesByLayer(getState(), '24h').cyber).toMatchObject([
    { eventId: lead.id },
  ]);
});

it('drops the cyber reports of a disabled source', async () => {
  const event = buildEvent({ layer: 'cyber', sourceIds: ['the-record'] });
  const { dispatch, getState } = await startMapStore([event]);

  dispatch(sourceToggled('the-record'));

  expect(selectFeaturesByLayer(getState(), '24h').cyber).toEqual([]);
});
