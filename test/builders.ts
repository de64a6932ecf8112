import { createStory } from '../src/domain/stories/groupStories';
import type { WorldEvent } from '../src/types/event.types';
import type { MapFeature } from '../src/types/map.types';
import type { Quote } from '../src/types/market.types';
import type {
  HazardRecord,
  NewsRecord,
  SourceRequest,
} from '../src/types/source.types';
import type { Story } from '../src/types/story.types';
import type { Bookmark } from '../src/types/user.types';
import type { SavedSearch } from '../src/types/feed.types';
import { HOUR_MS } from '../src/utils/time';

export const NOW = Date.UTC(2027, 0, 8, 12);

let sequenceNumber = 0;

/** Builds a conflict event in Odesa, published now, that is a story of its own. */
export const buildEvent = (overrides: Partial<WorldEvent> = {}): WorldEvent => {
  const id = overrides.id ?? `event-${++sequenceNumber}`;
  return {
    id,
    storyId: id,
    sourceIds: ['dw'],
    category: 'conflict',
    severity: 3,
    deathCount: null,
    title: `Drone strike damages warehouse ${id}`,
    summary: '',
    sourceDomain: 'wire.example',
    url: `https://wire.example/${id}`,
    publishedAt: NOW,
    fetchedAt: NOW,
    lat: 46.48,
    lon: 30.73,
    locationName: 'Odesa',
    locationPrecision: 'city',
    countryCode: 'UA',
    regionId: 'eastern-europe',
    layer: null,
    ...overrides,
  };
};

/** Builds a story of one report. */
export const buildStory = (overrides: Partial<WorldEvent> = {}): Story =>
  createStory([buildEvent(overrides)]);

export const buildNewsRecord = (
  overrides: Partial<NewsRecord> = {},
): NewsRecord => {
  const id = ++sequenceNumber;
  return {
    url: `https://wire.example/report-${id}`,
    title: `Drone strike damages warehouse W${id} in Odesa`,
    summary: '',
    publishedAt: NOW,
    ...overrides,
  };
};

export const buildHazardRecord = (
  overrides: Partial<HazardRecord> = {},
): HazardRecord => {
  const id = overrides.id ?? `usgs:quake${++sequenceNumber}`;
  return {
    id,
    url: `https://quakes.example/${id}`,
    title: 'M 6.1 earthquake, 48 km E of Hualien, Taiwan',
    summary: '',
    publishedAt: NOW,
    category: 'disaster',
    severity: 3,
    lat: 23.98,
    lon: 122.07,
    locationName: '48 km E of Hualien',
    countryCode: 'TW',
    layer: 'earthquakes',
    hazard: {
      kind: 'earthquake',
      startedAt: overrides.publishedAt ?? NOW,
      magnitude: 6.1,
      depthKm: null,
      impactAlert: null,
      locationLabel: '48 km E of Hualien, Taiwan',
    },
    ...overrides,
  };
};

export const buildMapFeature = (
  overrides: Partial<MapFeature> = {},
): MapFeature => ({
  id: `feature-${++sequenceNumber}`,
  layer: 'earthquakes',
  geometryType: 'point',
  coordinates: [[46.2, 37.2]],
  name: 'M 4.1, 21 km S of Maragheh, Iran',
  magnitude: 4.1,
  observedAt: NOW,
  source: 'USGS',
  url: 'https://quakes.example/maragheh',
  countryCode: 'IR',
  eventId: null,
  details: { kind: 'earthquake', depthKm: 10 },
  ...overrides,
});

export const buildQuote = (overrides: Partial<Quote> = {}): Quote => ({
  symbol: 'BZ=F',
  price: 82,
  changePct: 2.5,
  history: [
    { t: NOW - HOUR_MS, v: 80 },
    { t: NOW, v: 82 },
  ],
  updatedAt: NOW,
  ...overrides,
});

export const buildSourceRequest = (
  overrides: Partial<SourceRequest> = {},
): SourceRequest => ({
  now: NOW,
  consecutiveErrorCount: 0,
  yieldToEventLoop: async () => {},
  scheduleRequest: send =>
    send({ signal: new AbortController().signal, reportProgress: () => {} }),
  lastSuccessAt: null,
  cursor: {},
  ...overrides,
});

export const buildBookmark = ({
  eventSnapshot = buildEvent(),
  ...overrides
}: Partial<Bookmark> = {}): Bookmark => ({
  id: `bookmark-${eventSnapshot.id}`,
  eventId: eventSnapshot.id,
  eventSnapshot,
  note: '',
  createdAt: NOW,
  updatedAt: NOW,
  ...overrides,
});

export const buildSavedSearch = (
  overrides: Partial<SavedSearch> = {},
): SavedSearch => ({
  id: `search-${++sequenceNumber}`,
  name: `Search ${sequenceNumber}`,
  query: '',
  categories: [],
  regionId: null,
  window: '7d',
  isSeriousOnly: false,
  createdAt: NOW,
  lastOpenedAt: NOW,
  isAlertEnabled: false,
  ...overrides,
});
