import type { AssetType } from '../../../types/deployment.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import {
  findPhrases,
  indexTermLists,
  type PhraseMatch,
} from '../text/phraseIndex';
import { createWordSet } from '../text/termList';
import { ASSET_TERMS, MOVEMENT_TERMS } from './deploymentTerms';

export interface Movement {
  assetType: AssetType;
  kind: MovementTerm['value'];
  /** Word indices in the clause. */
  assetStart: number;
  verbStart: number;
}

type MovementTerm = PhraseMatch<keyof typeof MOVEMENT_TERMS>;

/** The most words between an asset and its movement. */
const MAX_ASSET_DISTANCE = 6;

const PUNCTUATION = createWordSet(', : ;');

export const getAssetIndex = createLazyGetter(() =>
  indexTermLists(ASSET_TERMS),
);
export const getMovementIndex = createLazyGetter(() =>
  indexTermLists(MOVEMENT_TERMS),
);

/** An infinitive is a plan. Punctuation ends the scope of a framing term: "Peru rejects talks, sends troops". */
const isFramed = (
  clause: readonly string[],
  terms: readonly MovementTerm[],
  { start }: MovementTerm,
): boolean =>
  clause[start - 1] === 'to' ||
  terms.some(
    ({ value, end }) =>
      value === 'framing' &&
      end <= start &&
      !clause.slice(end, start).some(word => PUNCTUATION.has(word)),
  );

const isExcluded = (terms: readonly MovementTerm[]): boolean =>
  terms.find(({ value }) => value === 'exclusion' || value === 'purpose')
    ?.value === 'exclusion';

export const hasAssetTerm = (words: readonly string[]): boolean =>
  findPhrases(getAssetIndex(), words).length > 0;

/** Returns the movement of a military asset that `clause` reports as done or under way. */
export const findMovement = (clause: readonly string[]): Movement | null => {
  const assets = findPhrases(getAssetIndex(), clause);
  const terms = findPhrases(getMovementIndex(), clause);
  const verb = terms.find(
    ({ value }) =>
      value === 'movement' || value === 'advance' || value === 'stationing',
  );
  if (!verb || isFramed(clause, terms, verb) || isExcluded(terms)) {
    return null;
  }
  const nearbyAssets = assets.filter(
    ({ start, end }) =>
      Math.max(start - verb.end, verb.start - end) <= MAX_ASSET_DISTANCE,
  );
  // In "Army sends Patriots", the equipment is the asset and the army only its owner.
  const asset =
    nearbyAssets.find(({ value }) => value !== 'troops') ?? nearbyAssets[0];
  return asset
    ? {
        assetType: asset.value,
        kind: verb.value,
        assetStart: asset.start,
        verbStart: verb.start,
      }
    : null;
};
