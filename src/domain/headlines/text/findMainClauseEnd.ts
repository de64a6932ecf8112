const SUBORDINATORS = new Set([
  'after',
  'ahead',
  'amid',
  'as',
  'despite',
  'following',
  'while',
]);

// "After the storm, ..." and "As talks stall, ..." begin with the background.
const MIN_MAIN_CLAUSE_LENGTH = 2;

/** Returns the index at which a headline turns to background: "... amid talks". */
export const findMainClauseEnd = (words: readonly string[]): number => {
  let index = MIN_MAIN_CLAUSE_LENGTH;
  while (index < words.length && !SUBORDINATORS.has(words[index])) {
    index++;
  }
  return index;
};
