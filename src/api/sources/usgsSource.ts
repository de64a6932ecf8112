import { array, number, object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { MapSource } from '../../types/source.types';
import { collapseWhitespace } from '../../utils/text';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { splitHazardRecords } from '../hazards/hazardRecords';
import {
  mergeSeismicDuplicates,
  type SeismicSolution,
} from '../hazards/mergeSeismicDuplicates';
import { createSeismicRecords } from '../hazards/seismicRecords';
import { MAX_NAME_LENGTH } from '../limits';
import { mapInBatches } from '../parsing/mapInBatches';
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
const NUCLEAR_EXPLOSION_TYPE = 'nuclear explosion';
const IMPACT_ALERTS = ['green', 'yellow', 'orange', 'red'] as const;
const MIN_MAP_MAGNITUDE = 2.5;
/** After a longer gap, the day feed no longer overlaps the cached earthquakes. */
const MAX_DAY_FEED_GAP_MS = 23 * HOUR_MS;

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
    updated: number().nullable(),
    ids: string().max(MAX_NAME_LENGTH).nullable(),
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
  feature: { properties?: { mag?: unknown; type?: unknown } } | null,
): boolean => {
  const { mag, type } = feature?.properties ?? {};
  return (
    typeof mag === 'number' &&
    roundMagnitude(mag) < MIN_MAP_MAGNITUDE &&
    type !== NUCLEAR_EXPLOSION_TYPE
  );
};

const toEventId = (providerId: string): string => `${usgs.id}:${providerId}`;

const mapSolution = ({
  id,
  geometry,
  properties,
}: InferType<typeof featureSchema>): SeismicSolution | null => {
  const { mag, time, type, status, alert } = properties;
  const isEarthquake = (type ?? 'earthquake') === 'earthquake' && mag !== null;
  const isNuclearExplosion = type === NUCLEAR_EXPLOSION_TYPE;
  if (!(isEarthquake || isNuclearExplosion) || status === 'deleted') {
    return null;
  }
  const depth: unknown = geometry.coordinates[2];
  return {
    // An id starts with the code of its network.
    network: id.slice(0, 2),
    updatedAt: properties.updated ?? time,
    event: {
      id: toEventId(id),
      aliasIds: (properties.ids ?? '')
        .split(',')
        .filter(aliasId => aliasId !== '' && aliasId !== id)
        .map(toEventId),
      url: properties.url ?? `${EVENT_PAGE_URL}/${id}`,
      coordinates: requireCoordinates(geometry.coordinates),
      hazard: {
        kind: isEarthquake ? 'earthquake' : 'nuclearExplosion',
        startedAt: time,
        magnitude: mag === null ? null : roundMagnitude(mag),
        depthKm: Number.isFinite(depth) ? Number(depth) : null,
        impactAlert: IMPACT_ALERTS.find(level => level === alert) ?? null,
        locationLabel: collapseWhitespace(properties.place ?? ''),
      },
    },
  };
};

export const createUsgsSource = (httpClient: HttpClient): MapSource => ({
  kind: 'map',
  id: usgs.id,
  async fetchFeatures({
    now,
    scheduleRequest,
    yieldToEventLoop,
    lastSuccessAt,
  }) {
    const needsWeek =
      lastSuccessAt === null ||
      Math.abs(now - lastSuccessAt) > MAX_DAY_FEED_GAP_MS;
    const { body } = await httpClient.fetchText({
      url: `${usgs.url}/${needsWeek ? '2.5_week' : 'all_day'}.geojson`,
      scheduleRequest,
    });
    const envelope = validateEnvelope(parseJson(body), envelopeSchema);
    const { records: solutions, skipReasons } = await mapRecords(
      envelope.features.filter(feature => !isBelowMapMagnitude(feature)),
      featureSchema,
      mapSolution,
      { yieldToEventLoop },
    );
    const recordBatches = await mapInBatches(
      mergeSeismicDuplicates(solutions),
      events => events.map(createSeismicRecords),
      { yieldToEventLoop },
    );
    // Replacing the period drops earthquakes that were deleted or given a new
    // id. The period ends at the server's time, since the device's can differ.
    const generatedAt = envelope.metadata?.generated ?? now;
    return {
      ...splitHazardRecords(recordBatches.flat()),
      completeSince: needsWeek ? null : generatedAt - DAY_MS,
      skipReasons,
    };
  },
});
