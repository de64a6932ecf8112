import {
  getWorldSizeKm,
  getWorldSizePx,
  unprojectPoint,
} from '../../../domain/map/projection';
import type { Camera } from '../../../types/mapView.types';

const MAX_WIDTH_PX = 100;
const DISTANCES_KM = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];
/** Below this zoom, Mercator's scale varies too much within one view. */
const MIN_ZOOM = 3.8;

/** Returns the longest round distance that fits, measured at the center of the view. */
export const computeScaleBar = (camera: Camera) => {
  const kmPerPx =
    getWorldSizeKm(unprojectPoint(camera).lat) / getWorldSizePx(camera.zoom);
  const distanceKm = DISTANCES_KM.find(km => km / kmPerPx <= MAX_WIDTH_PX);
  return camera.zoom < MIN_ZOOM || distanceKm === undefined
    ? null
    : { distanceKm, widthPx: distanceKm / kmPerPx };
};
