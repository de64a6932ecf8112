import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { computeDistanceKm } from '../../../../src/domain/geo/distance';
import {
  getLocationBounds,
  getRadiusBounds,
} from '../../../../src/domain/locations/locationBounds';
import { createCountryRef } from '../../../../src/domain/locations/locationRefs';

const getCountryBounds = (countryCode: string) =>
  getLocationBounds(createCountryRef(countryCode));

it('gives every country an area of less than half the world', () => {
  const invalidCodes = Array.from(COUNTRIES.keys()).filter(code => {
    const { minLat, minLon, maxLat, maxLon } = getCountryBounds(code);
    return !(minLat < maxLat && minLon < maxLon && maxLon - minLon < 180);
  });

  expect(invalidCodes).toEqual([]);
});

it('omits French Guiana from France', () => {
  expect(getCountryBounds('FR').minLat).toBeGreaterThan(40);
});

it('includes both parts of Malaysia', () => {
  const { minLon, maxLon } = getCountryBounds('MY');

  expect(maxLon - minLon).toBeGreaterThan(18);
});

it('extends a radius equally far east at a high latitude', () => {
  const center = { lat: 60, lon: 25 };

  const { maxLon } = getRadiusBounds(center, 100);

  expect(computeDistanceKm(center, { lat: 60, lon: maxLon })).toBeCloseTo(
    100,
    0,
  );
});
