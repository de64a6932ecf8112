import { useMemo } from 'react';
import type { InstrumentDefinition } from '../../config/instruments';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { createMarketFormatters } from '../../i18n/marketFormatters';

export const useMarketFormatters = (instrument: InstrumentDefinition) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(
    () => createMarketFormatters(t, formatters, instrument),
    [t, formatters, instrument],
  );
};
