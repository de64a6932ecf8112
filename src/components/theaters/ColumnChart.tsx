import { sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 2;

interface Column {
  valueLabel: string;
  /** Unique within the chart. */
  axisLabel: string;
  accessibilityLabel: string;
  /** From the bottom up. */
  segments: { hue: Hue; value: number }[];
}

const sumSegments = ({ segments }: Column): number =>
  sum(segments, ({ value }) => value);

/** Stacked columns, each between its value and its axis label. */
export const ColumnChart = ({ columns }: { columns: readonly Column[] }) => {
  const { hues } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const maxValue = Math.max(...columns.map(sumSegments), 1);
  return (
    <View style={styles.chart}>
      {columns.map(column => {
        const total = sumSegments(column);
        return (
          <View
            key={column.axisLabel}
            accessible
            aria-label={column.accessibilityLabel}
            style={styles.column}
          >
            <AppText
              variant="caption"
              weight={total > 0 ? 'semiBold' : 'regular'}
              color={total > 0 ? 'text' : 'secondaryText'}
              isNumeric
              maxFontSizeMultiplier={1.1}
            >
              {column.valueLabel}
            </AppText>
            <View
              style={[
                styles.bar,
                { height: (total / maxValue) * MAX_BAR_HEIGHT },
              ]}
            >
              {column.segments.map(({ hue, value }) => (
                <View
                  key={hue}
                  style={{
                    flexGrow: value / total,
                    backgroundColor: hues[hue].fill,
                  }}
                />
              ))}
            </View>
            <AppText
              variant="caption"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {column.axisLabel}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: {
      flexDirection: 'column-reverse',
      width: '68%',
      minHeight: MIN_BAR_HEIGHT,
      overflow: 'hidden',
      borderRadius: 5,
      backgroundColor: colors.border,
    },
  });
