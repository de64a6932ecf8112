/**
 * Maps a phrase (words joined by spaces) to its value. A proper prefix of a
 * phrase is also a key of `prefixes`, so a search knows when to stop.
 */
export interface PhraseIndex<Value> {
  values: Map<string, Value>;
  prefixes: Set<string>;
}

/** The words from `start` up to but excluding `end`. */
export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

export const createPhraseIndex = <Value>(): PhraseIndex<Value> => ({
  values: new Map(),
  prefixes: new Set(),
});

export const addPhrase = <Value>(
  index: PhraseIndex<Value>,
  phrase: string,
  value: Value,
): void => {
  index.values.set(phrase, value);
  for (
    let offset = phrase.indexOf(' ');
    offset !== -1;
    offset = phrase.indexOf(' ', offset + 1)
  ) {
    index.prefixes.add(phrase.slice(0, offset));
  }
};

/** Returns the longest phrase of `index` that starts at `words[start]`. */
export const matchPhrase = <Value>(
  { values, prefixes }: PhraseIndex<Value>,
  words: readonly string[],
  start: number,
): PhraseMatch<Value> | null => {
  let match: PhraseMatch<Value> | null = null;
  let phrase = words[start];
  for (let end = start + 1; ; end++) {
    const value = values.get(phrase);
    if (value !== undefined) {
      match = { value, start, end };
    }
    if (end === words.length || !prefixes.has(phrase)) {
      return match;
    }
    phrase += ' ' + words[end];
  }
};

/** Returns the longest phrases of `index` in `words`, from left to right, without overlap. */
export const findPhrases = <Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): PhraseMatch<Value>[] => {
  const matches: PhraseMatch<Value>[] = [];
  let start = 0;
  while (start < words.length) {
    const match = matchPhrase(index, words, start);
    if (match) {
      matches.push(match);
    }
    start = match ? match.end : start + 1;
  }
  return matches;
};
