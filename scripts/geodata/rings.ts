import type { Position } from 'geojson';
import { planarRingArea } from 'topojson-simplify';
import { PATH_EXTENT, projectPosition } from '../../src/domain/map/projection';

/** Closed: the last position equals the first. */
export type Ring = Position[];

export type Extent = [minX: number, minY: number, maxX: number, maxY: number];

/** Converts degrees to the integer units of SVG path data. */
export const projectRing = (ring: Ring): Ring =>
  ring.map(([lon, lat]) => {
    const { x, y } = projectPosition([lon, lat]);
    return [Math.round(x * PATH_EXTENT), Math.round(y * PATH_EXTENT)];
  });

export const computeExtent = (ring: Ring): Extent =>
  ring.reduce<Extent>(
    ([minX, minY, maxX, maxY], [x, y]) => [
      Math.min(minX, x),
      Math.min(minY, y),
      Math.max(maxX, x),
      Math.max(maxY, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

export const toPoints = (ring: Ring) => ring.map(([x, y]) => ({ x, y }));

export const computeRingArea = (ring: Ring): number =>
  planarRingArea(ring as [number, number][]);
