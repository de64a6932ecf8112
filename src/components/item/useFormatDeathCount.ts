import { useFormatters } from '../../contexts/FormattersContext';
import type { DeathCount } from '../../domain/stories/buildTimeline';

/** "34", or "24+" for "dozens". */
export const useFormatDeathCount = () => {
  const { formatNumber } = useFormatters();
  return ({ value, isLowerBound }: DeathCount): string =>
    `${formatNumber(value)}${isLowerBound ? '+' : ''}`;
};
