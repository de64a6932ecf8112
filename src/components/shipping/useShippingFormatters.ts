import { REFERENCE_YEAR } from '../../config/chokepoints';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { Chokepoint } from '../../types/shipping.types';

export const useShippingFormatters = () => {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatters();

  /** A mean below 1 keeps a decimal, since "0" would mean that no ship passed. */
  const formatMean = (mean: number): string =>
    formatNumber(mean, mean > 0 && mean < 1 ? 1 : 0);

  /** "−78%" */
  const formatChange = ({ changePercent }: Chokepoint): string =>
    t('markets.amounts.percent', { value: formatSignedNumber(changePercent) });

  return {
    formatMean,
    formatChange,
    /** "19 ships a day" */
    formatShipRate: ({ weekMeanShipsPerDay: mean }: Chokepoint): string =>
      t('shipping.shipsPerDay', {
        count: mean < 1 ? mean : Math.round(mean),
        value: formatMean(mean),
      }),
    /** "−78% against the 2025 mean" */
    formatComparison: (chokepoint: Chokepoint): string =>
      t('shipping.comparison', {
        change: formatChange(chokepoint),
        year: REFERENCE_YEAR,
      }),
  };
};
