import { mergeMarkers } from '../../../../src/domain/map/markerLayout';
import { projectPosition } from '../../../../src/domain/map/projection';
import { buildViewport } from '../../../mapBuilders';

const viewport = buildViewport([30, 10], 4);

const buildMarker = (lon: number, count: number) => ({
  ...projectPosition([lon, 10]),
  count,
});

it('merges overlapping markers into the largest', () => {
  expect(
    mergeMarkers([buildMarker(30, 1), buildMarker(31, 4)], viewport),
  ).toEqual([buildMarker(31, 5)]);
});

it('keeps distant markers apart', () => {
  expect(
    mergeMarkers([buildMarker(30, 1), buildMarker(40, 4)], viewport),
  ).toHaveLength(2);
});
