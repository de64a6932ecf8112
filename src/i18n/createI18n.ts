// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type BackendModule } from 'i18next';
import type { Language } from '../types/user.types';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import zh from './locales/zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Metro evaluates an import on its first use, so only the languages in use are loaded.
const LOADERS = {
  en: () => en,
  es: () => es,
  fr: () => fr,
  de: () => de,
  zh: () => zh,
};

const bundledBackend: BackendModule = {
  type: 'backend',
  init: () => {},
  read: (language, _namespace, callback) =>
    callback(null, LOADERS[language as Language]()),
};

export const createI18n = (language: Language) => {
  const i18n = createInstance();
  i18n.use(bundledBackend).init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Text components never interpret markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
