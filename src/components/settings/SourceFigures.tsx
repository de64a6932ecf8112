import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { SourceStatus } from '../../types/sourceStatus.types';
import { FigureRow } from '../common/FigureRow';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

export const SourceFigures = ({ status }: { status: SourceStatus }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { recordCount, keptCount = recordCount, skippedCount } = status;
  const counts = [
    ['records', recordCount],
    ['kept', keptCount],
    ['skipped', skippedCount],
  ] as const;

  return (
    <FigureRow
      figures={counts.map(([key, count]) => ({
        label: t(`settings.sourceDetail.${key}`),
        value: formatNumber(count),
        color: key === 'skipped' && count > 0 ? 'amber' : 'text',
        ...(status.lastSuccessAt === null && UNKNOWN_FIGURE),
      }))}
    />
  );
};
