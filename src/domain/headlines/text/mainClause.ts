const SUBORDINATORS = new Set([
  'after',
  'ahead',
  'amid',
  'as',
  'despite',
  'due',
  'following',
  'while',
]);

/** The last word of a series title such as "Ukraine war latest:". */
const SERIES_WORDS = new Set([
  'live',
  'latest',
  'briefing',
  'updates',
  'update',
  'war',
]);

const MIN_MAIN_CLAUSE_LENGTH = 2;

/** Returns the index after a series title or an opening such as "After the storm,". */
export const findMainClauseStart = (words: readonly string[]): number => {
  if (SUBORDINATORS.has(words[0])) {
    return words.indexOf(',') + 1;
  }
  const colonIndex = words.indexOf(':');
  return colonIndex > 0 && SERIES_WORDS.has(words[colonIndex - 1])
    ? colonIndex + 1
    : 0;
};

/** Returns the index at which a headline turns to background: "... amid talks". */
export const findMainClauseEnd = (words: readonly string[]): number => {
  let index = MIN_MAIN_CLAUSE_LENGTH;
  while (index < words.length && !SUBORDINATORS.has(words[index])) {
    index++;
  }
  return index;
};
