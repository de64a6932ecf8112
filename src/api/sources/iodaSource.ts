import { array, mixed, number, object, string, type InferType } from 'yup';
import { EVENT_RETENTION_MS } from '../../config/events';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { MapSource } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';
import { createCountryFeature } from '../hazards/createCountryFeature';
import { parseJson } from '../parsing/parseJson';
import {
  epochSecondsSchema,
  mapRecords,
  validateEnvelope,
} from '../parsing/validation';

interface SignalDrop {
  countryCode: string;
  datasource: string;
  startedAt: number;
  endedAt: number;
  dropPercent: number;
}

const { ioda } = API_SOURCES;
const DASHBOARD_URL = 'https://ioda.inetintel.cc.gatech.edu/country';
const MAX_OUTAGE_EVENT_COUNT = 2000;
const RELIABLE_DATASOURCES = ['bgp', 'ping-slash24'];
const MIN_DROP_PERCENT = 10;
// A restart of IODA's prober appears as simultaneous drops in many countries.
const ARTIFACT_INTERVAL_MS = 10 * MINUTE_MS;
const MIN_ARTIFACT_COUNTRY_COUNT = 10;

const envelopeSchema = object({
  requestParameters: object({ until: mixed().nullable() })
    .default(undefined)
    .nullable(),
  data: array().required(),
});

const eventSchema = object({
  location: string().required(),
  datasource: string().required(),
  start: epochSecondsSchema.required(),
  duration: number().integer().min(0).required(),
  score: number().required(),
}).required();

const toEpochSeconds = (time: number): number => Math.floor(time / SECOND_MS);

const mapEvent = (event: InferType<typeof eventSchema>): SignalDrop | null => {
  const [entityType, countryCode] = event.location.split('/');
  if (entityType !== 'country' || event.duration === 0) {
    return null;
  }
  const startedAt = event.start * SECOND_MS;
  const durationMs = event.duration * SECOND_MS;
  return {
    countryCode,
    datasource: event.datasource,
    startedAt,
    endedAt: startedAt + durationMs,
    // `score` is the drop in percent, summed over each minute.
    dropPercent: event.score / (durationMs / MINUTE_MS),
  };
};

const removeArtifacts = (drops: SignalDrop[]): SignalDrop[] => {
  const groups = groupBy(
    drops,
    ({ datasource, startedAt }) =>
      `${datasource}:${Math.floor(startedAt / ARTIFACT_INTERVAL_MS)}`,
  );
  return Array.from(groups.values())
    .filter(
      group =>
        new Set(group.map(drop => drop.countryCode)).size <
        MIN_ARTIFACT_COUNTRY_COUNT,
    )
    .flat();
};

/** Returns each country's latest significant drop, the deepest among equals. */
const findLatestOutages = (drops: SignalDrop[]): SignalDrop[] => {
  const outages = removeArtifacts(drops)
    .filter(drop => RELIABLE_DATASOURCES.includes(drop.datasource))
    .filter(drop => drop.dropPercent >= MIN_DROP_PERCENT)
    .sort((a, b) => b.endedAt - a.endedAt || b.dropPercent - a.dropPercent);
  return Array.from(
    groupBy(outages, outage => outage.countryCode).values(),
    ([latestOutage]) => latestOutage,
  );
};

const createOutageFeature = (outage: SignalDrop, windowEnd: number) => {
  const { countryCode, startedAt, endedAt, dropPercent } = outage;
  return createCountryFeature(ioda, countryCode, {
    layer: 'outages',
    observedAt: Math.min(endedAt, windowEnd),
    url: buildUrl(`${DASHBOARD_URL}/${countryCode}`, {
      from: toEpochSeconds(startedAt - DAY_MS),
      until: toEpochSeconds(Math.min(endedAt + DAY_MS, windowEnd)),
    }),
    details: {
      kind: 'outage',
      dropPercent: Math.min(100, Math.round(dropPercent)),
      startedAt,
      // `overlaps_window` is also true for an event that has ended.
      isOngoing: endedAt >= windowEnd,
    },
  });
};

export const createIodaSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: ioda.id,
  async fetchFeatures({ now, scheduleRequest, yieldToEventLoop }) {
    const until = toEpochSeconds(now);
    const url = buildUrl(ioda.url, {
      entityType: 'country',
      from: toEpochSeconds(now - EVENT_RETENTION_MS),
      until,
      limit: MAX_OUTAGE_EVENT_COUNT,
      // In the default order, the limit cuts off the newest events.
      orderBy: 'time/desc',
    });
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const envelope = validateEnvelope(parseJson(body), envelopeSchema);
    const { records, skipReasons } = await mapRecords(
      envelope.data,
      eventSchema,
      mapEvent,
      { yieldToEventLoop },
    );
    // A cached response describes an earlier window than the requested one.
    const responseUntil = Number(envelope.requestParameters?.until) || until;
    const windowEnd = Math.min(until, responseUntil) * SECOND_MS;
    return {
      features: findLatestOutages(records).flatMap(
        outage => createOutageFeature(outage, windowEnd) ?? [],
      ),
      hazards: [],
      completeSince: null,
      skipReasons,
    };
  },
});
