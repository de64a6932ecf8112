import type { WorldEvent } from '../../../../src/types/event.types';
import {
  applyChanges,
  buildReport,
  deliverEvents,
  listStoryIndexes,
  shareStory,
} from './storyHelpers';

const buildEarthquake = (
  magnitude: number,
  hour = 0,
  overrides: Partial<WorldEvent> = {},
): WorldEvent =>
  buildReport(`M ${magnitude} earthquake, 48 km E of Hualien, Taiwan`, hour, {
    layer: 'earthquakes',
    locationPrecision: 'exact',
    severity: magnitude < 5.5 ? 1 : 3,
    lat: 24,
    lon: 122,
    ...overrides,
  });

describe('a report of an earthquake', () => {
  const earthquakes = [buildEarthquake(5.6), buildEarthquake(6.4, 1)];

  it('joins the earthquake of nearly its magnitude', () => {
    const report = buildReport('Magnitude 5.7 quake shakes Taiwan', 2);

    expect(listStoryIndexes([...earthquakes, report])).toEqual([0, 1, 0]);
  });

  it('joins the strongest earthquake if it gives no magnitude', () => {
    const report = buildReport('Quake kills nine in Taiwan', 2);

    expect(listStoryIndexes([...earthquakes, report])).toEqual([0, 1, 1]);
  });

  it('joins an earthquake that is delivered after it', () => {
    const report = buildReport('Magnitude 6.5 quake shakes Taiwan', 2);

    expect(listStoryIndexes([report, ...earthquakes])).toEqual([2, 1, 2]);
  });

  it('does not join a minor earthquake without giving its magnitude', () => {
    expect(
      shareStory(
        buildEarthquake(4.6),
        buildReport('Quake kills nine in Taiwan', 2),
      ),
    ).toBe(false);
  });
});

describe('a swarm', () => {
  it('takes a minor earthquake 110 km away', () => {
    expect(
      shareStory(buildEarthquake(5.1), buildEarthquake(4.6, 1, { lat: 25 })),
    ).toBe(true);
  });

  it('crosses the antimeridian', () => {
    expect(
      shareStory(
        buildEarthquake(5.1, 0, { lon: -179.8 }),
        buildEarthquake(4.6, 1, { lon: 179.8 }),
      ),
    ).toBe(true);
  });

  it.each([
    ['a minor earthquake 220 km away', buildEarthquake(4.6, 1, { lat: 26 })],
    ['a stronger earthquake', buildEarthquake(6.1, 1)],
    ['another kind of hazard', buildEarthquake(4.6, 1, { layer: 'wildfires' })],
  ])('does not take %s', (_description, hazard) => {
    expect(shareStory(buildEarthquake(5.1), hazard)).toBe(false);
  });

  it('does not start with a stronger earthquake', () => {
    expect(shareStory(buildEarthquake(6.1), buildEarthquake(4.6, 1))).toBe(
      false,
    );
  });

  it('loses an earthquake whose severity is revised upward', () => {
    const stored = deliverEvents([
      buildEarthquake(4.6),
      buildEarthquake(5.1, 1),
    ]);

    const [revised] = applyChanges(stored, [{ ...stored[0], severity: 3 }]);

    expect([stored[0].storyId, revised.storyId]).toEqual([
      stored[1].id,
      revised.id,
    ]);
  });

  it('ends 24 hours after its first earthquake', () => {
    expect(
      listStoryIndexes([0, 15, 30].map(hour => buildEarthquake(4.6, hour))),
    ).toEqual([0, 0, 2]);
  });
});
