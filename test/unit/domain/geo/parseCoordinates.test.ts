import { parseCoordinates } from '../../../../src/domain/geo/parseCoordinates';

it.each([
  [null, null],
  ['', ' '],
  [false, false],
  [20, 140],
  [NaN, 0],
])('rejects lon %p and lat %p', (lon, lat) => {
  expect(parseCoordinates(lon, lat)).toBeNull();
});

it.each([
  [0, 51.5],
  [32.5, 0],
])('accepts the real zero in lon %p and lat %p', (lon, lat) => {
  expect(parseCoordinates(lon, lat)).toEqual({ lat, lon });
});
