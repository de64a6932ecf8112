import { suggestSearchName } from '../../../../src/domain/feed/suggestSearchName';

it('capitalizes the text', () => {
  expect(suggestSearchName('drone · Sudan', [])).toBe('Drone · Sudan');
});

it('appends the first number that no search has', () => {
  expect(
    suggestSearchName('drone', [{ name: 'DRONE' }, { name: 'Drone 2' }]),
  ).toBe('Drone 3');
});

it('keeps a numbered name within 40 characters', () => {
  const text = 'A'.repeat(60);
  const searches = [{ name: suggestSearchName(text, []) }];

  expect(suggestSearchName(text, searches)).toBe(`${'A'.repeat(37)}… 2`);
});
