import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { computeChangeSince } from '../../domain/markets/priceChange';
import { MIN_CHART_POINT_COUNT } from '../../domain/markets/priceSeries';
import type { HistoryRange, PricePoint, Quote } from '../../types/market.types';
import { useChartTimeFormatters } from './useChartTimeFormatters';
import { useMarketFormatters } from './useMarketFormatters';

interface RangeChangeOptions {
  instrument: InstrumentDefinition;
  quote: Quote;
  series: readonly PricePoint[];
  range: HistoryRange;
}

/** Returns the change since the first point of 1W or 1M, and otherwise the provider's daily change. */
export const useRangeChange = ({
  instrument,
  quote,
  series,
  range,
}: RangeChangeOptions) => {
  const { t } = useTranslation();
  const { formatPointDate, formatPointTime } = useChartTimeFormatters(
    series,
    range,
  );
  const { formatDayChange, formatPercent, formatPriceChange } =
    useMarketFormatters(instrument);

  if (range === '1D' || series.length < MIN_CHART_POINT_COUNT) {
    return { changePct: quote.changePct, label: formatDayChange(quote) };
  }
  const { amount, changePct } = computeChangeSince(series[0], quote);
  const formatStart = range === '1M' ? formatPointDate : formatPointTime;
  const label = t('markets.change.sinceStart', {
    amount: formatPriceChange(amount, quote.price),
    change: formatPercent(changePct),
    time: formatStart(series[0].t),
  });
  return { changePct, label };
};
