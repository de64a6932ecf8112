import type { Bounds } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';
import type { Box, Point } from '../../types/mapView.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import {
  computeBox,
  createBox,
  getBoxCenter,
  intersectsBox,
  isInsideRings,
  isPathInBox,
} from './geometry';
import {
  getWorldSizePx,
  PATH_EXTENT,
  projectPosition,
  unprojectPoint,
  wrapX,
} from './projection';

const TAP_SIZE_PX = 24;

/** Returns the geometry in world units. `paths` is a line's path or a polygon's rings. */
export const projectFeature = memoizeByObject((feature: MapFeature) => {
  const paths = (feature.polygons?.flat() ?? [feature.coordinates]).map(path =>
    path.map(projectPosition),
  );
  const box = computeBox(paths.flat());
  return { paths, box, center: getBoxCenter(box) };
});

const formatVertex = ({ x, y }: Point): string =>
  `${Math.round(x * PATH_EXTENT)} ${Math.round(y * PATH_EXTENT)}`;

export const getShapePath = memoizeByObject((shape: MapFeature): string =>
  projectFeature(shape)
    .paths.map(path => `M${path.map(formatVertex).join('L')}`)
    .join(''),
);

export const toBounds = (box: Box): Bounds => {
  const southWest = unprojectPoint({ x: box.minX, y: box.maxY });
  const northEast = unprojectPoint({ x: box.maxX, y: box.minY });
  return {
    minLat: southWest.lat,
    minLon: southWest.lon,
    maxLat: northEast.lat,
    maxLon: northEast.lon,
  };
};

/** Returns the bounds of point features that are less than 180° apart, also across the antimeridian. */
export const computeFeatureBounds = (
  features: readonly MapFeature[],
): Bounds => {
  const points = features.map(({ coordinates }) =>
    projectPosition(coordinates[0]),
  );
  return toBounds(
    computeBox(points.map(({ x, y }) => ({ x: wrapX(x, points[0].x), y }))),
  );
};

/** True if any repetition of `point` is in `box`. */
export const isPointInBox = ({ x, y }: Point, box: Box): boolean =>
  y >= box.minY && y <= box.maxY && x - Math.floor(x - box.minX) <= box.maxX;

const isShapeInBox = (shape: MapFeature, box: Box): boolean => {
  const geometry = projectFeature(shape);
  const { x, y } = getBoxCenter(box);
  const center = { x: wrapX(x, geometry.center.x), y };
  const nearestBox = createBox(
    center,
    box.maxX - box.minX,
    box.maxY - box.minY,
  );
  return (
    intersectsBox(geometry.box, nearestBox) &&
    (geometry.paths.some(path => isPathInBox(path, nearestBox)) ||
      (shape.geometryType === 'polygon' &&
        isInsideRings(center, geometry.paths)))
  );
};

/** Returns the features of which any part is in `box`, which may cross the antimeridian. */
export const filterByBox = (
  features: readonly MapFeature[],
  box: Box,
): MapFeature[] =>
  features.filter(feature =>
    feature.geometryType === 'point'
      ? isPointInBox(projectPosition(feature.coordinates[0]), box)
      : isShapeInBox(feature, box),
  );

/** Returns the shapes near a tap. A polygon that contains the tap excludes its neighbors. */
export const findShapesAt = (
  shapes: readonly MapFeature[],
  point: Point,
  zoom: number,
): MapFeature[] => {
  const tapBox = createBox(point, TAP_SIZE_PX / getWorldSizePx(zoom));
  const nearbyShapes = filterByBox(shapes, tapBox);
  const lines = nearbyShapes.filter(shape => shape.geometryType === 'line');
  const containingPolygons = filterByBox(
    nearbyShapes.filter(shape => shape.geometryType === 'polygon'),
    createBox(point, 0),
  );
  return containingPolygons.length > 0
    ? [...containingPolygons, ...lines]
    : nearbyShapes;
};
