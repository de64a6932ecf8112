import { array, number, object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { Severity } from '../../types/event.types';
import type { HttpClient } from '../../types/http.types';
import type { HazardRecord, MapSource } from '../../types/source.types';
import { collapseWhitespace } from '../../utils/text';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { createPointFeature } from '../hazards/createPointFeature';
import { parseLocationLabel } from '../hazards/parseLocationLabel';
import { MAX_NAME_LENGTH } from '../limits';
import { parseJson } from '../parsing/parseJson';
import {
  epochMsSchema,
  mapRecords,
  requireCoordinates,
  validateEnvelope,
  webUrlSchema,
} from '../parsing/validation';

const { usgs } = API_SOURCES;
const EVENT_PAGE_URL = 'https://earthquake.usgs.gov/earthquakes/eventpage';
const MIN_MAP_MAGNITUDE = 2.5;
const MIN_FEED_MAGNITUDE = 4.5;
/** After a longer gap, the day feed no longer overlaps the cached earthquakes. */
const MAX_DAY_FEED_GAP_MS = 23 * HOUR_MS;

/** `alert` is the USGS's estimate of fatalities and economic loss. */
const SEVERITY_BANDS = [
  { severity: 5, minMagnitude: 7.5, alert: 'red' },
  { severity: 4, minMagnitude: 7, alert: 'orange' },
  { severity: 3, minMagnitude: 6, alert: 'yellow' },
] as const;
const MIN_SEVERITY_2_MAGNITUDE = 5.5;

const envelopeSchema = object({
  metadata: object({ generated: epochMsSchema }).default(undefined),
  features: array().required(),
});

// `tsunami` is not read: it marks an ocean region, not a tsunami or a warning.
const featureSchema = object({
  id: string()
    .matches(/^[\w.-]+$/)
    .required(),
  geometry: object({ coordinates: array().required() }).required(),
  properties: object({
    mag: number().max(10).nullable().defined(),
    place: string().max(MAX_NAME_LENGTH).nullable(),
    time: epochMsSchema.required(),
    url: webUrlSchema.nullable(),
    type: string().nullable(),
    status: string().nullable(),
    alert: string().nullable(),
  }).required(),
}).required();

// The USGS rounds too: its M2.5 feeds include 2.45.
const roundMagnitude = (value: number): number => Math.round(value * 10) / 10;

/** True for three quarters of the day feed, whose validation would take most of the adapter's time. */
const isBelowMapMagnitude = (
  feature: { properties?: { mag?: unknown } } | null,
): boolean => {
  const value = feature?.properties?.mag;
  return typeof value === 'number' && roundMagnitude(value) < MIN_MAP_MAGNITUDE;
};

const computeSeverity = (magnitude: number, alert?: string | null): Severity =>
  SEVERITY_BANDS.find(
    band => magnitude >= band.minMagnitude || alert === band.alert,
  )?.severity ?? (magnitude >= MIN_SEVERITY_2_MAGNITUDE ? 2 : 1);

const buildSummary = (depthKm: number | null, alert?: string | null): string =>
  [
    depthKm !== null && `Depth ${Math.round(depthKm)} km.`,
    alert && `USGS impact alert: ${alert}.`,
  ]
    .filter(Boolean)
    .join(' ');

const mapEarthquake = (record: InferType<typeof featureSchema>) => {
  const { mag, time, type, status, alert } = record.properties;
  const isEarthquake = (type ?? 'earthquake') === 'earthquake';
  if (!isEarthquake || status === 'deleted' || mag === null) {
    return null;
  }

  const magnitude = roundMagnitude(mag);
  const id = `${usgs.id}:${record.id}`;
  const url = record.properties.url ?? `${EVENT_PAGE_URL}/${record.id}`;
  const coordinates = requireCoordinates(record.geometry.coordinates);
  const depth: unknown = record.geometry.coordinates[2];
  const depthKm = Number.isFinite(depth) ? Number(depth) : null;
  const label = collapseWhitespace(record.properties.place ?? '');
  const { countryCode, locationName } = parseLocationLabel(label, coordinates);
  const title = [`M ${magnitude.toFixed(1)} earthquake`, label]
    .filter(Boolean)
    .join(', ');

  const hazard: HazardRecord | null =
    magnitude >= MIN_FEED_MAGNITUDE
      ? {
          id,
          url,
          title,
          summary: buildSummary(depthKm, alert),
          publishedAt: time,
          severity: computeSeverity(magnitude, alert),
          ...coordinates,
          locationName,
          countryCode,
          layer: 'earthquakes',
        }
      : null;
  const feature = createPointFeature(coordinates, {
    id,
    layer: 'earthquakes',
    name: title,
    magnitude,
    observedAt: time,
    source: usgs.name,
    url,
    countryCode,
    eventId: hazard && id,
    details: { kind: 'earthquake', depthKm },
  });
  return { feature, hazard };
};

export const createUsgsSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: usgs.id,
  async fetchFeatures({ now, scheduleRequest, lastSuccessAt }) {
    const needsWeek =
      lastSuccessAt === null ||
      Math.abs(now - lastSuccessAt) > MAX_DAY_FEED_GAP_MS;
    const { body } = await httpClient.fetchText({
      url: `${usgs.url}/${needsWeek ? '2.5_week' : 'all_day'}.geojson`,
      signal,
    });
    const envelope = validateEnvelope(parseJson(body), envelopeSchema);
    const { records, skipReasons } = mapRecords(
      envelope.features.filter(feature => !isBelowMapMagnitude(feature)),
      featureSchema,
      mapEarthquake,
    );
    // Replacing the period drops earthquakes that were deleted or given a new
    // id. The period ends at the server's time, since the device's can differ.
    const generatedAt = envelope.metadata?.generated ?? now;
    return {
      features: records.map(record => record.feature),
      hazards: records.flatMap(record => record.hazard ?? []),
      completeSince: needsWeek ? null : generatedAt - DAY_MS,
      skipReasons,
    };
  },
});
