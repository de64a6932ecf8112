import { FEED_SOURCES } from '../config/sources';
import type { HttpClient } from '../types/http.types';
import type { Source } from '../types/source.types';
import { createFeedSource } from './sources/feedSource';

export const createSources = (httpClient: HttpClient): Source[] =>
  FEED_SOURCES.map(feed => createFeedSource(httpClient, feed));
