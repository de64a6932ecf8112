import fc from 'fast-check';
import { buildOverlays } from '../../../../src/domain/map/buildOverlays';
import { fitBounds, MAX_ZOOM } from '../../../../src/domain/map/camera';
import { filterByBox } from '../../../../src/domain/map/featureGeometry';
import {
  getViewBox,
  projectPosition,
  toScreenPoint,
} from '../../../../src/domain/map/projection';
import type { Position } from '../../../../src/types/geo.types';
import type { MapFeature } from '../../../../src/types/map.types';
import type { Viewport } from '../../../../src/types/mapView.types';
import { buildMapFeature } from '../../../builders';
import {
  buildEarthquake,
  buildFeaturesByLayer,
  buildViewport,
  buildWildfire,
} from '../../../mapBuilders';

const buildMarkers = (earthquakes: MapFeature[], viewport: Viewport) =>
  buildOverlays(
    buildFeaturesByLayer({ earthquakes }),
    ['earthquakes'],
    viewport,
  ).markers;

const getSortedIds = (features: MapFeature[]) =>
  features.map(({ id }) => id).sort();

it('regression antimeridian-viewport: shows the points on both sides', () => {
  const size = { width: 400, height: 700 };
  const bounds = { minLat: -25, maxLat: -10, minLon: 170, maxLon: -170 };
  const visibleFeatures = [
    buildEarthquake([178, -18]),
    buildEarthquake([-176, -18]),
  ];

  const markers = buildMarkers(
    [...visibleFeatures, buildEarthquake([0, -18])],
    {
      ...size,
      ...fitBounds(bounds, size),
    },
  );

  expect(markers.flatMap(marker => marker.features)).toEqual(visibleFeatures);
});

it('puts each feature in view into exactly one marker', () => {
  const generateDecimal = (min: number, max: number) =>
    fc
      .noBias(fc.integer({ min: min * 100, max: max * 100 }))
      .map(value => value / 100);
  const center = fc.tuple(generateDecimal(-540, 540), generateDecimal(-60, 60));
  const offsets = fc.array(
    fc.tuple(generateDecimal(-1, 1), generateDecimal(-1, 1)),
    {
      minLength: 100,
    },
  );

  fc.assert(
    fc.property(
      center,
      offsets,
      generateDecimal(1, 14),
      ([lon, lat], rows, zoom) => {
        const spreadDegrees = 500 / 2 ** zoom;
        const features = rows.map(([lonOffset, latOffset]) =>
          buildEarthquake([
            ((lon + lonOffset * spreadDegrees + 900) % 360) - 180,
            lat + latOffset * Math.min(spreadDegrees, 20),
          ]),
        );
        const viewport = buildViewport([lon, lat], zoom);

        const members = buildMarkers(features, viewport).flatMap(
          marker => marker.features,
        );

        expect(getSortedIds(members)).toEqual(
          getSortedIds(filterByBox(features, getViewBox(viewport))),
        );
      },
    ),
    { seed: 1 },
  );
});

it('splits a cluster at its expansion zoom', () => {
  const features = [buildEarthquake([30, 10]), buildEarthquake([31, 10])];
  const [{ expansionZoom }] = buildMarkers(
    features,
    buildViewport([30, 10], 2),
  );

  expect(expansionZoom).toBe(6);
  expect(buildMarkers(features, buildViewport([30, 10], 6))).toHaveLength(2);
});

it('keeps features that share a point in one cluster at any zoom', () => {
  const features = [buildEarthquake([30, 10]), buildEarthquake([30, 10])];

  const markers = buildMarkers(features, buildViewport([30, 10], 18));

  expect(markers).toHaveLength(1);
  expect(markers[0].expansionZoom).toBeGreaterThan(MAX_ZOOM);
});

it('shifts a cluster away from a single marker of another layer', () => {
  const position: Position = [30, 10];
  const viewport = buildViewport(position, 4);
  const featuresByLayer = buildFeaturesByLayer({
    wildfires: [buildWildfire(position), buildWildfire(position)],
    earthquakes: [buildEarthquake(position)],
  });

  const [single, cluster] = buildOverlays(
    featuresByLayer,
    ['wildfires', 'earthquakes'],
    viewport,
  ).markers;

  expect(single).toMatchObject({
    layer: 'earthquakes',
    ...projectPosition(position),
  });
  expect(
    toScreenPoint(cluster, viewport).x - toScreenPoint(single, viewport).x,
  ).toBeCloseTo(30);
});

it.each([
  ['earthquakes', 2],
  ['bases', 1],
] as const)(
  'draws two %s that are 45 px apart as %i markers',
  (layer, expectedCount) => {
    const features = [30, 34].map(lon =>
      buildMapFeature({ layer, coordinates: [[lon, 0]] }),
    );

    const { markers } = buildOverlays(
      buildFeaturesByLayer({ [layer]: features }),
      [layer],
      buildViewport([30, 0], 4),
    );

    expect(markers).toHaveLength(expectedCount);
  },
);
