import fc from 'fast-check';
import { fitBounds } from '../../../../../src/domain/map/camera';
import { filterByBox } from '../../../../../src/domain/map/featureGeometry';
import {
  getViewBox,
  projectPosition,
} from '../../../../../src/domain/map/projection';
import type { Position } from '../../../../../src/types/geo.types';
import type { MapFeature } from '../../../../../src/types/map.types';
import type { Viewport } from '../../../../../src/types/mapView.types';
import { buildMapFeature } from '../../../../builders';
import {
  buildEarthquake,
  buildEnglishOverlays,
  buildIncident,
  buildOutage,
  buildViewport,
  buildWildfire,
} from '../../../../mapBuilders';

const buildMarkers = (earthquakes: MapFeature[], viewport: Viewport) =>
  buildEnglishOverlays({ earthquakes }, viewport).markers;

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

it('keeps features that share a point in one cluster at any zoom', () => {
  const features = [buildEarthquake([30, 10]), buildEarthquake([30, 10])];

  expect(buildMarkers(features, buildViewport([30, 10], 18))).toHaveLength(1);
});

it('puts a cluster at its most important member', () => {
  const features = [
    buildEarthquake([30, 10]),
    buildEarthquake([33, 11], { magnitude: 6.5 }),
  ];

  expect(buildMarkers(features, buildViewport([30, 10], 2))).toMatchObject([
    projectPosition([33, 11]),
  ]);
});

describe('markers of several layers at one position', () => {
  const position: Position = [96, 21];
  const { markers } = buildEnglishOverlays(
    {
      bases: [
        buildMapFeature({
          layer: 'bases',
          magnitude: null,
          coordinates: [position],
        }),
      ],
      earthquakes: [buildEarthquake(position), buildEarthquake(position)],
      wildfires: [buildWildfire(position)],
      outages: [buildOutage({ coordinates: [position] })],
      incidents: [buildIncident({ lon: 96, lat: 21 })],
    },
    buildViewport(position, 1),
  );
  const findMarker = (layer: string) =>
    markers.find(({ lead }) => lead.layer === layer);

  it.each(['earthquakes', 'wildfires', 'outages', 'incidents'])(
    'leaves %s at their coordinates',
    layer => {
      expect(findMarker(layer)).toMatchObject(projectPosition(position));
    },
  );

  it('moves the base', () => {
    expect(findMarker('bases')).not.toMatchObject(projectPosition(position));
  });
});

it.each([
  [3.1, 'dot'],
  [6.1, 'capsule'],
])(
  'draws an earthquake of magnitude %d as a %s',
  (magnitude, expectedShape) => {
    const features = [buildEarthquake([30, 10], { magnitude })];

    expect(buildMarkers(features, buildViewport([30, 10], 4))[0].shape).toBe(
      expectedShape,
    );
  },
);

it.each([
  ['badge', { lon: 31.3, lat: 15 }],
  ['pinUp', { lon: 30, lat: 14.8 }],
  ['pinDown', { lon: 30, lat: 15.2 }],
])(
  'shrinks a marker that an incident would hide to a %s at its coordinates',
  (shape, incidentPosition) => {
    const featuresByLayer = {
      outages: [buildOutage({ coordinates: [[30, 15]] })],
      incidents: [buildIncident(incidentPosition)],
    };

    const { markers } = buildEnglishOverlays(
      featuresByLayer,
      buildViewport([30, 15], 4),
    );

    expect(markers[0]).toMatchObject({
      shape,
      ...projectPosition([30, 15]),
    });
  },
);

it('draws a more severe incident larger', () => {
  const incidents = [
    buildIncident({ lon: 20, lat: 10, severity: 5 }),
    buildIncident({ lon: 40, lat: 10, severity: 2 }),
  ];

  const { markers } = buildEnglishOverlays(
    { incidents },
    buildViewport([30, 10], 4),
  );

  expect(markers[0].width).toBeGreaterThan(markers[1].width);
});

it.each([
  ['outages', 2],
  ['bases', 1],
] as const)(
  'draws two %s that are 45 px apart as %i markers',
  (layer, expectedCount) => {
    const features = [30, 34].map(lon =>
      buildMapFeature({ layer, coordinates: [[lon, 0]] }),
    );

    const { markers } = buildEnglishOverlays(
      { [layer]: features },
      buildViewport([30, 0], 4),
    );

    expect(markers).toHaveLength(expectedCount);
  },
);
