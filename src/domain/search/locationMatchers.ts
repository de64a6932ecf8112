import type { ResolvedLocation } from '../../types/geo.types';
import { COUNTRIES } from '../geo/countries';
import { findToponyms, getSpellings } from '../headlines/location/gazetteer';
import { createCountryRef } from '../locations/locationRefs';
import { isEventInLocation } from '../locations/matchLocation';
import { isAbbreviation } from './commonWords';
import {
  createTextMatcher,
  matchAny,
  type EventMatcher,
} from './eventMatchers';
import {
  findCountryCodes,
  findForeignNames,
  findNonLocationNames,
  toNameKey,
} from './namedLocations';
import { createPhraseMatcher, toPlural } from './textMatchers';

/** The gazetteer is in lower case. Its two-letter spellings are abbreviations: "la", "dc". */
const isToponymAbbreviation = (key: string): boolean => /^[a-z]{2}$/.test(key);

interface NameKeys {
  spellings: string[];
  /** The `spellings` that match only in capitals. */
  abbreviations: string[];
  /** Longer names that contain a spelling and mean something else. */
  unrelatedNames: string[];
}

const toNameKeys = (names: readonly string[]): string[] =>
  Array.from(new Set(names.map(toNameKey)));

/** Matches the events that are located in any of the countries. */
export const createLocatedMatcher = (
  countryCodes: readonly string[],
): EventMatcher => {
  const countries = Array.from(new Set(countryCodes), createCountryRef);
  return event => countries.some(country => isEventInLocation(event, country));
};

/** Reads the text as published, since only the case tells "US" from "us". */
const createAbbreviationMatcher = (keys: readonly string[]): EventMatcher => {
  const matchesText = createPhraseMatcher(
    keys
      .map(key => key.toUpperCase())
      .flatMap(letters => [letters, Array.from(letters).join('.')]),
  );
  return ({ title, summary }) => matchesText(title) || matchesText(summary);
};

const createNameMatchers = ({
  spellings,
  abbreviations,
  unrelatedNames,
}: NameKeys): EventMatcher[] => [
  createTextMatcher(
    createPhraseMatcher(
      spellings.filter(key => !abbreviations.includes(key)),
      unrelatedNames,
    ),
  ),
  ...(abbreviations.length > 0
    ? [createAbbreviationMatcher(abbreviations)]
    : []),
];

const createCountryMatcher = (
  name: string,
  countryCodes: string[],
): EventMatcher => {
  const countries = countryCodes.flatMap(code => COUNTRIES.get(code) ?? []);
  const demonyms = toNameKeys(countries.flatMap(country => country.demonyms));
  const spellings = toNameKeys([
    name,
    ...countries.flatMap(({ names, aliases }) => [names.en, ...aliases]),
    ...demonyms,
  ]);
  const unrelatedNames = spellings.flatMap(spelling => [
    ...findForeignNames(spelling, countryCodes),
    ...findNonLocationNames(spelling),
  ]);
  const matchesTranslation = createTextMatcher(
    createPhraseMatcher(
      toNameKeys(countries.flatMap(({ names }) => Object.values(names))),
    ),
  );
  return matchAny([
    createLocatedMatcher(countryCodes),
    ...createNameMatchers({
      spellings: [...spellings, ...demonyms.map(toPlural)],
      abbreviations: toNameKeys(
        countries.flatMap(({ aliases }) => aliases.filter(isAbbreviation)),
      ),
      unrelatedNames: [...unrelatedNames, ...unrelatedNames.map(toPlural)],
    }),
    // In English text, "Grenade" and "Island" are not Grenada and Iceland.
    event => event.language !== undefined && matchesTranslation(event),
  ]);
};

const createToponymMatcher = (
  name: string,
  locations: ResolvedLocation[],
): EventMatcher => {
  const countryCodes = locations.map(({ countryCode }) => countryCode);
  const spellings = toNameKeys([name, ...locations.flatMap(getSpellings)]);
  return matchAny(
    createNameMatchers({
      spellings,
      abbreviations: spellings.filter(isToponymAbbreviation),
      unrelatedNames: spellings.flatMap(key =>
        findForeignNames(key, countryCodes),
      ),
    }),
  );
};

/** Returns null unless `name` is a country, city, region or sea. A country takes precedence over its namesakes. */
export const createLocationMatcher = (name: string): EventMatcher | null => {
  const countryCodes = findCountryCodes(name);
  if (countryCodes.length > 0) {
    return createCountryMatcher(name, countryCodes);
  }
  const locations = findToponyms(name).map(({ location }) => location);
  return locations.length > 0 ? createToponymMatcher(name, locations) : null;
};
