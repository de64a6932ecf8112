import de from '../../../src/i18n/locales/de.json';
import en from '../../../src/i18n/locales/en.json';
import es from '../../../src/i18n/locales/es.json';
import fr from '../../../src/i18n/locales/fr.json';
import zh from '../../../src/i18n/locales/zh.json';
import type { Language } from '../../../src/types/user.types';
import { findTranslationErrors, type Resource } from './findTranslationErrors';

const RESOURCES: Record<Language, Record<string, Resource>> = {
  en,
  es,
  fr,
  de,
  zh,
};

describe.each(Object.entries(RESOURCES))('%s', (language, resource) => {
  it('has the same areas as English', () => {
    expect(Object.keys(resource).sort()).toEqual(Object.keys(en).sort());
  });

  it.each(Object.entries(en))(
    'has every key, plural form and placeholder of %s',
    (area, reference) => {
      expect(
        findTranslationErrors(reference, resource[area], language),
      ).toEqual([]);
    },
  );
});
