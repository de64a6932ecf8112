import { FEED_SOURCES } from '../config/sources';
import type { HttpClient } from '../types/http.types';
import type { Source } from '../types/source.types';
import { createCanadaAdvisorySource } from './sources/canadaAdvisorySource';
import { createCoinGeckoSource } from './sources/coinGeckoSource';
import { createDshieldSource } from './sources/dshieldSource';
import { createEonetSource } from './sources/eonetSource';
import { createFeedSource } from './sources/feedSource';
import { createGdacsSource } from './sources/gdacsSource';
import { createGdeltSource } from './sources/gdeltSource';
import { createIodaSource } from './sources/iodaSource';
import { createPortWatchSource } from './sources/portWatchSource';
import { createUsAdvisorySource } from './sources/usAdvisorySource';
import { createUsgsSource } from './sources/usgsSource';
import { createUsniSource } from './sources/usniSource';
import { createYahooSource } from './sources/yahooSource';

/** Creates the adapter of each entry in `BUILT_IN_SOURCES`. */
export const createSources = (httpClient: HttpClient): Source[] => [
  ...FEED_SOURCES.map(feed =>
    feed.id === 'usni'
      ? createUsniSource(httpClient, feed)
      : createFeedSource(httpClient, feed),
  ),
  createGdeltSource(httpClient),
  createUsgsSource(httpClient),
  createGdacsSource(httpClient),
  createEonetSource(httpClient),
  createIodaSource(httpClient),
  createDshieldSource(httpClient),
  createYahooSource(httpClient),
  createCoinGeckoSource(httpClient),
  createPortWatchSource(httpClient),
  createCanadaAdvisorySource(httpClient),
  createUsAdvisorySource(httpClient),
];
