import { API_SOURCES } from '../../config/sources';
import { isValidUrl } from '../../domain/events/validateRecord';
import { collapseWhitespace } from '../../utils/text';
import { MAX_NAME_LENGTH } from '../limits';
import { isEpochMs, requireCoordinates } from '../parsing/validation';
import type { SeismicSolution } from './mergeSeismicDuplicates';

const EVENT_PAGE_URL = 'https://earthquake.usgs.gov/earthquakes/eventpage';
const NUCLEAR_EXPLOSION_TYPE = 'nuclear explosion';
const IMPACT_ALERTS = ['green', 'yellow', 'orange', 'red'] as const;
const MIN_MAP_MAGNITUDE = 2.5;
const MAX_MAGNITUDE = 10;
const ID_PATTERN = /^[\w.-]+$/;

// `tsunami` is not read: it marks an ocean region, not a tsunami or a warning.
export interface UsgsFeature {
  id: string;
  geometry: { coordinates: unknown[] };
  properties: {
    mag: number | null;
    time: number;
    place?: string | null;
    ids?: string | null;
    url?: string | null;
    updated?: unknown;
    type?: unknown;
    status?: unknown;
    alert?: unknown;
  };
}

const isShortText = (value: unknown): boolean =>
  typeof value === 'string' && value.length <= MAX_NAME_LENGTH;

/** Replaces a schema, which takes 100 ms on Hermes for a week of records. */
const assertValidFields = ({
  id,
  geometry,
  properties,
}: Partial<UsgsFeature>): void => {
  const { mag, time, place, ids, url } = properties ?? {};
  const validityByField = {
    id: typeof id === 'string' && ID_PATTERN.test(id),
    'geometry.coordinates': Array.isArray(geometry?.coordinates),
    'properties.mag':
      mag === null ||
      (typeof mag === 'number' && Math.abs(mag) <= MAX_MAGNITUDE),
    'properties.time': isEpochMs(time),
    'properties.place': isShortText(place ?? ''),
    'properties.ids': isShortText(ids ?? ''),
    'properties.url': isValidUrl(url ?? EVENT_PAGE_URL),
  };
  for (const [field, isValid] of Object.entries(validityByField)) {
    if (!isValid) {
      throw new Error(`${field} is missing or invalid: ${id}`);
    }
  }
};

// The USGS rounds too: its M2.5 feeds include 2.45.
const roundMagnitude = (value: number): number => Math.round(value * 10) / 10;

/** True for three quarters of the day feed, which need no validation. */
export const isBelowMapMagnitude = (
  feature: { properties?: { mag?: unknown; type?: unknown } } | null,
): boolean => {
  const { mag, type } = feature?.properties ?? {};
  return (
    typeof mag === 'number' &&
    roundMagnitude(mag) < MIN_MAP_MAGNITUDE &&
    type !== NUCLEAR_EXPLOSION_TYPE
  );
};

const toEventId = (providerId: string): string =>
  `${API_SOURCES.usgs.id}:${providerId}`;

export const mapUsgsFeature = (
  feature: UsgsFeature,
): SeismicSolution | null => {
  assertValidFields(feature);
  const { id, geometry, properties } = feature;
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
    updatedAt: isEpochMs(properties.updated) ? properties.updated : time,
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
