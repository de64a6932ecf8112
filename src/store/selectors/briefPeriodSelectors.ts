import { TIME_WINDOW_MS } from '../../config/events';
import {
  getDefaultPeriodName,
  isNewStory,
} from '../../domain/brief/briefPeriod';
import { createNewEventPredicate } from '../../domain/feed/createNewEventPredicate';
import type { BriefPeriodName } from '../../types/brief.types';
import type { Period } from '../../types/coverage.types';
import type { Story } from '../../types/story.types';
import { hasEqualItems } from '../../utils/hasEqualItems';
import type { RootState } from '../store.types';
import { selectPeriodCoverage } from './coverageSelectors';
import { createAppSelector } from './createAppSelector';
import { selectCacheStartedAt } from './feedSelectors';
import { selectNow } from './runtimeSelectors';
import { selectAllSourceHealth } from './sourceSelectors';
import { selectStories } from './storySelectors';
import { selectPreviousVisitEndedAt } from './userSelectors';

const KEEP_EQUAL_LIST = {
  memoizeOptions: { resultEqualityCheck: hasEqualItems },
};

export const selectDefaultPeriodName = (state: RootState): BriefPeriodName =>
  getDefaultPeriodName(selectPreviousVisitEndedAt(state), selectNow(state));

export const selectBriefPeriod = (
  state: RootState,
  periodName: BriefPeriodName,
): Period => {
  const endedAt = selectNow(state);
  const startedAt =
    periodName === 'lastVisit'
      ? (selectPreviousVisitEndedAt(state) ?? 0)
      : endedAt - TIME_WINDOW_MS[periodName];
  return { startedAt, endedAt };
};

/** Compare results with `shallowEqual`. */
export const selectBriefCoverage = (
  state: RootState,
  periodName: BriefPeriodName,
) => selectPeriodCoverage(state, selectBriefPeriod(state, periodName));

/** True if the absence of a story is a fact: the period is covered, and news and hazards are current. */
export const selectIsBriefComplete = (
  state: RootState,
  periodName: BriefPeriodName,
): boolean => {
  const { isProvisional, isCurrent } = selectBriefCoverage(state, periodName);
  return (
    isCurrent &&
    !isProvisional &&
    selectAllSourceHealth(state).every(
      health =>
        !health.definition.suppliesHazards ||
        (health.isEnabled && health.state === 'ok'),
    )
  );
};

const selectNewStories = createAppSelector(
  [selectStories, selectPreviousVisitEndedAt, selectCacheStartedAt],
  (stories, visitEndedAt, cacheStartedAt) => {
    const isNewEvent = createNewEventPredicate(
      visitEndedAt ?? 0,
      cacheStartedAt,
    );
    return stories.filter(story => isNewStory(story, isNewEvent));
  },
  KEEP_EQUAL_LIST,
);

/** A story belongs to a window if it was still being reported, or escalated, in it. */
const createWindowStoriesSelector = (periodName: BriefPeriodName) =>
  createAppSelector(
    [selectStories, state => selectBriefPeriod(state, periodName).startedAt],
    (stories, startedAt) =>
      stories.filter(
        ({ lead, reports }) =>
          reports[0].publishedAt >= startedAt ||
          (lead.escalatedAt ?? 0) >= startedAt,
      ),
    KEEP_EQUAL_LIST,
  );

const STORY_SELECTORS = {
  lastVisit: selectNewStories,
  '24h': createWindowStoriesSelector('24h'),
  '7d': createWindowStoriesSelector('7d'),
};

/** Newest first. */
export const selectPeriodStories = (
  state: RootState,
  periodName: BriefPeriodName,
): Story[] => STORY_SELECTORS[periodName](state);
