import { startTransition, useCallback, useMemo, useRef, useState } from 'react';
import { INITIAL_MAP_VIEW } from '../../config/mapLayers';
import { clampZoom, fitBounds, panCamera } from '../../domain/map/camera';
import { computeZoom, projectPosition } from '../../domain/map/projection';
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
const ZOOM_TARGET_TIMEOUT_MS = 800;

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

  // React renders a transition in slices, so the new markers delay no gesture or tap.
  const handleCameraChange = useCallback(
    (camera: Camera) => startTransition(() => setCamera(camera)),
    [],
  );

  const zoomTarget = useRef<number | null>(null);
  const zoomTargetTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const animateCamera = useCallback((camera: Camera) => {
    zoomTarget.current = camera.zoom;
    clearTimeout(zoomTargetTimer.current);
    zoomTargetTimer.current = setTimeout(() => {
      zoomTarget.current = null;
    }, ZOOM_TARGET_TIMEOUT_MS);
    mapRef.current?.animateCamera(camera);
  }, []);

  /** Continues from the target of a running animation, so every quick tap counts. */
  const changeZoom = (zoomDelta: number) => {
    const target = (zoomTarget.current ?? zoom) + zoomDelta;
    animateCamera({
      x,
      y,
      zoom: hasTiles ? target : clampZoom(target, size.width),
    });
  };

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
    changeZoom,
    showBounds,
    handleCameraChange,
  };
};
