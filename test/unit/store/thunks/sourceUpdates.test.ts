import {
  createFakeEventSource,
  createFakeMapSource,
} from '../../../../dev/fakes/fakeSources';
import { selectTheaters } from '../../../../src/store/selectors/theaterSelectors';
import { DAY_MS } from '../../../../src/utils/time';
import {
  buildHazardRecord,
  buildMapFeature,
  buildNewsRecord,
  NOW,
} from '../../../builders';
import { startWithSources } from './startWithSources';

describe('when only a hazard source responds 8 days after the last news', () => {
  const refreshBeforeAndAfter = async () => {
    const newsResponse = { records: [buildNewsRecord()], status: 200 };
    const hazardResponse = { hazards: [buildHazardRecord()] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', newsResponse),
      createFakeMapSource('usgs', hazardResponse),
    );
    await refreshAll();
    const earlierState = getState();
    const publishedAt = NOW + 8 * DAY_MS;
    jest.setSystemTime(publishedAt);
    newsResponse.status = 503;
    hazardResponse.hazards = [buildHazardRecord({ id: 'recent', publishedAt })];
    await refreshAll();
    return { earlierState, laterState: getState() };
  };

  it('keeps the scores of the last news refresh', async () => {
    const { earlierState, laterState } = await refreshBeforeAndAfter();

    expect(selectTheaters(laterState)).toEqual(selectTheaters(earlierState));
  });

  it('stores the new hazard', async () => {
    const { laterState } = await refreshBeforeAndAfter();

    expect(laterState.events.items[0].id).toBe('recent');
  });
});

it('prunes no event when the clock is 30 days ahead', async () => {
  const { refreshAll, getState } = await startWithSources(
    createFakeEventSource('dw', { records: [buildNewsRecord()] }),
  );
  await refreshAll();
  jest.setSystemTime(NOW + 30 * DAY_MS);

  await refreshAll();

  expect(getState().events.items).toHaveLength(1);
});

it('counts a hazard as one record, with or without a map feature', async () => {
  const { refreshAll, getHealth } = await startWithSources(
    createFakeMapSource('usgs', {
      features: [buildMapFeature({ layer: 'earthquakes' })],
      hazards: ['earthquakes', null].map(layer => buildHazardRecord({ layer })),
    }),
  );

  await refreshAll();

  expect(getHealth().status.recordCount).toBe(2);
});

it('links the marker of a renumbered earthquake to its stored event', async () => {
  const response = {
    hazards: [buildHazardRecord({ id: 'usgs:at1' })],
    features: [],
  };
  const { refreshAll, getState } = await startWithSources(
    createFakeMapSource('usgs', response),
  );
  await refreshAll();
  response.hazards = [
    buildHazardRecord({ id: 'usgs:us1', aliasIds: ['usgs:at1'] }),
  ];
  response.features = [buildMapFeature({ eventId: 'usgs:us1' })];

  await refreshAll();

  expect(getState().mapFeatures.bySourceId.usgs).toMatchObject([
    { eventId: 'usgs:at1' },
  ]);
});
