import { isSerious } from '../../domain/events/eventPredicates';
import { listLocalFeeds } from '../../domain/locations/localFeeds';
import { isCountryOnlyStory } from '../../domain/locations/matchLocation';
import {
  countSeriousStories,
  hasFewPublishers,
} from '../../domain/locations/summarizeStories';
import { hasOngoingWar } from '../../domain/map/conflictZones';
import type { WatchSummary } from '../../types/location.types';
import { selectAdvisoryChanges } from './advisorySelectors';
import { selectVisitStoryIds } from './briefSelectors';
import { createAppSelector } from './createAppSelector';
import {
  selectOutageCountryCodes,
  selectStoriesByCountry,
} from './locationSelectors';
import { selectEnabledSourceIds } from './sourceSelectors';
import { selectDevelopingStoryIds } from './storySelectors';
import { selectPreviousVisitEndedAt } from './userSelectors';
import { selectWatchlistStories } from './watchlistSelectors';

/** What is new in each watched location since the previous visit, in the reader's order. */
export const selectWatchSummaries = createAppSelector(
  [
    selectWatchlistStories,
    selectStoriesByCountry,
    selectOutageCountryCodes,
    selectVisitStoryIds,
    selectDevelopingStoryIds,
    selectAdvisoryChanges,
    selectPreviousVisitEndedAt,
    selectEnabledSourceIds,
  ],
  (
    entries,
    storiesByCountry,
    outageCountryCodes,
    newStoryIds,
    developingStoryIds,
    advisoryChanges,
    previousVisitEndedAt,
    enabledSourceIds,
  ) =>
    entries.map(({ location, stories }): WatchSummary => {
      const { countryCode } = location;
      const newStories = stories.filter(({ id }) => newStoryIds.has(id));
      const countryStories =
        location.kind === 'city'
          ? (storiesByCountry.get(countryCode) ?? [])
          : [];
      return {
        location,
        storyCount: stories.length,
        seriousCount: countSeriousStories(stories),
        newStories,
        newSeriousCount: countSeriousStories(newStories),
        newCountryOnlySeriousCount: countryStories.filter(
          story =>
            isSerious(story) &&
            newStoryIds.has(story.id) &&
            isCountryOnlyStory(story, countryCode),
        ).length,
        hasOutage: outageCountryCodes.includes(countryCode),
        isDeveloping:
          developingStoryIds.size > 0 &&
          stories.some(({ id }) => developingStoryIds.has(id)),
        advisoryChange: advisoryChanges.find(
          change =>
            change.countryCode === countryCode &&
            change.fetchedAt > (previousVisitEndedAt ?? 0),
        ),
        hasWar: hasOngoingWar(countryCode),
        hasFewPublishers: hasFewPublishers(stories),
        hasDisabledLocalFeed: listLocalFeeds(countryCode).some(
          ({ id }) => !enabledSourceIds.has(id),
        ),
      };
    }),
);
