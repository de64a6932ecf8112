import { findBuiltInSource } from '../../../../src/config/sources';
import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { ingestNews } from '../../../../src/domain/events/ingestNews';
import { buildNewsRecord, NOW } from '../../../builders';

/** `id` is that of a built-in source, or else stands for a custom feed. */
export const ingestRecords = (
  records,
  {
    cache = EMPTY_EVENT_CACHE,
    id = 'dw',
    now = NOW,
    watchlist = [],
    seenRecords = {},
  } = {},
) =>
  ingestNews(
    cache,
    { records: records.map(buildNewsRecord) },
    {
      source: findBuiltInSource(id) ?? { id, suppliesBreaking: true },
      now,
      watchlist,
      seenRecords,
    },
  );

export const ingestEvents = (records, options?) =>
  ingestRecords(records, options).cache.items;
