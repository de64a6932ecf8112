import { groupBy } from '../../../utils/collections';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { areAtWar } from '../location/countryGroups';
import {
  createPhraseIndex,
  findOverlappingPhrases,
  type PhraseMatch,
} from '../text/phraseIndex';
import type { TermList } from '../text/termList';
import type { EventPattern } from './events/eventRule';
import { EVENT_RULES, FICTION_TERMS } from './events/eventRules';
import type { Claim } from './facts.types';
import { SEPARATIONS } from './grammarTerms';
import { measureSeparation } from './measureSeparation';
import type { SymbolText } from './toSymbols';

type Match = PhraseMatch<TermList>;

/** The value of a phrase is each term list that has it. */
export const getEventIndex = createLazyGetter(() => {
  const termLists = EVENT_RULES.flatMap(({ patterns, requires, excludes }) => [
    ...patterns.flatMap(({ parts }) => parts),
    requires ?? '',
    excludes ?? '',
  ]);
  return createPhraseIndex(
    [...new Set([...termLists, FICTION_TERMS])].map(terms => [terms, terms]),
  );
});

const getPatternsByFirstPart = createLazyGetter(() =>
  groupBy(
    EVENT_RULES.flatMap(rule =>
      rule.patterns.map(pattern => ({ ...rule, ...pattern })),
    ),
    ({ parts }) => parts[0],
  ),
);

const canFollow = (
  previous: Match,
  { start }: Match,
  symbols: string[],
  maxGap?: number,
): boolean =>
  maxGap === undefined ||
  (start >= previous.end &&
    start <= previous.end + maxGap &&
    measureSeparation(symbols, previous.end, start) <= SEPARATIONS.acrossComma);

/** Extends `sequence` by a match of each remaining part of `pattern`. */
const completeSequence = (
  sequence: Match[],
  pattern: EventPattern,
  matches: Match[],
  symbols: string[],
): Match[] | undefined =>
  sequence.length === pattern.parts.length
    ? sequence
    : matches
        .filter(
          match =>
            match.value === pattern.parts[sequence.length] &&
            canFollow(
              sequence[sequence.length - 1],
              match,
              symbols,
              pattern.maxGap,
            ),
        )
        .map(match =>
          completeSequence([...sequence, match], pattern, matches, symbols),
        )
        .find(Boolean);

/** Strikes within one country, or in a war that is already being fought, are ordinary incidents. */
const isRoutineStrike = ({ type, starts, end }: Claim, text: SymbolText) => {
  const codes = text.countryCodes.slice(starts[0], end).filter(Boolean);
  return (
    type === 'interstateStrike' &&
    (new Set(codes).size < 2 || areAtWar(codes[0], codes[codes.length - 1]))
  );
};

export const findEventClaims = (text: SymbolText): Claim[] => {
  const matches = findOverlappingPhrases(getEventIndex(), text.symbols);
  const matchedLists = new Set<TermList | undefined>(
    matches.map(({ value }) => value),
  );
  const claims: Claim[] = [];
  matches.forEach(match =>
    getPatternsByFirstPart()
      .get(match.value)
      ?.forEach(pattern => {
        const { type, wording, parts, requires, excludes } = pattern;
        const sequence =
          parts.every(part => matchedLists.has(part)) &&
          (!requires || matchedLists.has(requires)) &&
          !matchedLists.has(excludes) &&
          completeSequence([match], pattern, matches, text.symbols);
        if (sequence) {
          const starts = sequence
            .map(({ start }) => start)
            .sort((a, b) => a - b);
          const end = Math.max(...sequence.map(part => part.end));
          claims.push({ type, quantity: 0, wording, starts, end });
        }
      }),
  );
  return matchedLists.has(FICTION_TERMS)
    ? []
    : claims.filter(claim => !isRoutineStrike(claim, text));
};
