import {
  hasOngoingWar,
  listCountryZones,
} from '../../../../src/domain/map/conflictZones';

it.each([
  ['SD', true],
  ['UA', true],
  ['MX', false],
  ['KE', false],
  ['US', false],
])('has an ongoing war in %s: %s', (countryCode, expectedResult) => {
  expect(hasOngoingWar(countryCode)).toBe(expectedResult);
});

it('lists a zone for a country that it only reaches into', () => {
  expect(listCountryZones('KE').map(zone => zone.id)).toEqual(['zone:somalia']);
});
