import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hue } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { PricePoint } from '../../types/market.types';
import { ChartAxes, estimateLabelWidth, TIME_AXIS_HEIGHT } from './ChartAxes';
import {
  computeChartLayout,
  createValueAxis,
  MARK_ROW_HEIGHT,
  PLOT_HEIGHT,
} from './chartLayout';
import { ChartLegend, LEGEND_HEIGHT } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { ChartScrubber } from './ChartScrubber';
import { StoryMarks } from './StoryMarks';
import { chooseTimeTicks, type TickUnit } from './timeScale';

export const CHART_HEIGHT = LEGEND_HEIGHT + PLOT_HEIGHT + TIME_AXIS_HEIGHT;

interface TimeChartProps {
  /** Two or more points, oldest first. */
  series: readonly PricePoint[];
  /** One bar for each point of `series`. Bars replace the area under the line. */
  barValues?: readonly number[];
  hue: Hue;
  /** For screen readers. */
  label: string;
  periodLabel: string;
  /** A dotted line. */
  baseline: { value: number; label: string } | null;
  /** The times of the numbered marks, all within `series`. */
  markTimes?: readonly number[];
  timeAxis: {
    unit: TickUnit;
    labelGap: number;
    formatTick(time: number): string;
  };
  formatValue(value: number, fractionDigits: number): string;
  formatPoint(point: PricePoint, index: number): string;
}

const ChartLayers = ({
  series,
  barValues,
  hue,
  label,
  periodLabel,
  baseline,
  markTimes = [],
  timeAxis: { unit, labelGap, formatTick },
  formatValue,
  formatPoint,
  chartWidth,
}: TimeChartProps & { chartWidth: number }) => {
  const values = series
    .map(({ v }) => v)
    .concat(baseline?.value ?? [], barValues ? [0, ...barValues] : []);
  const top = markTimes.length > 0 ? MARK_ROW_HEIGHT : 0;
  const { tickValues, fractionDigits, getY } = createValueAxis(values, top);
  const valueLabels = tickValues.map(value => ({
    text: formatValue(value, fractionDigits),
    y: getY(value),
  }));
  const valueAxisWidth =
    estimateLabelWidth(valueLabels.map(({ text }) => text)) + spacing.sm;
  const width = chartWidth - valueAxisWidth;
  const { points, marks } = computeChartLayout(series, markTimes, {
    width,
    getY,
  });
  const timeLabels = chooseTimeTicks(points, unit, {
    labelWidth: estimateLabelWidth([formatTick(series[0].t)]) + labelGap,
    maxX: chartWidth,
  }).map(tick => ({ text: formatTick(tick.t), x: tick.x }));

  return (
    <>
      <ChartPlot
        points={points}
        width={width}
        hue={hue}
        gridYs={valueLabels.map(({ y }) => y)}
        baselineY={baseline && getY(baseline.value)}
        bars={barValues && { topYs: barValues.map(getY), bottomY: getY(0) }}
      />
      <ChartAxes valueLabels={valueLabels} timeLabels={timeLabels} />
      {marks.length > 0 && <StoryMarks marks={marks} />}
      <ChartScrubber
        key={periodLabel}
        points={points}
        chartWidth={chartWidth}
        hue={hue}
        label={label}
        formatPoint={formatPoint}
      />
    </>
  );
};

/** A line over time, with axes and a cursor that follows a drag. */
export const TimeChart = (props: TimeChartProps) => {
  const [width, setWidth] = useState(0);
  return (
    <View>
      <ChartLegend
        periodLabel={props.periodLabel}
        baselineLabel={props.baseline?.label ?? null}
      />
      <View
        testID="time-chart"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <ChartLayers {...props} chartWidth={width} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + TIME_AXIS_HEIGHT },
});
