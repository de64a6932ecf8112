import type { ResolvedLocation } from '../../../types/geo.types';
import type { AssetType } from '../../../types/deployment.types';
import { WAR_ZONE_COUNTRIES } from '../location/countryGroups';
import type { ParsedText } from '../parseHeadline';
import { findMainClauseEnd } from '../text/mainClause';
import { GROUND_ASSETS } from './deploymentTerms';
import { findDestination } from './findDestination';
import { findMovement, hasAssetTerm, type Movement } from './findMovement';
import { findOperatorCode } from './findOperatorCode';
import { inferDestination } from './inferDestination';

export interface ReportedDeployment {
  assetType: AssetType;
  location: ResolvedLocation;
  /** Whose forces they are: a country code, `NATO`, `UN`, or null if the headline does not name them. */
  operatorCode: string | null;
}

/** Ukraine's allies send it equipment without crews. */
const isMilitaryAid = (
  assetType: AssetType,
  { countryCode, precision }: ResolvedLocation,
): boolean =>
  countryCode === 'UA' && precision === 'country' && assetType !== 'troops';

const isGroundAssault = (
  { assetType, kind }: Movement,
  { countryCode, precision }: ResolvedLocation,
): boolean =>
  kind === 'advance' &&
  GROUND_ASSETS.has(assetType) &&
  precision === 'city' &&
  WAR_ZONE_COUNTRIES.has(countryCode);

const detectInClause = (
  headline: ParsedText,
  start: number,
  end: number,
): ReportedDeployment | null => {
  const words = headline.words.slice(start, end);
  const movement = findMovement(words);
  if (!movement) {
    return null;
  }
  const mentions = headline.mentions
    .filter(mention => mention.start >= start && mention.end <= end)
    .map(mention => ({
      ...mention,
      start: mention.start - start,
      end: mention.end - start,
    }));
  const location =
    findDestination(words, mentions) ??
    inferDestination(movement, { words, mentions }, headline.mentions);
  const { assetType } = movement;
  return location &&
    !isMilitaryAid(assetType, location) &&
    !isGroundAssault(movement, location)
    ? {
        assetType,
        location,
        operatorCode: findOperatorCode(movement, { words, mentions }),
      }
    : null;
};

/** Returns the military asset that a headline reports as sent to, or present in, a named location. */
export const detectDeployment = (
  headline: ParsedText,
): ReportedDeployment | null => {
  const { words } = headline;
  // "Why" takes the movement as a fact. Any other question leaves it open.
  if (!hasAssetTerm(words) || (words.includes('?') && !words.includes('why'))) {
    return null;
  }
  const mainClauseEnd = findMainClauseEnd(words);
  return (
    detectInClause(headline, 0, mainClauseEnd) ??
    detectInClause(headline, mainClauseEnd + 1, words.length)
  );
};
