import type { WorldEvent } from '../../../types/event.types';
import { HOUR_MS } from '../../../utils/time';
import { getSummaryTerms, getTitleTerms } from './extractTerms';
import { getStoryProfile } from './getStoryProfile';
import { GENERIC_TERMS } from './storyTerms';

export const MAX_STORY_GAP_MS = 24 * HOUR_MS;

/** Applied in proportion to the time between two reports, in full at `MAX_STORY_GAP_MS`. */
const MAX_GAP_PENALTY = 0.18;
/** A publisher rarely reports one story twice, but often reuses its own phrasing. */
const SAME_PUBLISHER_PENALTY = 0.08;
/** A reaction repeats the words of its incident, but is a story of its own. */
const REACTION_PENALTY = 0.08;
/** So does an explainer or a feature. */
const COMMENTARY_PENALTY = 0.13;
/** A consequence repeats them as its background: "Town mourns after ferry sinks". */
const MAX_BACKGROUND_PENALTY = 0.2;
const PENALTY_PER_SEVERITY_LEVEL = 0.03;
const SAME_INCIDENT_BONUS = 0.17;
const MAX_SUMMARY_BONUS = 0.25;

/** Publishers report a rising toll at different stages. */
const MAX_TOLL_RATIO = 1.5;
const MIN_INCIDENT_SEVERITY = 3;

const isCommentary = ({ category, severity }: WorldEvent): boolean =>
  category !== 'breaking' && severity === 1;

/** Returns the share of the common terms that `event` has only in its background clause. */
const computeBackgroundShare = (
  event: WorldEvent,
  other: WorldEvent,
): number => {
  const { terms, mainTerms } = getStoryProfile(event);
  const commonTerms = terms.filter(term => getTitleTerms(other).has(term));
  return (
    commonTerms.filter(term => !mainTerms.has(term)).length / commonTerms.length
  );
};

const computePenalty = (first: WorldEvent, second: WorldEvent): number =>
  (Math.abs(first.publishedAt - second.publishedAt) / MAX_STORY_GAP_MS) *
    MAX_GAP_PENALTY +
  Math.abs(
    computeBackgroundShare(first, second) -
      computeBackgroundShare(second, first),
  ) *
    MAX_BACKGROUND_PENALTY +
  Math.abs(first.severity - second.severity) * PENALTY_PER_SEVERITY_LEVEL +
  (isCommentary(first) || isCommentary(second) ? COMMENTARY_PENALTY : 0) +
  (getStoryProfile(first).isReaction === getStoryProfile(second).isReaction
    ? 0
    : REACTION_PENALTY) +
  (first.sourceDomain === second.sourceDomain ? SAME_PUBLISHER_PENALTY : 0);

const haveCompatibleTolls = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const tolls = [first, second].map(event => getStoryProfile(event).deathCount);
  const minToll = Math.min(...tolls);
  return minToll > 0 && Math.max(...tolls) <= minToll * MAX_TOLL_RATIO;
};

/** In a day, a country can have many attacks, but rarely two disasters or two large protests. */
const suggestSameIncident = (first: WorldEvent, second: WorldEvent): boolean =>
  first.countryCode !== null &&
  first.countryCode === second.countryCode &&
  (haveCompatibleTolls(first, second) ||
    (first.category === second.category &&
      (first.category === 'disaster' || first.category === 'unrest') &&
      Math.min(first.severity, second.severity) >= MIN_INCIDENT_SEVERITY));

/** Returns the share of the title terms of `event` that `other` has only in its summary. */
const computeSummaryCoverage = (
  event: WorldEvent,
  other: WorldEvent,
): number => {
  const { terms } = getStoryProfile(event);
  const otherTitleTerms = getTitleTerms(other);
  const otherSummaryTerms = getSummaryTerms(other);
  const coveredTerms = terms.filter(
    term =>
      otherSummaryTerms.has(term) &&
      !otherTitleTerms.has(term) &&
      !GENERIC_TERMS.has(term),
  );
  return coveredTerms.length / terms.length;
};

/** Corrects the similarity of two titles by what else is known of their reports. */
export const adjustSimilarity = (
  titleSimilarity: number,
  first: WorldEvent,
  second: WorldEvent,
): number =>
  titleSimilarity -
  computePenalty(first, second) +
  (suggestSameIncident(first, second) ? SAME_INCIDENT_BONUS : 0) +
  MAX_SUMMARY_BONUS *
    Math.max(
      computeSummaryCoverage(first, second),
      computeSummaryCoverage(second, first),
    );
