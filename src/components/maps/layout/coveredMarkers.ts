import { isSerious } from '../../../domain/events/eventPredicates';
import { getFeatureSeverity } from '../../../domain/map/featureImportance';
import { getWorldSizePx } from '../../../domain/map/projection';
import type { MapMarker } from '../../../types/mapView.types';

const BADGE = { shape: 'badge', width: 14, height: 14 } as const;
/** Centered on the marker, so the stem and the head take one half. */
const PIN_SIZE = { width: 15, height: 56 };
/** A badge nearer to the center of an incident's marker would hide its count. */
const MIN_BADGE_DISTANCE_PX = 13;
const MAX_BADGE_DISTANCE_PX = 22;

/**
 * No live marker may move, so one that an incident's marker would mostly hide
 * becomes a small badge on its rim, or a pin from beneath it.
 * A serious marker keeps its size and figure.
 */
export const shrinkCoveredMarker = (
  marker: MapMarker,
  incidentMarkers: readonly MapMarker[],
  zoom: number,
): MapMarker => {
  if (
    marker.shape === 'dot' ||
    isSerious({ severity: getFeatureSeverity(marker.lead) })
  ) {
    return marker;
  }
  const worldSizePx = getWorldSizePx(zoom);
  const findIncidentWithin = (distancePx: number) =>
    incidentMarkers.find(
      ({ x, y }) =>
        Math.hypot(x - marker.x, y - marker.y) * worldSizePx < distancePx,
    );
  const coveringIncident = findIncidentWithin(MIN_BADGE_DISTANCE_PX);
  if (coveringIncident) {
    const shape = marker.y > coveringIncident.y ? 'pinDown' : 'pinUp';
    return { ...marker, ...PIN_SIZE, shape };
  }
  return findIncidentWithin(MAX_BADGE_DISTANCE_PX)
    ? { ...marker, ...BADGE }
    : marker;
};
