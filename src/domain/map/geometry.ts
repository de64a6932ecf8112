import type { Box, Point } from '../../types/mapView.types';

export const computeBox = (points: readonly Point[]): Box => {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
};

export const createBox = (
  center: Point,
  width: number,
  height = width,
): Box => ({
  minX: center.x - width / 2,
  minY: center.y - height / 2,
  maxX: center.x + width / 2,
  maxY: center.y + height / 2,
});

export const getBoxCenter = (box: Box): Point => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY) / 2,
});

export const intersectsBox = (a: Box, b: Box): boolean =>
  a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;

export const containsBox = (outer: Box, inner: Box): boolean =>
  outer.minX <= inner.minX &&
  outer.maxX >= inner.maxX &&
  outer.minY <= inner.minY &&
  outer.maxY >= inner.maxY;

export const expandBox = (box: Box, margin: number): Box => ({
  minX: box.minX - margin,
  minY: box.minY - margin,
  maxX: box.maxX + margin,
  maxY: box.maxY + margin,
});

export const computeSegmentDistance = (
  point: Point,
  start: Point,
  end: Point,
): number => {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) /
    (dx * dx + dy * dy || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(
    start.x + fraction * dx - point.x,
    start.y + fraction * dy - point.y,
  );
};

/** A separating axis test on the two axes of `box` and the normal of the segment. */
const isSegmentInBox = (start: Point, end: Point, box: Box): boolean => {
  if (
    (start.x < box.minX && end.x < box.minX) ||
    (start.x > box.maxX && end.x > box.maxX) ||
    (start.y < box.minY && end.y < box.minY) ||
    (start.y > box.maxY && end.y > box.maxY)
  ) {
    return false;
  }
  const center = getBoxCenter(box);
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  return (
    Math.abs(dx * (center.y - start.y) - dy * (center.x - start.x)) <=
    Math.abs(dx) * (box.maxY - center.y) + Math.abs(dy) * (box.maxX - center.x)
  );
};

/** True if any part of `path` is in `box`, even when none of its vertices is. */
export const isPathInBox = (path: readonly Point[], box: Box): boolean =>
  path.some(
    (point, index) => index > 0 && isSegmentInBox(path[index - 1], point, box),
  );

/** Applies the even-odd rule to closed `rings`, so a hole is outside. */
export const isInsideRings = (
  { x, y }: Point,
  rings: readonly Point[][],
): boolean => {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (
        start.y > y !== end.y > y &&
        x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)
      ) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
};
