import { FigureRow } from '../../components/common/FigureRow';
import { useCountFigure } from '../../components/coverage/useCountFigure';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsBriefComplete } from '../../store/selectors/briefPeriodSelectors';
import { selectWorldCoverage } from '../../store/selectors/coverageSelectors';
import {
  selectActiveConflictCount,
  selectRisingTheaterCount,
  selectSeriousStoryCount,
} from '../../store/selectors/overviewSelectors';

export const OverviewFigures = () => {
  const { t } = useTranslation();
  const conflictCount = useAppSelector(selectActiveConflictCount);
  const seriousCount = useAppSelector(selectSeriousStoryCount);
  const risingCount = useAppSelector(selectRisingTheaterCount);
  const createWeekFigure = useCountFigure(
    useAppSelector(state => selectWorldCoverage(state).isProvisional),
  );
  const createDayFigure = useCountFigure(
    useAppSelector(state => !selectIsBriefComplete(state, '24h')),
  );

  return (
    <FigureRow
      figures={[
        createWeekFigure(
          t('overview.figures.activeConflicts'),
          conflictCount,
          'red',
        ),
        createDayFigure(
          t('overview.figures.seriousStories'),
          seriousCount,
          'orange',
        ),
        createWeekFigure(
          t('overview.figures.risingTheaters'),
          risingCount,
          'blue',
        ),
      ]}
    />
  );
};
