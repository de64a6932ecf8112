import {
  getCountryName,
  getCountryPoint,
} from '../../../../src/domain/geo/countries';

describe('getCountryPoint', () => {
  it('returns the label point, not the centroid of all territories', () => {
    expect(getCountryPoint('FR')).toEqual({ lat: 46, lon: 2 });
  });

  it('returns Moscow for Russia', () => {
    expect(getCountryPoint('RU')).toEqual({ lat: 55.75, lon: 37.62 });
  });

  it('returns null for an unknown code', () => {
    expect(getCountryPoint('ZZ')).toBeNull();
  });
});

describe('getCountryName', () => {
  it.each([
    ['TW', 'en', 'Taiwan'],
    ['XK', 'en', 'Kosovo'],
    ['IR', 'es', 'Irán'],
    ['CD', 'fr', 'RD Congo'],
    ['PS', 'de', 'Palästina'],
    ['TW', 'zh', '台湾'],
  ] as const)('names %s in %s as %s', (countryCode, language, expected) => {
    expect(getCountryName(countryCode, language)).toBe(expected);
  });

  it('returns an unknown code unchanged', () => {
    expect(getCountryName('ZZ', 'en')).toBe('ZZ');
  });
});
