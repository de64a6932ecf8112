import type { PhraseMatch } from '../text/phraseIndex';
import { CUE_RULES } from './cueRules';
import type { CueClass } from './cueTerms';
import type { Claim, Status } from './facts.types';
import { SEPARATIONS } from './grammarTerms';
import { measureSeparation } from './measureSeparation';

export type Cue = PhraseMatch<CueClass>;

const MAX_LABEL_END = 5;

const isInScope = (claim: Claim, cue: Cue, symbols: string[]): boolean => {
  const { forward, backward, minQuantity = 0, types } = CUE_RULES[cue.value];
  const nextStart = claim.starts.find(start => start >= cue.end);
  const scope = (nextStart ? forward : backward)?.[claim.wording];
  if (
    !scope ||
    claim.quantity < minQuantity ||
    (types && !types.includes(claim.type))
  ) {
    return false;
  }
  const separation = nextStart
    ? measureSeparation(symbols, cue.end, nextStart)
    : measureSeparation(symbols, claim.end, cue.start);
  return separation <= SEPARATIONS[scope];
};

/** The label of "Peru protests: Minister meets unions" is read as if it also ended the title. */
const extendLabel = (claim: Claim, symbols: string[]): Claim => {
  const lastIndex = symbols.length - 1;
  const labelEnd = symbols.indexOf('.', 1);
  return claim.wording === 'reference' &&
    claim.starts[0] < labelEnd &&
    labelEnd <= MAX_LABEL_END &&
    labelEnd < lastIndex
    ? {
        ...claim,
        starts: [...claim.starts, lastIndex],
        end: lastIndex,
      }
    : claim;
};

/** Returns the status of the first cue whose scope includes `claim`. `background` yields to any other. */
export const findStatus = (
  claim: Claim,
  cues: readonly Cue[],
  symbols: string[],
): Status => {
  if (cues.length === 0) {
    return 'occurred';
  }
  const extendedClaim = extendLabel(claim, symbols);
  const statuses = cues
    .filter(cue => isInScope(extendedClaim, cue, symbols))
    .map(cue => CUE_RULES[cue.value].status);
  return (
    statuses.find(status => status !== 'background') ??
    statuses[0] ??
    'occurred'
  );
};
