import {
  EVENT_RETENTION_MS,
  TIME_WINDOW_MS,
  TIME_WINDOWS,
} from '../../config/events';
import type { InstrumentDefinition } from '../../config/instruments';
import {
  COMMODITY_TOPICS,
  EXPORT_FACILITY_TERMS,
  type CommodityTopic,
} from '../../config/marketTopics';
import type { TimeWindow } from '../../types/event.types';
import type { PricePoint } from '../../types/market.types';
import type { Story } from '../../types/story.types';
import { HOUR_MS } from '../../utils/time';
import { isHazard, isSerious } from '../events/eventPredicates';
import { computeProminence } from '../stories/prominence';
import { createTitleMatcher } from './createTitleMatcher';
import { MIN_CHART_POINT_COUNT } from './priceSeries';

const MAX_STORY_COUNT = 5;

/** A week of prices ends at the last quote, so it starts slightly more than 7 days ago. */
const RETENTION_TOLERANCE_MS = HOUR_MS;

/** Multiplies a story's prominence. Most incidents in a producing country do not touch its exports. */
const RELEVANCE = { commodity: 8, route: 6, producer: 1, none: 0 };

/** Every part of a chart's period counts alike. */
const WITHOUT_DECAY = {
  now: 0,
  halfLifeMs: Infinity,
  developingStoryIds: new Set<string>(),
};

const createCommodityRater = (topic: CommodityTopic) => {
  const namesCommodity = createTitleMatcher(topic.terms, topic.unrelatedTerms);
  const namesFacility = createTitleMatcher(EXPORT_FACILITY_TERMS);
  const routeNames = new Set<string | null>(topic.routeNames);
  const producerCodes = new Set<string | null>(topic.producerCodes);
  return (story: Story): number => {
    const { category, countryCode, locationName } = story.lead;
    if (isHazard(story.lead)) {
      return RELEVANCE.none;
    }
    if (namesCommodity(story.lead)) {
      return RELEVANCE.commodity;
    }
    const isProducerIncident =
      (category === 'conflict' || category === 'unrest') &&
      producerCodes.has(countryCode);
    if (
      routeNames.has(locationName) ||
      (isProducerIncident && namesFacility(story.lead))
    ) {
      return RELEVANCE.route;
    }
    return isProducerIncident && !topic.requiresFacility && isSerious(story)
      ? RELEVANCE.producer
      : RELEVANCE.none;
  };
};

const rateConflictStory = ({ lead }: Story): number =>
  lead.category === 'conflict' ? 1 : 0;

/**
 * Returns the main stories since the first of `points`, newest first. A commodity
 * gets those about it, its routes or its producers, and any other instrument
 * those about conflicts.
 */
export const findLinkedStories = (
  stories: readonly Story[],
  instrument: InstrumentDefinition,
  points: readonly PricePoint[],
): Story[] => {
  if (points.length < MIN_CHART_POINT_COUNT) {
    return [];
  }
  const startTime = points[0].t;
  const topic = COMMODITY_TOPICS[instrument.id];
  const rateStory = topic ? createCommodityRater(topic) : rateConflictStory;
  const candidates: { story: Story; score: number }[] = [];
  for (const story of stories) {
    const relevance =
      story.lead.publishedAt >= startTime ? rateStory(story) : 0;
    if (relevance > 0) {
      const score = relevance * computeProminence(story, WITHOUT_DECAY);
      candidates.push({ story, score });
    }
  }
  return candidates
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_STORY_COUNT)
    .map(({ story }) => story)
    .sort((a, b) => b.lead.publishedAt - a.lead.publishedAt);
};

export const isBeforeRetainedNews = (time: number, now: number): boolean =>
  now - time > EVENT_RETENTION_MS + RETENTION_TOLERANCE_MS;

/** Returns the shortest feed window that reaches back to `time`, or else the longest. */
export const findCoveringWindow = (time: number, now: number): TimeWindow =>
  TIME_WINDOWS.find(window => now - time <= TIME_WINDOW_MS[window]) ?? '7d';
