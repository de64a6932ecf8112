import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { CategoryPart } from '../../domain/theaters/riskBreakdown';
import { radius, spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { formatPoints } from './formatPoints';

/** Each category's points, above a bar that shows its share of the score. */
export const CategoryTable = ({
  parts,
}: {
  parts: readonly CategoryPart[];
}) => {
  const { t } = useTranslation();
  const { colors, hues } = useAppTheme();
  const totalWeight = sum(parts, ({ weight }) => weight);
  return parts.map(({ category, eventCount, points, weight }) => {
    const name = t(`common.categories.${category}`);
    const countLabel = t('theaters.eventCount', { count: eventCount });
    const pointsLabel = t('theaters.breakdown.points', { count: points });
    return (
      <View
        key={category}
        accessible
        aria-label={`${name}: ${pointsLabel}. ${countLabel}`}
        style={styles.row}
      >
        <View style={styles.labels}>
          <AppText variant="secondary" weight="medium">
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {countLabel}
          </AppText>
          <AppText
            variant="secondary"
            weight="semiBold"
            isNumeric
            style={styles.points}
          >
            {formatPoints(points)}
          </AppText>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.control }]}>
          <View
            style={[
              styles.bar,
              {
                width: `${(100 * weight) / totalWeight}%`,
                backgroundColor: hues[CATEGORY_SYMBOLS[category].hue].fill,
              },
            ]}
          />
        </View>
      </View>
    );
  });
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  points: { marginLeft: 'auto' },
  bar: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
