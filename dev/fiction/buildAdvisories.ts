import { COUNTRIES } from '../../src/domain/geo/countries';
import type {
  AdvisoryIssuerCode,
  AdvisoryLevel,
  TravelAdvisory,
} from '../../src/types/advisory.types';
import { createRandom } from './createRandom';
import { subtractHours } from './subtractHours';

/** Every other country has level 1. */
// prettier-ignore
const COUNTRY_CODES_BY_LEVEL: [AdvisoryLevel, string][] = [
  [4, 'AF BF BY CF HT IQ IR KP LY ML MM NE RU SD SO SS SY UA VE YE'],
  [3, 'BI CD CO ET GT HN IL LB MR NG NI PG PK TD UG'],
  [2, 'BD BR CN DE EC EG FR GB ID IN JO KE MX MZ OM PE PH SA TR ZA'],
];

/** Each of these levels rose by one, `ageHours` before the end of the week. */
const LEVEL_CHANGES = [
  { issuerCode: 'CA', countryCode: 'LB', ageHours: 3 },
  { issuerCode: 'US', countryCode: 'OM', ageHours: 4 },
  { issuerCode: 'US', countryCode: 'LB', ageHours: 60 },
];

const getInitialLevel = (countryCode: string): AdvisoryLevel =>
  COUNTRY_CODES_BY_LEVEL.find(([, codes]) =>
    codes.includes(countryCode),
  )?.[0] ?? 1;

/** The US rates Gaza and the West Bank separately. */
const splitAreas = (advisory: TravelAdvisory): TravelAdvisory[] => {
  if (advisory.countryCode !== 'PS') {
    return [advisory];
  }
  return advisory.issuerCode === 'US'
    ? [
        { ...advisory, areaName: 'Gaza', level: 4 },
        { ...advisory, areaName: 'West Bank', level: 3 },
      ]
    : [];
};

/** Returns an issuer's advisories as of `until`, in the week that ends at `now`. */
export const buildAdvisories = (
  issuerCode: AdvisoryIssuerCode,
  now: number,
  until: number,
): TravelAdvisory[] => {
  const random = createRandom(issuerCode);
  return Array.from(COUNTRIES.keys())
    .filter(countryCode => countryCode !== issuerCode)
    .flatMap(countryCode => {
      const change = LEVEL_CHANGES.find(
        row =>
          row.issuerCode === issuerCode &&
          row.countryCode === countryCode &&
          subtractHours(now, row.ageHours) <= until,
      );
      const level = getInitialLevel(countryCode) + (change ? 1 : 0);
      const initialAgeHours = random.nextInteger(200, 3000);
      return splitAreas({
        issuerCode,
        countryCode,
        areaName: null,
        level: level as AdvisoryLevel,
        hasRegionalAdvisory: level === 3 || countryCode === 'MX',
        issuedAt: subtractHours(now, change?.ageHours ?? initialAgeHours),
        url: `https://travel.example/${issuerCode}/${countryCode}`,
      });
    });
};
