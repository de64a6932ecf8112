import {
  filterByBox,
  findShapesAt,
} from '../../../../src/domain/map/featureGeometry';
import {
  getViewBox,
  projectPosition,
} from '../../../../src/domain/map/projection';
import type { Position } from '../../../../src/types/geo.types';
import type { MapFeature } from '../../../../src/types/map.types';
import {
  buildPipeline,
  buildSquare,
  buildViewport,
  buildZone,
} from '../../../mapBuilders';

const diagonalPipeline = buildPipeline([
  [-20, -20],
  [20, 20],
]);
const zoneWithHole = buildZone([buildSquare(0, 0, 30), buildSquare(20, 5, 8)]);

describe('filterByBox', () => {
  const isInView = (shape: MapFeature, center: Position) =>
    filterByBox([shape], getViewBox(buildViewport(center, 8))).length === 1;

  it('includes a line that crosses the view between two vertices', () => {
    expect(isInView(diagonalPipeline, [0, 0])).toBe(true);
  });

  it('excludes a line of which only the bounding box is in view', () => {
    expect(isInView(diagonalPipeline, [15, -15])).toBe(false);
  });

  it('includes a polygon that surrounds the view', () => {
    expect(isInView(zoneWithHole, [10, 20])).toBe(true);
  });

  it('excludes a polygon when the view is inside its hole', () => {
    expect(isInView(zoneWithHole, [24, 9])).toBe(false);
  });

  it('includes a shape after the camera has circled the world', () => {
    expect(isInView(diagonalPipeline, [360, 0])).toBe(true);
  });
});

describe('findShapesAt', () => {
  const neighborZone = buildZone([buildSquare(30, 0, 30)]);
  const findAt = (position: Position) =>
    findShapesAt(
      [zoneWithHole, neighborZone, diagonalPipeline],
      projectPosition(position),
      5,
    );

  it('finds a line a few pixels from the tap', () => {
    expect(findAt([-5.3, -5])).toEqual([diagonalPipeline]);
  });

  it('finds a polygon a few pixels from the tap', () => {
    expect(findAt([-0.3, 15])).toEqual([zoneWithHole]);
  });

  it('prefers the containing polygon to its neighbor', () => {
    expect(findAt([30.1, 20])).toEqual([neighborZone]);
  });

  it('finds both a line and the polygon under it', () => {
    expect(findAt([5, 5])).toEqual([zoneWithHole, diagonalPipeline]);
  });

  it('finds nothing far from every shape', () => {
    expect(findAt([-10, 15])).toEqual([]);
  });
});
