import type { Severity } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';
import { countPublishers } from './publishers';

/** Four publishers of a breaking story weigh as much as one of a fatal incident. */
const SEVERITY_WEIGHTS: Record<Severity, number> = {
  1: 1,
  2: 1.5,
  3: 2,
  4: 4,
  5: 8,
};
const SURGE_FACTOR = 2;
const DEFAULT_HALF_LIFE_MS = 12 * HOUR_MS;

export interface ProminenceContext {
  now: number;
  developingStoryIds: ReadonlySet<string>;
  /** A ranking of several days needs a longer one than the default of 12 hours. */
  halfLifeMs?: number;
}

/** A provider reissues the alert of a long hazard, which makes it no newer. */
const getStoryTime = ({ lead }: Story): number =>
  lead.escalatedAt ?? lead.hazard?.startedAt ?? lead.publishedAt;

/** Each tenfold of the death count adds a quarter. */
const computeDeathFactor = ({ deathCount }: Story): number =>
  deathCount ? 1 + Math.log10(deathCount) / 4 : 1;

export const computeProminence = (
  story: Story,
  {
    now,
    developingStoryIds,
    halfLifeMs = DEFAULT_HALF_LIFE_MS,
  }: ProminenceContext,
): number =>
  countPublishers(story) *
  SEVERITY_WEIGHTS[story.severity] *
  computeDeathFactor(story) *
  (developingStoryIds.has(story.id) ? SURGE_FACTOR : 1) *
  0.5 ** (Math.max(0, now - getStoryTime(story)) / halfLifeMs);

/** Returns the `maxCount` most prominent of `stories`, most prominent first. */
export const rankByProminence = (
  stories: readonly Story[],
  context: ProminenceContext,
  maxCount = stories.length,
): Story[] => {
  const scores = stories.map(story => computeProminence(story, context));
  // A typed array sorts natively, so only the top stories need a comparator.
  const minScore =
    new Float64Array(scores).sort()[stories.length - maxCount] ?? 0;
  return stories
    .map((story, index) => ({ story, score: scores[index] }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, maxCount)
    .map(({ story }) => story);
};
