import { useCallback, useMemo, useRef, useState } from 'react';
import { useLayoutSize } from '../../components/maps/useLayoutSize';
import { INITIAL_MAP_VIEW } from '../../config/mapLayers';
import { computeZoom, projectPosition } from '../../domain/map/projection';
import type {
  Camera,
  MapViewHandle,
  Viewport,
} from '../../types/mapView.types';

const createInitialCamera = (width: number): Camera => {
  const { lat, lon, lonSpan } = INITIAL_MAP_VIEW;
  return {
    ...projectPosition([lon, lat]),
    zoom: computeZoom(lonSpan / 360, width),
  };
};

/** Holds the last resting view, which survives a switch between the two maps. */
export const useViewport = () => {
  const mapRef = useRef<MapViewHandle>(null);
  const { size, handleLayout } = useLayoutSize();
  const [{ x, y, zoom }, handleCameraChange] = useState(() =>
    createInitialCamera(size.width),
  );
  const viewport = useMemo<Viewport>(
    () => ({ x, y, zoom, ...size }),
    [x, y, zoom, size],
  );
  const animateCamera = useCallback(
    (camera: Camera) => mapRef.current?.animateCamera(camera),
    [],
  );

  return { mapRef, viewport, animateCamera, handleLayout, handleCameraChange };
};
