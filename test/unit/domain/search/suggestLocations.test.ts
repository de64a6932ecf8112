import {
  findQueryLocations,
  suggestLocations,
} from '../../../../src/domain/search/suggestLocations';

const listCompletions = (query: string, language = 'en') =>
  suggestLocations(query, language).map(({ completedQuery }) => completedQuery);

it.each([
  ['nig', 'Nigeria'],
  ['khar', 'Khartoum'],
  ['kiev', 'Kyiv'],
  ['south su', 'South Sudan'],
  ['drone ukr', 'drone Ukraine'],
  ['Sudan OR cha', 'Sudan OR Chad'],
  ['flood -ind', 'flood -India'],
])('completes "%s" to "%s"', (query, expectedQuery) => {
  expect(listCompletions(query)).toContain(expectedQuery);
});

it("completes a name in the app's language", () => {
  expect(listCompletions('ucr', 'es')).toContain('Ucrania');
});

it('does not suggest the name that has been typed', () => {
  expect(listCompletions('niger')).not.toContain('Niger');
});

it.each([
  '',
  'n',
  'ransomware',
  'Sudan OR',
  'Sudan OR Ukraine',
  'war Poland',
  '"sudan"',
])('suggests nothing for "%s"', query => {
  expect(listCompletions(query)).toEqual([]);
});

it.each([
  [' sudan ', [{ kind: 'country', countryCode: 'SD' }]],
  ['Kiev', [{ kind: 'city', name: 'Kyiv' }]],
  ['Korea', [{ countryCode: 'KP' }, { countryCode: 'KR' }]],
  ['Red Sea', []],
  ['Sudan drone', []],
  ['grenade', []],
])('the query "%s" names %j', (query, expectedLocations) => {
  expect(findQueryLocations(query)).toMatchObject(expectedLocations);
});
