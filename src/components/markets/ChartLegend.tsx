import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The cursor's tooltip covers the legend, and has the same height. */
export const LEGEND_HEIGHT = 26;

interface ChartLegendProps {
  periodLabel: string;
  /** Names the dotted line. Null if the chart has none. */
  baselineLabel: string | null;
}

export const ChartLegend = ({
  periodLabel,
  baselineLabel,
}: ChartLegendProps) => (
  <View style={styles.legend}>
    <AppText variant="caption" weight="semiBold" maxFontSizeMultiplier={1.3}>
      {periodLabel}
    </AppText>
    {baselineLabel !== null && (
      <View style={styles.baseline}>
        <Icon name="dots-horizontal" size={16} />
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
        >
          {baselineLabel}
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: LEGEND_HEIGHT,
    paddingBottom: spacing.xs,
  },
  baseline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
