import type { Coordinates, Position } from '../../types/geo.types';
import type { Box, Point, Viewport } from '../../types/mapView.types';
import { computeLongitudeScale, KM_PER_DEGREE } from '../geo/distance';
import { createBox } from './geometry';

/** The width of the world in the units of SVG path data. */
export const PATH_EXTENT = 65_536;

const TILE_SIZE_PX = 256;
const MAX_MERCATOR_LAT = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

// Gestures call the functions with a 'worklet' directive on the UI thread. A
// worklet captures its callees when it is defined, so they must precede it.

export const clampNumber = (
  value: number,
  min: number,
  max: number,
): number => {
  'worklet';
  return Math.min(max, Math.max(min, value));
};

export const getWorldSizePx = (zoom: number): number => {
  'worklet';
  return TILE_SIZE_PX * 2 ** zoom;
};

/** Returns the zoom at which `worldSpan` is `spanPx` long. */
export const computeZoom = (worldSpan: number, spanPx: number): number => {
  'worklet';
  return Math.log2(spanPx / worldSpan / TILE_SIZE_PX);
};

/** Returns the repetition of `x` that is nearest to `referenceX`. */
export const wrapX = (x: number, referenceX: number): number => {
  'worklet';
  return x - Math.round(x - referenceX);
};

export const toScreenPoint = (point: Point, viewport: Viewport): Point => {
  'worklet';
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return {
    x:
      (wrapX(point.x, viewport.x) - viewport.x) * worldSizePx +
      viewport.width / 2,
    y: (point.y - viewport.y) * worldSizePx + viewport.height / 2,
  };
};

export const toWorldPoint = (screenPoint: Point, viewport: Viewport): Point => {
  'worklet';
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return {
    x: viewport.x + (screenPoint.x - viewport.width / 2) / worldSizePx,
    y: viewport.y + (screenPoint.y - viewport.height / 2) / worldSizePx,
  };
};

export const projectPosition = (position: Position): Point => {
  const lat = clampNumber(position[1], -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
  return {
    x: position[0] / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
};

/** `lon` is outside ±180 when `x` is outside 0 to 1. */
export const unprojectPoint = ({ x, y }: Point): Coordinates => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lon: (x - 0.5) * 360,
});

/** Returns the length of one world unit at `lat`. */
export const getWorldSizeKm = (lat: number): number =>
  360 * KM_PER_DEGREE * computeLongitudeScale(lat);

/** The box extends below 0 or above 1 when the view crosses the antimeridian. */
export const getViewBox = (viewport: Viewport, marginPx = 0): Box => {
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return createBox(
    viewport,
    (viewport.width + 2 * marginPx) / worldSizePx,
    (viewport.height + 2 * marginPx) / worldSizePx,
  );
};
