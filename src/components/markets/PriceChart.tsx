import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InstrumentDefinition } from '../../config/instruments';
import {
  computeChartLayout,
  createPriceAxis,
  PLOT_HEIGHT,
} from '../../domain/markets/chartLayout';
import { chooseTimeTicks } from '../../domain/markets/timeScale';
import type { Hue } from '../../theme/colors';
import type { HistoryRange, PricePoint } from '../../types/market.types';
import { ChartAxes, estimateLabelWidth, TIME_AXIS_HEIGHT } from './ChartAxes';
import { ChartPlot } from './ChartPlot';
import { ChartScrubber } from './ChartScrubber';
import { StoryMarks } from './StoryMarks';
import { useChartTimeFormatters } from './useChartTimeFormatters';
import { useMarketFormatters } from './useMarketFormatters';

export const CHART_HEIGHT = PLOT_HEIGHT + TIME_AXIS_HEIGHT;

/** Extra space between time labels. A week labels every day that has room. */
const TIME_LABEL_GAP: Record<HistoryRange, number> = {
  '1D': 14,
  '1W': 0,
  '1M': 10,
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

  const prices = series.map(({ v }) => v).concat(baselinePrice ?? []);
  const { tickValues, fractionDigits, getY } = createPriceAxis(prices);
  const priceLabels = tickValues.map(price => ({
    text: formatPrice(price, fractionDigits),
    y: getY(price),
  }));
  const width =
    chartWidth - estimateLabelWidth(priceLabels.map(({ text }) => text));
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
        gridXs={timeLabels.map(({ x }) => x)}
        gridYs={priceLabels.map(({ y }) => y)}
        baselineY={baselinePrice === null ? null : getY(baselinePrice)}
      />
      <ChartAxes priceLabels={priceLabels} timeLabels={timeLabels} />
      <StoryMarks marks={marks} />
      <ChartScrubber
        key={range}
        points={points}
        width={width}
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
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="price-chart"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <ChartLayers {...props} chartWidth={width} />}
    </View>
  );
};

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
