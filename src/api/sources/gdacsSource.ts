import { array, object } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type {
  HazardRecord,
  MapSource,
  SourceCursor,
  SourceRequest,
} from '../../types/source.types';
import { DAY_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';
import {
  EVENT_TYPES,
  gdacsEventSchema,
  mapGdacsEvent,
  WILDFIRE_TYPE,
} from '../hazards/mapGdacsEvent';
import { parseJson } from '../parsing/parseJson';
import { mapRecords, validateEnvelope } from '../parsing/validation';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 4;

// Green fires fill several pages in no fixed order, so the page limit must not
// cut off an orange or red alert.
const SEARCHES = [
  { eventlist: WILDFIRE_TYPE, alertlevel: 'Green;Orange;Red' },
  { eventlist: EVENT_TYPES.join(';'), alertlevel: 'Orange;Red' },
];

const envelopeSchema = object({ features: array().required() });

const formatIsoDay = (time: number): string =>
  new Date(time).toISOString().slice(0, 10);

const fetchAllPages = async (
  httpClient: HttpClient,
  search: Record<string, string>,
  { now, scheduleRequest }: SourceRequest,
): Promise<unknown[]> => {
  const pages: unknown[][] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    const url = buildUrl(API_SOURCES.gdacs.url, {
      ...search,
      fromDate: formatIsoDay(now - EVENT_RETENTION_MS),
      toDate: formatIsoDay(now + DAY_MS),
      pagenumber: pageNumber,
    });
    const { status, body } = await httpClient.fetchText({
      url,
      scheduleRequest,
    });
    // GDACS answers 204 when nothing matches, and past the last page.
    const page =
      status === 204
        ? []
        : validateEnvelope(parseJson(body), envelopeSchema).features;
    pages.push(page);
    if (page.length < PAGE_SIZE) {
      break;
    }
  }
  return pages.flat();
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
const applyFirstDates = (alerts: HazardRecord[], cursor: SourceCursor) => {
  const hazards = alerts.map(alert => ({
    ...alert,
    publishedAt: Math.min(
      alert.publishedAt,
      Number(cursor[getAlertKey(alert)] ?? Infinity),
    ),
  }));
  return {
    hazards,
    cursor: Object.fromEntries(
      hazards.map(hazard => [getAlertKey(hazard), String(hazard.publishedAt)]),
    ),
  };
};

export const createGdacsSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: API_SOURCES.gdacs.id,
  async fetchFeatures(request) {
    const results = await Promise.all(
      SEARCHES.map(search => fetchAllPages(httpClient, search, request)),
    );
    const { records, skipReasons } = mapRecords(
      removeDuplicates(results.flat()),
      gdacsEventSchema,
      event => mapGdacsEvent(event, request.now),
    );
    const alerts = records.flatMap(record => record.hazard ?? []);
    return {
      features: records.flatMap(record => record.feature ?? []),
      ...applyFirstDates(alerts, request.cursor),
      completeSince: null,
      skipReasons,
    };
  },
});
