import { startTransition, useCallback, useMemo, useRef, useState } from 'react';
import { INITIAL_MAP_VIEW } from '../../config/mapLayers';
import {
  canZoomCamera,
  clampCamera,
  fitBounds,
  panCamera,
} from '../../domain/map/camera';
import {
  computeZoom,
  projectPosition,
  wrapX,
} from '../../domain/map/projection';
import type { Bounds } from '../../types/geo.types';
import type {
  Camera,
  MapViewHandle,
  Size,
  Viewport,
} from '../../types/mapView.types';

/** The map's controls cover this much of its top and right edges. */
const CONTROLS_INSET_PX = 52;
const FIT_PADDING_PX = 34;
/** Exceeds the time in which a map animates a zoom and reports it. */
const TARGET_TIMEOUT_MS = 600;

const createInitialCamera = (width: number): Camera => {
  const { lat, lon, lonSpan } = INITIAL_MAP_VIEW;
  return {
    ...projectPosition([lon, lat]),
    zoom: computeZoom(lonSpan / 360, width),
  };
};

/** Holds the last resting view, which survives a switch between the two maps. */
export const useViewport = (size: Size, hasTiles: boolean) => {
  const mapRef = useRef<MapViewHandle>(null);
  const [{ x, y, zoom }, setCamera] = useState(() =>
    createInitialCamera(size.width),
  );
  const viewport = useMemo<Viewport>(
    () => ({ x, y, zoom, ...size }),
    [x, y, zoom, size],
  );

  // `viewport` lags behind both, by a transition or by an animation.
  const reportedCamera = useRef<Camera>(viewport);
  const targetCamera = useRef<Camera | null>(null);
  const targetTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleCameraChange = useCallback((camera: Camera) => {
    reportedCamera.current = camera;
    // React renders a transition in slices, so it delays no tap.
    startTransition(() => setCamera(camera));
  }, []);

  const animateCamera = useCallback((camera: Camera) => {
    targetCamera.current = camera;
    clearTimeout(targetTimer.current);
    targetTimer.current = setTimeout(() => {
      targetCamera.current = null;
    }, TARGET_TIMEOUT_MS);
    mapRef.current?.animateCamera(camera);
  }, []);

  /** Continues from the target of a running animation, so every quick tap counts. */
  const changeZoom = useCallback(
    (zoomDelta: number) => {
      const camera = targetCamera.current ?? reportedCamera.current;
      const target = { ...camera, zoom: camera.zoom + zoomDelta };
      animateCamera(hasTiles ? target : clampCamera(target, size.width));
    },
    [hasTiles, size, animateCamera],
  );

  /** Fits `bounds` into the part of the map that neither the controls nor a sheet of `coveredHeight` hide. */
  const showBounds = useCallback(
    (bounds: Bounds, coveredHeight = 0) => {
      const visibleSize = {
        width: size.width - CONTROLS_INSET_PX,
        height: size.height - CONTROLS_INSET_PX - coveredHeight,
      };
      const camera = panCamera(fitBounds(bounds, visibleSize, FIT_PADDING_PX), {
        x: -CONTROLS_INSET_PX / 2,
        y: (CONTROLS_INSET_PX - coveredHeight) / 2,
      });
      camera.x = wrapX(camera.x, reportedCamera.current.x);
      // The destination is drawn during the animation, and tiles that load meanwhile start there.
      handleCameraChange(camera);
      animateCamera(camera);
    },
    [size, handleCameraChange, animateCamera],
  );

  return {
    mapRef,
    viewport,
    animateCamera,
    canZoom: (zoomDelta: number) =>
      hasTiles || canZoomCamera(viewport, zoomDelta),
    changeZoom,
    showBounds,
    handleCameraChange,
  };
};
