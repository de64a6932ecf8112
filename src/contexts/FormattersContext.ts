import { createContext, useContext } from 'react';
import type { Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the date, number and name formatters of the current language. */
export const useFormatters = (): Formatters => {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters was called outside FormattersContext');
  }
  return formatters;
};
