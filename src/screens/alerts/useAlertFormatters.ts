import { useMemo } from 'react';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { createAlertFormatters } from '../../i18n/alertFormatters';

export const useAlertFormatters = () => {
  const { t, language } = useTranslation();
  const formatters = useFormatters();
  return useMemo(
    () => createAlertFormatters(t, language, formatters),
    [t, language, formatters],
  );
};
