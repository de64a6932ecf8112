import type { InstrumentDefinition } from '../../config/instruments';
import { getSparklineValues } from '../../domain/markets/priceSeries';
import type { QuoteState } from '../../domain/markets/quoteState';
import { getSampleValues } from '../../domain/markets/sampleSeries';
import { Sparkline } from '../common/Sparkline';
import { getChangeHue } from './changeColors';

interface QuoteSparklineProps {
  instrument: InstrumentDefinition;
  state: QuoteState;
  width?: number;
  height?: number;
}

/** The last day of a quote, or the gray sample series without one. */
export const QuoteSparkline = ({
  instrument,
  state,
  ...size
}: QuoteSparklineProps) =>
  state.status === 'quoted' ? (
    <Sparkline
      {...size}
      values={getSparklineValues(state.quote)}
      hue={getChangeHue(state.quote.changePct)}
    />
  ) : (
    <Sparkline {...size} values={getSampleValues(instrument)} hue="slate" />
  );
