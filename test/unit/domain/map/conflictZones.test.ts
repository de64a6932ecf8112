import {
  hasOngoingWar,
  listCountryZones,
  listWars,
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

it('centers a war on its largest polygon', () => {
  const { center } = listWars().find(({ zone }) => zone.id === 'zone:gaza');

  expect(center).toEqual({
    lat: expect.closeTo(31.4, 1),
    lon: expect.closeTo(34.4, 1),
  });
});
