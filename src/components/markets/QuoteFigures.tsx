import { StyleSheet, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import type { QuoteState } from '../../domain/markets/quoteState';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { SkeletonBlock } from '../common/Skeleton';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { ChangePercent } from './ChangePercent';
import { DelayMark } from './DelayMark';
import { QuoteSparkline } from './QuoteSparkline';
import { useMarketFormatters } from './useMarketFormatters';

const SPARKLINE_SIZE = { width: 44, height: 24 };
const COMPACT_SPARKLINE_SIZE = { width: 30, height: 16 };

interface QuoteFiguresProps {
  instrument: InstrumentDefinition;
  state: QuoteState;
  showsDelay: boolean;
}

/** The sparkline, price and change at the right of a row. A compact layout stacks them, to leave room for the name. */
export const QuoteFigures = ({
  instrument,
  state,
  showsDelay,
}: QuoteFiguresProps) => {
  const { t } = useTranslation();
  const { formatPrice } = useMarketFormatters(instrument);
  const isCompact = useIsCompactLayout();

  if (state.status === 'loading') {
    return (
      <View style={[styles.values, styles.skeleton]}>
        <SkeletonBlock width={72} height={14} />
        <SkeletonBlock width={44} height={10} />
      </View>
    );
  }

  const delayMark = showsDelay && state.status === 'quoted' && (
    <DelayMark delay={state} />
  );
  const sparkline = (
    <QuoteSparkline
      instrument={instrument}
      state={state}
      {...(isCompact ? COMPACT_SPARKLINE_SIZE : SPARKLINE_SIZE)}
    />
  );
  return (
    <View style={styles.row}>
      {!isCompact && (
        <View style={styles.chart}>
          {sparkline}
          {delayMark}
        </View>
      )}
      <View style={styles.values}>
        {state.status === 'quoted' ? (
          <AppText variant="headline" isNumeric>
            {formatPrice(state.quote.price)}
          </AppText>
        ) : (
          <Badge label={t('markets.sample.label')} hue="slate" />
        )}
        <View style={styles.row}>
          {isCompact && sparkline}
          {state.status === 'quoted' && (
            <ChangePercent
              instrument={instrument}
              changePct={state.quote.changePct}
            />
          )}
        </View>
        {isCompact && delayMark}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chart: { alignItems: 'flex-end' },
  values: { alignItems: 'flex-end', gap: 1, minWidth: 88 },
  skeleton: { gap: spacing.sm },
});
