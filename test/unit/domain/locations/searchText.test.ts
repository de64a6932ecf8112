import { buildSearchText } from '../../../../src/domain/locations/searchText';

it('writes a key for a name and for each of its later words', () => {
  expect(buildSearchText(['Port Sudan'], { hasWordKeys: true })).toBe(
    '^portsudan$ sudan$',
  );
});

it('writes one key for names that differ only in accents and spacing', () => {
  expect(
    buildSearchText(['São Paulo', 'Sao-Paulo'], { hasWordKeys: false }),
  ).toBe('^saopaulo$');
});
