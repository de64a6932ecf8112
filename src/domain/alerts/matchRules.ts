import type { AdvisoryChange } from '../../types/advisory.types';
import type { AlertRule } from '../../types/alert.types';
import type { WorldEvent } from '../../types/event.types';
import type {
  LocationRef,
  WatchAlertLevel,
  WatchedLocation,
} from '../../types/location.types';
import { isMajorEvent, isSerious } from '../events/eventPredicates';
import { createFilterMatcher } from '../feed/filterEvents';
import {
  isCountryOnlyEvent,
  isEventInLocation,
} from '../locations/matchLocation';

export const matchesLocation = (
  event: WorldEvent,
  location: LocationRef,
  alertLevel: WatchAlertLevel,
): boolean => {
  if (isMajorEvent(event)) {
    return (
      alertLevel !== 'off' &&
      (isEventInLocation(event, location) ||
        isCountryOnlyEvent(event, location.countryCode))
    );
  }
  return (
    alertLevel === 'serious' &&
    isSerious(event) &&
    isEventInLocation(event, location)
  );
};

const createRuleMatcher = (
  rule: AlertRule,
  watchlist: readonly WatchedLocation[],
): ((event: WorldEvent) => boolean) => {
  switch (rule.kind) {
    case 'location':
      return event =>
        matchesLocation(event, rule.location, rule.location.alertLevel);
    case 'search':
      return createFilterMatcher(rule.search, watchlist);
    case 'world':
      return isMajorEvent;
  }
};

/** Returns a function that finds the first of `rules` that a report matches. A saved search can filter by `watchlist`. */
export const createRuleFinder = (
  rules: readonly AlertRule[],
  watchlist: readonly WatchedLocation[],
) => {
  const matchers = rules.map(rule => createRuleMatcher(rule, watchlist));
  return (event: WorldEvent): AlertRule | undefined =>
    rules.find((_rule, index) => matchers[index](event));
};

/** `event` is the main report of the surge. */
export const findSurgeRule = (
  rules: readonly AlertRule[],
  event: WorldEvent,
): AlertRule | undefined =>
  rules.find(
    rule =>
      rule.kind === 'world' ||
      (rule.kind === 'location' && isEventInLocation(event, rule.location)),
  );

export const findAdvisoryRule = (
  rules: readonly AlertRule[],
  { countryCode }: AdvisoryChange,
): AlertRule | undefined =>
  rules.find(
    rule =>
      rule.kind === 'location' && rule.location.countryCode === countryCode,
  );
