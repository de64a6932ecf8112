import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { PLOT_HEIGHT } from './chartLayout';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';

export const TIME_AXIS_HEIGHT = 22;

const LABEL_HEIGHT = 16;
const LABEL_FONT_SIZE = 11;
const DIGIT_WIDTH = 7.2;
const FULL_WIDTH_PATTERN = /[\u4e00-\u9fff]/g;

/** Estimates the width of the longest label. */
export const estimateLabelWidth = (labels: readonly string[]): number =>
  DIGIT_WIDTH *
  Math.max(
    ...labels.map(label => label.replace(FULL_WIDTH_PATTERN, '00').length),
  );

interface ChartAxesProps {
  valueLabels: readonly { text: string; y: number }[];
  timeLabels: readonly { text: string; x: number }[];
}

// Labels keep their size under large text, since their positions are fixed. The figures below the chart scale.
const AxisLabel = ({ text }: { text: string }) => (
  <AppText
    variant="caption"
    color="secondaryText"
    isNumeric
    allowFontScaling={false}
    numberOfLines={1}
    style={useThemedStyles(createStyles).text}
  >
    {text}
  </AppText>
);

export const ChartAxes = ({ valueLabels, timeLabels }: ChartAxesProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {valueLabels.map(({ text, y }) => (
        <View
          key={y}
          style={[styles.valueLabel, { top: y - LABEL_HEIGHT / 2 }]}
        >
          <AxisLabel text={text} />
        </View>
      ))}
      {timeLabels.map(({ text, x }) => (
        <View key={x} style={[styles.timeLabel, { left: x }]}>
          <AxisLabel text={text} />
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    text: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT },
    valueLabel: { position: 'absolute', right: 0 },
    // The left border is the label's tick.
    timeLabel: {
      position: 'absolute',
      top: PLOT_HEIGHT,
      marginLeft: -0.5,
      paddingLeft: 3,
      paddingTop: spacing.xs,
      borderLeftWidth: 1,
      borderLeftColor: colors.border,
    },
  });
