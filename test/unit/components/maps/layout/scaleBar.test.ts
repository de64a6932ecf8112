import { computeScaleBar } from '../../../../../src/components/maps/layout/scaleBar';
import { computeDistanceKm } from '../../../../../src/domain/geo/distance';
import {
  toWorldPoint,
  unprojectPoint,
} from '../../../../../src/domain/map/projection';
import { buildViewport } from '../../../../mapBuilders';

it.each([0, 60])('spans its stated distance at latitude %i', lat => {
  const viewport = buildViewport([30, lat], 7);
  const { distanceKm, widthPx } = computeScaleBar(viewport);

  const [start, end] = [0, widthPx].map(x =>
    unprojectPoint(toWorldPoint({ x, y: viewport.height / 2 }, viewport)),
  );

  expect(computeDistanceKm(start, end)).toBeCloseTo(distanceKm, 1);
});

it('is absent when the view spans continents', () => {
  expect(computeScaleBar(buildViewport([30, 0], 2))).toBeNull();
});
