import { API_SOURCES } from '../../config/sources';
import type { EventCategory } from '../../types/event.types';
import type { SourceCursor, SourceRequest } from '../../types/source.types';
import { DAY_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';

export interface GdeltQuery {
  terms: string;
  /** An article list has no tone field, so the query's bound stands for it. */
  maxTone: number;
  category?: EventCategory;
}

interface QueryPlan {
  query: GdeltQuery;
  url: string;
  /** Counts failed requests too, so that a rejected query blocks no other. */
  requestIndex: number;
  isBackfill: boolean;
  isBackfillPending: boolean;
}

// GDELT rejects a query of more than about 240 characters.
const KEYWORDS =
  '(airstrike OR shelling OR militants OR ceasefire OR missile OR protesters OR riots OR cyberattack OR ransomware OR earthquake OR floods OR wildfire)';

// The rate limit allows one query for each refresh.
const QUERY_ROTATION: readonly GdeltQuery[] = [
  { terms: KEYWORDS, maxTone: -7 },
  { terms: 'theme:ARMEDCONFLICT', maxTone: -5, category: 'conflict' },
  { terms: KEYWORDS, maxTone: -5 },
  { terms: 'theme:PROTEST', maxTone: -3, category: 'unrest' },
  { terms: KEYWORDS, maxTone: -3 },
  { terms: 'theme:NATURAL_DISASTER', maxTone: -5, category: 'disaster' },
  { terms: 'theme:CYBER_ATTACK', maxTone: -3, category: 'cyber' },
];

const buildQueryUrl = (query: GdeltQuery, timespan: string, sort: string) =>
  buildUrl(API_SOURCES.gdelt.url, {
    query: `${query.terms} sourcelang:english tone<${query.maxTone}`,
    mode: 'artlist',
    format: 'json',
    maxrecords: 250,
    timespan,
    sort,
  });

/**
 * Takes the next query in rotation. After a gap, every second request samples
 * the last week, until one of them returns articles.
 */
export const planQuery = ({
  now,
  lastSuccessAt,
  consecutiveErrorCount,
  cursor,
}: SourceRequest): QueryPlan => {
  const hasGap = lastSuccessAt === null || now - lastSuccessAt > DAY_MS;
  const isBackfillPending = hasGap || cursor.backfill === 'pending';
  const requestIndex =
    (hasGap ? 0 : Number(cursor.queryIndex) || 0) + consecutiveErrorCount;
  const isBackfill = isBackfillPending && requestIndex % 2 === 0;
  const query =
    QUERY_ROTATION[isBackfill ? 0 : requestIndex % QUERY_ROTATION.length];
  // GDELT's index lags by hours, so a timespan under 24 hours is often empty.
  const url = isBackfill
    ? buildQueryUrl(query, '7d', 'hybridrel')
    : buildQueryUrl(query, '24h', 'datedesc');
  return { query, url, requestIndex, isBackfill, isBackfillPending };
};

export const createNextCursor = (
  { requestIndex, isBackfill, isBackfillPending }: QueryPlan,
  articleCount: number,
): SourceCursor => {
  // GDELT also sends an empty result when it is overloaded.
  const isComplete = !isBackfillPending || (isBackfill && articleCount > 0);
  return {
    queryIndex: String(requestIndex + 1),
    backfill: isComplete ? 'complete' : 'pending',
  };
};
