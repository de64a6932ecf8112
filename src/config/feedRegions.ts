import type { SourceDefinition } from '../types/sourceStatus.types';

export type FeedRegion = Pick<
  SourceDefinition,
  'regionName' | 'countryCodes' | 'theaterIds'
>;

/** `countryCodes` is a list of ISO 3166-1 alpha-2 codes, separated by whitespace. */
const defineRegion = (
  regionName: FeedRegion['regionName'],
  countryCodes: string,
  theaterIds: string[] = [],
): FeedRegion => ({
  regionName,
  countryCodes: countryCodes.split(/\s+/),
  theaterIds,
});

export const listCountries = (
  countryCodes: string,
  theaterIds?: string[],
): FeedRegion => defineRegion(null, countryCodes, theaterIds);

const ARAB_EAST_CODES = 'AE BH IQ JO KW LB OM PS QA SA SY YE';
const SOUTH_AMERICA_CODES = 'AR BO BR CL CO EC FK GY PE PY SR UY VE';
const LATIN_AMERICA_CODES = `${SOUTH_AMERICA_CODES} BZ CR CU DO GT HN HT JM MX NI PA SV TT`;

export const WORLD: FeedRegion = {
  regionName: 'world',
  countryCodes: null,
  theaterIds: null,
};

export const AFRICA = defineRegion(
  'africa',
  `AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG EH ER ET GA GH GM GN GQ GW KE KM LR LS LY
   MA MG ML MR MU MW MZ NA NE NG RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG ZA ZM ZW`,
  ['red-sea-horn', 'sudan', 'sahel', 'central-africa'],
);

export const ARAB_EAST = defineRegion('middleEast', ARAB_EAST_CODES);

export const MIDDLE_EAST = defineRegion(
  'middleEast',
  `${ARAB_EAST_CODES} EG IL IR TR`,
  ['levant', 'persian-gulf', 'red-sea-horn'],
);

export const ASIA_PACIFIC = defineRegion(
  'asiaPacific',
  'AF AU BD BN BT CN FJ HK ID IN JP KH KP KR LA LK MM MN MV MY NP NZ PG PH PK SB SG TH TL TW VN',
  [
    'south-asia',
    'southeast-asia',
    'south-china-sea',
    'taiwan-strait',
    'korean-peninsula',
  ],
);

export const BALKANS = defineRegion(
  'balkans',
  'AL BA BG GR HR MD ME MK RO RS SI XK',
);

export const SOUTH_AMERICA = defineRegion('southAmerica', SOUTH_AMERICA_CODES);

export const LATIN_AMERICA = defineRegion('latinAmerica', LATIN_AMERICA_CODES);

export const AMERICAS = defineRegion(
  'americas',
  `${LATIN_AMERICA_CODES} CA US`,
  ['caribbean'],
);
