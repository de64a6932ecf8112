import { groupByCountry } from '../../domain/brief/groupByCountry';
import { isScoredEvent, isSerious } from '../../domain/events/eventPredicates';
import { assessTheater } from '../../domain/theaters/assessTheater';
import { findConflictZones } from '../../domain/theaters/findConflictZones';
import {
  computeRiskBreakdown,
  findLargestContributions,
} from '../../domain/theaters/riskBreakdown';
import { isInWindow, SCORE_WINDOW_MS } from '../../domain/theaters/riskScore';
import {
  findTheaterLead,
  rankIncidents,
} from '../../domain/theaters/theaterStories';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import type { TheaterId } from '../../types/theater.types';
import { groupBy } from '../../utils/collections';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectEvaluatedAt } from './sourceSelectors';
import {
  selectDevelopingStoryIds,
  selectStories,
  selectStoriesById,
} from './storySelectors';
import { selectPrunedEvents, selectTheater } from './theaterSelectors';

const SERIOUS_STORY_COUNT = 3;
const LATEST_STORY_COUNT = 5;
const NO_STORIES: Story[] = [];

const getTheaterId = (_state: RootState, theaterId: TheaterId) => theaterId;

const selectStoriesByTheater = createAppSelector([selectStories], stories =>
  groupBy(stories, ({ lead }) => lead.regionId),
);

/** Newest first. Like the Feed's region filter, it includes breaking items. */
const selectTheaterStories = (state: RootState, theaterId: TheaterId) =>
  selectStoriesByTheater(state).get(theaterId) ?? NO_STORIES;

/** Each row has its own selector, so that only rendered rows rank their stories. */
export const createTheaterLeadSelector = (theaterId: TheaterId) =>
  createAppSelector(
    [
      state => selectTheaterStories(state, theaterId),
      state => selectTheater(state, theaterId)?.isDisasterDriven ?? false,
      state => selectEvaluatedAt(state) ?? 0,
      selectDevelopingStoryIds,
    ],
    (stories, isDisasterDriven, now, developingStoryIds) =>
      findTheaterLead(stories, isDisasterDriven, { now, developingStoryIds }),
  );

const selectDeployments = createAppSelector(
  [state => state.events.deployments, getTheaterId],
  (deployments, theaterId) =>
    deployments
      .filter(deployment => deployment.theaterId === theaterId)
      .sort((a, b) => b.reportedAt - a.reportedAt),
);

/** Everything that Theater detail shows. Null without data. */
export const selectTheaterDetail = createAppSelector(
  [
    selectTheater,
    selectTheaterStories,
    selectStoriesById,
    selectEvents,
    selectPrunedEvents,
    selectDeployments,
  ],
  (theater, stories, storiesById, allEvents, prunedEvents, deployments) => {
    if (theater === null) {
      return null;
    }
    const isCounted = ({
      regionId,
      publishedAt,
    }: Pick<WorldEvent, 'regionId' | 'publishedAt'>) =>
      regionId === theater.id &&
      isInWindow(theater.updatedAt - publishedAt, SCORE_WINDOW_MS);
    const events = allEvents.filter(isCounted).filter(isScoredEvent);
    // The row limit can prune an event that is still within the score window.
    const breakdown = computeRiskBreakdown(theater, [
      ...events,
      ...prunedEvents.filter(isCounted),
    ]);
    const incidents = rankIncidents(stories, theater.isDisasterDriven);
    const seriousStories = incidents
      .filter(isSerious)
      .slice(0, SERIOUS_STORY_COUNT);
    return {
      theater,
      stories,
      seriousStories,
      latestStories: stories
        .filter(story => !seriousStories.includes(story))
        .slice(0, LATEST_STORY_COUNT),
      countries: groupByCountry(stories),
      deployments,
      breakdown,
      contributions: findLargestContributions(
        events,
        storiesById,
        theater.updatedAt,
      ),
      assessment: assessTheater({
        theater,
        worstIncident: incidents[0],
        categories: breakdown.categories,
        conflictZones: findConflictZones(theater.id),
      }),
    };
  },
);

export type TheaterDetail = NonNullable<ReturnType<typeof selectTheaterDetail>>;
