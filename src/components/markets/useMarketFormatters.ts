import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstrumentDefinition } from '../../config/instruments';
import { useFormatters } from '../../contexts/FormattersContext';
import { createMarketFormatters } from '../../i18n/marketFormatters';

export const useMarketFormatters = (instrument: InstrumentDefinition) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(
    () => createMarketFormatters(t, formatters, instrument),
    [t, formatters, instrument],
  );
};
