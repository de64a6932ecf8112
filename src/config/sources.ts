import type { SourceDefinition } from '../types/sourceStatus.types';
import type { CustomFeed } from '../types/user.types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';
import { WORLD } from './feedRegions';
import { NEWS_FEEDS, type FeedGroup } from './newsFeeds';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** For providers that are known to respond slowly. GDELT's median is 14 s. */
const EXTENDED_TIMEOUT_MS = 30 * SECOND_MS;

type SourceRow = Partial<SourceDefinition> &
  Pick<SourceDefinition, 'id' | 'name' | 'group' | 'url'>;

const defineSource = (row: SourceRow): SourceDefinition => ({
  publisher: row.name,
  kind: 'event',
  layer: null,
  isScored: true,
  suppliesBreaking: false,
  suppliesHazards: false,
  givesCoverage: false,
  itemsPerDay: 0,
  ...WORLD,
  isEnabledByDefault: true,
  isCustom: false,
  fallbackForSourceId: null,
  priority: 'normal',
  timeoutMs: DEFAULT_TIMEOUT_MS,
  minIntervalMs: HOUR_MS,
  hasStrictInterval: false,
  backgroundIntervalMs: 3 * HOUR_MS,
  rateLimitBackoffMinutes: [5, 5, 15, 30, 60],
  ...row,
});

const defineFeeds = (
  group: FeedGroup,
  policy: Partial<SourceDefinition>,
): SourceDefinition[] =>
  NEWS_FEEDS[group].map(
    ([id, name, url, region = WORLD, itemsPerDay = 0, publisher = name]) =>
      defineSource({
        id,
        name,
        url,
        group,
        itemsPerDay,
        publisher,
        ...region,
        ...policy,
      }),
  );

/** Off by default, because contacting a publisher is a risk in some countries. */
export const LOCAL_FEED_SOURCES: readonly SourceDefinition[] = defineFeeds(
  'local',
  { isEnabledByDefault: false, isScored: false },
);

const DEFAULT_FEED_SOURCES = [
  ...defineFeeds('world', {
    suppliesBreaking: true,
    givesCoverage: true,
    priority: 'high',
    minIntervalMs: 0,
    backgroundIntervalMs: 30 * MINUTE_MS,
  }),
  ...defineFeeds('regional', { givesCoverage: true }),
  ...defineFeeds('defense', { priority: 'low' }),
  ...defineFeeds('cyber', {
    layer: 'cyber',
    priority: 'low',
    minIntervalMs: 30 * MINUTE_MS,
  }),
];

export const FEED_SOURCES: readonly SourceDefinition[] = [
  ...DEFAULT_FEED_SOURCES,
  ...LOCAL_FEED_SOURCES,
];

const HAZARD_POLICY = { kind: 'map', group: 'hazard' } as const;

const MARKET_POLICY = {
  kind: 'market',
  group: 'market',
  priority: 'high',
  minIntervalMs: 5 * MINUTE_MS,
  backgroundIntervalMs: null,
  // Yahoo blocks an address for 15 minutes or more.
  rateLimitBackoffMinutes: [15, 30, 60],
} as const;

const ADVISORY_POLICY = {
  kind: 'advisory',
  group: 'advisory',
  priority: 'bulk',
  minIntervalMs: 12 * HOUR_MS,
  hasStrictInterval: true,
  backgroundIntervalMs: 12 * HOUR_MS,
} as const;

