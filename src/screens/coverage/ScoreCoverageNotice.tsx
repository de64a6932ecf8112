import { Surface } from '../../components/common/Surface';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWorldCoverage } from '../../store/selectors/coverageSelectors';
import { selectIsNewsUnavailable } from '../../store/selectors/newsStatusSelectors';
import { selectFirstProvisionalTheater } from '../../store/selectors/theaterSelectors';
import { NewsUnavailableBanner } from './NewsUnavailableBanner';
import { CoverageNotice } from './CoverageNotice';

/** A regional feed can leave one theater provisional while the world's coverage is complete. */
const TheaterCoverageNotice = () => {
  const { t } = useTranslation();
  const theater = useAppSelector(selectFirstProvisionalTheater);
  return (
    theater && (
      <CoverageNotice
        coverage={theater.coverage}
        subject={t(`common.theaters.${theater.id}`)}
      />
    )
  );
};

/** The coverage notice of a screen that shows every theater. */
export const ScoreCoverageNotice = () => {
  const coverage = useAppSelector(selectWorldCoverage);
  const isNewsUnavailable = useAppSelector(selectIsNewsUnavailable);
  if (coverage.isProvisional) {
    return <CoverageNotice coverage={coverage} />;
  }
  return isNewsUnavailable ? (
    <Surface>
      <NewsUnavailableBanner />
    </Surface>
  ) : (
    <TheaterCoverageNotice />
  );
};
