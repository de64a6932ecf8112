import type { ResolvedLocation } from '../../../types/geo.types';
import type { AssetType } from '../../../types/theater.types';
import { chooseLocation } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import {
  findPrecedingClass,
  type PrecedingClass,
} from '../location/wordContext';
import { createLazyGetter } from '../text/createLazyGetter';
import { findMainClauseEnd } from '../text/findMainClauseEnd';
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
  return terms.length > 0 && terms.every(term => term.value === 'movement');
};

const marksDestination = (preceding: PrecedingClass | undefined): boolean =>
  preceding === 'site' || preceding === 'target' || preceding === 'destination';

/** The sender is never the location: "France sends frigate" has none. */
const findDestination = (
  clause: readonly string[],
  mentions: readonly Mention[],
): ResolvedLocation | null => {
  const destinations = mentions.filter(
    ({ start, preceding, location }) =>
      start < clause.length &&
      (marksDestination(preceding) || location.precision === 'sea'),
  );
  const area = findPhrases(getAreaIndex(), clause).find(({ start }) =>
    marksDestination(findPrecedingClass(clause, start)),
  );
  // The first destination is where the unit goes. A later one is its purpose: "to Poland to protect Ukraine".
  if (area && !destinations.some(({ start }) => start <= area.start)) {
    return area.value;
  }
  return chooseLocation(
    mentions.filter(
      ({ start, location }) =>
        destinations.length > 0 &&
        start >= destinations[0].start &&
        location.countryCode === destinations[0].location.countryCode,
    ),
    clause,
  );
};

/** Returns the military asset that a headline reports as sent to, or present in, a named location. */
export const detectDeployment = (
  words: readonly string[],
  mentions: readonly Mention[],
): ReportedDeployment | null => {
  const clause = words.slice(0, findMainClauseEnd(words));
  const assets = findPhrases(getAssetIndex(), clause);
  if (assets.length === 0 || !reportsMovement(clause)) {
    return null;
  }
  const location = findDestination(clause, mentions);
  return location && { assetType: assets[0].value, location };
};
