import { CONFLICT_TERMS } from '../../../../src/domain/headlines/category/conflictTerms';
import { CYBER_TERMS } from '../../../../src/domain/headlines/category/cyberTerms';
import { DISASTER_TERMS } from '../../../../src/domain/headlines/category/disasterTerms';
import {
  IDIOM_TERMS,
  OFF_TOPIC_TERMS,
} from '../../../../src/domain/headlines/category/sharedTerms';
import { UNREST_TERMS } from '../../../../src/domain/headlines/category/unrestTerms';
import {
  ASSET_TERMS,
  MOVEMENT_TERMS,
} from '../../../../src/domain/headlines/deployment/deploymentTerms';
import { CLAIM_RULES } from '../../../../src/domain/headlines/facts/claimTerms';
import { CUE_TERMS } from '../../../../src/domain/headlines/facts/cueTerms';
import { EVENT_RULES } from '../../../../src/domain/headlines/facts/events/eventRules';
import { REWRITES } from '../../../../src/domain/headlines/facts/grammarTerms';
import { NEUTRAL_TERMS } from '../../../../src/domain/headlines/facts/neutralTerms';
import {
  FOLLOWING_TERMS,
  PRECEDING_TERMS,
} from '../../../../src/domain/headlines/location/contextTerms';
import {
  expandTermList,
  splitTerms,
} from '../../../../src/domain/headlines/text/termList';
import { toPhrase } from '../../../../src/domain/headlines/text/tokenize';

const CATEGORY_TABLES = Object.entries({
  conflict: CONFLICT_TERMS,
  unrest: UNREST_TERMS,
  cyber: CYBER_TERMS,
  disaster: DISASTER_TERMS,
}).map(([name, table]) => [
  name,
  [...Object.values(table), IDIOM_TERMS, OFF_TOPIC_TERMS],
]);

const FACT_LISTS = [
  ...CLAIM_RULES.map(({ terms }) => terms),
  ...Object.values(CUE_TERMS),
  NEUTRAL_TERMS,
];

const findRepeatedPhrases = (phrases: string[]) =>
  [...phrases]
    .sort()
    .filter((phrase, index, sorted) => phrase === sorted[index - 1]);

it.each([
  ...CATEGORY_TABLES,
  ['fact', FACT_LISTS],
  ['asset', Object.values(ASSET_TERMS)],
  ['movement', Object.values(MOVEMENT_TERMS)],
  ['preceding word', Object.values(PRECEDING_TERMS)],
  ['following word', Object.values(FOLLOWING_TERMS)],
])('the %s lists have no phrase twice', (_name, termLists) => {
  expect(findRepeatedPhrases(termLists.flatMap(expandTermList))).toEqual([]);
});

it.each(CATEGORY_TABLES)(
  'the %s lists have only phrases that the tokenizer produces',
  (_name, termLists) => {
    const phrases = termLists.flatMap(expandTermList);

    expect(phrases.filter(phrase => toPhrase(phrase) !== phrase)).toEqual([]);
  },
);

it('no fact term has a filler word, which no title could match', () => {
  const [[fillerTerms]] = REWRITES;
  const fillerWords = new Set(expandTermList(fillerTerms));
  const eventLists = EVENT_RULES.flatMap(
    ({ patterns, requires = '', excludes = '' }) => [
      ...patterns.flatMap(({ parts }) => parts),
      requires,
      excludes,
    ],
  );

  const unmatchableTerms = [...FACT_LISTS, ...eventLists]
    .flatMap(splitTerms)
    .filter(term => !term.startsWith('. the'))
    .filter(term => term.split(/[ /]/).some(word => fillerWords.has(word)));

  expect(unmatchableTerms).toEqual([]);
});
