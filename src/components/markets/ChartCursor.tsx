import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { PLOT_HEIGHT, type ChartPoint } from './chartLayout';
import type { Hue } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';
import { LEGEND_HEIGHT } from './ChartLegend';

const DOT_SIZE = 14;

interface ChartCursorProps {
  point: ChartPoint;
  label: string;
  hue: Hue;
  chartWidth: number;
}

export const ChartCursor = ({
  point: { x, y },
  label,
  hue,
  chartWidth,
}: ChartCursorProps) => {
  const { hues } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const tooltipLeft = Math.max(
    0,
    Math.min(x - tooltipWidth / 2, chartWidth - tooltipWidth),
  );

  return (
    <View style={styles.cursor}>
      <View style={styles.legendCover} />
      <View style={[styles.line, { left: x }]} />
      <View
        style={[
          styles.dot,
          { left: x, top: y, backgroundColor: hues[hue].fill },
        ]}
      />
      <View
        testID="chart-tooltip"
        onLayout={event => setTooltipWidth(event.nativeEvent.layout.width)}
        style={[
          styles.tooltip,
          tooltipWidth === 0 && styles.unmeasured,
          { transform: [{ translateX: tooltipLeft }] },
        ]}
      >
        <AppText
          variant="caption"
          weight="semiBold"
          color="surface"
          isNumeric
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cursor: { flex: 1, pointerEvents: 'none' },
    legendCover: {
      position: 'absolute',
      top: -LEGEND_HEIGHT,
      width: '100%',
      height: LEGEND_HEIGHT,
      backgroundColor: colors.surface,
    },
    line: {
      position: 'absolute',
      top: -spacing.xs,
      width: 1,
      height: PLOT_HEIGHT + spacing.xs,
      marginLeft: -0.5,
      backgroundColor: colors.secondaryText,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      margin: -DOT_SIZE / 2,
      borderRadius: radius.pill,
      borderWidth: 2.5,
      borderColor: colors.surface,
    },
    tooltip: {
      position: 'absolute',
      top: -LEGEND_HEIGHT - spacing.xs,
      justifyContent: 'center',
      height: LEGEND_HEIGHT,
      paddingHorizontal: spacing.sm,
      borderRadius: 7,
      backgroundColor: colors.text,
    },
    unmeasured: { opacity: 0 },
  });
