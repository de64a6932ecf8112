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
const createAbbreviationMatcher = (abbreviations: string[]): EventMatcher => {
  const matchesText = createPhraseMatcher([
    ...abbreviations,
    ...abbreviations.map(letters => Array.from(letters).join('.')),
  ]);
  return ({ title, summary }) => matchesText(title) || matchesText(summary);
};

const createCountryMatcher = (
  name: string,
  countryCodes: string[],
): EventMatcher => {
  const countries = countryCodes.flatMap(code => COUNTRIES.get(code) ?? []);
  const aliases = countries.flatMap(country => country.aliases);
  const demonyms = countries.flatMap(country => country.demonyms);
  const abbreviations = aliases.filter(isAbbreviation);
  const spellings = toNameKeys([
    name,
    ...countries.map(({ names }) => names.en),
    ...aliases,
    ...demonyms,
  ]).filter(key => !abbreviations.includes(key.toUpperCase()));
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
    createTextMatcher(
      createPhraseMatcher(
        [...spellings, ...toNameKeys(demonyms).map(toPlural)],
        [...unrelatedNames, ...unrelatedNames.map(toPlural)],
      ),
    ),
    createAbbreviationMatcher(abbreviations),
    // In English text, "Grenade" and "Island" are not Grenada and Iceland.
    event => event.language !== undefined && matchesTranslation(event),
  ]);
};

/** Returns null unless `name` is a country, city, region or sea. A country takes precedence over its namesakes. */
export const createLocationMatcher = (name: string): EventMatcher | null => {
  const countryCodes = findCountryCodes(name);
  if (countryCodes.length > 0) {
    return createCountryMatcher(name, countryCodes);
  }
  const locations = findToponyms(name).map(({ location }) => location);
  if (locations.length === 0) {
    return null;
  }
  const ownCodes = locations.map(({ countryCode }) => countryCode);
  const spellings = toNameKeys([name, ...locations.flatMap(getSpellings)]);
  return createTextMatcher(
    createPhraseMatcher(
      spellings,
      spellings.flatMap(spelling => findForeignNames(spelling, ownCodes)),
    ),
  );
};
