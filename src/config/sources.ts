import type { SourceDefinition } from '../types/sourceStatus.types';
import type { CustomFeed } from '../types/user.types';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import { NEWS_FEEDS, type FeedGroup } from './newsFeeds';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

const DEFAULTS = {
  minIntervalMs: 0,
  timeoutMs: DEFAULT_TIMEOUT_MS,
  layer: null,
};

const defineFeeds = (
  group: FeedGroup,
  overrides: Partial<SourceDefinition> = {},
): SourceDefinition[] =>
  NEWS_FEEDS[group].map(([id, name, url]) => ({
    ...DEFAULTS,
    id,
    name,
    url,
    group,
    ...overrides,
  }));

export const FEED_SOURCES: readonly SourceDefinition[] = [
  ...defineFeeds('world'),
  ...defineFeeds('regional', { minIntervalMs: 60 * MINUTE_MS }),
  ...defineFeeds('defense', { minIntervalMs: 60 * MINUTE_MS }),
  ...defineFeeds('cyber', { minIntervalMs: 30 * MINUTE_MS, layer: 'cyber' }),
];

export const API_SOURCES = {
  gdelt: {
    ...DEFAULTS,
    id: 'gdelt',
    name: 'GDELT',
    group: 'aggregator',
    url: 'https://api.gdeltproject.org/api/v2/doc/doc',
    minIntervalMs: 5 * MINUTE_MS,
    // GDELT's median response time is 14 s.
    timeoutMs: 30 * SECOND_MS,
  },
  usgs: {
    ...DEFAULTS,
    id: 'usgs',
    name: 'USGS',
    group: 'hazard',
    url: 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary',
    layer: 'earthquakes',
  },
  gdacs: {
    ...DEFAULTS,
    id: 'gdacs',
    name: 'GDACS',
    group: 'hazard',
    url: 'https://www.gdacs.org/gdacsapi/api/events/geteventlist/SEARCH',
    minIntervalMs: 60 * MINUTE_MS,
    layer: 'wildfires',
  },
  eonet: {
    ...DEFAULTS,
    id: 'eonet',
    name: 'NASA EONET',
    group: 'hazard',
    url: 'https://eonet.gsfc.nasa.gov/api/v3/events',
    minIntervalMs: 60 * MINUTE_MS,
    layer: 'wildfires',
  },
  ioda: {
    ...DEFAULTS,
    id: 'ioda',
    name: 'IODA',
    group: 'hazard',
    url: 'https://api.ioda.inetintel.cc.gatech.edu/v2/outages/events',
    minIntervalMs: 15 * MINUTE_MS,
    layer: 'outages',
  },
  dshield: {
    ...DEFAULTS,
    id: 'dshield',
    name: 'DShield',
    group: 'hazard',
    url: 'https://feeds.dshield.org/block.txt',
    minIntervalMs: 60 * MINUTE_MS,
    layer: 'cyber',
  },
  yahoo: {
    ...DEFAULTS,
    id: 'yahoo',
    name: 'Yahoo Finance',
    group: 'market',
    url: 'https://query1.finance.yahoo.com',
    minIntervalMs: 5 * MINUTE_MS,
  },
  coingecko: {
    ...DEFAULTS,
    id: 'coingecko',
    name: 'CoinGecko',
    group: 'market',
    url: 'https://api.coingecko.com/api/v3',
    minIntervalMs: 5 * MINUTE_MS,
  },
} satisfies Record<string, SourceDefinition>;

export const BUILT_IN_SOURCES: readonly SourceDefinition[] = [
  ...FEED_SOURCES,
  ...Object.values(API_SOURCES),
];

export const defineCustomFeed = (feed: CustomFeed): SourceDefinition => ({
  ...DEFAULTS,
  ...feed,
  group: 'custom',
});
