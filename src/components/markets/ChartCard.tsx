import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import type { HistoryRange } from '../../types/market.types';
import { SegmentedControl } from '../common/SegmentedControl';
import { Surface } from '../common/Surface';

const RANGES: readonly HistoryRange[] = ['1D', '1W', '1M'];

interface ChartCardProps {
  range: HistoryRange;
  /** Goes below the range control, which therefore stays still when it changes. */
  footer: ReactNode;
  children: ReactNode;
  onSelectRange(range: HistoryRange): void;
}

export const ChartCard = ({
  range,
  footer,
  children,
  onSelectRange,
}: ChartCardProps) => {
  const { t } = useTranslation();
  return (
    <Surface style={styles.card}>
      {children}
      <SegmentedControl
        label={t('markets.chart.rangeLabel')}
        options={RANGES.map(value => ({
          value,
          label: t(`markets.ranges.${value}`),
        }))}
        selectedValue={range}
        onSelect={onSelectRange}
      />
      {footer}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
});
