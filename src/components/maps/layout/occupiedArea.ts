import { createBox, intersectsBox } from '../../../domain/map/geometry';
import { toScreenPoint } from '../../../domain/map/projection';
import type {
  Box,
  MapMarker,
  Point,
  Size,
  Viewport,
} from '../../../types/mapView.types';

const ROW_HEIGHT_PX = 32;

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

  const isFree = (box: Box): boolean => {
    const lastRow = getRowIndex(box.maxY);
    for (let row = getRowIndex(box.minY); row <= lastRow; row++) {
      if (boxesByRow[row]?.some(other => intersectsBox(box, other))) {
        return false;
      }
    }
    return true;
  };

  /** Occupies the first free box of `size` whose center is `origin` plus one of `offsets`. */
  const reserveBox = (
    origin: Point,
    size: Size,
    offsets: readonly Point[],
  ): Box | null => {
    for (const offset of offsets) {
      const center = { x: origin.x + offset.x, y: origin.y + offset.y };
      const box = createBox(center, size.width, size.height);
      if (isOnScreen(box) && isFree(box)) {
        addBox(box);
        return box;
      }
    }
    return null;
  };

  const addMarker = (marker: MapMarker) =>
    addBox(
      createBox(toScreenPoint(marker, viewport), marker.width, marker.height),
    );

  markers.forEach(addMarker);
  return { reserveBox, addMarker };
};
