import { parseNumber } from '../text/parseNumber';
import type { PhraseMatch } from '../text/phraseIndex';
import { createWordSet } from '../text/termList';
import type { ToneClass } from './toneTerms';

const MAX_COUNT_DISTANCE = 6;

/** A count is never read across one of these. */
const BOUNDARY_WORDS = createWordSet(`
  , : ; and as after amid injured injuring injures injure wounded wounding
  wounds wound missing hurt displaced displaces
`);

/** A number before one of these counts something other than dead people. */
const UNIT_WORDS = createWordSet(`
  year years month months week weeks day days hour hours km miles magnitude %
  percent drones missiles injured wounded missing homes animals birds cattle
  cows dolphins elephants fish livestock pigs sheep whales
`);

/** A number after one of these is a model, a grade or a date: "F-16", "magnitude 7", "October 7". */
const DESIGNATOR_WORDS = createWordSet(`
  b c f an il mi mig su tu boeing category magnitude aged january february april
  june july august september october november december
`);

/** "Dies at 87" and "Poet, 87, dies", but not "toll stands at 87". */
const isAge = (words: readonly string[], index: number): boolean =>
  (words[index - 1] === 'at' && !words.includes('toll')) ||
  (words[index - 1] === ',' && words[index + 1] === ',');

const findCount = (
  words: readonly string[],
  firstIndex: number,
  step: 1 | -1,
): number | null => {
  for (let distance = 0; distance < MAX_COUNT_DISTANCE; distance++) {
    const index = firstIndex + distance * step;
    if (!(index in words) || BOUNDARY_WORDS.has(words[index])) {
      return null;
    }
    const count = parseNumber(words[index]);
    if (
      count !== null &&
      Number.isInteger(count) &&
      !UNIT_WORDS.has(words[index + 1]) &&
      !DESIGNATOR_WORDS.has(words[index - 1]) &&
      !isAge(words, index)
    ) {
      return count;
    }
  }
  return null;
};

/** "Toll from strike on market rises to 53" has its count far from the term. */
const findTollCount = (
  words: readonly string[],
  end: number,
): number | null => {
  const prepositionIndex = words.indexOf('to', end);
  return prepositionIndex === -1
    ? null
    : findCount(words, prepositionIndex + 1, 1);
};

/** Returns the index of the word before `start`, or before the aside in "Twelve people, including a child, killed". */
const findSubjectEnd = (words: readonly string[], start: number): number => {
  const asideStart =
    words[start - 1] === ',' ? words.lastIndexOf(',', start - 2) : -1;
  return (asideStart > 0 ? asideStart : start) - 1;
};

/** Returns the number of dead that a term reports, or null if it gives none. */
export const readDeathCount = (
  words: readonly string[],
  { value, start, end }: PhraseMatch<ToneClass>,
): number | null => {
  if (words[start] === 'toll') {
    return findTollCount(words, end) ?? findCount(words, end, 1);
  }
  if (value === 'death' || value === 'toll') {
    return (
      findCount(words, findSubjectEnd(words, start), -1) ??
      findCount(words, end, 1)
    );
  }
  return value === 'killing' || value === 'presentKilling'
    ? findCount(words, end, 1)
    : null;
};
