import { area, line } from 'd3-shape';
import { useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../../contexts/ThemeContext';
import { PLOT_HEIGHT, type ChartPoint } from './chartLayout';
import type { Hue } from '../../theme/colors';

const buildLinePath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
);
const buildAreaPath = area<ChartPoint>(
  ({ x }) => x,
  PLOT_HEIGHT,
  ({ y }) => y,
);

/** The share of a bar's column that the bar fills. */
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 8;

interface Bars {
  /** One for each point. */
  topYs: readonly number[];
  bottomY: number;
}

const buildBarPath = (points: ChartPoint[], { topYs, bottomY }: Bars): string =>
  points.map(({ x }, index) => `M${x},${bottomY}V${topYs[index]}`).join('');

interface ChartPlotProps {
  points: ChartPoint[];
  width: number;
  hue: Hue;
  gridYs: readonly number[];
  baselineY: number | null;
  bars?: Bars;
}

export const ChartPlot = ({
  points,
  width,
  hue,
  gridYs,
  baselineY,
  bars,
}: ChartPlotProps) => {
  const { colors, hues } = useAppTheme();
  const gradientId = useId();
  const { fill } = hues[hue];
  const gridPath = gridYs.map(y => `M0,${y}H${width}`).join('');

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={fill} stopOpacity={0.26} />
          <Stop offset="1" stopColor={fill} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={gridPath} fill="none" stroke={colors.border} />
      {bars ? (
        <Path
          d={buildBarPath(points, bars)}
          stroke={fill}
          strokeOpacity={0.35}
          strokeWidth={Math.min(
            MAX_BAR_WIDTH,
            (BAR_WIDTH_RATIO * width) / points.length,
          )}
        />
      ) : (
        <Path d={buildAreaPath(points) ?? ''} fill={`url(#${gradientId})`} />
      )}
      {baselineY !== null && (
        <Line
          x2={width}
          y1={baselineY}
          y2={baselineY}
          stroke={colors.secondaryText}
          strokeDasharray="0.5 5"
          strokeLinecap="round"
          strokeWidth={1.8}
        />
      )}
      <Path
        d={buildLinePath(points) ?? ''}
        fill="none"
        stroke={fill}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </Svg>
  );
};
