export interface Resource {
  [key: string]: string | Resource;
}

const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{[^{}]*\}\}/g;

/** Spanish and French have a `many` form for millions, which no count in the app reaches. */
const MAX_COUNT = 1000;

const flattenResource = (resource: Resource, prefix = ''): [string, string][] =>
  Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );

const getPluralForms = (language: string): string[] => {
  const pluralRules = new Intl.PluralRules(language);
  const forms = Array.from({ length: MAX_COUNT + 1 }, (_, count) =>
    pluralRules.select(count),
  );
  return [...new Set(forms)];
};

/** Maps each key that `language` needs to its English text. */
const getExpectedTexts = (reference: Resource, language: string) => {
  const referenceTexts = new Map(flattenResource(reference));
  const pluralForms = getPluralForms(language);
  const expectedTexts = new Map<string, string>();
  for (const [key, text] of referenceTexts) {
    for (const form of pluralForms) {
      const expectedKey = key.replace(PLURAL_SUFFIX_PATTERN, `_${form}`);
      expectedTexts.set(expectedKey, referenceTexts.get(expectedKey) ?? text);
    }
  }
  return expectedTexts;
};

/** A singular may spell out its count, as in "the last day". */
const listPlaceholders = (key: string, text: string): string =>
  [...new Set(text.match(PLACEHOLDER_PATTERN))]
    .filter(name => !(key.endsWith('_one') && name === '{{count}}'))
    .sort()
    .join(' ');

/** Compares `resource`, which is in `language`, with the English `reference`. */
export const findTranslationErrors = (
  reference: Resource,
  resource: Resource,
  language: string,
): string[] => {
  const expectedTexts = getExpectedTexts(reference, language);
  const texts = new Map(flattenResource(resource));
  const errors = [...expectedTexts.keys()]
    .filter(key => !texts.has(key))
    .map(key => `Missing key: ${key}`);

  for (const [key, text] of texts) {
    const expectedText = expectedTexts.get(key);
    if (expectedText === undefined) {
      errors.push(`Extra key: ${key}`);
    } else if (text.trim() === '') {
      errors.push(`Empty text: ${key}`);
    } else if (
      listPlaceholders(key, text) !== listPlaceholders(key, expectedText)
    ) {
      errors.push(`Different placeholders: ${key}`);
    }
  }
  return errors;
};
