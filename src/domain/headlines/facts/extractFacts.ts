import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { Mention } from '../location/findMentions';
import { createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { CLAIM_RULES, type ClaimRule } from './claimTerms';
import { CUE_RULES } from './cueRules';
import { CUE_TERMS, type CueClass } from './cueTerms';
import type { Claim, Fact } from './facts.types';
import { findEventClaims } from './findEventClaims';
import { findStatus, type Cue } from './findStatus';
import { NEUTRAL_TERMS } from './neutralTerms';
import { readClaim } from './readClaim';
import { toSymbols, type SymbolText } from './toSymbols';

const MIN_RUNNING_TOTAL = 1000;

export const getFactIndex = createLazyGetter(() =>
  createPhraseIndex<ClaimRule | CueClass | null>([
    ...CLAIM_RULES.map(rule => [rule.terms, rule] as const),
    ...(Object.keys(CUE_TERMS) as CueClass[]).map(
      cueClass => [CUE_TERMS[cueClass], cueClass] as const,
    ),
    [NEUTRAL_TERMS, null],
  ]),
);

const findTerms = (text: SymbolText): { claims: Claim[]; cues: Cue[] } => {
  const claims: Claim[] = [];
  const cues: Cue[] = [];
  findPhrases(getFactIndex(), text.symbols).forEach(({ value, start, end }) => {
    if (typeof value === 'string') {
      cues.push({ value, start, end });
    } else {
      const claim = value && readClaim(text, { value, start, end });
      if (claim) {
        claims.push(claim);
      }
    }
  });
  // "Deadliest attack since March" is one incident.
  const isRecord = cues.some(({ value }) => value === 'superlative');
  return {
    claims,
    cues: isRecord ? cues.filter(({ value }) => value !== 'period') : cues,
  };
};

/** Without an event that explains it, a count of thousands is that of a whole war or season. */
const isRunningTotal = ({ type, quantity }: Claim, eventClaims: Claim[]) =>
  (type === 'deaths' || type === 'injured') &&
  quantity >= MIN_RUNNING_TOTAL &&
  eventClaims.every(claim => claim.type === 'deaths');

/** Returns the events and scales that a title names, each with whether it happened. */
export const extractFacts = (
  words: readonly string[],
  mentions: readonly Mention[],
): Fact[] => {
  const text = toSymbols(words, mentions);
  const eventClaims = findEventClaims(text);
  const { claims, cues } = findTerms(text);
  const facts = eventClaims.concat(claims).map((claim): Fact => ({
    type: claim.type,
    quantity: claim.quantity,
    status: isRunningTotal(claim, eventClaims)
      ? 'cumulative'
      : findStatus(claim, cues, text.symbols),
  }));
  const isCommentary = cues.some(
    ({ value }) => CUE_RULES[value].status === 'discussed',
  );
  return isCommentary
    ? [...facts, { type: 'topic', quantity: 0, status: 'discussed' }]
    : facts;
};

/** Returns the largest quantity of `type` that is reported as news, or 0. */
export const getReportedQuantity = (
  facts: readonly Fact[],
  type: Fact['type'],
): number =>
  facts.reduce(
    (maxQuantity, fact) =>
      fact.type === type && fact.status === 'occurred'
        ? Math.max(maxQuantity, fact.quantity)
        : maxQuantity,
    0,
  );
