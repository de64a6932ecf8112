import { isSerious } from '../../../domain/events/eventPredicates';
import { getFeatureSeverity } from '../../../domain/map/featureImportance';
import { getWorldSizePx } from '../../../domain/map/projection';
import type { MapMarker } from '../../../types/mapView.types';

const BADGE = { shape: 'badge', width: 14, height: 14 } as const;
/** A badge nearer to the center of an incident's marker would hide its count. */
const MIN_BADGE_DISTANCE_PX = 13;
const MAX_BADGE_DISTANCE_PX = 22;

/**
 * No live marker may move, so one that an incident's marker would mostly hide
 * becomes a small badge on top of it. A serious marker keeps its size and figure.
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
  const isCovered = incidentMarkers.some(({ x, y }) => {
    const distancePx = Math.hypot(x - marker.x, y - marker.y) * worldSizePx;
    return (
      distancePx >= MIN_BADGE_DISTANCE_PX && distancePx <= MAX_BADGE_DISTANCE_PX
    );
  });
  return isCovered ? { ...marker, ...BADGE } : marker;
};
