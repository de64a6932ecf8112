import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { getTrendValues } from '../../domain/shipping/summarizeChokepoints';
import { spacing } from '../../theme/metrics';
import type { Chokepoint, ChokepointId } from '../../types/shipping.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Sparkline } from '../common/Sparkline';
import { Touchable } from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { getTrafficHue, getTrafficLineHue } from './trafficHues';
import { useShippingFormatters } from './useShippingFormatters';

/** The sparkline spans at least this share of the reference mean. */
const MIN_TREND_RANGE_RATIO = 0.3;

interface ChokepointRowProps {
  chokepoint: Chokepoint;
  /** Names the row's week, if it differs from that of the list. */
  weekLabel?: string;
  onPress(id: ChokepointId): void;
}

export const ChokepointRow = memo(
  ({ chokepoint, weekLabel, onPress }: ChokepointRowProps) => {
    const { t } = useTranslation();
    const { formatChange, formatComparison, formatShipRate } =
      useShippingFormatters();
    const isCompact = useIsCompactLayout();
    const name = t(`shipping.names.${chokepoint.id}`);
    const subtitle = [formatShipRate(chokepoint), weekLabel]
      .filter(Boolean)
      .join(' · ');
    return (
      <Touchable
        aria-label={[name, subtitle, formatComparison(chokepoint)].join('. ')}
        testID="chokepoint-row"
        onPress={() => onPress(chokepoint.id)}
        style={styles.row}
      >
        <View style={styles.text}>
          <AppText variant="headline">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        <Sparkline
          values={getTrendValues(chokepoint)}
          hue={getTrafficLineHue(chokepoint)}
          minRange={MIN_TREND_RANGE_RATIO * chokepoint.referenceMeanShipsPerDay}
          width={isCompact ? 36 : 56}
          height={24}
        />
        <View style={[styles.change, !isCompact && styles.wideChange]}>
          <Badge
            label={formatChange(chokepoint)}
            hue={getTrafficHue(chokepoint)}
          />
        </View>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  change: { alignItems: 'flex-end', minWidth: 56 },
  wideChange: { minWidth: 68 },
});
