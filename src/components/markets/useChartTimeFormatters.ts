import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isDailySeries } from '../../domain/markets/priceSeries';
import type { HistoryRange, PricePoint } from '../../types/market.types';

/** Formats the times of `points`. A daily bar has a date only, since its price is the day's close. */
export const useChartTimeFormatters = (
  points: readonly PricePoint[],
  range: HistoryRange,
) => {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatUtcDate, formatWeekday } =
    useFormatters();
  const isDaily = isDailySeries(points);

  // A daily bar's trading day is its UTC date.
  const formatPointDate = (time: number) =>
    isDaily ? formatUtcDate(time, time) : formatDate(time, time);

  return {
    formatPointDate,
    formatTickTime: {
      '1D': formatTime,
      '1W': formatWeekday,
      '1M': formatPointDate,
    }[range],
    /** "4 Jan – 8 Jan", or one date. */
    formatPeriod: (): string => {
      const start = formatPointDate(points[0].t);
      const end = formatPointDate(points[points.length - 1].t);
      return start === end ? start : t('markets.chart.period', { start, end });
    },
    formatPointTime: (time: number): string =>
      isDaily
        ? formatPointDate(time)
        : t('common.time.dayAndTime', {
            day: formatPointDate(time),
            time: formatTime(time),
          }),
  };
};
