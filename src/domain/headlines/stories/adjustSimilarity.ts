import type { WorldEvent } from '../../../types/event.types';
import { HOUR_MS } from '../../../utils/time';
import { getStoryProfile, getSummaryTerms } from './getStoryProfile';
import { GENERIC_TERMS } from './storyTerms';

export const MAX_STORY_GAP_MS = 24 * HOUR_MS;

/** Applied in proportion to the time between two reports, in full at `MAX_STORY_GAP_MS`. */
const MAX_GAP_PENALTY = 0.2;
/** A publisher rarely reports one story twice, but often reuses its own phrasing. */
const SAME_PUBLISHER_PENALTY = 0.1;
/** A reaction repeats the words of its incident, but is a story of its own. */
const REACTION_PENALTY = 0.08;
const CATEGORY_PENALTY = 0.05;
const PENALTY_PER_SEVERITY_LEVEL = 0.05;
const MAX_SUMMARY_BONUS = 0.3;

const computePenalty = (first: WorldEvent, second: WorldEvent): number =>
  (Math.abs(first.publishedAt - second.publishedAt) / MAX_STORY_GAP_MS) *
    MAX_GAP_PENALTY +
  Math.abs(first.severity - second.severity) * PENALTY_PER_SEVERITY_LEVEL +
  (first.category === second.category ? 0 : CATEGORY_PENALTY) +
  (getStoryProfile(first).isReaction === getStoryProfile(second).isReaction
    ? 0
    : REACTION_PENALTY) +
  (first.sourceDomain === second.sourceDomain ? SAME_PUBLISHER_PENALTY : 0);

/** Returns the share of the title terms of `event` that `other` has only in its summary. */
const computeSummaryCoverage = (
  event: WorldEvent,
  other: WorldEvent,
): number => {
  const { terms } = getStoryProfile(event);
  const otherTitleTerms = getStoryProfile(other).terms;
  const otherSummaryTerms = getSummaryTerms(other);
  const coveredTerms = terms.filter(
    term =>
      otherSummaryTerms.includes(term) &&
      !otherTitleTerms.includes(term) &&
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
  MAX_SUMMARY_BONUS *
    Math.max(
      computeSummaryCoverage(first, second),
      computeSummaryCoverage(second, first),
    );
