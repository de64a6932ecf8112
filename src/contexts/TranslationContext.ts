import type { i18n, TFunction } from 'i18next';
import { createContext, useContext } from 'react';
import type { Language } from '../types/user.types';

interface Translation {
  t: TFunction;
  i18n: i18n;
  language: Language;
}

export const TranslationContext = createContext<Translation | null>(null);

/** Shares one call of react-i18next's hook, which copies the i18next instance on every mount. */
export const useTranslation = (): Translation => {
  const translation = useContext(TranslationContext);
  if (!translation) {
    throw new Error('useTranslation requires a TranslationContext provider');
  }
  return translation;
};
