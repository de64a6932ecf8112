import {
  canSplitCluster,
  findMarkerAt,
} from '../../../../../src/components/maps/layout/markers';
import { toWorldPoint } from '../../../../../src/domain/map/projection';
import type { Position } from '../../../../../src/types/geo.types';
import type { MapFeature } from '../../../../../src/types/map.types';
import {
  buildEarthquake,
  buildEnglishOverlays,
  buildIncident,
  buildViewport,
} from '../../../../mapBuilders';

const buildMarker = (earthquakes: MapFeature[], center: Position = [30, 0]) =>
  buildEnglishOverlays({ earthquakes }, buildViewport(center, 4)).markers[0];

describe('a tap near a dot that lies 23 px left of a disc', () => {
  const viewport = buildViewport([30, 0], 4);
  const { markers } = buildEnglishOverlays(
    {
      earthquakes: [buildEarthquake([30, 0])],
      incidents: [buildIncident({ lon: 32, lat: 0 })],
    },
    viewport,
  );

  it.each([
    [-23, undefined],
    [-21, 'earthquakes'],
    [3, 'earthquakes'],
    [10, 'incidents'],
  ])('at %i px from the dot selects %s', (offsetPx, expectedLayer) => {
    const point = toWorldPoint(
      { x: viewport.width / 2 + offsetPx, y: viewport.height / 2 },
      viewport,
    );

    expect(findMarkerAt(markers, point, viewport)?.lead.layer).toBe(
      expectedLayer,
    );
  });
});

it.each([
  [30, 30.01, false],
  [30, 30.5, true],
  [179.99, -179.99, false],
])(
  'can split a cluster at longitudes %d and %d: %s',
  (firstLon, secondLon, expectedResult) => {
    const features = [
      buildEarthquake([firstLon, 0]),
      buildEarthquake([secondLon, 0]),
    ];

    expect(canSplitCluster(buildMarker(features, [firstLon, 0]))).toBe(
      expectedResult,
    );
  },
);
