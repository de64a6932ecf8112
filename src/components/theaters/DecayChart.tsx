import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  computeWeight,
  SCORE_WINDOW_DAYS,
} from '../../domain/theaters/riskScore';
import { DAY_MS } from '../../utils/time';
import { ColumnChart } from './ColumnChart';

const EXAMPLE_SEVERITY = 5;

/** The points of one event on each day of the score window. */
export const DecayChart = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const columns = Array.from({ length: SCORE_WINDOW_DAYS }, (_, ageDays) => {
    const value = computeWeight(EXAMPLE_SEVERITY, ageDays * DAY_MS);
    const valueLabel = formatNumber(value, 1);
    const axisLabel = t('common.time.days', { value: ageDays });
    return {
      valueLabel,
      axisLabel,
      accessibilityLabel: `${axisLabel}: ${valueLabel}`,
      segments: [{ hue: 'blue' as const, value }],
    };
  });
  return <ColumnChart columns={columns} />;
};
