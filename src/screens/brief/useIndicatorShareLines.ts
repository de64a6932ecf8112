import { shallowEqual } from 'react-redux';
import { API_SOURCES } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { createMarketFormatters } from '../../i18n/marketFormatters';
import {
  selectKeyInstruments,
  selectQuote,
} from '../../store/selectors/marketSelectors';

/** Returns a line of plain text for each key indicator that has a quote. */
export const useIndicatorShareLines = (includesPins: boolean): string[] => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const instruments = useAppSelector(selectKeyInstruments).filter(
    instrument => includesPins || instrument.isConflictSignal,
  );
  const quotes = useAppSelector(
    state => instruments.map(({ symbol }) => selectQuote(state, symbol)),
    shallowEqual,
  );

  return instruments.flatMap((instrument, index) => {
    const quote = quotes[index];
    if (!quote) {
      return [];
    }
    const { name, formatBarePrice, formatDayChange, formatUnit } =
      createMarketFormatters(t, formatters, instrument);
    return t('markets.shareLine', {
      name,
      price: formatBarePrice(quote.price),
      unit: formatUnit(),
      change: formatDayChange(quote),
      source: API_SOURCES[quote.sourceId].name,
      time: formatters.formatUtcTimestamp(quote.updatedAt),
    });
  });
};
