import { useState } from 'react';
import { containsBox } from '../../domain/map/geometry';
import { computeZoom, getViewBox } from '../../domain/map/projection';
import type { Viewport } from '../../types/mapView.types';

/** The backdrop is 5 views wide, but no wider than the world. */
const ZOOM_OFFSET = Math.log2(5);
/** Nearer than this to world zoom, the sharp drawing covers as much as a backdrop would. */
const MIN_ZOOM_OFFSET = 0.6;
const MAX_ZOOM_OFFSET = ZOOM_OFFSET + 1.1;

/** Returns `backdrop` while it covers `viewport` at a usable resolution, and otherwise a new one. */
export const updateBackdrop = (
  backdrop: Viewport | null,
  viewport: Viewport,
): Viewport | null => {
  const worldZoom = computeZoom(1, viewport.width);
  if (viewport.zoom - worldZoom < MIN_ZOOM_OFFSET) {
    return null;
  }
  const isReusable =
    backdrop !== null &&
    viewport.zoom - backdrop.zoom <= MAX_ZOOM_OFFSET &&
    containsBox(getViewBox(backdrop), getViewBox(viewport));
  return isReusable
    ? backdrop
    : { ...viewport, zoom: Math.max(viewport.zoom - ZOOM_OFFSET, worldZoom) };
};

/** Android rasterizes a changed drawing on the UI thread, so the backdrop changes as rarely as it can. */
export const useBackdropViewport = (viewport: Viewport): Viewport | null => {
  const [previousBackdrop, setBackdrop] = useState(() =>
    updateBackdrop(null, viewport),
  );
  const backdrop = updateBackdrop(previousBackdrop, viewport);
  if (backdrop !== previousBackdrop) {
    setBackdrop(backdrop);
  }
  return backdrop;
};
