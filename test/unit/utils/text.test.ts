import { foldText, truncateText } from '../../../src/utils/text';

it.each([
  ['TÜRKİYE', 'turkiye'],
  ['Côte d’Ivoire', "cote d'ivoire"],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['台北', '台北'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('does not truncate text of exactly maxLength', () => {
  expect(truncateText('abcde', 5)).toBe('abcde');
});

it('does not split a surrogate pair when it truncates', () => {
  expect(truncateText('abc🌋def', 5)).toBe('abc…');
});
