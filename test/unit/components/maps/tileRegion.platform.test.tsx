import { Platform } from 'react-native';
import { toCamera, toRegion } from '../../../../src/components/maps/tileRegion';
import { unprojectPoint } from '../../../../src/domain/map/projection';
import { buildViewport } from '../../../mapBuilders';

it('converts a viewport to a region and back', () => {
  const viewport = buildViewport([30, 55], 3);

  expect(toCamera(toRegion(viewport), viewport.width)).toEqual({
    x: expect.closeTo(viewport.x, 6),
    y: expect.closeTo(viewport.y, 6),
    zoom: expect.closeTo(3, 6),
  });
});

it('reads the latitude as the center on iOS and as the mean of the edges on Android', () => {
  const region = {
    latitude: 41,
    longitude: 30,
    latitudeDelta: 60,
    longitudeDelta: 70,
  };

  const { lat } = unprojectPoint(toCamera(region, 400));

  expect(Math.round(lat)).toBe(Platform.OS === 'ios' ? 41 : 49);
});

it('reads a negative longitudeDelta as a view across the antimeridian', () => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 30 };

  expect(toCamera({ ...region, longitudeDelta: -340 }, 400)).toEqual(
    toCamera({ ...region, longitudeDelta: 20 }, 400),
  );
});

it('wraps the longitude of a camera that has circled the world', () => {
  expect(toRegion(buildViewport([450, 0], 3)).longitude).toBe(90);
});

it('keeps the span of a whole-world view below 360 degrees', () => {
  expect(toRegion(buildViewport([0, 0], 0.6)).longitudeDelta).toBeLessThan(360);
});
