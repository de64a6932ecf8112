import { expandWord, splitTerms, type TermList } from './termList';

/** A trie of words, by first word. */
type PhraseIndex<Value> = Map<string, TrieNode<Value>>;

interface Suffix<Value> {
  term: string;
  value: Value;
}

interface TrieNode<Value> {
  /** The values of the terms that end at this node. */
  values: Value[];
  /** The remaining words of the terms that continue. */
  suffixes: Suffix<Value>[];
  /** Built when a text first reaches this node. */
  children?: PhraseIndex<Value>;
}

/** The words from `start` up to but excluding `end`. */
export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

const buildChildren = <Value>(
  suffixes: Suffix<Value>[],
): PhraseIndex<Value> => {
  const children: PhraseIndex<Value> = new Map();
  suffixes.forEach(({ term, value }) => {
    const [firstWord] = term.split(' ', 1);
    const suffix = { term: term.slice(firstWord.length + 1), value };
    expandWord(firstWord).forEach(word => {
      const child = children.get(word) ?? {
        values: [],
        suffixes: [],
        children: undefined,
      };
      children.set(word, child);
      if (suffix.term === '') {
        child.values.push(value);
      } else {
        child.suffixes.push(suffix);
      }
    });
  });
  return children;
};

const getChild = <Value>(node: TrieNode<Value>, word: string) =>
  node.suffixes.length > 0
    ? (node.children ??= buildChildren(node.suffixes)).get(word)
    : undefined;

export const createPhraseIndex = <Value>(
  entries: readonly (readonly [TermList, Value])[],
): PhraseIndex<Value> =>
  buildChildren(
    entries.flatMap(([termList, value]) =>
      splitTerms(termList).map(term => ({ term, value })),
    ),
  );

/** Indexes each phrase of `termLists` under the key of its list. */
export const indexTermLists = <Label extends string>(
  termLists: Record<Label, TermList>,
): PhraseIndex<Label> =>
  createPhraseIndex(
    (Object.keys(termLists) as Label[]).map(label => [termLists[label], label]),
  );

/** Returns every phrase of `index` in `words` with all of its values, ordered by start, then by end. */
export const findOverlappingPhrases = <Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): PhraseMatch<Value[]>[] => {
  const matches: PhraseMatch<Value[]>[] = [];
  for (let start = 0; start < words.length; start++) {
    let node = index.get(words[start]);
    for (let end = start + 1; node; end++) {
      if (node.values.length > 0) {
        matches.push({ value: node.values, start, end });
      }
      node = getChild(node, words[end]);
    }
  }
  return matches;
};

/** Returns the longest phrases, from left to right and without overlap. A phrase has a match for each of its values. */
export const findPhrases = <Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
): PhraseMatch<Value>[] => {
  const matches: PhraseMatch<Value>[] = [];
  let start = 0;
  while (start < words.length) {
    let node = index.get(words[start]);
    let values: Value[] | undefined;
    let end = start + 1;
    for (let nodeEnd = end; node; nodeEnd++) {
      if (node.values.length > 0) {
        values = node.values;
        end = nodeEnd;
      }
      node = getChild(node, words[nodeEnd]);
    }
    for (
      let valueIndex = 0;
      values && valueIndex < values.length;
      valueIndex++
    ) {
      matches.push({ value: values[valueIndex], start, end });
    }
    start = end;
  }
  return matches;
};

/** Returns the longest phrase that starts at `words[start]`, with its first value. */
export const matchPhrase = <Value>(
  index: PhraseIndex<Value>,
  words: readonly string[],
  start: number,
): PhraseMatch<Value> | null => {
  let match: PhraseMatch<Value> | null = null;
  let node = index.get(words[start]);
  for (let end = start + 1; node; end++) {
    if (node.values.length > 0) {
      match = { value: node.values[0], start, end };
    }
    node = getChild(node, words[end]);
  }
  return match;
};
