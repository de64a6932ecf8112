import { EVENT_RETENTION_MS } from '../../config/events';
import type { MapFeature } from '../../types/map.types';
import type { MapResponse } from '../../types/source.types';
import {
  isValidTime,
  isValidTitle,
  isValidUrl,
  MAX_TITLE_LENGTH,
} from '../events/validateRecord';
import { parseCoordinates } from '../geo/parseCoordinates';
import { validateEach } from '../sources/validateEach';

const validateFeature = (feature: MapFeature, now: number): MapFeature => {
  const { id, coordinates, name, observedAt, url } = feature;
  if (
    coordinates.length === 0 ||
    !coordinates.every(([lon, lat]) => parseCoordinates(lon, lat))
  ) {
    throw new Error(`coordinates are missing or out of range: ${id}`);
  }
  if (!isValidTitle(name)) {
    throw new Error(
      `name must have 1 to ${MAX_TITLE_LENGTH} characters: ${id}`,
    );
  }
  if (observedAt !== null && !isValidTime(observedAt, now)) {
    throw new Error(`observedAt is unreadable or over 12 hours ahead: ${id}`);
  }
  return {
    ...feature,
    observedAt: observedAt === null ? null : Math.min(observedAt, now),
    url: isValidUrl(url) ? url : null,
  };
};

/** Merges a response into its source's features. Returns `storedFeatures` itself if nothing changed. */
export const ingestFeatures = (
  storedFeatures: MapFeature[],
  response: Pick<MapResponse, 'features' | 'completeSince'>,
  now: number,
) => {
  const { validRecords, skipReasons } = validateEach(
    response.features,
    feature => validateFeature(feature, now),
  );
  const earlierFeatures = storedFeatures.filter(
    ({ observedAt }) =>
      observedAt !== null && observedAt < (response.completeSince ?? 0),
  );
  const featuresById = new Map(
    [...earlierFeatures, ...validRecords].map(feature => [feature.id, feature]),
  );
  const features = Array.from(featuresById.values())
    .filter(
      ({ observedAt }) =>
        observedAt === null || now - observedAt <= EVENT_RETENTION_MS,
    )
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const isUnchanged =
    JSON.stringify(features) === JSON.stringify(storedFeatures);

  return {
    features: isUnchanged ? storedFeatures : features,
    validCount: validRecords.length,
    skipReasons,
  };
};
