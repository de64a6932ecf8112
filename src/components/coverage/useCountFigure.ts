import { useFormatters } from '../../contexts/FormattersContext';
import type { ColorName } from '../../theme/themes';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

/** Returns a function that creates a `FigureRow` figure. An unknown count, or a provisional 0, is a dash. */
export const useCountFigure = (isProvisional: boolean) => {
  const { formatNumber } = useFormatters();
  return (label: string, count: number | null, color?: ColorName) =>
    count === null || (count === 0 && isProvisional)
      ? { label, ...UNKNOWN_FIGURE }
      : { label, value: formatNumber(count), color };
};
