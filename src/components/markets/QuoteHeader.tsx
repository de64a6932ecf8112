import { StyleSheet, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import type { QuotedState } from '../../domain/markets/quoteState';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { DelayMark } from './DelayMark';
import { getChangeTextColor } from './changeColors';
import { useMarketFormatters } from './useMarketFormatters';

interface QuoteHeaderProps {
  instrument: InstrumentDefinition;
  state: QuotedState;
  change: { changePct: number | null; label: string };
  timeLabel: string;
}

export const QuoteHeader = ({
  instrument,
  state,
  change,
  timeLabel,
}: QuoteHeaderProps) => {
  const { t } = useTranslation();
  const { formatPrice, formatUnit } = useMarketFormatters(instrument);
  return (
    <View style={styles.header}>
      <View style={[styles.line, styles.priceLine]}>
        <AppText variant="display" isNumeric maxFontSizeMultiplier={1.3}>
          {formatPrice(state.quote.price)}
        </AppText>
        {instrument.isConflictSignal && (
          <Badge label={t('markets.conflictSignal')} hue="blue" />
        )}
      </View>
      <AppText
        variant="secondary"
        weight="semiBold"
        color={getChangeTextColor(change.changePct)}
      >
        {change.label}
      </AppText>
      <View style={styles.line}>
        <DelayMark delay={state} />
        <AppText variant="caption" color="secondaryText" style={styles.time}>
          {t('markets.quoteTime', { time: timeLabel, unit: formatUnit() })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  priceLine: { justifyContent: 'space-between' },
  time: { flexShrink: 1 },
});
