import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findTheaterId } from '../../../../src/domain/theaters/findTheaterId';

// The coordinates are from GeoNames (geonames.org), CC BY 4.0.
const CASES = readFileSync(
  join(__dirname, '../../../fixtures/theaterCases.csv'),
  'utf8',
)
  .trim()
  .split('\n')
  .slice(1)
  .map(line => {
    const [name, , lat, lon, theaterId] = line.split(',');
    return {
      name,
      point: { lat: Number(lat), lon: Number(lon) },
      expectedId: theaterId || null,
    };
  });

it.each(CASES)('assigns $name to $expectedId', ({ point, expectedId }) => {
  expect(findTheaterId(point)).toBe(expectedId);
});

it('assigns a point on a shared edge to the theater that begins there', () => {
  expect(findTheaterId({ lat: 33, lon: 42.5 })).toBe('persian-gulf');
});
