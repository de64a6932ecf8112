import { createFakeEventSource } from '../dev/fakes/fakeSources';
import { getLocationId } from '../src/domain/locations/locationRefs';
import { preferencesSlice } from '../src/store/slices/preferencesSlice';
import { buildEvent, buildNewsRecord, NOW } from './builders';
import { createTestDependencies, storeSlice } from './createTestDependencies';

export const MAJOR_HEADLINE = 'Missile strike kills 21 in Odesa';

export const buildWatchedCountry = (countryCode, alertLevel = 'off') => {
  const location = { kind: 'country', countryCode };
  return {
    ...location,
    id: getLocationId(location),
    alertLevel,
    createdAt: NOW,
  };
};

export const buildAlert = ({
  event = buildEvent({ severity: 5 }),
  ...overrides
} = {}) => ({
  id: `incident:${event.id}`,
  reason: 'incident',
  rule: { kind: 'world' },
  createdAt: NOW,
  isRead: false,
  event,
  reportIds: [event.id],
  publisherCount: 1,
  previousDeathCount: null,
  ...overrides,
});

/** A phone with one world feed, background refresh, and alerts for major world events. */
export const createAlertingPhone = async (preferences = {}, overrides = {}) => {
  const feed = { records: [] };
  const source = createFakeEventSource('dw', feed);
  const dependencies = createTestDependencies({
    sources: [source],
    ...overrides,
  });
  await storeSlice(dependencies.userStorage, preferencesSlice, {
    backgroundRefresh: 'always',
    isWorldAlertEnabled: true,
    ...preferences,
  });
  return {
    dependencies,
    feed,
    fetchEvents: jest.spyOn(source, 'fetchEvents'),
    publishReport: (title = MAJOR_HEADLINE) =>
      feed.records.unshift(buildNewsRecord({ title, publishedAt: Date.now() })),
  };
};
