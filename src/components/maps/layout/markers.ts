import { least } from 'd3-array';
import { MAX_ZOOM } from '../../../domain/map/camera';
import { getFeatureSeverity } from '../../../domain/map/featureImportance';
import {
  getWorldSizePx,
  projectPosition,
  toScreenPoint,
  wrapX,
} from '../../../domain/map/projection';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import type {
  MapMarker,
  Point,
  Size,
  Viewport,
} from '../../../types/mapView.types';
import { hasEqualItems } from '../../../utils/hasEqualItems';
import { CLUSTER_RADII_PX } from './buildOverlays';

const BADGE_Z_INDEX = 6;
const MAX_CLUSTER_RADIUS_PX = Math.max(...Object.values(CLUSTER_RADII_PX));

export const containsFeature = (
  marker: MapMarker,
  featureId: string | null,
): boolean =>
  featureId !== null && marker.features.some(({ id }) => id === featureId);

export const isPin = ({ shape }: Pick<MapMarker, 'shape'>): boolean =>
  shape === 'pinUp' || shape === 'pinDown';

/** Orders markers by severity, above bases and pins, and below badges. It does not depend on the selection. */
export const getZIndex = ({ lead, shape }: MapMarker): number => {
  if (shape === 'badge') {
    return BADGE_Z_INDEX;
  }
  return lead.layer === 'bases' || isPin({ shape })
    ? 0
    : getFeatureSeverity(lead);
};

/** True if the highest zoom separates the members of a cluster. */
export const canSplitCluster = ({ lead, features }: MapMarker): boolean => {
  const origin = projectPosition(lead.coordinates[0]);
  return features.some(({ coordinates }) => {
    const { x, y } = projectPosition(coordinates[0]);
    const distance = Math.hypot(wrapX(x, origin.x) - origin.x, y - origin.y);
    return distance * getWorldSizePx(MAX_ZOOM) > MAX_CLUSTER_RADIUS_PX;
  });
};

const getTouchSize = ({ width, height }: Size): Size => ({
  width: Math.max(width, MIN_TOUCH_SIZE),
  height: Math.max(height, MIN_TOUCH_SIZE),
});

/** Returns the marker whose symbol is nearest to `point`, among those whose touch area contains it. */
export const findMarkerAt = (
  markers: readonly MapMarker[],
  point: Point,
  viewport: Viewport,
): MapMarker | undefined => {
  const tap = toScreenPoint(point, viewport);
  /** Returns 0 inside a box of `size` around the marker. */
  const computeDistance = (marker: MapMarker, size: Size) => {
    const { x, y } = toScreenPoint(marker, viewport);
    return Math.hypot(
      Math.max(Math.abs(tap.x - x) - size.width / 2, 0),
      Math.max(Math.abs(tap.y - y) - size.height / 2, 0),
    );
  };
  return least(
    markers.filter(
      marker => computeDistance(marker, getTouchSize(marker)) === 0,
    ),
    (a, b) =>
      computeDistance(a, a) - computeDistance(b, b) ||
      getZIndex(b) - getZIndex(a),
  );
};

/** Each viewport creates new marker objects, most of which equal the previous ones. */
export const areMarkersEqual = (a: MapMarker, b: MapMarker): boolean =>
  a.lead === b.lead &&
  a.x === b.x &&
  a.y === b.y &&
  a.shape === b.shape &&
  a.name === b.name &&
  hasEqualItems(a.features, b.features);
