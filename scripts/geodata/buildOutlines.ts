import { isInsideRings } from '../../src/domain/map/geometry';
import {
  OUTLINE_LICENSE,
  readCountryPolygons,
  readCountryRings,
} from './countryPolygons';
import { writeAsset } from './files';
import {
  computeExtent,
  computeRingArea,
  projectRing,
  toPoints,
  type Extent,
  type Ring,
} from './rings';

// `minTriangleArea` is in square degrees and `minIslandArea` in square path units.
const DETAIL_LEVELS = [
  { name: 'Low', minTriangleArea: 0.25, minIslandArea: 20_000 },
  { name: 'Medium', minTriangleArea: 0.02, minIslandArea: 1200 },
  { name: 'High', minTriangleArea: 0.0004, minIslandArea: 4 },
];
const DOT_GRID = {
  minLat: -56.25,
  maxLat: 78.75,
  minLon: -180,
  maxLon: 180,
  stepDegrees: 3.75,
};
const DOT_SAMPLE_OFFSETS = [1 / 6, 1 / 2, 5 / 6];
const MIN_LAND_SAMPLE_COUNT = 3;

// A country's bounds omit distant parts, such as Alaska and French Guiana,
// unless they are nearly as large as its largest, such as Peninsular Malaysia.
const MAX_PART_GAP_DEGREES = 2.5;
const MIN_DISTANT_PART_RATIO = 0.5;

const formatRing = (ring: Ring): string => {
  const steps = ring
    .slice(1, -1)
    .map(([x, y], index) => `${x - ring[index][0]} ${y - ring[index][1]}`);
  return `M${ring[0].join(' ')}l${steps.join(' ').replaceAll(' -', '-')}z`;
};

const buildOutlines = (minTriangleArea: number, minIslandArea: number) =>
  readCountryPolygons(minTriangleArea)
    .map(({ countryCode, rings }) => ({
      countryCode,
      rings: rings
        .map(projectRing)
        .filter(ring => computeRingArea(ring) >= minIslandArea),
    }))
    .filter(({ rings }) => rings.length > 0)
    .map(({ countryCode, rings }) => [
      ...computeExtent(rings[0]),
      rings.map(formatRing).join(''),
      countryCode,
    ]);

const computeGap = (a: Extent, b: Extent): number =>
  Math.max(a[0] - b[2], b[0] - a[2], a[1] - b[3], b[1] - a[3]);

/** `rings` is ordered by descending area. */
const computeCountryExtent = (rings: Ring[]): number[] => {
  const minDistantArea = computeRingArea(rings[0]) * MIN_DISTANT_PART_RATIO;
  let extent = computeExtent(rings[0]);
  for (const ring of rings) {
    if (
      computeGap(extent, computeExtent(ring)) <= MAX_PART_GAP_DEGREES ||
      computeRingArea(ring) >= minDistantArea
    ) {
      extent = computeExtent([extent.slice(0, 2), extent.slice(2), ...ring]);
    }
  }
  return extent.map(degrees => Number(degrees.toFixed(2)));
};

const buildLandDots = () => {
  const { minLat, maxLat, minLon, maxLon, stepDegrees } = DOT_GRID;
  const outerRings = readCountryPolygons(DETAIL_LEVELS[0].minTriangleArea).map(
    ({ rings }) => toPoints(rings[0]),
  );
  const isLand = (lon: number, lat: number) =>
    outerRings.some(
      ring =>
        isInsideRings({ x: lon, y: lat }, [ring]) ||
        (lon < -160 && isInsideRings({ x: lon + 360, y: lat }, [ring])),
    );
  const isLandCell = (row: number, column: number) =>
    DOT_SAMPLE_OFFSETS.flatMap(rowOffset =>
      DOT_SAMPLE_OFFSETS.filter(columnOffset =>
        isLand(
          minLon + (column + columnOffset) * stepDegrees,
          maxLat - (row + rowOffset) * stepDegrees,
        ),
      ),
    ).length >= MIN_LAND_SAMPLE_COUNT;
  const formatRow = (row: number) =>
    Array.from({ length: (maxLon - minLon) / stepDegrees }, (_, column) =>
      isLandCell(row, column) ? '#' : '.',
    ).join('');
  return {
    ...DOT_GRID,
    rows: Array.from({ length: (maxLat - minLat) / stepDegrees }, (_, row) =>
      formatRow(row),
    ),
  };
};

for (const { name, minTriangleArea, minIslandArea } of DETAIL_LEVELS) {
  writeAsset(`outlines${name}.json`, {
    license: OUTLINE_LICENSE,
    polygons: buildOutlines(minTriangleArea, minIslandArea),
  });
}
writeAsset('countryBounds.json', {
  license: OUTLINE_LICENSE,
  extents: Object.fromEntries(
    readCountryRings().map(({ countryCode, rings }) => [
      countryCode,
      computeCountryExtent(rings),
    ]),
  ),
});
writeAsset('landDots.json', buildLandDots());
