import { resolveLanguage } from '../../../src/i18n/languages';

it('prefers the chosen language to that of the phone', () => {
  expect(resolveLanguage('fr', ['de-DE'])).toBe('fr');
});

it.each([
  ['de', 'de'],
  ['es-419', 'es'],
  ['fr-CA', 'fr'],
  ['zh-Hans-CN', 'zh'],
])('resolves the device tag %s to %s', (tag, expectedLanguage) => {
  expect(resolveLanguage('system', [tag])).toBe(expectedLanguage);
});

it('takes the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['uk-UA', 'de-AT', 'en-GB'])).toBe('de');
});

it('does not take a three-letter code for its two-letter prefix', () => {
  expect(resolveLanguage('system', ['frr-DE', 'es-ES'])).toBe('es');
});

it.each([[['ja-JP']], [[]]])('falls back to English for %j', tags => {
  expect(resolveLanguage('system', tags)).toBe('en');
});
