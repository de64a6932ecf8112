import { updateBackdrop } from '../../../../src/components/maps/useBackdropViewport';
import { buildViewport } from '../../../mapBuilders';

const backdrop = updateBackdrop(null, buildViewport([30, 10], 5));

it('reuses the backdrop after a pan within it', () => {
  expect(updateBackdrop(backdrop, buildViewport([45, 15], 5))).toBe(backdrop);
});

it('centers a new backdrop on a view that has left it', () => {
  const viewport = buildViewport([90, 10], 5);

  expect(updateBackdrop(backdrop, viewport).x).toBe(viewport.x);
});

it('replaces a backdrop that a zoom has made too coarse', () => {
  expect(updateBackdrop(backdrop, buildViewport([30, 10], 7)).zoom).toBeCloseTo(
    backdrop.zoom + 2,
  );
});

it('has no backdrop at world zoom', () => {
  expect(updateBackdrop(backdrop, buildViewport([30, 10], 0.7))).toBeNull();
});
