import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import {
  computeChartLayout,
  createPriceAxis,
  MARK_ROW_HEIGHT,
  PLOT_HEIGHT,
} from '../../domain/markets/chartLayout';
import { getChangeBasis } from '../../domain/markets/priceChange';
import { chooseTimeTicks } from '../../domain/markets/timeScale';
import type { Hue } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { HistoryRange, PricePoint } from '../../types/market.types';
import { ChartAxes, estimateLabelWidth, TIME_AXIS_HEIGHT } from './ChartAxes';
import { ChartLegend, LEGEND_HEIGHT } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { ChartScrubber } from './ChartScrubber';
import { StoryMarks } from './StoryMarks';
import { useChartTimeFormatters } from './useChartTimeFormatters';
import { useMarketFormatters } from './useMarketFormatters';

export const CHART_HEIGHT = LEGEND_HEIGHT + PLOT_HEIGHT + TIME_AXIS_HEIGHT;

/** The space between time labels. A week labels every day that has room. */
const TIME_LABEL_GAP: Record<HistoryRange, number> = {
  '1D': 22,
  '1W': 10,
  '1M': 18,
};

interface PriceChartProps {
  instrument: InstrumentDefinition;
  /** Two or more points, oldest first. */
  series: readonly PricePoint[];
  range: HistoryRange;
  hue: Hue;
  /** The price at which a dotted line is drawn. */
  baselinePrice: number | null;
  /** The times of the numbered marks, all within `series`. */
  markTimes: readonly number[];
}

const ChartLayers = ({
  instrument,
  series,
  range,
  hue,
  baselinePrice,
  markTimes,
  chartWidth,
}: PriceChartProps & { chartWidth: number }) => {
  const { t } = useTranslation();
  const { name, formatPrice } = useMarketFormatters(instrument);
  const { formatPointTime, formatTickTime } = useChartTimeFormatters(
    series,
    range,
  );

  const top = markTimes.length > 0 ? MARK_ROW_HEIGHT : 0;
  const prices = series.map(({ v }) => v).concat(baselinePrice ?? []);
  const { tickValues, fractionDigits, getY } = createPriceAxis(prices, top);
  const priceLabels = tickValues.map(price => ({
    text: formatPrice(price, fractionDigits),
    y: getY(price),
  }));
  const priceAxisWidth =
    estimateLabelWidth(priceLabels.map(({ text }) => text)) + spacing.sm;
  const width = chartWidth - priceAxisWidth;
  const { points, marks } = computeChartLayout(series, markTimes, {
    width,
    getY,
  });
  const timeLabels = chooseTimeTicks(points, range, {
    labelWidth:
      estimateLabelWidth([formatTickTime(series[0].t)]) + TIME_LABEL_GAP[range],
    maxX: chartWidth,
  }).map(tick => ({ text: formatTickTime(tick.t), x: tick.x }));

  return (
    <>
      <ChartPlot
        points={points}
        width={width}
        hue={hue}
        gridYs={priceLabels.map(({ y }) => y)}
        baselineY={baselinePrice === null ? null : getY(baselinePrice)}
      />
      <ChartAxes priceLabels={priceLabels} timeLabels={timeLabels} />
      {marks.length > 0 && <StoryMarks marks={marks} />}
      <ChartScrubber
        key={range}
        points={points}
        chartWidth={chartWidth}
        hue={hue}
        label={t('markets.chart.label', { name })}
        formatPoint={point =>
          `${formatPrice(point.v)} · ${formatPointTime(point.t)}`
        }
      />
    </>
  );
};

export const PriceChart = (props: PriceChartProps) => {
  const { instrument, series, range, baselinePrice } = props;
  const { t } = useTranslation();
  const { formatPeriod } = useChartTimeFormatters(series, range);
  const [width, setWidth] = useState(0);
  const baselineLabel = t(
    `markets.chart.baselines.${getChangeBasis(instrument)}`,
  );
  return (
    <View>
      <ChartLegend
        periodLabel={formatPeriod()}
        baselineLabel={baselinePrice === null ? null : baselineLabel}
      />
      <View
        testID="price-chart"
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
