import type { AssetType } from '../../types/deployment.types';

interface Ship {
  name: string;
  /** For example `CVN-99`. */
  hullNumber: string;
  assetType: AssetType;
}

const SHIP_PATTERN =
  /\b((?:USS|USNS|USCGC)(?: (?:[A-Z][\w.'’-]{0,30}|de|of|the)){1,6}) ?\(((?:T-)?[A-Z]{2,5})[- ]?(\d{1,4})\)/g;

// A period after a capital letter is an initial, as in "U.S." and "John P. Doe".
const SENTENCE_END_PATTERN = /([a-z\d)]{2}\.) (?=[A-Z])/g;
const NAME_ABBREVIATION_PATTERN = /\b(Sgt|Cpl|Pfc|Gen|Adm)\.\n/g;

// The first verb after a ship's name tells whether the ship is still in the area.
const STATUS_VERB_PATTERN =
  /\b(?:(departed|departing|left|leaving|returned|exited|previously|formerly|no longer|will|(?:is|are) (?:not|no longer|expected|scheduled|set|due)|(?:was|were) (?:in|operating|relieved|replaced)|had been)|is|are|remains?|arrived|entered|relieved|observed|spotted)\b/;
const ABSENCE_PREFIX_PATTERN =
  /^(?:Previously|Earlier|Last (?:month|year))\b|\b(?:reliev|replac)(?:e|es|ed|ing)\b(?! by)|\b(?:took|taking|takes) over\b/;

const MAX_SENTENCE_LENGTH = 2000;

const getAssetType = (hullType: string): AssetType => {
  if (hullType.startsWith('CV')) {
    return 'carrier';
  }
  if (hullType.startsWith('SS')) {
    return 'submarine';
  }
  return /^L(?:HA|HD|PD|SD)$/.test(hullType) ? 'amphibious' : 'warship';
};

const splitSentences = (paragraph: string): string[] =>
  paragraph
    .replace(SENTENCE_END_PATTERN, '$1\n')
    .replace(NAME_ABBREVIATION_PATTERN, '$1. ')
    .split('\n')
    .map(sentence => sentence.slice(0, MAX_SENTENCE_LENGTH));

const isReportedAbsent = (sentence: string, shipIndex: number): boolean =>
  ABSENCE_PREFIX_PATTERN.test(sentence.slice(0, shipIndex)) ||
  STATUS_VERB_PATTERN.exec(sentence.slice(shipIndex))?.[1] !== undefined;

/** Returns the ships that `paragraph` names, except in a past or future movement. */
export const findShips = (paragraph: string): Ship[] =>
  splitSentences(paragraph).flatMap(sentence =>
    Array.from(sentence.matchAll(SHIP_PATTERN))
      .filter(match => !isReportedAbsent(sentence, match.index))
      .map(([, name, hullType, serialNumber]) => ({
        name,
        hullNumber: `${hullType}-${serialNumber}`,
        assetType: getAssetType(hullType),
      })),
  );
