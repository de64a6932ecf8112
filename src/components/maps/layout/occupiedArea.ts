import { createBox, intersectsBox } from '../../../domain/map/geometry';
import { getWorldSizePx, toScreenPoint } from '../../../domain/map/projection';
import type {
  Box,
  MapMarker,
  Point,
  Size,
  Viewport,
} from '../../../types/mapView.types';

const ROW_HEIGHT_PX = 32;
const MARKER_GAP_PX = 2;

const getRowIndex = (y: number): number =>
  Math.max(Math.floor(y / ROW_HEIGHT_PX), 0);

export type OccupiedArea = ReturnType<typeof createOccupiedArea>;

/** Tracks which parts of the screen symbols and names cover, starting with `markers`. */
export const createOccupiedArea = (
  viewport: Viewport,
  markers: readonly MapMarker[],
) => {
  const boxesByRow: Box[][] = [];

  const addBox = (box: Box) => {
    const lastRow = getRowIndex(box.maxY);
    for (let row = getRowIndex(box.minY); row <= lastRow; row++) {
      (boxesByRow[row] ??= []).push(box);
    }
  };

  const isOnScreen = ({ minX, minY, maxX, maxY }: Box): boolean =>
    minX >= 0 && minY >= 0 && maxX <= viewport.width && maxY <= viewport.height;

  const isUnoccupied = (box: Box): boolean => {
    const lastRow = getRowIndex(box.maxY);
    for (let row = getRowIndex(box.minY); row <= lastRow; row++) {
      if (boxesByRow[row]?.some(other => intersectsBox(box, other))) {
        return false;
      }
    }
    return true;
  };

  /** Occupies the first free box of `size` whose center is `origin` plus one of `offsets`, and returns both. */
  const reserveBox = (origin: Point, size: Size, offsets: readonly Point[]) => {
    for (const offset of offsets) {
      const center = { x: origin.x + offset.x, y: origin.y + offset.y };
      const box = createBox(center, size.width, size.height);
      if (isOnScreen(box) && isUnoccupied(box)) {
        addBox(box);
        return { box, offset };
      }
    }
    return null;
  };

  /** Returns `marker` at the first of `offsets` at which it is free, or null. */
  const positionMarker = (
    marker: MapMarker,
    offsets: readonly Point[],
  ): MapMarker | null => {
    const size = {
      width: marker.width + MARKER_GAP_PX,
      height: marker.height + MARKER_GAP_PX,
    };
    const reservation = reserveBox(
      toScreenPoint(marker, viewport),
      size,
      offsets,
    );
    const worldSizePx = getWorldSizePx(viewport.zoom);
    return (
      reservation && {
        ...marker,
        x: marker.x + reservation.offset.x / worldSizePx,
        y: marker.y + reservation.offset.y / worldSizePx,
      }
    );
  };

  markers.forEach(marker =>
    addBox(
      createBox(toScreenPoint(marker, viewport), marker.width, marker.height),
    ),
  );
  return { reserveBox, positionMarker };
};
