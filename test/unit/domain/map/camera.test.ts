import {
  clampCamera,
  fitBounds,
  MAX_ZOOM,
  revealPoint,
  zoomCamera,
} from '../../../../src/domain/map/camera';
import {
  getWorldSizePx,
  projectPosition,
  toScreenPoint,
  toWorldPoint,
} from '../../../../src/domain/map/projection';
import { buildViewport } from '../../../mapBuilders';

const viewport = buildViewport([30, 40], 4);

it.each([1.5, -1, 20])(
  'keeps the focus in position for a zoom by %d',
  zoomDelta => {
    const focusPx = { x: 80, y: 500 };

    const camera = zoomCamera(viewport, zoomDelta, focusPx);

    expect(
      toScreenPoint(toWorldPoint(focusPx, viewport), {
        ...viewport,
        ...camera,
      }),
    ).toEqual({
      x: expect.closeTo(80),
      y: expect.closeTo(500),
    });
  },
);

it('zooms out no further than one world in the width of the view', () => {
  const { zoom } = clampCamera({ ...viewport, zoom: -3 }, 400);

  expect(getWorldSizePx(zoom)).toBeCloseTo(400);
});

it('fits bounds inside the padding', () => {
  const bounds = { minLat: 0, maxLat: 5, minLon: 10, maxLon: 50 };

  const camera = fitBounds(bounds, viewport, 16);

  expect(
    toScreenPoint(projectPosition([10, 0]), { ...viewport, ...camera }).x,
  ).toBeCloseTo(16);
});

it('fits bounds without an area at the maximum zoom', () => {
  const bounds = { minLat: 5, maxLat: 5, minLon: 10, maxLon: 10 };

  expect(fitBounds(bounds, viewport).zoom).toBe(MAX_ZOOM);
});

describe('revealPoint', () => {
  it('lifts a covered point above the panel', () => {
    const point = toWorldPoint({ x: 100, y: 650 }, viewport);

    const camera = revealPoint(point, viewport, 200);

    expect(toScreenPoint(point, { ...viewport, ...camera }).y).toBeLessThan(
      500,
    );
  });

  it('does not move for a visible point', () => {
    expect(revealPoint(viewport, viewport, 200)).toBeNull();
  });
});
