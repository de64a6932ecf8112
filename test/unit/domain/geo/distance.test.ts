import { computeDistanceKm } from '../../../../src/domain/geo/distance';

it('measures 344 km from London to Paris', () => {
  const london = { lat: 51.5074, lon: -0.1278 };
  const paris = { lat: 48.8566, lon: 2.3522 };

  expect(Math.round(computeDistanceKm(london, paris))).toBe(344);
});

it('measures the shorter arc across the antimeridian', () => {
  const west = { lat: 0, lon: 179.5 };
  const east = { lat: 0, lon: -179.5 };

  expect(Math.round(computeDistanceKm(west, east))).toBe(111);
});
