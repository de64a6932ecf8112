import type { Language, Preferences } from '../types/user.types';

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  zh: '简体中文',
};

export const isLanguage = (code: string): code is Language =>
  code in LANGUAGE_NAMES;

/** For `system`, returns the first supported language in `deviceLanguageTags`, or English. */
export const resolveLanguage = (
  preference: Preferences['language'],
  deviceLanguageTags: string[],
): Language =>
  preference === 'system'
    ? (deviceLanguageTags.map(tag => tag.split('-')[0]).find(isLanguage) ??
      'en')
    : preference;
