import { readJson } from './files';

type ListName =
  | 'conflictCountryCodes'
  | 'frontLineCountryCodes'
  | 'regionCountryCodes'
  | 'stateCountryCodes'
  | 'excludedRegionIds'
  | 'ambiguousNames'
  | 'excludedNames';

interface GazetteerRules extends Record<ListName, string[]> {
  /** Maps a Natural Earth name to the names in use, separated by `=`. */
  regionNames: Partial<Record<string, string>>;
}

/** A city, region or sea of one of the input files. */
export interface SourceToponym {
  /** The display name, then its other English spellings. */
  names: string[];
  /** Empty for a sea or a region that spans countries. */
  countryCode: string;
  /** GeoNames' code of the state or province, such as `US.TX`. */
  stateCode?: string;
  precision: string;
  lat: number;
  lon: number;
  population?: number;
  isCapital?: boolean;
  isProminent: boolean;
}

export const rules = readJson<GazetteerRules>('data/gazetteerRules.json');

/** Returns the items of a rule, which is stored as lines of comma-separated items. */
export const readRuleSet = (listName: ListName): Set<string> =>
  new Set(rules[listName].join(', ').split(', '));

export const removeDiacritics = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '');
