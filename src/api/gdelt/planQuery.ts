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
  nextCursor: SourceCursor;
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

/** Samples the week after a gap, and otherwise takes the next query in rotation. */
export const planQuery = ({
  now,
  lastSuccessAt,
  cursor,
}: SourceRequest): QueryPlan => {
  if (lastSuccessAt === null || now - lastSuccessAt > DAY_MS) {
    const [query] = QUERY_ROTATION;
    return {
      query,
      url: buildQueryUrl(query, '7d', 'hybridrel'),
      nextCursor: { queryIndex: '0' },
    };
  }
  const queryIndex = (Number(cursor.queryIndex) || 0) % QUERY_ROTATION.length;
  const query = QUERY_ROTATION[queryIndex];
  return {
    query,
    // GDELT's index lags by hours, so a shorter timespan is often empty.
    url: buildQueryUrl(query, '24h', 'datedesc'),
    nextCursor: { queryIndex: String(queryIndex + 1) },
  };
};
