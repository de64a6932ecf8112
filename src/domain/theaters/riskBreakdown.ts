import { sum } from 'd3-array';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { EVENT_CATEGORIES } from '../../config/events';
import type {
  EventCategory,
  WorldEvent,
  PrunedEvent,
} from '../../types/event.types';
import type { Story } from '../../types/story.types';
import type { Theater } from '../../types/theater.types';
import { groupBy } from '../../utils/collections';
import { apportionTotal } from './apportionTotal';
import { computeWeight, SCORE_WINDOW_MS } from './riskScore';

const MAX_CONTRIBUTION_COUNT = 3;

interface CategoryTotal {
  category: EventCategory;
  eventCount: number;
  /** Unrounded points. */
  weight: number;
}

export interface CategoryPart extends CategoryTotal {
  points: number;
}

export interface DayPart {
  /** Midnight in the phone's time zone. */
  startsAt: number;
  points: number;
  weight: number;
  categories: CategoryTotal[];
}

/** In each list, `points` adds up to the theater's uncapped score. */
export interface RiskBreakdown {
  /** Oldest first. The window begins and ends within a day, so it touches 8. */
  days: DayPart[];
  /** Largest first. */
  categories: CategoryPart[];
}

export interface Contribution {
  story: Story;
  points: number;
}

const sumWeights = (
  events: readonly Pick<WorldEvent, 'severity' | 'publishedAt'>[],
  evaluatedAt: number,
): number =>
  sum(events, ({ severity, publishedAt }) =>
    computeWeight(severity, evaluatedAt - publishedAt),
  );

const sumByCategory = (
  events: readonly PrunedEvent[],
  evaluatedAt: number,
): CategoryTotal[] => {
  const eventsByCategory = groupBy(events, event => event.category);
  return EVENT_CATEGORIES.flatMap(category => {
    const group = eventsByCategory.get(category);
    return group
      ? {
          category,
          eventCount: group.length,
          weight: sumWeights(group, evaluatedAt),
        }
      : [];
  });
};

const sumByDay = (events: readonly PrunedEvent[], evaluatedAt: number) => {
  const dayStarts = eachDayOfInterval({
    start: evaluatedAt - SCORE_WINDOW_MS,
    end: evaluatedAt,
  }).map(date => date.getTime());
  return dayStarts.map((startsAt, index) => {
    const endsAt = dayStarts[index + 1] ?? Infinity;
    const categories = sumByCategory(
      events.filter(
        ({ publishedAt }) => publishedAt >= startsAt && publishedAt < endsAt,
      ),
      evaluatedAt,
    );
    const weight = sum(categories, total => total.weight);
    return { startsAt, weight, categories };
  });
};

const assignPoints = <Part extends { weight: number }>(
  parts: Part[],
  total: number,
) => {
  const points = apportionTotal(
    total,
    parts.map(({ weight }) => weight),
  );
  return parts.map((part, index) => ({ ...part, points: points[index] }));
};

/** `events` must be exactly the events that the theater's score counts. */
export const computeRiskBreakdown = (
  { current, updatedAt }: Theater,
  events: readonly PrunedEvent[],
): RiskBreakdown => ({
  days: assignPoints(sumByDay(events, updatedAt), current.score),
  categories: assignPoints(
    sumByCategory(events, updatedAt).sort((a, b) => b.weight - a.weight),
    current.score,
  ),
});

/** Returns the stories whose reports among `events` together add most to the score. */
export const findLargestContributions = (
  events: readonly WorldEvent[],
  storiesById: ReadonlyMap<string, Story>,
  evaluatedAt: number,
): Contribution[] =>
  Array.from(
    groupBy(events, event => event.storyId),
    ([storyId, reports]) => ({
      story: storiesById.get(storyId),
      weight: sumWeights(reports, evaluatedAt),
    }),
  )
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_CONTRIBUTION_COUNT)
    .flatMap(({ story, weight }) =>
      story ? { story, points: Math.round(weight) } : [],
    );
