import { findTranslationErrors } from './findTranslationErrors';

const PLURALS = { item_one: '{{count}} item', item_other: '{{count}} items' };

it.each([
  ['Missing key: row.pin', { row: {} }],
  ['Extra key: row.old', { row: { pin: '{{name}} anheften', old: 'Alt' } }],
  ['Empty text: row.pin', { row: { pin: ' ' } }],
  ['Different placeholders: row.pin', { row: { pin: '{{Name}} anheften' } }],
])('reports "%s"', (expectedError, resource) => {
  const reference = { row: { pin: 'Pin {{name}}' } };

  expect(findTranslationErrors(reference, resource, 'de')).toEqual([
    expectedError,
  ]);
});

it('requires a singular in French', () => {
  const resource = { item_other: '{{count}} éléments' };

  expect(findTranslationErrors(PLURALS, resource, 'fr')).toEqual([
    'Missing key: item_one',
  ]);
});

it('rejects a singular in Chinese', () => {
  const resource = { item_one: '{{count}} 项', item_other: '{{count}} 项' };

  expect(findTranslationErrors(PLURALS, resource, 'zh')).toEqual([
    'Extra key: item_one',
  ]);
});

it('reports a plural form that English itself lacks', () => {
  const reference = { item_one: '{{count}} item' };

  expect(findTranslationErrors(reference, reference, 'en')).toEqual([
    'Missing key: item_other',
  ]);
});

it('lets only a singular omit its count', () => {
  const resource = { item_one: 'ein Eintrag', item_other: 'Einträge' };

  expect(findTranslationErrors(PLURALS, resource, 'de')).toEqual([
    'Different placeholders: item_other',
  ]);
});
