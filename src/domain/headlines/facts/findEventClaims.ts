import { areAtWar } from '../location/countryGroups';
import { findOverlappingPhrases, type PhraseMatch } from '../text/phraseIndex';
import { getEventIndex, type IndexedPattern, type Part } from './eventIndex';
import type { Claim } from './facts.types';
import { SEPARATIONS } from './grammarTerms';
import { measureSeparation } from './measureSeparation';
import type { SymbolText } from './toSymbols';

type Match = PhraseMatch<Part[]>;

const canFollow = (
  previous: Match | undefined,
  { start }: Match,
  symbols: string[],
  maxGap?: number,
): boolean =>
  !previous ||
  maxGap === undefined ||
  (start >= previous.end &&
    start <= previous.end + maxGap &&
    measureSeparation(symbols, previous.end, start) <= SEPARATIONS.acrossComma);

/** Extends `sequence` by a match of each remaining part of `pattern`. */
const completeSequence = (
  sequence: Match[],
  pattern: IndexedPattern,
  matches: Match[],
  symbols: string[],
): Match[] | null => {
  const part = pattern.parts[sequence.length];
  if (!part) {
    return sequence;
  }
  for (const match of matches) {
    const fullSequence =
      canFollow(
        sequence[sequence.length - 1],
        match,
        symbols,
        pattern.maxGap,
      ) &&
      match.value.includes(part) &&
      completeSequence(sequence.concat(match), pattern, matches, symbols);
    if (fullSequence) {
      return fullSequence;
    }
  }
  return null;
};

const areAllPresent = (parts: Part[], isPresent: Uint8Array): boolean => {
  let index = 0;
  while (index < parts.length && isPresent[parts[index].id]) {
    index++;
  }
  return index === parts.length;
};

/** Returns the patterns whose terms are all in the title, in any order. Indexed loops halve its time. */
const findCandidatePatterns = (matches: Match[]): IndexedPattern[] => {
  const isPresent = new Uint8Array(getEventIndex().partCount);
  const keyParts: Part[] = [];
  matches.forEach(({ value: parts }) => {
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index];
      if (part.patterns.length > 0 && !isPresent[part.id]) {
        keyParts.push(part);
      }
      isPresent[part.id] = 1;
    }
  });
  const candidates: IndexedPattern[] = [];
  keyParts.forEach(({ patterns }) => {
    for (let index = 0; index < patterns.length; index++) {
      if (areAllPresent(patterns[index].requiredParts, isPresent)) {
        candidates.push(patterns[index]);
      }
    }
  });
  return candidates.filter(
    ({ excludedParts }) => !excludedParts.some(({ id }) => isPresent[id]),
  );
};

const hasNewBelligerents = (
  { starts, end }: Claim,
  { countryCodes }: SymbolText,
): boolean => {
  const codes = [...countryCodes]
    .filter(([index, code]) => code && index >= starts[0] && index < end)
    .map(([, code]) => code);
  return (
    new Set(codes).size > 1 && !areAtWar(codes[0], codes[codes.length - 1])
  );
};

const toClaim = (
  { rule, wording }: IndexedPattern,
  sequence: Match[],
): Claim => ({
  type: rule.type,
  quantity: 0,
  wording,
  starts: sequence.map(({ start }) => start).sort((a, b) => a - b),
  end: Math.max(...sequence.map(({ end }) => end)),
});

export const findEventClaims = (text: SymbolText): Claim[] => {
  const matches = findOverlappingPhrases(
    getEventIndex().phraseIndex,
    text.symbols,
  );
  const claims: Claim[] = [];
  findCandidatePatterns(matches).forEach(pattern => {
    const sequence = completeSequence([], pattern, matches, text.symbols);
    const claim = sequence && toClaim(pattern, sequence);
    if (
      claim &&
      (!pattern.rule.requiresNewBelligerents || hasNewBelligerents(claim, text))
    ) {
      claims.push(claim);
    }
  });
  return claims;
};
