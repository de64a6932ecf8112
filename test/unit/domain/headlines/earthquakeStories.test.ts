import { assignStoryIds } from '../../../../src/domain/headlines/assignStoryIds';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildReport, joinsStory } from './storyHelpers';

const buildEarthquake = (
  magnitude: number,
  overrides: Partial<WorldEvent> = {},
): WorldEvent =>
  buildReport(`M ${magnitude} earthquake, 48 km E of Hualien, Taiwan`, {
    locationPrecision: 'exact',
    severity: magnitude < 5.5 ? 1 : 3,
    lat: 24,
    lon: 122,
    publishedAt: NOW - HOUR_MS,
    ...overrides,
  });

describe('reports of an earthquake', () => {
  it('joins a report to the earthquake of nearly the same magnitude', () => {
    const mainShock = buildEarthquake(6.4);

    const [event] = assignStoryIds(
      [buildReport('Magnitude 6.5 quake shakes Taiwan')],
      [buildEarthquake(5.6), mainShock],
    );

    expect(event.storyId).toBe(mainShock.id);
  });

  it('joins an earthquake that arrives after the report about it', () => {
    const report = buildReport('Magnitude 6.5 quake shakes Taiwan');
    const aftershock = buildEarthquake(5.6);

    const storyIds = assignStoryIds(
      [aftershock, buildEarthquake(6.4)],
      [report],
    ).map(event => event.storyId);

    expect(storyIds).toEqual([aftershock.id, report.id]);
  });

  it('leaves two late earthquakes alone if a report could describe either', () => {
    const earthquakes = [buildEarthquake(6.1), buildEarthquake(6.4)];

    expect(
      assignStoryIds(earthquakes, [buildReport('Strong quake shakes Taiwan')]),
    ).toEqual(earthquakes);
  });

  it('adds no second earthquake to a story', () => {
    const mainShock = buildEarthquake(6.4);
    const report = buildReport('Magnitude 5.6 quake shakes Taiwan', {
      storyId: mainShock.id,
    });

    const [event] = assignStoryIds([buildEarthquake(5.6)], [mainShock, report]);

    expect(event.storyId).toBe(event.id);
  });

  it('leaves a report alone if it could describe either of two earthquakes', () => {
    const [event] = assignStoryIds(
      [buildReport('Strong quake shakes Taiwan')],
      [buildEarthquake(6.1), buildEarthquake(6.4)],
    );

    expect(event.storyId).toBe(event.id);
  });
});

describe('earthquake swarms', () => {
  it('groups minor earthquakes 110 km apart', () => {
    expect(
      joinsStory(buildEarthquake(4.6, { lat: 25 }), buildEarthquake(5.1)),
    ).toBe(true);
  });

  it('groups minor earthquakes across the antimeridian', () => {
    expect(
      joinsStory(
        buildEarthquake(4.6, { lon: 179.8 }),
        buildEarthquake(5.1, { lon: -179.8 }),
      ),
    ).toBe(true);
  });

  it.each([
    ['a minor earthquake 220 km away', buildEarthquake(4.6, { lat: 26 })],
    [
      'a minor earthquake 25 hours later',
      buildEarthquake(4.6, { publishedAt: NOW + 24 * HOUR_MS }),
    ],
    ['a stronger earthquake', buildEarthquake(6.1)],
    [
      'another kind of hazard',
      buildEarthquake(4.6, { title: 'Flood in Taiwan' }),
    ],
  ])('does not add %s to a swarm', (_description, hazard) => {
    expect(joinsStory(hazard, buildEarthquake(5.1))).toBe(false);
  });

  it('does not add a minor earthquake to a stronger one', () => {
    expect(joinsStory(buildEarthquake(4.6), buildEarthquake(6.1))).toBe(false);
  });

  it('starts a new story 24 hours after the first earthquake of a swarm', () => {
    const [third, second, first] = [0, 15, 30].map(ageHours =>
      buildEarthquake(4.6, { publishedAt: NOW - ageHours * HOUR_MS }),
    );

    const storyIds = assignStoryIds([third, second, first], []).map(
      event => event.storyId,
    );

    expect(storyIds).toEqual([first.id, first.id, third.id]);
  });

  it('joins a report to the swarm that contains its earthquake', () => {
    const swarm = assignStoryIds(
      [buildEarthquake(5.1), buildEarthquake(5.2)],
      [],
    );

    const [event] = assignStoryIds(
      [buildReport('Magnitude 5.2 quake shakes Taiwan')],
      swarm,
    );

    expect(event.storyId).toBe(swarm[0].id);
  });
});

describe('strong earthquakes with one title', () => {
  it('share a story if their times are equal', () => {
    expect(joinsStory(buildEarthquake(6.4), buildEarthquake(6.4))).toBe(true);
  });

  it('stay apart if their times differ', () => {
    expect(
      joinsStory(
        buildEarthquake(6.4, { publishedAt: NOW }),
        buildEarthquake(6.4),
      ),
    ).toBe(false);
  });
});
