import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';
import {
  computeZoom,
  getWorldSizePx,
  projectPosition,
  unprojectPoint,
  wrapX,
} from '../../domain/map/projection';
import type { Camera, Point, Viewport } from '../../types/mapView.types';

/** Google Maps wraps a span of 360° to 0°, and MapKit throws beyond it. */
const MAX_LONGITUDE_DELTA = 340;
/** Both SDKs fit a region into the view, so with a negligible height its width alone sets the zoom. */
const LATITUDE_DELTA = 0.0001;

// A reported latitude is the mean of its edges on Android, and the latitude at
// the middle of the view on iOS. In Mercator the two differ by many degrees.
const USES_MEAN_LATITUDE = Platform.OS === 'android';

export const toLatLng = ({ x, y }: Point): LatLng => {
  const { lat, lon } = unprojectPoint({ x: wrapX(x, 0.5), y });
  return { latitude: lat, longitude: lon };
};

export const toRegion = (viewport: Viewport): Region => ({
  ...toLatLng(viewport),
  latitudeDelta: LATITUDE_DELTA,
  longitudeDelta: Math.min(
    (360 * viewport.width) / getWorldSizePx(viewport.zoom),
    MAX_LONGITUDE_DELTA,
  ),
});

export const toCamera = (region: Region, widthPx: number): Camera => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const center = projectPosition([longitude, latitude]);
  const north = projectPosition([longitude, latitude + latitudeDelta / 2]);
  const south = projectPosition([longitude, latitude - latitudeDelta / 2]);
  return {
    x: center.x,
    y: USES_MEAN_LATITUDE ? (north.y + south.y) / 2 : center.y,
    zoom: computeZoom(lonSpan / 360, widthPx),
  };
};
