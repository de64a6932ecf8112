import type { InstrumentDefinition } from '../../config/instruments';
import { useTranslation } from '../../contexts/TranslationContext';
import type { PricePoint } from '../../types/market.types';
import { FigureRow } from '../common/FigureRow';
import { Surface } from '../common/Surface';
import { useMarketFormatters } from './useMarketFormatters';

interface SeriesFiguresProps {
  instrument: InstrumentDefinition;
  series: readonly PricePoint[];
}

/** The labels name the chart, because its points can miss the period's true low and high. */
export const SeriesFigures = ({ instrument, series }: SeriesFiguresProps) => {
  const { t } = useTranslation();
  const { formatShortPrice } = useMarketFormatters(instrument);
  const prices = series.map(({ v }) => v);
  return (
    <Surface>
      <FigureRow
        isCompact
        figures={[
          {
            label: t('markets.chart.start'),
            value: formatShortPrice(prices[0]),
          },
          {
            label: t('markets.chart.low'),
            value: formatShortPrice(Math.min(...prices)),
          },
          {
            label: t('markets.chart.high'),
            value: formatShortPrice(Math.max(...prices)),
          },
        ]}
      />
    </Surface>
  );
};
