import { getLandPaths } from '../../../../src/domain/map/outlines';
import { buildViewport } from '../../../mapBuilders';

it('draws no land in the open ocean', () => {
  expect(getLandPaths(buildViewport([-40, 25], 7))).toEqual([]);
});

it('draws a small island at a close zoom', () => {
  const malta = buildViewport([14.4, 35.9], 11);

  expect(getLandPaths(malta)).toHaveLength(1);
});

it('draws both sides of the antimeridian', () => {
  const landPaths = getLandPaths(buildViewport([180, 60], 3));

  expect(landPaths.map(({ worldIndex }) => worldIndex)).toEqual([0, 1]);
});
