export type StoredState = Record<string, unknown>;

const mapRecords = (
  records: unknown,
  convertRecord: (record: StoredState) => StoredState,
) => (records as StoredState[]).map(convertRecord);

// Naming the fields is several times faster on Hermes than spreading 5,000 events.
const convertEvent = (event: StoredState): StoredState => ({
  id: event.id,
  storyId: event.storyId,
  sourceIds: [event.sourceId],
  category: event.category,
  severity: event.severity,
  deathCount: null,
  title: event.title,
  summary: event.summary,
  sourceDomain: event.sourceDomain,
  url: event.url,
  publishedAt: event.publishedAt,
  fetchedAt: event.fetchedAt,
  lat: event.lat,
  lon: event.lon,
  locationName: event.locationName,
  locationPrecision: event.locationPrecision,
  countryCode: event.countryCode,
  regionId: event.regionId,
  layer: event.layer,
});

export const MIGRATION_TO_FORMAT_2 = {
  bookmarks: (state: StoredState) => ({
    items: mapRecords(state.items, bookmark => ({
      ...bookmark,
      eventSnapshot: convertEvent(bookmark.eventSnapshot as StoredState),
    })),
  }),
  savedSearches: (state: StoredState) => ({
    items: mapRecords(state.items, search => ({
      ...search,
      isAlertEnabled: false,
    })),
  }),
  preferences: (state: StoredState) => ({
    ...state,
    enabledSourceIds: [],
  }),
  events: (state: StoredState) => ({
    ...state,
    items: mapRecords(state.items, convertEvent),
    deployments: mapRecords(state.deployments, deployment => ({
      ...deployment,
      operatorCode: deployment.origin === 'fleetTracker' ? 'US' : null,
    })),
  }),
  quotes: (state: StoredState) => ({
    ...state,
    bySymbol: Object.fromEntries(
      Object.entries(state.bySymbol as Record<string, StoredState>).map(
        ([symbol, quote]) => [
          symbol,
          symbol.endsWith('-USD') ? { ...quote, sourceId: 'coingecko' } : quote,
        ],
      ),
    ),
  }),
};
