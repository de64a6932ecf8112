import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { analyzeHeadline } from '../../../../src/domain/headlines/analyzeHeadline';
import { buildSuggestionGroups } from '../../../../src/domain/locations/buildSuggestionGroups';
import {
  findLocations,
  findMisspelledLocations,
} from '../../../../src/domain/locations/findLocations';
import { getLocationName } from '../../../../src/domain/locations/locationNames';
import { getLocationId } from '../../../../src/domain/locations/locationRefs';

const findIds = (text, language = 'en') =>
  findLocations(text, language).map(getLocationId);

describe('findLocations', () => {
  it.each([
    ['Moskau', 'de', 'city:RU:Moscow'],
    ['Londres', 'es', 'city:GB:London'],
    ['Pékin', 'fr', 'city:CN:Beijing'],
    ['基辅', 'zh', 'city:UA:Kyiv'],
    ['Ucrania', 'es', 'country:UA'],
    ['EE. UU.', 'es', 'country:US'],
    ['Weissrussland', 'de', 'country:BY'],
    ['die Schweiz', 'de', 'country:CH'],
    ['烏克蘭', 'zh', 'country:UA'],
    ['Muenchen', 'de', 'city:DE:Munich'],
  ])('finds "%s" in the language %s', (text, language, expectedId) => {
    expect(findIds(text, language)[0]).toBe(expectedId);
  });

  it.each([
    ['Kiev', 'city:UA:Kyiv'],
    ['Bombay', 'city:IN:Mumbai'],
    ['Burma', 'country:MM'],
    ['UK', 'country:GB'],
    ['U.S.A.', 'country:US'],
    ['Holland', 'country:NL'],
    ['Turkey', 'country:TR'],
    ['Saint Petersburg', 'city:RU:St Petersburg'],
    ['Deutschland', 'country:DE'],
    ['Sudanese', 'country:SD'],
    ['Darfur', 'country:SD'],
  ])('finds the alternative name "%s"', (text, expectedId) => {
    expect(findIds(text)[0]).toBe(expectedId);
  });

  it.each([
    ['  sÃO   paulo ', 'city:BR:Sao Paulo'],
    ['port au prince', 'city:HT:Port-au-Prince'],
    ['newyork', 'city:US:New York'],
    ['Côte d’Ivoire', 'country:CI'],
    ['İSTANBUL', 'city:TR:Istanbul'],
    ['the Gambia', 'country:GM'],
    ['The Hague', 'city:NL:The Hague'],
    ['Trinidad & Tobago', 'country:TT'],
  ])('ignores the case, accents and spacing of "%s"', (text, expectedId) => {
    expect(findIds(text)[0]).toBe(expectedId);
  });

  it.each(['en', 'es', 'fr', 'de', 'zh'])(
    'ranks every country first for its name in %s',
    language => {
      const misrankedNames = Array.from(COUNTRIES)
        .filter(
          ([countryCode, { names }]) =>
            findIds(names[language], language)[0] !== `country:${countryCode}`,
        )
        .map(([, { names }]) => names[language]);

      expect(misrankedNames).toEqual([]);
    },
  );

  it('finds a name from a later word on', () => {
    expect(findIds('fasher')).toEqual(['city:SD:El Fasher']);
  });

  it('does not match inside a word', () => {
    expect(findIds('oman')).not.toContain('country:RO');
  });

  it('does not complete a name of another language', () => {
    expect(findIds('Alem')).not.toContain('country:DE');
  });

  it('lists a city with two names once', () => {
    expect(findIds('Gaza').filter(id => id.startsWith('city:'))).toEqual([
      'city:PS:Gaza City',
    ]);
  });

  it('lists each city of one name, the larger first', () => {
    expect(findIds('Tripoli')).toEqual(['city:LY:Tripoli', 'city:LB:Tripoli']);
  });

  it.each(['Tripoli, Lebanon', 'tripoli leb'])(
    'selects a homonym by the country in "%s"',
    text => {
      expect(findIds(text)).toEqual(['city:LB:Tripoli']);
    },
  );

  it.each(['', '   ', '^$', '🌍', 'a '.repeat(100)])(
    'finds nothing for %j',
    text => {
      expect(findIds(text)).toEqual([]);
    },
  );

  it.each(['Kharkiv', 'Khartoum', 'Cologne', 'Basra', 'Port-au-Prince'])(
    'gives %s the name and coordinates that a headline gets',
    cityName => {
      const title = `Explosion kills four in ${cityName}`;
      const { name, lat, lon } = analyzeHeadline({
        title,
        summary: '',
      }).location;

      expect(findLocations(cityName, 'en')[0]).toMatchObject({
        name,
        lat,
        lon,
      });
    },
  );
});

describe('findMisspelledLocations', () => {
  it.each([
    ['Isreal', 'country:IL'],
    ['Afganistan', 'country:AF'],
    ['Lebannon', 'country:LB'],
    ['Beyrut', 'city:LB:Beirut'],
  ])('corrects "%s"', (text, expectedId) => {
    expect(findMisspelledLocations(text, 'en').map(getLocationId)).toEqual([
      expectedId,
    ]);
  });

  it('does not correct a short text', () => {
    expect(findMisspelledLocations('Irak', 'en')).toEqual([]);
  });
});

describe('buildSuggestionGroups', () => {
  it('adds the main cities of a matching country', () => {
    const [, cities] = buildSuggestionGroups('Nigeria', 'en');

    expect(cities.locations.map(city => city.name)).toEqual(
      expect.arrayContaining(['Lagos', 'Abuja']),
    );
  });

  it('starts with the cities when a city matches best', () => {
    const groups = buildSuggestionGroups('Bern', 'en');

    expect(groups[0].kind).toBe('cities');
  });
});

describe('getLocationName', () => {
  it('translates a major city', () => {
    expect(getLocationName(findLocations('Moscow', 'en')[0], 'de')).toBe(
      'Moskau',
    );
  });

  it('keeps the English name of a city without a translation', () => {
    expect(getLocationName(findLocations('Kosti', 'en')[0], 'de')).toBe(
      'Kosti',
    );
  });
});