export const API_SOURCES = {
  gdelt: defineSource({
    id: 'gdelt',
    name: 'GDELT',
    group: 'aggregator',
    url: 'https://api.gdeltproject.org/api/v2/doc/doc',
    timeoutMs: EXTENDED_TIMEOUT_MS,
    minIntervalMs: 5 * MINUTE_MS,
    backgroundIntervalMs: null,
    // GDELT's 429 sheds load, and does not depend on this client's requests.
    rateLimitBackoffMinutes: [5, 5, 15],
  }),
  usgs: defineSource({
    ...HAZARD_POLICY,
    id: 'usgs',
    name: 'USGS',
    url: 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary',
    layer: 'earthquakes',
    suppliesHazards: true,
    priority: 'high',
    minIntervalMs: 0,
    backgroundIntervalMs: HOUR_MS,
  }),
  gdacs: defineSource({
    ...HAZARD_POLICY,
    id: 'gdacs',
    name: 'GDACS',
    url: 'https://www.gdacs.org/gdacsapi/api/events/geteventlist/SEARCH',
    layer: 'wildfires',
    suppliesHazards: true,
    timeoutMs: EXTENDED_TIMEOUT_MS,
  }),
  eonet: defineSource({
    ...HAZARD_POLICY,
    id: 'eonet',
    name: 'NASA EONET',
    url: 'https://eonet.gsfc.nasa.gov/api/v3/events',
    layer: 'wildfires',
    priority: 'low',
    timeoutMs: EXTENDED_TIMEOUT_MS,
  }),
  ioda: defineSource({
    ...HAZARD_POLICY,
    id: 'ioda',
    name: 'IODA',
    url: 'https://api.ioda.inetintel.cc.gatech.edu/v2/outages/events',
    layer: 'outages',
    priority: 'low',
    timeoutMs: EXTENDED_TIMEOUT_MS,
    minIntervalMs: 15 * MINUTE_MS,
  }),
  dshield: defineSource({
    ...HAZARD_POLICY,
    id: 'dshield',
    name: 'DShield',
    url: 'https://feeds.dshield.org/block.txt',
    layer: 'cyber',
    priority: 'low',
  }),
  yahoo: defineSource({
    ...MARKET_POLICY,
    id: 'yahoo',
    name: 'Yahoo Finance',
    url: 'https://query1.finance.yahoo.com',
  }),
  coingecko: defineSource({
    ...MARKET_POLICY,
    id: 'coingecko',
    name: 'CoinGecko',
    url: 'https://api.coingecko.com/api/v3',
    // CoinGecko's keyless API is not for scheduled polling.
    fallbackForSourceId: 'yahoo',
  }),
  portwatch: defineSource({
    id: 'portwatch',
    name: 'IMF PortWatch',
    kind: 'shipping',
    group: 'market',
    url: 'https://services9.arcgis.com/weJ1QsnbMYJlCHdG/arcgis/rest/services/Daily_Chokepoints_Data/FeatureServer/0/query',
    priority: 'low',
    // All clients share one quota.
    minIntervalMs: DAY_MS,
    hasStrictInterval: true,
    backgroundIntervalMs: null,
  }),
  'canada-advisories': defineSource({
    ...ADVISORY_POLICY,
    id: 'canada-advisories',
    name: 'Government of Canada',
    url: 'https://data.international.gc.ca/travel-voyage/index-alpha-eng.json',
  }),
  'us-advisories': defineSource({
    ...ADVISORY_POLICY,
    id: 'us-advisories',
    name: 'U.S. Department of State',
    url: 'https://travel.state.gov/_res/rss/TAsTWs.xml',
  }),
};

export const BUILT_IN_SOURCES: readonly SourceDefinition[] = [
  ...DEFAULT_FEED_SOURCES,
  ...Object.values(API_SOURCES),
  ...LOCAL_FEED_SOURCES,
];

const BUILT_IN_SOURCES_BY_ID = new Map(
  BUILT_IN_SOURCES.map(source => [source.id, source]),
);

/** Returns undefined for a feed that the reader added. */
export const findBuiltInSource = (
  sourceId: string,
): SourceDefinition | undefined => BUILT_IN_SOURCES_BY_ID.get(sourceId);

export const defineCustomFeed = (feed: CustomFeed): SourceDefinition =>
  defineSource({
    ...feed,
    group: 'custom',
    isCustom: true,
    suppliesBreaking: true,
    minIntervalMs: 0,
  });
