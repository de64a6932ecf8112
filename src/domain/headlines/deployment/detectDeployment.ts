import type { ResolvedLocation } from '../../../types/geo.types';
import type { AssetType } from '../../../types/theater.types';
import { COUNTRIES } from '../../geo/countries';
import { chooseLocation } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import {
  findPrecedingClass,
  type PrecedingClass,
} from '../location/wordContext';
import type { Headline } from '../parseHeadline';
import { createLazyGetter } from '../text/createLazyGetter';
import { findMainClauseEnd } from '../text/mainClause';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { expandTermList, indexTermLists } from '../text/termList';
import {
  ASSET_TERMS,
  MOVEMENT_TERMS,
  OPERATING_AREAS,
} from './deploymentTerms';

export interface ReportedDeployment {
  assetType: AssetType;
  location: ResolvedLocation;
}

const getAssetIndex = createLazyGetter(() => indexTermLists(ASSET_TERMS));
const getMovementIndex = createLazyGetter(() => indexTermLists(MOVEMENT_TERMS));
const getAreaIndex = createLazyGetter(() => {
  const index = createPhraseIndex<ResolvedLocation>();
  for (const [terms, area] of Object.entries(OPERATING_AREAS)) {
    expandTermList(terms).forEach(phrase => addPhrase(index, phrase, area));
  }
  return index;
});

const reportsMovement = (clause: readonly string[]): boolean => {
  const terms = findPhrases(getMovementIndex(), clause);
  return (
    terms[0]?.value === 'movement' &&
    terms.every(term => term.value !== 'exclusion')
  );
};

const marksDestination = (preceding: PrecedingClass | undefined): boolean =>
  preceding === 'site' || preceding === 'target' || preceding === 'destination';

const isDestination = ({
  kind,
  location,
  preceding,
  following,
}: Mention): boolean =>
  kind !== 'actor' &&
  following !== 'affiliation' &&
  following !== 'border' &&
  (marksDestination(preceding) || location.precision === 'sea');

/** The first destination is where the unit goes; a later one is its purpose: "to Poland to protect Ukraine". */
const findDestination = (
  clause: readonly string[],
  mentions: readonly Mention[],
): ResolvedLocation | null => {
  const destination = mentions.find(
    mention => mention.start < clause.length && isDestination(mention),
  );
  const area = findPhrases(getAreaIndex(), clause).find(({ start }) =>
    marksDestination(findPrecedingClass(clause, start)),
  );
  if (!destination || (area && area.start < destination.start)) {
    return area?.value ?? null;
  }
  return chooseLocation(
    mentions.filter(
      ({ start, location }) =>
        start >= destination.start &&
        location.countryCode === destination.location.countryCode,
    ),
    clause,
  );
};

/** "Poland sends troops to Belarus border" happens in Poland, because the two are neighbours. */
const findOwnBorderCountry = (
  clause: readonly string[],
  [sender, ...others]: readonly Mention[],
): ResolvedLocation | null => {
  if (
    !clause.includes('border') ||
    sender?.start !== 0 ||
    sender.location.precision !== 'country'
  ) {
    return null;
  }
  const neighborCodes: (string | null)[] =
    COUNTRIES.get(sender.location.countryCode ?? '')?.neighborCodes ?? [];
  const isOwnBorder = others.every(
    ({ start, location }) =>
      start >= clause.length || neighborCodes.includes(location.countryCode),
  );
  return isOwnBorder ? sender.location : null;
};

/** Returns the military asset that a headline reports as sent to, or present in, a named location. */
export const detectDeployment = ({
  words,
  mentions,
}: Headline): ReportedDeployment | null => {
  const clause = words.slice(0, findMainClauseEnd(words));
  const assets = findPhrases(getAssetIndex(), clause);
  if (assets.length === 0 || !reportsMovement(clause)) {
    return null;
  }
  const location =
    findDestination(clause, mentions) ?? findOwnBorderCountry(clause, mentions);
  return location && { assetType: assets[0].value, location };
};
