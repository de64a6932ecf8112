import { parseNumber } from '../text/parseNumber';
import type { PhraseMatch } from '../text/phraseIndex';
import { createWordSet } from '../text/termList';

const MAX_COUNT_DISTANCE = 6;

/** A count is never read across one of these. */
const BOUNDARY_WORDS = createWordSet(`
  , : ; and as after amid injured injuring injures injure wounded wounding
  wounds wound missing hurt displaced displaces
`);

/** A number before one of these is an age, a duration or another measure. */
const UNIT_WORDS = createWordSet(`
  year years month months week weeks day days hour hours km miles magnitude %
  percent drones missiles injured wounded missing homes
`);

/** A number after one of these is a model, a grade or a date: "F-16", "magnitude 7", "October 7". */
const DESIGNATOR_WORDS = createWordSet(`
  b c f an il mi mig su tu boeing category magnitude aged january february april
  june july august september october november december
`);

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
      !DESIGNATOR_WORDS.has(words[index - 1])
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

/** Returns the number of dead that a `killing` or `death` term reports, or null if it gives none. */
export const readDeathCount = (
  words: readonly string[],
  { value, start, end }: PhraseMatch<string>,
): number | null =>
  (value === 'death' ? findCount(words, start - 1, -1) : null) ??
  (words[start] === 'toll' ? findTollCount(words, end) : null) ??
  findCount(words, end, 1);
