import {
  applyMarkerBatch,
  MARKER_BATCH_SIZE,
} from '../../../../src/components/maps/useBatchedMarkers';
import type { Position } from '../../../../src/types/geo.types';
import type { MapFeature } from '../../../../src/types/map.types';
import {
  buildEarthquake,
  buildEnglishOverlays,
  buildViewport,
} from '../../../mapBuilders';

const features = [20, 30, 40].flatMap(lon =>
  [-20, -10, 0, 10, 20].map(lat => buildEarthquake([lon, lat])),
);

const buildMarkers = (earthquakes: MapFeature[], center: Position = [30, 0]) =>
  buildEnglishOverlays({ earthquakes }, buildViewport(center, 4)).markers;

const markers = buildMarkers(features);

it('adds one batch of markers at a time', () => {
  expect(applyMarkerBatch([], markers)).toHaveLength(MARKER_BATCH_SIZE);
});

it('adds the remaining markers with the next batch', () => {
  expect(applyMarkerBatch(applyMarkerBatch([], markers), markers)).toEqual(
    markers,
  );
});

it('removes all obsolete markers at once', () => {
  expect(applyMarkerBatch(markers, [])).toEqual([]);
});

it('keeps the identity of a marker through a pan', () => {
  expect(applyMarkerBatch(markers, buildMarkers(features, [32, 1]))[0]).toBe(
    markers[0],
  );
});

it('updates a marker that gains a member', () => {
  const nextMarkers = buildMarkers([...features, buildEarthquake([20, -20])]);

  expect(applyMarkerBatch(markers, nextMarkers)[0].features).toHaveLength(2);
});
