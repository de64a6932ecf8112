import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { SourceStatus } from '../../types/sourceStatus.types';
import { FigureRow } from '../common/FigureRow';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';

export const SourceFigures = ({ status }: { status: SourceStatus }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { lastSuccessAt, recordCount, skippedCount, consecutiveErrorCount } =
    status;
  const hasAnswered = lastSuccessAt !== null;

  return (
    <FigureRow
      figures={[
        {
          label: t('settings.sourceDetail.records'),
          value: formatNumber(recordCount),
          ...(!hasAnswered && UNKNOWN_FIGURE),
        },
        {
          label: t('settings.sourceDetail.skipped'),
          value: formatNumber(skippedCount),
          color: skippedCount > 0 ? 'amber' : 'text',
          ...(!hasAnswered && UNKNOWN_FIGURE),
        },
        {
          label: t('settings.sourceDetail.errorCount'),
          value: formatNumber(consecutiveErrorCount),
          color: consecutiveErrorCount > 0 ? 'red' : 'text',
        },
      ]}
    />
  );
};
