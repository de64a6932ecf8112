import { getConflictZones } from '../../../../src/domain/map/bundledLayers';
import { findRelatedStories } from '../../../../src/domain/map/relatedStories';
import type { WorldEvent } from '../../../../src/types/event.types';
import type { MapFeature } from '../../../../src/types/map.types';
import { buildMapFeature, buildStory } from '../../../builders';
import {
  buildCountryLocation,
  buildPipeline,
  EL_OBEID,
} from '../../../mapBuilders';

const isRelated = (feature: MapFeature, event: Partial<WorldEvent>) =>
  findRelatedStories([buildStory(event)], feature).length === 1;

describe('a conflict zone', () => {
  it.each([
    [
      'includes a city inside it',
      'tigray',
      { lat: 13.5, lon: 39.47, countryCode: 'ET' },
      true,
    ],
    [
      'includes its part of another country',
      'russia-ukraine',
      { lat: 50.6, lon: 36.58, countryCode: 'RU' },
      true,
    ],
    [
      'includes the rest of a country with one war',
      'russia-ukraine',
      { lat: 49.84, lon: 24.02 },
      true,
    ],
    [
      'includes a report that names only that country',
      'russia-ukraine',
      buildCountryLocation('UA'),
      true,
    ],
    [
      'omits the rest of a country with several conflicts',
      'tigray',
      buildCountryLocation('ET'),
      false,
    ],
    [
      'omits the rest of a country that is not at war',
      'kashmir',
      buildCountryLocation('IN'),
      false,
    ],
    [
      'omits a disaster inside it',
      'sudan',
      { ...EL_OBEID, category: 'disaster' },
      false,
    ],
  ] as const)('%s', (_name, zoneId, event, expectedResult) => {
    const zone = getConflictZones().find(({ id }) => id === `zone:${zoneId}`);

    expect(isRelated(zone, event)).toBe(expectedResult);
  });
});

describe('a base at 60° N', () => {
  const base = buildMapFeature({ layer: 'bases', coordinates: [[30, 60]] });

  it.each([
    ['includes a city 44 km away', { lon: 30.8 }, true],
    ['omits a city 56 km away', { lon: 31 }, false],
    [
      'omits the label point of a country',
      { locationPrecision: 'country' },
      false,
    ],
    ['omits the label point of a sea', { locationPrecision: 'sea' }, false],
    ['omits a minor earthquake', { layer: 'earthquakes', severity: 1 }, false],
  ] as const)('%s', (_name, event, expectedResult) => {
    expect(isRelated(base, { lat: 60, lon: 30, ...event })).toBe(
      expectedResult,
    );
  });
});

it('includes a city between two waypoints of a pipeline', () => {
  const pipeline = buildPipeline([
    [20, 40],
    [30, 40],
  ]);

  expect(isRelated(pipeline, { lat: 40.3, lon: 25 })).toBe(true);
});
