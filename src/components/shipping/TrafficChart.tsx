import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { REFERENCE_YEAR } from '../../config/chokepoints';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { computeWeekMeans } from '../../domain/shipping/summarizeChokepoints';
import { spacing } from '../../theme/metrics';
import type { Chokepoint } from '../../types/shipping.types';
import { Footnote } from '../common/Footnote';
import { Surface } from '../common/Surface';
import { TimeChart } from '../markets/TimeChart';
import { useChartTimeFormatters } from '../markets/useChartTimeFormatters';
import { getTrafficLineHue } from './trafficHues';
import { useShippingFormatters } from './useShippingFormatters';

export const TrafficChart = ({ chokepoint }: { chokepoint: Chokepoint }) => {
  const { id, days, referenceMeanShipsPerDay } = chokepoint;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatMean } = useShippingFormatters();
  const series = useMemo(() => computeWeekMeans(days), [days]);
  const { formatPeriod, formatPointDate } = useChartTimeFormatters(
    series,
    '1M',
  );
  return (
    <Surface style={styles.card}>
      <TimeChart
        series={series}
        barValues={days.map(day => day.shipCount)}
        hue={getTrafficLineHue(chokepoint)}
        label={t('shipping.chart.label', { name: t(`shipping.names.${id}`) })}
        periodLabel={formatPeriod()}
        baseline={{
          value: referenceMeanShipsPerDay,
          label: t('shipping.chart.baseline', { year: REFERENCE_YEAR }),
        }}
        timeAxis={{ unit: 'month', labelGap: 4, formatTick: formatPointDate }}
        formatValue={formatNumber}
        formatPoint={(point, index) =>
          t('shipping.chart.point', {
            count: days[index].shipCount,
            mean: formatMean(point.v),
            date: formatPointDate(point.t),
          })
        }
      />
      <Footnote icon="chart-bar" text={t('shipping.chart.legend')} />
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
});
