import { findCountryCodes } from '../../../../src/domain/search/namedLocations';

it.each([
  ['República Democrática del Congo', 'CD'],
  ['Großbritannien', 'GB'],
  ['EE. UU.', 'US'],
  ['Ukrainians', 'UA'],
])('resolves "%s" to %s', (name, expectedCode) => {
  expect(findCountryCodes(name)).toEqual([expectedCode]);
});
