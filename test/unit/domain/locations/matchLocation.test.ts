import fc from 'fast-check';
import {
  getLocationId,
  toLocationRef,
} from '../../../../src/domain/locations/locationRefs';
import { isEventInLocation } from '../../../../src/domain/locations/matchLocation';
import { createStoryIndex } from '../../../../src/domain/locations/storyIndex';
import { createStory } from '../../../../src/domain/stories/groupStories';
import { buildEvent, buildStory } from '../../../builders';
import {
  BEIRUT,
  IN_BEIRUT,
  IN_DAMASCUS,
  IN_LEBANON_ONLY,
  IN_SIDON,
  IN_TYRE,
  LEBANON,
} from '../../../locationBuilders';

describe('isEventInLocation', () => {
  it("includes an event within a city's radius", () => {
    expect(isEventInLocation(buildEvent(IN_SIDON), BEIRUT)).toBe(true);
  });

  it("excludes an event beyond a city's radius", () => {
    expect(isEventInLocation(buildEvent(IN_TYRE), BEIRUT)).toBe(false);
  });

  it('extends a radius across a border', () => {
    const city = { ...BEIRUT, radiusKm: 100 };

    expect(isEventInLocation(buildEvent(IN_DAMASCUS), city)).toBe(true);
  });

  it('does not locate a country-only report near a city', () => {
    expect(isEventInLocation(buildEvent(IN_LEBANON_ONLY), BEIRUT)).toBe(false);
  });

  it('includes a hazard in each country that it affects', () => {
    const flood = buildEvent({
      ...IN_DAMASCUS,
      affectedCountryCodes: ['SY', 'LB'],
    });

    expect(isEventInLocation(flood, LEBANON)).toBe(true);
  });
});

describe('toLocationRef', () => {
  it('returns the city that an event names', () => {
    expect(toLocationRef(buildEvent(IN_BEIRUT))).toEqual(BEIRUT);
  });

  it('returns the country of a measured position', () => {
    const event = buildEvent({ ...IN_SIDON, locationPrecision: 'exact' });

    expect(toLocationRef(event)).toEqual(LEBANON);
  });

  it('returns null for an event without a country', () => {
    expect(toLocationRef(buildEvent({ countryCode: null }))).toBeNull();
  });
});

it('gives a city one id for every radius', () => {
  expect(getLocationId({ ...BEIRUT, radiusKm: 250 })).toBe('city:LB:Beirut');
});

describe('createStoryIndex', () => {
  it.each([LEBANON, BEIRUT])(
    'lists a story once for several reports in a $kind',
    location => {
      const story = createStory([buildEvent(IN_BEIRUT), buildEvent(IN_SIDON)]);

      expect(createStoryIndex([story]).findStories(location)).toEqual([story]);
    },
  );

  it('lists a hazard under each country that it affects', () => {
    const flood = buildStory({
      ...IN_DAMASCUS,
      affectedCountryCodes: ['SY', 'LB'],
    });

    expect(createStoryIndex([flood]).findStories(LEBANON)).toEqual([flood]);
  });

  it('returns the same array for an equal city', () => {
    const { findStories } = createStoryIndex([buildStory(IN_SIDON)]);

    expect(findStories({ ...BEIRUT })).toBe(findStories({ ...BEIRUT }));
  });

  it('finds the stories of any city that a linear search finds', () => {
    const generateDegrees = (limit: number) =>
      fc.integer({ min: -100 * limit, max: 100 * limit }).map(n => n / 100);
    const wrapLongitude = (lon: number) => ((lon + 540) % 360) - 180;

    fc.assert(
      fc.property(
        generateDegrees(80),
        generateDegrees(180),
        fc.constantFrom(25, 50, 100, 250),
        fc.array(fc.tuple(generateDegrees(3), generateDegrees(8)), {
          minLength: 40,
        }),
        (lat, lon, radiusKm, offsets) => {
          const city = { ...BEIRUT, lat, lon, radiusKm };
          const stories = offsets.map(([latOffset, lonOffset]) =>
            buildStory({
              lat: lat + latOffset,
              lon: wrapLongitude(lon + lonOffset),
            }),
          );

          expect(createStoryIndex(stories).findStories(city)).toEqual(
            stories.filter(({ lead }) => isEventInLocation(lead, city)),
          );
        },
      ),
    );
  });
});

describe('a report that also gives the city as a site', () => {
  const story = buildStory({
    ...IN_TYRE,
    otherCities: [{ lat: BEIRUT.lat, lon: BEIRUT.lon }],
  });

  it('is in the city', () => {
    expect(isEventInLocation(story.lead, BEIRUT)).toBe(true);
  });

  it('is indexed under the city', () => {
    expect(createStoryIndex([story]).findStories(BEIRUT)).toEqual([story]);
  });
});
