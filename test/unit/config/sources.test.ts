import {
  BUILT_IN_SOURCES,
  LOCAL_FEED_SOURCES,
} from '../../../src/config/sources';
import { THEATERS } from '../../../src/config/theaters';
import { COUNTRIES } from '../../../src/domain/geo/countries';

it('has unique ids', () => {
  expect(new Set(BUILT_IN_SOURCES.map(({ id }) => id)).size).toBe(
    BUILT_IN_SOURCES.length,
  );
});

it('requests only https URLs', () => {
  expect(
    BUILT_IN_SOURCES.filter(({ url }) => !url.startsWith('https://')),
  ).toEqual([]);
});

it('names only known countries', () => {
  const countryCodes = BUILT_IN_SOURCES.flatMap(
    source => source.countryCodes ?? [],
  );

  expect(countryCodes.filter(code => !COUNTRIES.has(code))).toEqual([]);
});

it('names only known theaters', () => {
  const theaterIds = BUILT_IN_SOURCES.flatMap(
    source => source.theaterIds ?? [],
  );

  expect(THEATERS.map(({ id }) => id)).toEqual(
    expect.arrayContaining(theaterIds),
  );
});

it('gives a weight to exactly the feeds that give coverage', () => {
  expect(
    BUILT_IN_SOURCES.filter(
      source => source.givesCoverage !== source.itemsPerDay > 0,
    ),
  ).toEqual([]);
});

it('neither enables nor scores a local feed', () => {
  expect(
    LOCAL_FEED_SOURCES.filter(
      source => source.isEnabledByDefault || source.isScored,
    ),
  ).toEqual([]);
});
