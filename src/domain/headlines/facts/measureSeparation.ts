import { SEPARATIONS, SEPARATIONS_BY_WORD } from './grammarTerms';

/** Returns the strongest separation that the symbols from `start` up to `end` make. */
export const measureSeparation = (
  symbols: readonly string[],
  start: number,
  end: number,
): number => {
  let separation = SEPARATIONS.adjacent;
  for (let index = start; index < end; index++) {
    separation = Math.max(
      separation,
      SEPARATIONS_BY_WORD.get(symbols[index]) ?? SEPARATIONS.samePhrase,
    );
  }
  return separation;
};
