import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { ingestNews } from '../../../../src/domain/events/ingestNews';
import { buildNewsRecord, NOW } from '../../../builders';

export const ingestRecords = (
  records,
  { cache = EMPTY_EVENT_CACHE, id = 'dw', group = 'world', now = NOW } = {},
) =>
  ingestNews(
    cache,
    { records: records.map(buildNewsRecord) },
    { source: { id, group }, now },
  );

export const ingestEvents = (records, options?) =>
  ingestRecords(records, options).cache.items;
