import { array, object } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import { SourceError } from '../../domain/sources/SourceError';
import type { HttpClient } from '../../types/http.types';
import type {
  HazardRecord,
  MapSource,
  SourceCursor,
  SourceRequest,
} from '../../types/source.types';
import { DAY_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';
import { formatIsoDay } from '../formatIsoDay';
import { catchSourceError } from '../catchSourceError';
import { splitHazardRecords } from '../hazards/hazardRecords';
import {
  gdacsEventSchema,
  KINDS_BY_EVENT_TYPE,
  mapGdacsEvent,
} from '../hazards/mapGdacsEvent';
import { parseJson } from '../parsing/parseJson';
import { mapRecords, validateEnvelope } from '../parsing/validation';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 4;

// Green fires fill several pages in no fixed order, so the page limit must not
// cut off an orange or red alert.
const SEARCHES = [
  {
    eventlist: [...KINDS_BY_EVENT_TYPE.keys()].join(';'),
    alertlevel: 'Orange;Red',
  },
  { eventlist: 'WF', alertlevel: 'Green;Orange;Red' },
];

interface SearchResult {
  pages: unknown[][];
  /** The error that ended the search before its last page. */
  error?: SourceError;
}

const envelopeSchema = object({ features: array().required() });

const fetchPage = async (
  httpClient: HttpClient,
  url: string,
  { scheduleRequest }: SourceRequest,
): Promise<unknown[]> => {
  const sendRequest = () => httpClient.fetchText({ url, scheduleRequest });
  const { status, body } = await sendRequest().catch(error => {
    // A timeout of GDACS's database appears as status 400, and is transient.
    if (error instanceof SourceError && error.httpStatus === 400) {
      return sendRequest();
    }
    throw error;
  });
  // The status is 204 when nothing matches, and past the last page.
  return status === 204
    ? []
    : validateEnvelope(parseJson(body), envelopeSchema).features;
};

const fetchSearch = async (
  httpClient: HttpClient,
  search: Record<string, string>,
  request: SourceRequest,
): Promise<SearchResult> => {
  const pages: unknown[][] = [];
  while (pages.length < MAX_PAGE_COUNT) {
    const url = buildUrl(API_SOURCES.gdacs.url, {
      ...search,
      fromDate: formatIsoDay(request.now - EVENT_RETENTION_MS),
      toDate: formatIsoDay(request.now + DAY_MS),
      pagenumber: pages.length + 1,
    });
    const page = await catchSourceError(fetchPage(httpClient, url, request));
    if (page instanceof SourceError) {
      return { pages, error: page };
    }
    pages.push(page);
    if (page.length < PAGE_SIZE) {
      break;
    }
  }
  return { pages };
};

/** Fires share their sort key, so one fire can be on two pages. */
const removeDuplicates = (values: unknown[]): unknown[] =>
  Array.from(
    new Map(values.map(value => [JSON.stringify(value), value])).values(),
  );

const getAlertKey = ({ id, severity }: HazardRecord): string =>
  `${id}:${severity}`;

/**
 * The cursor holds the first date of each alert. Without it, a long-running
 * event would return as new each time that the cache has pruned it.
 */
const applyFirstDate = (
  alert: HazardRecord,
  cursor: SourceCursor,
): HazardRecord => ({
  ...alert,
  publishedAt: Math.min(
    alert.publishedAt,
    Number(cursor[getAlertKey(alert)] ?? Infinity),
  ),
});

const createCursor = (alerts: HazardRecord[]): SourceCursor =>
  Object.fromEntries(
    alerts.map(alert => [getAlertKey(alert), String(alert.publishedAt)]),
  );

export const createGdacsSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: API_SOURCES.gdacs.id,
  async fetchFeatures(request) {
    const results = await Promise.all(
      SEARCHES.map(search => fetchSearch(httpClient, search, request)),
    );
    const pages = results.flatMap(result => result.pages);
    const partialError = results.find(result => result.error)?.error;
    if (pages.length === 0) {
      throw partialError;
    }
    const { records, skipReasons } = await mapRecords(
      removeDuplicates(pages.flat()),
      gdacsEventSchema,
      event => mapGdacsEvent(event, request.now),
      request,
    );
    const { features, hazards } = splitHazardRecords(records);
    const alerts = hazards.map(alert => applyFirstDate(alert, request.cursor));
    return {
      features,
      hazards: alerts,
      // An event that a partial result lacks has not necessarily ended.
      completeSince: partialError ? Infinity : null,
      cursor: { ...(partialError && request.cursor), ...createCursor(alerts) },
      skipReasons,
      partialError,
    };
  },
});
