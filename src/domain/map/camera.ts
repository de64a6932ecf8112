import type { Bounds } from '../../types/geo.types';
import type { Camera, Point, Size, Viewport } from '../../types/mapView.types';
import {
  clampNumber,
  computeZoom,
  getWorldSizePx,
  projectPosition,
  toScreenPoint,
  toWorldPoint,
} from './projection';

/** The bundled outlines have no more detail beyond this zoom. */
export const MAX_ZOOM = 9;

// 82° N and 66° S: the outlines omit Antarctica.
const MIN_Y = 0.08;
const MAX_Y = 0.75;
const REVEAL_MARGIN_PX = 48;

const clampZoom = (zoom: number, width: number): number => {
  'worklet';
  return clampNumber(zoom, computeZoom(1, width), MAX_ZOOM);
};

/** Limits the zoom, from the whole world in `width` pixels to `MAX_ZOOM`, and the latitude. */
export const clampCamera = ({ x, y, zoom }: Camera, width: number): Camera => {
  'worklet';
  return { x, y: clampNumber(y, MIN_Y, MAX_Y), zoom: clampZoom(zoom, width) };
};

/** False if `viewport` is already at the limit that `zoomDelta` leads to. */
export const canZoomCamera = (
  { zoom, width }: Viewport,
  zoomDelta: number,
): boolean => clampZoom(zoom + zoomDelta, width) !== zoom;

/** Moves the map's content by `offsetPx`. */
export const panCamera = (camera: Camera, offsetPx: Point): Camera => {
  'worklet';
  const worldSizePx = getWorldSizePx(camera.zoom);
  return {
    x: camera.x - offsetPx.x / worldSizePx,
    y: camera.y - offsetPx.y / worldSizePx,
    zoom: camera.zoom,
  };
};

/** Zooms so that the content at `focusPx` does not move. */
export const zoomCamera = (
  viewport: Viewport,
  zoomDelta: number,
  focusPx: Point,
): Camera => {
  'worklet';
  const zoom = clampZoom(viewport.zoom + zoomDelta, viewport.width);
  const focus = toWorldPoint(focusPx, viewport);
  const scale = 2 ** (viewport.zoom - zoom);
  return {
    x: focus.x + (viewport.x - focus.x) * scale,
    y: focus.y + (viewport.y - focus.y) * scale,
    zoom,
  };
};

/** Returns the closest camera that shows all of `bounds` inside the padding. */
export const fitBounds = (
  bounds: Bounds,
  size: Size,
  paddingPx = 0,
): Camera => {
  const { minLat, minLon, maxLat, maxLon } = bounds;
  const eastLon = maxLon < minLon ? maxLon + 360 : maxLon;
  const northWest = projectPosition([minLon, maxLat]);
  const southEast = projectPosition([eastLon, minLat]);
  return {
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
    zoom: Math.min(
      computeZoom(southEast.x - northWest.x, size.width - 2 * paddingPx),
      computeZoom(southEast.y - northWest.y, size.height - 2 * paddingPx),
      MAX_ZOOM,
    ),
  };
};

/** Returns the camera that lifts `point` above a bottom panel, or null if it is not covered. */
export const revealPoint = (
  point: Point,
  viewport: Viewport,
  panelHeightPx: number,
): Camera | null => {
  const maxY = viewport.height - panelHeightPx - REVEAL_MARGIN_PX;
  const overlapPx = toScreenPoint(point, viewport).y - maxY;
  return overlapPx > 1 ? panCamera(viewport, { x: 0, y: -overlapPx }) : null;
};
