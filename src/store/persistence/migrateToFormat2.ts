export type StoredState = Record<string, unknown>;

const mapRecords = (
  records: unknown,
  convertRecord: (record: StoredState) => StoredState,
) => (records as StoredState[]).map(convertRecord);

const mapValues = <Value>(
  object: unknown,
  convertValue: (value: Value, key: string) => StoredState,
) =>
  Object.fromEntries(
    Object.entries(object as Record<string, Value>).map(([key, value]) => [
      key,
      convertValue(value, key),
    ]),
  );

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

/** Format 1 stored only a posture, which becomes the middle of its band. */
const SCORES_BY_POSTURE: StoredState = {
  Low: 10,
  Guarded: 30,
  Elevated: 50,
  High: 70,
  Severe: 90,
};

const convertVisit = (visit: StoredState | null) =>
  visit && {
    endedAt: visit.endedAt,
    scores: mapValues<string>(visit.postures, posture => ({
      score: SCORES_BY_POSTURE[posture],
      coverageShare: 1,
    })),
  };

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
    mapLayers: ['incidents', ...(state.mapLayers as string[])],
    enabledSourceIds: [],
    backgroundRefresh: 'off',
    isBackgroundOfferDismissed: false,
    areAlertsPaused: false,
    isWorldAlertEnabled: false,
    quietHours: { isEnabled: false, startHour: 22, endHour: 7 },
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
    bySymbol: mapValues<StoredState>(state.bySymbol, (quote, symbol) => ({
      ...quote,
      sourceId: symbol.endsWith('-USD') ? 'coingecko' : 'yahoo',
    })),
  }),
  // A 304 response covers nothing until a full one has, so the validators are dropped.
  sources: (state: StoredState) => ({ ...state, coverage: {}, cursors: {} }),
  visit: (state: StoredState) => ({
    current: convertVisit(state.current as StoredState | null),
    previous: convertVisit(state.previous as StoredState | null),
  }),
};
