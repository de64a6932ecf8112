import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import { getChangeBasis } from '../../domain/markets/priceChange';
import type { Hue } from '../../theme/colors';
import type { HistoryRange, PricePoint } from '../../types/market.types';
import { TimeChart } from './TimeChart';
import { useChartTimeFormatters } from './useChartTimeFormatters';
import { useMarketFormatters } from './useMarketFormatters';

/** A week labels every day that has room. */
const TIME_AXES = {
  '1D': { unit: 'hour', labelGap: 22 },
  '1W': { unit: 'day', labelGap: 10 },
  '1M': { unit: 'day', labelGap: 18 },
} as const;

interface PriceChartProps {
  instrument: InstrumentDefinition;
  /** Two or more points, oldest first. */
  series: readonly PricePoint[];
  range: HistoryRange;
  hue: Hue;
  /** The price at which a dotted line is drawn. */
  baselinePrice: number | null;
  markTimes: readonly number[];
}

export const PriceChart = ({
  instrument,
  range,
  baselinePrice,
  ...chartProps
}: PriceChartProps) => {
  const { t } = useTranslation();
  const { name, formatPrice } = useMarketFormatters(instrument);
  const { formatPeriod, formatPointTime, formatTickTime } =
    useChartTimeFormatters(chartProps.series, range);
  const baselineLabel = t(
    `markets.chart.baselines.${getChangeBasis(instrument)}`,
  );
  return (
    <TimeChart
      {...chartProps}
      label={t('markets.chart.label', { name })}
      periodLabel={formatPeriod()}
      baseline={
        baselinePrice === null
          ? null
          : { value: baselinePrice, label: baselineLabel }
      }
      timeAxis={{ ...TIME_AXES[range], formatTick: formatTickTime }}
      formatValue={formatPrice}
      formatPoint={point =>
        `${formatPrice(point.v)} · ${formatPointTime(point.t)}`
      }
    />
  );
};
