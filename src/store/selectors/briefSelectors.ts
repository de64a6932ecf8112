import {
  computeBriefPeriod,
  type BriefPeriod,
} from '../../domain/brief/computeBriefPeriod';
import { findNewStories } from '../../domain/brief/findNewStories';
import {
  findPostureChanges,
  type PostureChange,
} from '../../domain/brief/findPostureChanges';
import { isSerious } from '../../domain/events/eventPredicates';
import {
  findTopStories,
  groupStories,
  type Story,
} from '../../domain/events/groupStories';
import { createNewEventPredicate } from '../../domain/feed/createNewEventPredicate';
import { countEventsSince } from '../../domain/feed/filterEvents';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import {
  selectCollectionStartedAt,
  selectEvaluatedAt,
} from './sourceSelectors';
import { selectCollectionPeriod, selectTheaters } from './theaterSelectors';
import { selectPreviousVisitEndedAt } from './userSelectors';

const TOP_STORY_COUNT = 5;

export interface Brief {
  period: BriefPeriod;
  /** The time of the data. */
  updatedAt: number;
  /** False if no news has been downloaded in the period, so "nothing new" would be a guess. */
  isCurrent: boolean;
  storyCount: number;
  seriousStoryCount: number;
  topStories: Story[];
  postureChanges: PostureChange[];
}

const selectPostureChanges = createAppSelector(
  [selectTheaters, state => state.visit.previous, selectCollectionPeriod],
  (theaters, previousVisit, period) =>
    theaters && previousVisit && period
      ? findPostureChanges(theaters, previousVisit, period)
      : [],
);

/** Null until a news source has answered. */
export const selectBrief = createAppSelector(
  [
    selectEvents,
    selectPreviousVisitEndedAt,
    selectCollectionStartedAt,
    selectEvaluatedAt,
    selectPostureChanges,
  ],
  (
    events,
    previousVisitEndedAt,
    collectionStartedAt,
    updatedAt,
    postureChanges,
  ): Brief | null => {
    if (updatedAt === null) {
      return null;
    }
    const period = computeBriefPeriod(previousVisitEndedAt, updatedAt);
    const stories =
      period.kind === 'sinceVisit'
        ? findNewStories(
            events,
            createNewEventPredicate(period.startedAt, collectionStartedAt),
          )
        : groupStories(
            events.slice(0, countEventsSince(events, period.startedAt)),
          );
    return {
      period,
      updatedAt,
      isCurrent: updatedAt > period.startedAt,
      storyCount: stories.length,
      seriousStoryCount: stories.filter(({ lead }) => isSerious(lead)).length,
      topStories: findTopStories(stories, TOP_STORY_COUNT),
      postureChanges,
    };
  },
);
