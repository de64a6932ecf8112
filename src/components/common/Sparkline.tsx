import { memo } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';

const VIEW_BOX_WIDTH = 100;
const STROKE_WIDTH = 1.6;

interface SparklineProps {
  /** Evenly spaced, oldest first. Fewer than two values draw nothing. */
  values: readonly number[];
  hue: Hue;
  width?: DimensionValue;
  height?: number;
  /** The smallest value range that fills the height, so that noise does not look like a trend. */
  minRange?: number;
}

const buildLinePath = (
  values: readonly number[],
  height: number,
  minRange: number,
): string => {
  const min = Math.min(...values);
  const range = Math.max(Math.max(...values) - min, minRange) || 1;
  const points = values.map((value, index) => {
    const x = (index / (values.length - 1)) * VIEW_BOX_WIDTH;
    const y =
      height -
      STROKE_WIDTH -
      ((value - min) / range) * (height - 2 * STROKE_WIDTH);
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
};

export const Sparkline = memo(
  ({
    values,
    hue,
    width = '100%',
    height = 28,
    minRange = 0,
  }: SparklineProps) => {
    const { fill, tint } = useAppTheme().hues[hue];
    const linePath =
      values.length < 2 ? null : buildLinePath(values, height, minRange);
    return (
      <View aria-hidden style={{ width, height }}>
        {linePath !== null && (
          <Svg
            width="100%"
            height={height}
            viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
            preserveAspectRatio="none"
          >
            <Path d={`${linePath}V${height}H0Z`} fill={tint} />
            <Path
              d={linePath}
              fill="none"
              stroke={fill}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
        )}
      </View>
    );
  },
);
