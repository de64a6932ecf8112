import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { createAlertFormatters } from '../../i18n/alertFormatters';

export const useAlertFormatters = () => {
  const { t } = useTranslation();
  const { language } = useLocationFormatters();
  const formatters = useFormatters();
  return useMemo(
    () => createAlertFormatters(t, language, formatters),
    [t, language, formatters],
  );
};
