import { groupStories } from '../../domain/events/groupStories';
import { assessTheater } from '../../domain/theaters/assessTheater';
import { findConflictZones } from '../../domain/theaters/findConflictZones';
import {
  computeRiskBreakdown,
  findLargestContributions,
} from '../../domain/theaters/riskBreakdown';
import {
  isInWindow,
  isScorable,
  SCORE_WINDOW_MS,
} from '../../domain/theaters/riskScore';
import type { TheaterId } from '../../types/theater.types';
import type { PrunedEvent } from '../../types/event.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectPrunedEvents, selectTheater } from './theaterSelectors';

const LATEST_STORY_COUNT = 5;

const getTheaterId = (_state: RootState, theaterId: TheaterId) => theaterId;

/** Matches the Feed's region filter, so it includes breaking items. */
const selectRegionEvents = createAppSelector(
  [selectEvents, getTheaterId],
  (events, theaterId) => events.filter(event => event.regionId === theaterId),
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
  [selectTheater, selectRegionEvents, selectPrunedEvents, selectDeployments],
  (theater, regionEvents, prunedEvents, deployments) => {
    if (theater === null) {
      return null;
    }
    const isCounted = ({ regionId, publishedAt }: PrunedEvent) =>
      regionId === theater.id &&
      isInWindow(theater.updatedAt - publishedAt, SCORE_WINDOW_MS);
    const events = regionEvents.filter(isScorable).filter(isCounted);
    // The row limit can prune an event that is still within the score window.
    const breakdown = computeRiskBreakdown(theater, [
      ...events,
      ...prunedEvents.filter(isCounted),
    ]);
    return {
      theater,
      events,
      breakdown,
      deployments,
      contributions: findLargestContributions(events, theater.updatedAt),
      latestStories: groupStories(regionEvents).slice(0, LATEST_STORY_COUNT),
      assessment: assessTheater({
        theater,
        events,
        categories: breakdown.categories,
        deploymentCount: deployments.length,
        conflictZones: findConflictZones(theater.id),
      }),
    };
  },
);

export type TheaterDetail = NonNullable<ReturnType<typeof selectTheaterDetail>>;
