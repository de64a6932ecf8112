import { DAY_MS } from '../../../utils/time';
import {
  isIncident,
  isSerious,
  MIN_MAJOR_DEATH_COUNT,
} from '../../events/eventPredicates';
import { computeSimilarity, hasTerm } from './extractTerms';
import { shareRareEventType, type ReportProfile } from './reportProfile';

/** True counts as 1. */
type Feature = (
  earlier: ReportProfile,
  later: ReportProfile,
) => number | boolean;

/** Publishers report a rising count at different stages, and round it. */
const MAX_COUNT_RATIO = 1.5;
/** Smaller numbers coincide by chance. */
const MIN_DISTINCTIVE_COUNT = 20;

const areCloseCounts = (first: number, second: number): boolean =>
  Math.max(first, second) <= Math.min(first, second) * MAX_COUNT_RATIO;

const compareTitles: Feature = (earlier, later) =>
  computeSimilarity(earlier.titleTerms, later.titleTerms);

const compareMainClauses: Feature = (earlier, later) =>
  computeSimilarity(earlier.mainTerms, later.mainTerms);

/** A consequence repeats its incident only as background: "Town mourns after ferry sinks". */
const reportsConsequence: Feature = (earlier, later) =>
  isIncident(earlier.event) &&
  !isIncident(later.event) &&
  later.mainTerms !== later.titleTerms &&
  computeSimilarity(later.mainTerms, earlier.titleTerms) === 0;

const compareTexts: Feature = (earlier, later) =>
  computeSimilarity(earlier.textTerms, later.textTerms);

const countDaysApart: Feature = (earlier, later) =>
  (later.event.publishedAt - earlier.event.publishedAt) / DAY_MS;

const shareDistinctiveCount: Feature = (earlier, later) =>
  earlier.numbers.some(
    count =>
      count >= MIN_DISTINCTIVE_COUNT &&
      later.numbers.some(other => areCloseCounts(count, other)),
  );

/** A country rarely has two mass-casualty incidents in a day, so any rise from ten or more fits. */
const haveMatchingDeathCounts: Feature = (
  { event: earlier },
  { event: later },
) =>
  earlier.deathCount !== null &&
  later.deathCount !== null &&
  (areCloseCounts(earlier.deathCount, later.deathCount) ||
    (earlier.deathCount >= MIN_MAJOR_DEATH_COUNT &&
      later.deathCount > earlier.deathCount));

const hasFallingDeathCount: Feature = ({ event: earlier }, { event: later }) =>
  later.deathCount !== null &&
  (earlier.deathCount ?? 0) > later.deathCount * MAX_COUNT_RATIO;

const areIncidents: Feature = (earlier, later) =>
  isIncident(earlier.event) && isIncident(later.event);

/** A war has many incidents a day, all in the same words. */
const includeWarReport: Feature = (earlier, later) =>
  earlier.isWarReport || later.isWarReport;

/** Outside a war, a country rarely has two attacks or two disasters in a day. */
const areRareIncidents: Feature = (earlier, later) =>
  areIncidents(earlier, later) &&
  earlier.event.category === later.event.category &&
  earlier.event.countryCode === later.event.countryCode &&
  earlier.event.countryCode !== null &&
  earlier.event.category !== 'unrest' &&
  !earlier.isWarReport;

const isCommentary = ({ event }: ReportProfile): boolean =>
  event.category !== 'breaking' && event.severity === 1;

const includeCommentary: Feature = (earlier, later) =>
  isCommentary(earlier) || isCommentary(later);

/** A publisher rarely reports one story twice, but often reuses its own phrasing. */
const sharePublisher: Feature = (earlier, later) =>
  earlier.event.sourceDomain === later.event.sourceDomain;

const haveDifferentCountries: Feature = (earlier, later) =>
  earlier.event.countryCode !== later.event.countryCode;

const hasUnsharedCountry = (
  report: ReportProfile,
  other: ReportProfile,
): boolean =>
  report.countryTerms.some(
    countryCode => !hasTerm(other.textTerms, countryCode),
  );

const haveDifferentCountryTerms: Feature = (earlier, later) =>
  hasUnsharedCountry(earlier, later) && hasUnsharedCountry(later, earlier);

/** Without summaries, `compareTexts` only counts the titles again. */
const lackSummaries: Feature = (earlier, later) =>
  earlier.event.summary === '' && later.event.summary === '';

const includeSeriousReport: Feature = (earlier, later) =>
  isSerious(earlier.event) || isSerious(later.event);

/** A wave of unrest brings many different reports in the same words. */
const areUnrestReports: Feature = (earlier, later) =>
  earlier.event.category === 'unrest' && later.event.category === 'unrest';

/** A country rarely has two large protests in a day. */
const areProtests: Feature = (earlier, later) =>
  areIncidents(earlier, later) &&
  hasTerm(earlier.mainTerms, 'protest') &&
  hasTerm(later.mainTerms, 'protest');

const BASE_SCORE = -2.8;

/** Log-odds from a logistic regression on labelled pairs, rounded, and set by judgement where the data had few cases. */
const WEIGHTED_FEATURES: readonly {
  compute: Feature;
  weight: number;
}[] = [
  { compute: compareTexts, weight: 6 },
  { compute: compareTitles, weight: 2 },
  { compute: compareMainClauses, weight: 1.8 },
  { compute: shareRareEventType, weight: 2 },
  { compute: shareDistinctiveCount, weight: 1.4 },
  { compute: areProtests, weight: 1.4 },
  { compute: haveMatchingDeathCounts, weight: 0.8 },
  { compute: areRareIncidents, weight: 0.8 },
  { compute: includeSeriousReport, weight: 0.7 },
  { compute: areIncidents, weight: 0.5 },
  { compute: lackSummaries, weight: -0.3 },
  { compute: sharePublisher, weight: -0.4 },
  { compute: includeWarReport, weight: -0.4 },
  { compute: areUnrestReports, weight: -0.8 },
  { compute: hasFallingDeathCount, weight: -1 },
  { compute: haveDifferentCountries, weight: -1 },
  { compute: haveDifferentCountryTerms, weight: -1.5 },
  { compute: reportsConsequence, weight: -2 },
  { compute: countDaysApart, weight: -2.1 },
  { compute: includeCommentary, weight: -3 },
];

/** Returns a score above 0 for two reports of one story. */
export const scoreMatch = (
  earlier: ReportProfile,
  later: ReportProfile,
): number =>
  WEIGHTED_FEATURES.reduce(
    (score, { compute, weight }) =>
      score + weight * Number(compute(earlier, later)),
    BASE_SCORE,
  );
