import type { ResolvedLocation } from '../../../types/geo.types';
import type { AssetType } from '../../../types/theater.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { Headline } from '../parseHeadline';
import { findMainClauseEnd } from '../text/mainClause';
import { findPhrases, type PhraseMatch } from '../text/phraseIndex';
import { createWordSet, indexTermLists } from '../text/termList';
import { ASSET_TERMS, MOVEMENT_TERMS } from './deploymentTerms';
import { findDestination, findDomesticScene } from './findDestination';

export interface ReportedDeployment {
  assetType: AssetType;
  location: ResolvedLocation;
}

/** The most words between an asset and its movement. */
const MAX_ASSET_DISTANCE = 5;

const PUNCTUATION = createWordSet(', : ;');

const getAssetIndex = createLazyGetter(() => indexTermLists(ASSET_TERMS));
const getMovementIndex = createLazyGetter(() => indexTermLists(MOVEMENT_TERMS));

/** Punctuation ends the scope of a framing term: "Peru rejects talks, sends troops". */
const negatesMovement = (
  clause: readonly string[],
  { value, end }: PhraseMatch<string>,
  movementStart: number,
): boolean =>
  value === 'exclusion' ||
  (value === 'framing' &&
    end <= movementStart &&
    !clause.slice(end, movementStart).some(word => PUNCTUATION.has(word)));

/** Returns the asset of a clause that reports a movement as done or under way. */
const findMovedAsset = (clause: readonly string[]): AssetType | null => {
  const assets = findPhrases(getAssetIndex(), clause);
  if (assets.length === 0) {
    return null;
  }
  const terms = findPhrases(getMovementIndex(), clause).filter(
    term => term.value !== 'neutral',
  );
  const movement = terms.find(term => term.value === 'movement');
  if (
    !movement ||
    terms.some(term => negatesMovement(clause, term, movement.start))
  ) {
    return null;
  }
  const movedAssets = assets.filter(
    asset =>
      Math.max(asset.start - movement.end, movement.start - asset.end) <=
      MAX_ASSET_DISTANCE,
  );
  // In "Army sends Patriots", the equipment is the asset and the army only its owner.
  return (
    (movedAssets.find(asset => asset.value !== 'troops') ?? movedAssets[0])
      ?.value ?? null
  );
};

const detectInClause = (
  { words, mentions }: Headline,
  start: number,
  end: number,
): ReportedDeployment | null => {
  const clause = words.slice(start, end);
  const assetType = findMovedAsset(clause);
  if (!assetType) {
    return null;
  }
  const clauseMentions = mentions
    .filter(mention => mention.start >= start && mention.end <= end)
    .map(mention => ({
      ...mention,
      start: mention.start - start,
      end: mention.end - start,
    }));
  const location =
    findDestination(clause, clauseMentions) ??
    (assetType === 'troops' ? findDomesticScene(mentions) : null);
  return location && { assetType, location };
};

/** Returns the military asset that a headline reports as sent to, or present in, a named location. */
export const detectDeployment = (
  headline: Headline,
): ReportedDeployment | null => {
  // "Why" takes the movement as a fact. Any other question leaves it open.
  if (headline.words.includes('?') && !headline.words.includes('why')) {
    return null;
  }
  const mainClauseEnd = findMainClauseEnd(headline.words);
  return (
    detectInClause(headline, 0, mainClauseEnd) ??
    detectInClause(headline, mainClauseEnd + 1, headline.words.length)
  );
};
