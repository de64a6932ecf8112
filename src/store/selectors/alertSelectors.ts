import { ALERT_RETENTION_MS } from '../../domain/alerts/findAlerts';
import type { AlertInput } from '../../domain/alerts/findMatches';
import type { AlertRule } from '../../types/alert.types';
import { filterStable } from '../../utils/collections';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import type { RootState } from '../store.types';
import { selectAdvisoryChanges } from './advisorySelectors';
import { createAppSelector } from './createAppSelector';
import { selectNow } from './runtimeSelectors';
import { selectStories, selectSurges } from './storySelectors';
import { selectWatchlist } from './watchlistSelectors';

const MAX_BACKGROUND_GAP_MS = 12 * HOUR_MS;

/** The most specific rules come first, since an alert names the first that matches. */
export const selectConfiguredRules = createAppSelector(
  [
    selectWatchlist,
    state => state.savedSearches.items,
    state => state.preferences.isWorldAlertEnabled,
  ],
  (watchlist, searches, isWorldAlertEnabled): AlertRule[] => [
    ...watchlist
      .filter(({ alertLevel }) => alertLevel !== 'off')
      .map(location => ({ kind: 'location' as const, location })),
    ...searches
      .filter(({ isAlertEnabled }) => isAlertEnabled)
      .map(search => ({ kind: 'search' as const, search })),
    ...(isWorldAlertEnabled ? [{ kind: 'world' as const }] : []),
  ],
);

export const selectAreAlertsOn = (state: RootState): boolean =>
  !state.preferences.areAlertsPaused && selectConfiguredRules(state).length > 0;

export const selectAlertInput = (
  state: RootState,
  now: number,
): AlertInput => ({
  rules: selectAreAlertsOn(state) ? selectConfiguredRules(state) : [],
  watchlist: selectWatchlist(state),
  stories: selectStories(state),
  surges: selectSurges(state),
  advisoryChanges: selectAdvisoryChanges(state),
  now,
});

/** Newest first. */
export const selectAlerts = createAppSelector(
  [state => state.alerts.items, selectNow],
  (alerts, now) =>
    filterStable(
      alerts,
      ({ createdAt }) => now - createdAt < ALERT_RETENTION_MS,
    ),
);

export const selectUnreadAlerts = createAppSelector([selectAlerts], alerts =>
  alerts.filter(({ isRead }) => !isRead),
);

export const selectIsBackgroundRefreshOn = (state: RootState): boolean =>
  state.preferences.backgroundRefresh !== 'off';

export const selectBackgroundChecks = createAppSelector(
  [
    state => state.alerts.backgroundCheckTimes,
    state => state.alerts.backgroundEnabledAt,
    selectNow,
  ],
  (checkTimes, enabledAt, now) => ({
    lastCheckAt: checkTimes.at(-1) ?? null,
    count24h: checkTimes.filter(time => now - time < DAY_MS).length,
    isOverdue:
      now - Math.max(enabledAt ?? 0, ...checkTimes) > MAX_BACKGROUND_GAP_MS,
  }),
);
