import { cleanText, foldText, truncateText } from '../../../src/utils/text';

it.each([
  ['TÜRKİYE', 'turkiye'],
  ['Côte d’Ivoire', "cote d'ivoire"],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['台北', '台北'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('removes control and direction characters', () => {
  expect(cleanText('Port\u202e\u0000 \u2066closes\u2069\n')).toBe(
    'Port closes',
  );
});

it('keeps the joiners that Persian and emoji need', () => {
  const text = 'می\u200cرود 👩\u200d🚒';

  expect(cleanText(text)).toBe(text);
});

it('does not truncate text of exactly maxLength', () => {
  expect(truncateText('abcde', 5)).toBe('abcde');
});

it('does not split a surrogate pair when it truncates', () => {
  expect(truncateText('abc🌋def', 5)).toBe('abc…');
});
