import { createSources } from '../../src/api/createSources';
import { createFeedSource } from '../../src/api/sources/feedSource';
import { FEED_SOURCES } from '../../src/config/sources';
import type { HttpClient } from '../../src/types/http.types';
import type { Source } from '../../src/types/source.types';
import type { SourceDefinition } from '../../src/types/sourceStatus.types';

export const getRecordingFileName = (source: SourceDefinition): string => {
  if (FEED_SOURCES.includes(source)) {
    return `${source.id}.xml`;
  }
  return source.id + (/\.(txt|xml)$/.exec(source.url)?.[0] ?? '.json');
};

/** Creates the real adapter of one source, over a client that records or replays its responses. */
export const createAdapter = (
  source: SourceDefinition,
  httpClient: HttpClient,
): Source =>
  createSources(httpClient).find(({ id }) => id === source.id) ??
  createFeedSource(httpClient, source);
