import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { buildCountryRows } from '../../../../src/domain/locations/buildCountryRows';

const listCodes = rows => rows.flatMap(row => row.countryCode ?? []);

it('lists every country once', () => {
  const countryCodes = listCodes(buildCountryRows(['UA', 'SD'], '', 'en'));

  expect(countryCodes.sort()).toEqual([...COUNTRIES.keys()].sort());
});

it("lists the ranked countries, then the others by name in the app's language", () => {
  const countryCodes = listCodes(buildCountryRows(['UA', 'SD'], ' ', 'de'));

  expect(countryCodes.slice(0, 4)).toEqual(['UA', 'SD', 'AF', 'EG']);
});

it('lists only the matches of a query', () => {
  expect(listCodes(buildCountryRows(['UA', 'SD'], 'Burma', 'en'))).toEqual([
    'MM',
  ]);
});
