import {
  computeSegmentDistance,
  isInsideRings,
} from '../../src/domain/map/geometry';
import {
  clampNumber,
  computeZoom,
  PATH_EXTENT,
} from '../../src/domain/map/projection';
import { buildCityLabels } from './cityLabels';
import { OUTLINE_LICENSE, readCountryRings } from './countryPolygons';
import { readCsv, writeAsset } from './files';
import {
  computeExtent,
  computeRingArea,
  projectRing,
  toPoints,
  type Ring,
} from './rings';

const SAMPLE_COUNT = 40;
/** A sea is named from the zoom at which its open water is this wide. */
const SEA_LABEL_WIDTH_PX = 30;
const MIN_SEA_ZOOM = 2;
/** A strait is narrower than its name at every zoom. */
const STRAIT_ZOOM = 4.2;

const toWorldUnits = (value: number): number =>
  Number((value / PATH_EXTENT).toFixed(5));

/** Returns the width of the largest ellipse of aspect ratio 2:1 around a point that does not cross `ring`. */
const computeEllipseWidth = ([centerX, centerY]: number[], ring: Ring) => {
  const vertices = ring.map(([x, y]) => ({ x: x / 2, y }));
  const center = { x: centerX / 2, y: centerY };
  const distances = vertices
    .slice(1)
    .map((vertex, index) =>
      computeSegmentDistance(center, vertices[index], vertex),
    );
  return 4 * Math.min(...distances);
};

/** Samples a grid for the largest ellipse inside `ring`. A centroid can lie outside its country. */
const findLabelArea = (ring: Ring) => {
  const [minX, minY, maxX, maxY] = computeExtent(ring);
  const rings = [toPoints(ring)];
  const fractions = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => (index + 0.5) / SAMPLE_COUNT,
  );
  const [{ x, y, width }] = fractions
    .flatMap(column =>
      fractions.map(row => ({
        x: minX + column * (maxX - minX),
        y: minY + row * (maxY - minY),
      })),
    )
    .filter(point => isInsideRings(point, rings))
    .map(point => ({
      ...point,
      width: computeEllipseWidth([point.x, point.y], ring),
    }))
    .sort((a, b) => b.width - a.width);
  return { x: toWorldUnits(x), y: toWorldUnits(y), width: toWorldUnits(width) };
};

const countries = readCountryRings().map(({ countryCode, rings }) => ({
  countryCode,
  rings: rings.map(projectRing),
}));

/** Returns the label area of each country's largest polygon, widest first. */
const buildCountryLabels = () =>
  countries
    .filter(({ rings }) => computeRingArea(rings[0]) > 0)
    .map(({ countryCode, rings }) => ({
      countryCode,
      ...findLabelArea(rings[0]),
    }))
    .sort((a, b) => b.width - a.width);

const buildSeaLabel = ([name, , lat, lon]: string[]) => {
  const [point] = projectRing([[Number(lon), Number(lat)]]);
  const waterWidth = Math.min(
    ...countries.flatMap(({ rings }) =>
      rings.map(ring => computeEllipseWidth(point, ring)),
    ),
  );
  const zoom = computeZoom(waterWidth / PATH_EXTENT, SEA_LABEL_WIDTH_PX);
  const [x, y] = point.map(toWorldUnits);
  const minZoom = clampNumber(zoom, MIN_SEA_ZOOM, STRAIT_ZOOM);
  return { name, x, y, minZoom: Number(minZoom.toFixed(1)) };
};

writeAsset('mapLabels.json', {
  license: OUTLINE_LICENSE,
  countries: buildCountryLabels(),
  seas: readCsv('data/seas.csv').map(buildSeaLabel),
});
writeAsset('mapCities.json', {
  license: 'Derived from GeoNames, CC BY 4.0.',
  cities: buildCityLabels(),
});
