import landDots from '../../assets/geo/landDots.json';
import { findTheaterId } from '../../domain/theaters/findTheaterId';
import type { Bounds } from '../../types/geo.types';
import type { TheaterId } from '../../types/theater.types';

const { maxLat, minLon, stepDegrees, rows } = landDots;

/** Returns the rectangle of `bounds`, in cells of the land grid. */
const projectBounds = (bounds: Bounds) => ({
  x: (bounds.minLon - minLon) / stepDegrees,
  y: (maxLat - bounds.maxLat) / stepDegrees,
  width: (bounds.maxLon - bounds.minLon) / stepDegrees,
  height: (bounds.maxLat - bounds.minLat) / stepDegrees,
});

/** Omits the Pacific and the Arctic, which hold no theater. */
export const VIEW_BOX = projectBounds({
  minLat: -52.5,
  minLon: -135,
  maxLat: 75,
  maxLon: 165,
});

export const projectCenter = (bounds: Bounds) => {
  const { x, y, width, height } = projectBounds(bounds);
  return { cx: x + width / 2, cy: y + height / 2 };
};

/**
 * Returns one path for the land of each theater, and one for all other land.
 * A dot is a segment of negligible length, to be stroked with round caps.
 */
export const buildDotPaths = (): Map<TheaterId | null, string> => {
  const paths = new Map<TheaterId | null, string>();
  rows.forEach((row, rowIndex) => {
    for (let columnIndex = 0; columnIndex < row.length; columnIndex++) {
      if (row[columnIndex] === '#') {
        const x = columnIndex + 0.5;
        const y = rowIndex + 0.5;
        const theaterId = findTheaterId({
          lat: maxLat - y * stepDegrees,
          lon: minLon + x * stepDegrees,
        });
        paths.set(theaterId, `${paths.get(theaterId) ?? ''}M${x} ${y}h0.01`);
      }
    }
  });
  return paths;
};
