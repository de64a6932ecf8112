import { quickselect } from 'd3-array';
import type { Severity } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { HOUR_MS } from '../../utils/time';
import { hasRareEventType } from '../events/eventPredicates';
import { countPublishers } from './publishers';

/** Four publishers of a breaking story weigh as much as one of a fatal incident. */
const SEVERITY_WEIGHTS: Record<Severity, number> = {
  1: 1,
  2: 1.5,
  3: 2,
  4: 4,
  5: 6,
};
/** An invasion or a coup must lead on its first report, before a bus crash of the same severity. */
const RARE_EVENT_WEIGHT = 12;
/** An accident rarely has consequences beyond its site, unlike an attack of the same severity. */
const LOCAL_DISASTER_FACTOR = 0.7;
const MAX_LOCAL_DEATH_COUNT = 99;
const FOLLOW_UP_REPORT_WEIGHT = 0.25;
const SURGE_FACTOR = 2;
const DEFAULT_HALF_LIFE_MS = 12 * HOUR_MS;

export interface ProminenceContext {
  now: number;
  developingStoryIds: ReadonlySet<string>;
  /** A ranking of several days needs a longer one than the default of 12 hours. */
  halfLifeMs?: number;
}

/**
 * A story that is still being reported ages at half the rate. A hazard counts
 * from its real start, since a reissued alert makes it no newer.
 */
const getStoryTime = ({ lead, reports }: Story): number => {
  const leadTime =
    lead.escalatedAt ?? lead.hazard?.startedAt ?? lead.publishedAt;
  return reports[0] === lead
    ? leadTime
    : Math.max(leadTime, (leadTime + reports[0].publishedAt) / 2);
};

/** Follow-up reports add less than the other publishers do, so one publisher cannot promote a story. */
const computeReportWeight = (story: Story): number => {
  const publisherCount = countPublishers(story);
  const followUpCount = story.reports.length - publisherCount;
  return (
    publisherCount +
    Math.min(followUpCount * FOLLOW_UP_REPORT_WEIGHT, publisherCount - 1)
  );
};

const isLocalDisaster = ({ lead, deathCount }: Story): boolean =>
  lead.category === 'disaster' &&
  deathCount !== null &&
  deathCount <= MAX_LOCAL_DEATH_COUNT;

const getSeverityWeight = (story: Story): number =>
  hasRareEventType(story.lead)
    ? RARE_EVENT_WEIGHT
    : SEVERITY_WEIGHTS[story.severity] *
      (isLocalDisaster(story) ? LOCAL_DISASTER_FACTOR : 1);

/** Each tenfold of the death count adds a quarter. */
const computeDeathFactor = ({ deathCount }: Story): number =>
  deathCount ? 1 + Math.log10(deathCount) / 4 : 1;

const getStoryWeight = memoizeByObject(
  (story: Story) =>
    computeReportWeight(story) *
    getSeverityWeight(story) *
    computeDeathFactor(story),
);

export const computeProminence = (
  story: Story,
  {
    now,
    developingStoryIds,
    halfLifeMs = DEFAULT_HALF_LIFE_MS,
  }: ProminenceContext,
): number =>
  getStoryWeight(story) *
  (developingStoryIds.has(story.id) ? SURGE_FACTOR : 1) *
  0.5 ** (Math.max(0, now - getStoryTime(story)) / halfLifeMs);

/** Returns the `maxCount` most prominent of `stories`, most prominent first. */
export const rankByProminence = (
  stories: readonly Story[],
  context: ProminenceContext,
  maxCount = stories.length,
): Story[] => {
  const scores = stories.map(story => computeProminence(story, context));
  // Selecting the lowest score of the result first leaves only a few stories to sort.
  const minIndex = Math.max(0, stories.length - maxCount);
  const minScore = quickselect(scores.slice(), minIndex)[minIndex];
  return stories
    .map((story, index) => ({ story, score: scores[index] }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, maxCount)
    .map(({ story }) => story);
};
