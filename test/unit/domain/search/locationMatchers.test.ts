import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { isMatch } from './searchTitles';

describe("an event's own location", () => {
  const location = { locationName: 'Kyiv', countryCode: 'UA' };

  it.each([
    'Ukraine',
    'Ukrainian',
    'Ucrania',
    '乌克兰',
    'ukr',
    'ucran',
    'Kyiv',
    'Kiev',
    'Kiew',
    'Kyiv, Ukraine',
  ])('is found by "%s"', query => {
    expect(isMatch(query, 'Drones hit a depot', location)).toBe(true);
  });

  it('is found by the name of every country in every language', () => {
    const missedNames = Array.from(COUNTRIES).flatMap(
      ([countryCode, { names }]) =>
        Array.from(new Set(Object.values(names))).filter(
          name => !isMatch(name, 'Dam bursts', { countryCode }),
        ),
    );

    expect(missedNames).toEqual([]);
  });

  it('includes each country that a hazard affects', () => {
    expect(
      isMatch('Brazil', 'Flood', { affectedCountryCodes: ['BO', 'BR'] }),
    ).toBe(true);
  });

  it.each([
    ['state', 'US'],
    ['chip', 'CY'],
  ])('is not found by the unrelated word "%s" in %s', (query, countryCode) => {
    const locationName = COUNTRIES.get(countryCode).names.en;

    expect(
      isMatch(query, 'Dam bursts', {
        countryCode,
        locationName,
        locationPrecision: 'country',
      }),
    ).toBe(false);
  });
});

it.each([
  ['Ukraine', 'Ukrainians flee the front'],
  ['Ukraine', 'Ukraine’s grid fails'],
  ['Russian', 'Russia-bound tanker seized'],
  ['Myanmar', 'Fighting spreads in Burma'],
  ['Turkey', 'Türkiye closes a crossing'],
  ['Kyiv', 'Blasts heard in Kiev'],
  ['Hormuz', 'Tanker hit in the Strait of Hormuz'],
  ['Strait of Hormuz', 'Hormuz traffic halts'],
  ['bab el mandeb', 'Ship attacked off Bab al-Mandab'],
  ['Black Sea', 'Black Sea Fleet sails'],
  ['united states', 'U.S. carrier sails'],
  ['us', 'American carrier sails'],
  ['U.S.', 'US carrier sails'],
  ['Korea', 'North Korea fires a missile'],
  ['Sudan', 'South Sudan and Sudan reopen their border'],
  ['Taiwan', 'Frigate crosses the Taiwan Strait'],
  ['Air France', 'Air France cancels flights'],
  ['Ucrania', 'Ucrania derriba drones'],
])('"%s" matches "%s"', (query, title) => {
  expect(isMatch(query, title)).toBe(true);
});

it.each([
  ['Oman', 'Woman rescued from flood in Romania'],
  ['Mali', 'Malicious update spreads in Somalia'],
  ['Niger', 'Gunmen raid a Nigerian village in Nigeria'],
  ['Hama', 'Hamas rejects a truce'],
  ['Rome', 'Chrome flaw exploited'],
  ['Red Sea', 'Rescuers search for the injured'],
  ['Red Sea', 'Red Cross ship is at sea'],
  ['US', 'They left us nothing'],
  ['Los Angeles', 'Blast in La Paz'],
  ['CAR', 'Car bomb explodes'],
  ['Sudan', 'South Sudanese troops clash in South Sudan'],
  ['Guinea', 'Landslide in Papua New Guinea'],
  ['Guinea', 'Coup in Guinea-Bissau'],
  ['South Korea', 'North Korea fires a missile'],
  ['Mexico', 'Wildfire spreads in New Mexico'],
  ['Orléans', 'Storm nears New Orleans'],
  ['India', 'Cyclone forms in the Indian Ocean'],
  ['France', 'A witness tells FRANCE 24'],
  ['Iceland', 'Island evacuated'],
  ['Grenada', 'Grenade wounds two'],
])('"%s" does not match "%s"', (query, title) => {
  expect(isMatch(query, title)).toBe(false);
});

it('matches a translated name in a feed of another language', () => {
  expect(isMatch('Lebanon', 'Frappes au Liban', { language: 'fr' })).toBe(true);
});

describe('a name that is also a common word', () => {
  it.each([
    ['grenade', 'Grenades thrown at a rally'],
    ['island', 'Storm cuts off islands'],
    ['car', 'Cars burn overnight'],
    ['acre', 'Fire burns 900 acres'],
  ])('"%s" matches the word in "%s"', (query, title) => {
    expect(isMatch(query, title)).toBe(true);
  });

  it('also matches the location', () => {
    expect(isMatch('Island', 'Volcano erupts in Iceland')).toBe(true);
  });
});
