import { buildLocationDetail } from '../../../../src/domain/locations/buildLocationDetail';
import { countStoriesByDay } from '../../../../src/domain/locations/countStoriesByDay';
import { createCountryRef } from '../../../../src/domain/locations/locationRefs';
import { rankCountries } from '../../../../src/domain/locations/rankCountries';
import { findMainStories } from '../../../../src/domain/locations/summarizeStories';
import { createStory } from '../../../../src/domain/stories/groupStories';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, buildStory, NOW } from '../../../builders';
import {
  BEIRUT,
  IN_LEBANON_ONLY,
  IN_SIDON,
  IN_TYRE,
  LEBANON,
} from '../../../locationBuilders';

const HAZARD = { ...IN_SIDON, locationPrecision: 'exact', sourceIds: ['usgs'] };

const buildCountryDetail = (stories, country = LEBANON) =>
  buildLocationDetail(country, stories, stories);

describe('buildLocationDetail', () => {
  it('does not count a hazard provider as a publisher', () => {
    const detail = buildCountryDetail([
      buildStory(HAZARD),
      buildStory(IN_SIDON),
    ]);

    expect(detail.publisherCount).toBe(1);
  });

  it('orders hazards by severity', () => {
    const minor = buildStory({ ...HAZARD, severity: 1 });
    const major = buildStory({
      ...HAZARD,
      severity: 5,
      publishedAt: NOW - DAY_MS,
    });

    expect(buildCountryDetail([minor, major]).hazardStories).toEqual([
      major,
      minor,
    ]);
  });

  it("orders a country's cities by their story count", () => {
    const stories = [IN_SIDON, IN_TYRE, IN_TYRE].map(city => buildStory(city));

    const { reportedCities } = buildCountryDetail(stories);

    expect(reportedCities.map(({ name }) => name)).toEqual(['Tyre', 'Sidon']);
  });

  it('finds the theater of a country without stories', () => {
    expect(buildCountryDetail([]).theaterIds).toEqual(['levant']);
  });

  it("adds the theaters in which a country's stories lie", () => {
    const story = buildStory({ countryCode: 'CN', regionId: 'taiwan-strait' });

    const { theaterIds } = buildCountryDetail([story], createCountryRef('CN'));

    expect(theaterIds).toEqual(['taiwan-strait']);
  });

  it('does not call a story country-only when one of its reports names a city', () => {
    const story = createStory([
      buildEvent(IN_LEBANON_ONLY),
      buildEvent(IN_TYRE),
    ]);

    expect(buildLocationDetail(BEIRUT, [], [story]).countryOnlyStories).toEqual(
      [],
    );
  });
});

it('ranks a country with a deadly incident above one with many routine stories', () => {
  const routineStories = Array.from({ length: 20 }, () =>
    buildStory({ severity: 2 }),
  );
  const storiesByCountry = new Map([
    ['FR', routineStories],
    ['SD', [buildStory({ severity: 4 })]],
  ]);

  expect(rankCountries(storiesByCountry)).toEqual(['SD', 'FR']);
});

it('prefers an older serious story to a new routine one as the main story', () => {
  const routine = buildStory({ severity: 3 });
  const serious = buildStory({ severity: 4, publishedAt: NOW - 6 * DAY_MS });

  expect(findMainStories([routine, serious], 1)).toEqual([serious]);
});

it('counts stories by calendar day, oldest first', () => {
  const stories = [0, 0, 2, 7].map(dayCount =>
    buildStory({ publishedAt: NOW - dayCount * DAY_MS }),
  );

  const days = countStoriesByDay(stories, NOW);

  expect(days.map(day => day.storyCount)).toEqual([0, 0, 0, 0, 1, 0, 2]);
});
