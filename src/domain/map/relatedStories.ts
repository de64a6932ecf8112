import type { WorldEvent } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';
import type { Story } from '../../types/story.types';
import { isMinorEarthquake } from '../events/eventPredicates';
import { hasOwnCoordinates } from '../locations/matchLocation';
import { getConflictZones } from './bundledLayers';
import { projectFeature, toBounds } from './featureGeometry';
import { computeSegmentDistance, expandBox, isInsideRings } from './geometry';
import { getWorldSizeKm, projectPosition } from './projection';

export const NEARBY_DISTANCE_KM = 50;
/** A zone's coast is simplified, so a port can lie just outside it. */
const ZONE_MARGIN_KM = 8;

/** Returns a test for coordinates that are inside `feature` or within `distanceKm` of it. */
const createProximityTest = (feature: MapFeature, distanceKm: number) => {
  const { paths, box } = projectFeature(feature);
  const { minLat, maxLat } = toBounds(box);
  const maxMargin = distanceKm / getWorldSizeKm(Math.max(-minLat, maxLat));
  const bounds = toBounds(expandBox(box, maxMargin));
  // Many stories share a city, and a zone has hundreds of vertices.
  const resultsByPosition = new Map<string, boolean>();

  const isNearGeometry = ({ lat, lon }: Coordinates): boolean => {
    const point = projectPosition([lon, lat]);
    const margin = distanceKm / getWorldSizeKm(lat);
    return (
      (feature.geometryType === 'polygon' && isInsideRings(point, paths)) ||
      paths.some(path =>
        path.some(
          (vertex, index) =>
            computeSegmentDistance(point, vertex, path[index + 1] ?? vertex) <=
            margin,
        ),
      )
    );
  };

  return (coordinates: Coordinates): boolean => {
    const { lat, lon } = coordinates;
    if (
      lat < bounds.minLat ||
      lat > bounds.maxLat ||
      lon < bounds.minLon ||
      lon > bounds.maxLon
    ) {
      return false;
    }
    const key = `${lat},${lon}`;
    const isNear = resultsByPosition.get(key) ?? isNearGeometry(coordinates);
    resultsByPosition.set(key, isNear);
    return isNear;
  };
};

const hasSingleZone = (countryCode: string): boolean =>
  getConflictZones().filter(({ details }) =>
    details.mainCountryCodes.includes(countryCode),
  ).length === 1;

const createEventMatcher = (
  feature: MapFeature,
): ((event: WorldEvent) => boolean) => {
  const { details } = feature;
  if (details.kind === 'conflictZone') {
    const isInZone = createProximityTest(feature, ZONE_MARGIN_KM);
    // A war's strikes reach beyond its zone, but a report cannot be assigned to one of several conflicts.
    const countryCodes: (string | null)[] = details.isWar
      ? details.mainCountryCodes.filter(hasSingleZone)
      : [];
    return event =>
      event.category === 'conflict' &&
      (countryCodes.includes(event.countryCode) ||
        (hasOwnCoordinates(event) && isInZone(event)));
  }
  const isNearby = createProximityTest(feature, NEARBY_DISTANCE_KM);
  // The label point of a region or a sea is too imprecise for a distance.
  return event =>
    (event.locationPrecision === 'city' ||
      event.locationPrecision === 'exact') &&
    event.category !== 'breaking' &&
    hasOwnCoordinates(event) &&
    isNearby(event) &&
    !isMinorEarthquake(event);
};

/** Returns the conflict stories of a zone, or the stories near a base or a pipeline, in the order of `stories`. */
export const findRelatedStories = (
  stories: readonly Story[],
  feature: MapFeature,
): Story[] => {
  const isRelated = createEventMatcher(feature);
  return stories.filter(story => isRelated(story.lead));
};
