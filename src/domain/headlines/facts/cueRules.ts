import type { CueClass } from './cueTerms';
import type { Fact, Status, Wording } from './facts.types';
import type { Separation } from './grammarTerms';

/** How far a cue can be from a claim of each wording. It has no effect on an absent wording. */
type Scope = Partial<Record<Wording, Separation>>;

interface CueRule {
  status: Status;
  /** For a claim after the cue. */
  forward?: Scope;
  /** For a claim before the cue. */
  backward?: Scope;
  /** If set, these limit the claims that the cue affects. */
  minQuantity?: number;
  types?: Fact['type'][];
}

const PHRASE: Scope = {
  count: 'samePhrase',
  statement: 'samePhrase',
  reference: 'samePhrase',
};
const CLAUSE: Scope = {
  count: 'sameClause',
  statement: 'sameClause',
  reference: 'sameSentence',
};
/** A count or a statement outranks a cue that does not govern it: "Strike on funeral kills 30". */
const REFERENCES: Scope = { reference: 'sameSentence' };
/** "Flood warning", "coup trial". */
const COMPOUND_NOUN: Scope = { reference: 'samePhrase' };
const ALL_BUT_COUNTS: Scope = {
  statement: 'sameTitle',
  reference: 'sameTitle',
};

export const CUE_RULES: Record<CueClass, CueRule> = {
  negation: { status: 'denied', forward: PHRASE },
  denial: { status: 'denied', forward: CLAUSE },
  refutation: { status: 'denied', forward: REFERENCES, backward: CLAUSE },

  infinitive: {
    status: 'threatened',
    forward: {
      count: 'adjacent',
      statement: 'adjacent',
      reference: 'adjacent',
    },
  },
  modal: { status: 'threatened', forward: { ...CLAUSE, count: 'adjacent' } },
  threat: { status: 'threatened', forward: REFERENCES },
  threatNoun: {
    status: 'threatened',
    forward: REFERENCES,
    backward: COMPOUND_NOUN,
  },

  reactionVerb: { status: 'past', forward: { ...CLAUSE, count: 'samePhrase' } },
  reaction: { status: 'past', forward: REFERENCES },
  aftermathNoun: {
    status: 'past',
    forward: REFERENCES,
    backward: COMPOUND_NOUN,
  },
  history: {
    status: 'past',
    forward: { ...CLAUSE, count: 'adjacent' },
    backward: CLAUSE,
  },
  retrospect: {
    status: 'past',
    forward: ALL_BUT_COUNTS,
    backward: ALL_BUT_COUNTS,
  },
  elapsedTime: { status: 'past', forward: CLAUSE },
  circumstance: { status: 'past', forward: { reference: 'sameClause' } },

  sequel: { status: 'background', forward: { reference: 'sameClause' } },
  preposition: {
    status: 'background',
    forward: { count: 'adjacent', reference: 'adjacent' },
  },
  relative: {
    status: 'past',
    forward: {
      count: 'adjacent',
      statement: 'samePhrase',
      reference: 'adjacent',
    },
  },
  harmlessness: {
    types: [
      'deaths',
      'magnitude',
      'airDisaster',
      'shipwreck',
      'massAttack',
      'infrastructureDamage',
    ],
    status: 'background',
    forward: ALL_BUT_COUNTS,
    backward: ALL_BUT_COUNTS,
  },

  period: {
    status: 'cumulative',
    forward: CLAUSE,
    backward: { ...CLAUSE, count: 'acrossComma' },
  },
  // Only cancels a period: "deadliest attack since March".
  superlative: { status: 'occurred' },
  epidemic: {
    status: 'cumulative',
    forward: { count: 'sameClause', reference: 'sameSentence' },
    backward: { count: 'samePhrase', reference: 'samePhrase' },
    minQuantity: 100,
  },

  question: { status: 'discussed', forward: CLAUSE },
  questionMark: { status: 'discussed', backward: CLAUSE },
  genre: {
    status: 'discussed',
    forward: { ...ALL_BUT_COUNTS, count: 'sameTitle' },
  },
  analysisVerb: {
    status: 'discussed',
    forward: REFERENCES,
    backward: { reference: 'sameClause' },
  },
  commentary: { status: 'discussed', forward: REFERENCES },
};
