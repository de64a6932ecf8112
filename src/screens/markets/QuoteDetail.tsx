import { useMemo, useState } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { getChangeHue } from '../../components/markets/changeColors';
import { ChartCard } from '../../components/markets/ChartCard';
import { PriceChart } from '../../components/markets/PriceChart';
import { QuoteHeader } from '../../components/markets/QuoteHeader';
import { SeriesFigures } from '../../components/markets/SeriesFigures';
import { hasGaps } from '../../components/markets/timeScale';
import { useRangeChange } from '../../components/markets/useRangeChange';
import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { findLinkedStories } from '../../domain/markets/linkedStories';
import { estimateBasisPrice } from '../../domain/markets/priceChange';
import { MIN_CHART_POINT_COUNT } from '../../domain/markets/priceSeries';
import type { QuotedState } from '../../domain/markets/quoteState';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectStories } from '../../store/selectors/storySelectors';
import type { HistoryRange } from '../../types/market.types';
import { HistoryFallback, OutdatedHistoryNote } from './HistoryFallback';
import { LinkedNews } from './LinkedNews';
import { ProviderCredit } from './ProviderCredit';
import { QuoteFailureNotice } from './QuoteFailureNotice';
import { usePriceHistory } from './usePriceHistory';

interface QuoteDetailProps {
  instrument: InstrumentDefinition;
  state: QuotedState;
}

export const QuoteDetail = ({ instrument, state }: QuoteDetailProps) => {
  const { quote } = state;
  const { t } = useTranslation();
  const [range, setRange] = useState<HistoryRange>('1D');
  const { series, status, requestHistory } = usePriceHistory(
    instrument,
    quote,
    range,
  );
  const change = useRangeChange({ instrument, quote, series, range });
  const timeLabel = useTimeLabel(
    quote.updatedAt,
    useFormatters().formatTimestamp,
  );
  const allStories = useAppSelector(selectStories);
  const stories = useMemo(
    () => findLinkedStories(allStories, instrument, series),
    [allStories, instrument, series],
  );

  const hasChart = series.length >= MIN_CHART_POINT_COUNT;
  const markedStories = stories.filter(
    ({ lead }) => lead.publishedAt <= series[series.length - 1].t,
  );
  const statusProps = {
    status,
    sourceName: API_SOURCES[quote.sourceId].name,
    onRetry: requestHistory,
  };
  const chartNotes = hasChart && (
    <>
      {markedStories.length > 0 && (
        <Footnote
          icon="numeric-1-circle-outline"
          text={t('markets.news.causality')}
        />
      )}
      {hasGaps(series) && (
        <Footnote
          icon="arrow-collapse-horizontal"
          text={t('markets.chart.gaps')}
        />
      )}
      <OutdatedHistoryNote {...statusProps} />
    </>
  );

  return (
    <>
      <QuoteFailureNotice instruments={[instrument]} />
      <QuoteHeader
        instrument={instrument}
        state={state}
        change={change}
        timeLabel={timeLabel}
      />
      <ChartCard range={range} footer={chartNotes} onSelectRange={setRange}>
        {hasChart ? (
          <PriceChart
            instrument={instrument}
            series={series}
            range={range}
            hue={getChangeHue(change.changePct)}
            baselinePrice={range === '1D' ? estimateBasisPrice(quote) : null}
            markTimes={markedStories.map(({ lead }) => lead.publishedAt)}
          />
        ) : (
          <HistoryFallback {...statusProps} />
        )}
      </ChartCard>
      {hasChart && <SeriesFigures instrument={instrument} series={series} />}
      {hasChart && (
        <LinkedNews
          isCommodity={instrument.group === 'commodity'}
          stories={stories}
          markedStories={markedStories}
          startTime={series[0].t}
        />
      )}
      <ProviderCredit sourceId={quote.sourceId} />
    </>
  );
};
