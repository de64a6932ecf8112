import type { WorldEvent } from '../../../types/event.types';
import { isSerious } from '../../events/eventPredicates';
import { isIncident } from './canShareStory';
import {
  computeSimilarity,
  findSharedTerms,
  getSummaryTerms,
  getTitleTerms,
} from './extractTerms';
import { getStoryProfile } from './getStoryProfile';
import { GENERIC_TERMS } from './storyTerms';

const MAX_SUMMARY_BONUS = 0.23;

/** Publishers report a rising count at different stages, and round it. */
const MAX_COUNT_RATIO = 1.5;
/** Smaller numbers coincide by chance. */
const MIN_DISTINCTIVE_COUNT = 20;

const isCommentary = ({ category, severity }: WorldEvent): boolean =>
  category !== 'breaking' && severity === 1;

const areCloseCounts = (first: number, second: number): boolean =>
  Math.max(first, second) <= Math.min(first, second) * MAX_COUNT_RATIO;

const shareCount = (first: WorldEvent, second: WorldEvent): boolean =>
  getStoryProfile(first).numbers.some(
    count =>
      count >= MIN_DISTINCTIVE_COUNT &&
      getStoryProfile(second).numbers.some(other =>
        areCloseCounts(count, other),
      ),
  );

const areEquallyGrave = (first: WorldEvent, second: WorldEvent): boolean => {
  const firstToll = getStoryProfile(first).deathCount;
  const secondToll = getStoryProfile(second).deathCount;
  return (
    isSerious(first) &&
    isSerious(second) &&
    (firstToll === 0 ||
      secondToll === 0 ||
      areCloseCounts(firstToll, secondToll))
  );
};

const hasFallingToll = (first: WorldEvent, second: WorldEvent): boolean => {
  const [earlierToll, laterToll] = (
    first.publishedAt < second.publishedAt ? [first, second] : [second, first]
  ).map(event => getStoryProfile(event).deathCount);
  return laterToll > 0 && earlierToll > laterToll * MAX_COUNT_RATIO;
};

const isProtest = (event: WorldEvent): boolean =>
  event.category === 'unrest' && isIncident(event);

const areCyberReports = (first: WorldEvent, second: WorldEvent): boolean =>
  first.category === 'cyber' && second.category === 'cyber';

interface Adjustment {
  amount: number;
  appliesTo(first: WorldEvent, second: WorldEvent): boolean;
}

const ADJUSTMENTS: readonly Adjustment[] = [
  { amount: 0.2, appliesTo: shareCount },
  { amount: 0.15, appliesTo: areEquallyGrave },
  // In a day, a country can have many attacks, but rarely two large protests.
  {
    amount: 0.15,
    appliesTo: (first, second) =>
      isProtest(first) &&
      isProtest(second) &&
      first.countryCode === second.countryCode,
  },
  // Cyber reports rarely have a country, and share little more than a product's name.
  { amount: 0.14, appliesTo: areCyberReports },
  // A toll is rarely revised down.
  { amount: -0.2, appliesTo: hasFallingToll },
  // A publisher rarely reports one story twice, but often reuses its own phrasing.
  {
    amount: -0.1,
    appliesTo: (first, second) => first.sourceDomain === second.sourceDomain,
  },
  // An explainer, a consequence or a reaction repeats the words of its incident.
  {
    amount: -0.3,
    appliesTo: (first, second) => isCommentary(first) || isCommentary(second),
  },
  {
    amount: -0.12,
    appliesTo: (first, second) => isIncident(first) !== isIncident(second),
  },
];

/** Returns the share of the title terms of `event` that `other` has only in its summary. */
const computeSummaryCoverage = (
  event: WorldEvent,
  other: WorldEvent,
): number => {
  const titleTerms = getTitleTerms(event);
  const otherTerms = getTitleTerms(other).terms;
  const coveredTerms = findSharedTerms(
    titleTerms,
    getSummaryTerms(other),
  ).filter(term => !otherTerms.includes(term) && !GENERIC_TERMS.has(term));
  return coveredTerms.length / titleTerms.terms.length;
};

/** Weighs the main clauses twice, because a consequence repeats its incident as background: "Town mourns after ferry sinks". */
const compareWording = (first: WorldEvent, second: WorldEvent): number =>
  (computeSimilarity(getTitleTerms(first), getTitleTerms(second)) +
    computeSimilarity(
      getStoryProfile(first).mainTerms,
      getStoryProfile(second).mainTerms,
    )) /
  2;

/** Returns the similarity of two titles, corrected by what else is known of their reports. */
export const scoreMatch = (first: WorldEvent, second: WorldEvent): number =>
  compareWording(first, second) +
  MAX_SUMMARY_BONUS *
    Math.max(
      computeSummaryCoverage(first, second),
      computeSummaryCoverage(second, first),
    ) +
  ADJUSTMENTS.reduce(
    (sum, { amount, appliesTo }) =>
      appliesTo(first, second) ? sum + amount : sum,
    0,
  );
