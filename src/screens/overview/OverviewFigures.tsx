import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../components/common/FigureRow';
import { UNKNOWN_FIGURE } from '../../components/common/unknownFigure';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectActiveConflictCount,
  selectRisingTheaterCount,
  selectSeriousStoryCount,
} from '../../store/selectors/overviewSelectors';
import type { Hue } from '../../theme/colors';

export const OverviewFigures = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const conflictCount = useAppSelector(selectActiveConflictCount);
  const seriousCount = useAppSelector(selectSeriousStoryCount);
  const risingCount = useAppSelector(selectRisingTheaterCount);

  const createFigure = (label: string, count: number | null, color: Hue) =>
    count === null
      ? { label, ...UNKNOWN_FIGURE }
      : { label, value: formatNumber(count), color };

  return (
    <FigureRow
      figures={[
        createFigure(
          t('overview.figures.activeConflicts'),
          conflictCount,
          'red',
        ),
        createFigure(
          t('overview.figures.seriousStories'),
          seriousCount,
          'orange',
        ),
        createFigure(t('overview.figures.risingTheaters'), risingCount, 'blue'),
      ]}
    />
  );
};
