import {
  createFakeEventSource,
  createFakeMapSource,
} from '../../../../dev/fakes/fakeSources';
import { selectFeedEvents } from '../../../../src/store/selectors/feedSelectors';
import { selectTheaters } from '../../../../src/store/selectors/theaterSelectors';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import {
  buildHazardRecord,
  buildMapFeature,
  buildNewsRecord,
  NOW,
} from '../../../builders';
import { startWithSources } from './startWithSources';

describe('evaluation time', () => {
  it('is not set by a cyber feed', async () => {
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('the-record', { records: [buildNewsRecord()] }),
    );

    await refreshAll();

    expect(getState().sources.evaluatedAt).toBeNull();
  });

  it('is not set by hazards together with a feed of old items', async () => {
    const { refreshAll, getState } = await startWithSources(
      createFakeMapSource('usgs', { hazards: [buildHazardRecord()] }),
      createFakeEventSource('dw', {
        records: [buildNewsRecord({ publishedAt: NOW - 30 * DAY_MS })],
      }),
    );

    await refreshAll();
    await refreshAll();

    expect(getState().sources.evaluatedAt).toBeNull();
  });

  it.each([
    ['advanced by a 304', true, NOW + HOUR_MS],
    ['not advanced by an empty response', false, NOW],
  ])('is %s', async (_description, isNotModified, expectedTime) => {
    const reply = { records: [buildNewsRecord()] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', reply),
    );
    await refreshAll();
    jest.setSystemTime(NOW + HOUR_MS);
    Object.assign(reply, { records: [], isNotModified });

    await refreshAll();

    expect(getState().sources.evaluatedAt).toBe(expectedTime);
  });

  it.each([
    ['ahead', NOW + 3 * DAY_MS],
    ['behind', NOW - 3 * DAY_MS],
  ])('is not moved by a clock that is three days %s', async (_, wrongTime) => {
    const records = [NOW, NOW - 3.5 * DAY_MS].map(publishedAt =>
      buildNewsRecord({ publishedAt }),
    );
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', { records }),
    );
    await refreshAll();
    jest.setSystemTime(wrongTime);

    await refreshAll();

    expect(getState().sources.evaluatedAt).toBe(NOW);
  });

  it('restarts the collection period after a gap of three days', async () => {
    const reply = { records: [buildNewsRecord()] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', reply),
    );
    await refreshAll();
    const publishedAt = NOW + 3 * DAY_MS;
    jest.setSystemTime(publishedAt);
    reply.records = [buildNewsRecord({ publishedAt })];

    await refreshAll();

    expect(getState().sources.collectionStartedAt).toBe(publishedAt);
  });
});

describe('when only a hazard source answers 8 days after the last news', () => {
  const refreshBeforeAndAfter = async () => {
    const newsReply = { records: [buildNewsRecord()], status: 200 };
    const hazardReply = { hazards: [buildHazardRecord()] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', newsReply),
      createFakeMapSource('usgs', hazardReply),
    );
    await refreshAll();
    const earlierState = getState();
    const publishedAt = NOW + 8 * DAY_MS;
    jest.setSystemTime(publishedAt);
    newsReply.status = 503;
    hazardReply.hazards = [buildHazardRecord({ id: 'recent', publishedAt })];
    await refreshAll();
    return { earlierState, laterState: getState() };
  };

  it('keeps the scores of the last news refresh', async () => {
    const { earlierState, laterState } = await refreshBeforeAndAfter();

    expect(selectTheaters(laterState)).toEqual(selectTheaters(earlierState));
  });

  it('lists only the events of the last 7 days', async () => {
    const { laterState } = await refreshBeforeAndAfter();

    expect(selectFeedEvents(laterState)).toMatchObject([{ id: 'recent' }]);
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
    createFakeMapSource('gdacs', {
      features: [buildMapFeature({ layer: 'wildfires' })],
      hazards: ['wildfires', null].map(layer => buildHazardRecord({ layer })),
    }),
  );

  await refreshAll();

  expect(getHealth().status.recordCount).toBe(2);
});
