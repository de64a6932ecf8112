import type { PhraseMatch } from '../text/phraseIndex';
import type { ClaimRule } from './claimTerms';
import type { Claim } from './facts.types';
import {
  COUNT_BOUNDARY_WORDS,
  DESIGNATOR_WORDS,
  SEPARATIONS,
  SEPARATIONS_BY_WORD,
  UNIT_WORDS,
  type Separation,
} from './grammarTerms';
import type { SymbolText } from './toSymbols';

const MAX_MAGNITUDE = 9.9;

const isPersonCount = ({ symbols, numbers }: SymbolText, index: number) =>
  Number.isInteger(numbers.get(index)) &&
  symbols[index] !== '#year' &&
  !UNIT_WORDS.has(symbols[index + 1]) &&
  !DESIGNATOR_WORDS.has(symbols[index - 1]);

const findCountIndex = (
  text: SymbolText,
  firstIndex: number,
  step: 1 | -1,
  scope: Separation,
): number | undefined => {
  for (
    let index = firstIndex;
    index > 0 && index < text.symbols.length;
    index += step
  ) {
    const symbol = text.symbols[index];
    if (isPersonCount(text, index)) {
      return index;
    }
    if (
      COUNT_BOUNDARY_WORDS.has(symbol) ||
      (SEPARATIONS_BY_WORD.get(symbol) ?? 0) > SEPARATIONS[scope]
    ) {
      break;
    }
  }
  return undefined;
};

/** Returns the index before `start`, or before the aside in "Twelve people, including a child, killed". */
const findSubjectEnd = (symbols: readonly string[], start: number): number => {
  const asideStart =
    symbols[start - 1] === ',' ? symbols.lastIndexOf(',', start - 2) : -1;
  return (asideStart > 0 ? asideStart : start) - 1;
};

const findQuantityIndex = (
  text: SymbolText,
  { value, start, end }: PhraseMatch<ClaimRule>,
): number | undefined => {
  switch (value.quantityPosition) {
    case 'after':
      return findCountIndex(text, end, 1, 'samePhrase');
    case 'laterInClause':
      return findCountIndex(text, end, 1, 'sameClause');
    case 'eitherSide':
      return (
        findCountIndex(
          text,
          findSubjectEnd(text.symbols, start),
          -1,
          'sameClause',
        ) ?? findCountIndex(text, end, 1, 'samePhrase')
      );
    case 'adjacent':
      return [start - 1, end].find(
        index => (text.numbers.get(index) ?? Infinity) <= MAX_MAGNITUDE,
      );
    default:
      return undefined;
  }
};

/** Adds the other count of "six soldiers and five civilians killed". `step` leads away from the term. */
const readQuantity = (
  text: SymbolText,
  index: number,
  step: 1 | -1,
): number => {
  const { symbols } = text;
  const otherIndex = findCountIndex(text, index + step, step, 'samePhrase');
  const isSum =
    otherIndex !== undefined &&
    symbols[Math.max(index, otherIndex) - 1] === 'and' &&
    // "Kills three and 20 others hurt".
    (step < 0 ||
      !symbols
        .slice(otherIndex, otherIndex + 3)
        .some(symbol => COUNT_BOUNDARY_WORDS.has(symbol)));
  return (isSum ? [index, otherIndex] : [index]).reduce(
    (sum, countIndex) => sum + (text.numbers.get(countIndex) ?? 0),
    0,
  );
};

/** Returns what a term claims, with its quantity. Null if the term needs a quantity and has none. */
export const readClaim = (
  text: SymbolText,
  term: PhraseMatch<ClaimRule>,
): Claim | null => {
  const { value: rule, start, end } = term;
  const index = findQuantityIndex(text, term);
  if (index === undefined) {
    // "Missing soldiers" and "slain leader" describe people, and report nothing.
    const isAttributive =
      rule.quantityPosition === 'eitherSide' &&
      !SEPARATIONS_BY_WORD.has(text.symbols[end]);
    return rule.unquantified && !isAttributive
      ? {
          type: rule.type,
          quantity: 0,
          wording: rule.unquantified,
          starts: [start],
          end,
        }
      : null;
  }
  const precedesTerm = index < start;
  return rule.quantified
    ? {
        type: rule.type,
        quantity: readQuantity(text, index, precedesTerm ? -1 : 1),
        wording: rule.quantified,
        starts: precedesTerm ? [index, start] : [start],
        end,
      }
    : null;
};
