import { MIN_HIGH_SEVERITY } from '../../config/events';
import { findNewStories } from '../../domain/brief/findNewStories';
import {
  findPostureChanges,
  type PostureChange,
} from '../../domain/brief/findPostureChanges';
import { findTopStories, type Story } from '../../domain/events/groupStories';
import { DAY_MS } from '../../utils/time';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectEvaluatedAt } from './sourceSelectors';
import { selectTheaters } from './theaterSelectors';
import { selectPreviousVisitEndedAt } from './userSelectors';

const TOP_STORY_COUNT = 5;

export interface Brief {
  /** Null during the first visit, whose brief covers the last 24 hours. */
  previousVisitEndedAt: number | null;
  periodStartedAt: number;
  /** The time of the data. Before `periodStartedAt` if nothing has been downloaded since. */
  updatedAt: number;
  storyCount: number;
  seriousStoryCount: number;
  topStories: Story[];
  postureChanges: PostureChange[];
}

const selectPostureChanges = createAppSelector(
  [
    selectTheaters,
    state => state.visit.previous,
    state => state.sources.collectionStartedAt,
    selectEvaluatedAt,
  ],
  (theaters, previousVisit, collectionStartedAt, evaluatedAt) =>
    theaters &&
    previousVisit &&
    collectionStartedAt !== null &&
    evaluatedAt !== null
      ? findPostureChanges(theaters, previousVisit, {
          collectionStartedAt,
          evaluatedAt,
        })
      : [],
);

/** Null until a news source has answered. */
export const selectBrief = createAppSelector(
  [
    selectEvents,
    selectPreviousVisitEndedAt,
    selectEvaluatedAt,
    selectPostureChanges,
  ],
  (events, previousVisitEndedAt, updatedAt, postureChanges): Brief | null => {
    if (updatedAt === null) {
      return null;
    }
    const periodStartedAt = previousVisitEndedAt ?? updatedAt - DAY_MS;
    const stories = findNewStories(events, periodStartedAt);
    return {
      previousVisitEndedAt,
      periodStartedAt,
      updatedAt,
      storyCount: stories.length,
      seriousStoryCount: stories.filter(
        ({ lead }) => lead.severity >= MIN_HIGH_SEVERITY,
      ).length,
      topStories: findTopStories(stories, TOP_STORY_COUNT),
      postureChanges,
    };
  },
);
