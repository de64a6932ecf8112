import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { HeroStatus } from '../../components/theaters/HeroStatus';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectNewsProblem } from '../../store/selectors/newsStatusSelectors';
import { selectSourceProgress } from '../../store/selectors/overviewSelectors';
import { selectEvaluatedAt } from '../../store/selectors/sourceSelectors';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';

export const UpdateStatus = () => {
  const { t } = useTranslation();
  const status = useAppSelector(selectEvaluationStatus);
  const isStale = useAppSelector(selectNewsProblem) !== null;
  const evaluatedAt = useAppSelector(selectEvaluatedAt);
  const time = useTimeLabel(evaluatedAt, useFormatters().formatTimestamp);
  const { isChecking, ...counts } = useAppSelector(
    selectSourceProgress,
    shallowEqual,
  );

  if (status === 'noData') {
    return (
      <HeroStatus
        message={t('overview.status.noNews', counts)}
        dotHue="slate"
      />
    );
  }
  if (status === 'ready' && isStale) {
    const key = isChecking ? 'staleAndChecking' : 'stale';
    return (
      <HeroStatus message={t(`overview.status.${key}`, { time })} isStale />
    );
  }
  if (status === 'loading' || isChecking) {
    return (
      <HeroStatus
        message={t('overview.status.checking', counts)}
        dotHue="blue"
      />
    );
  }
  return (
    <HeroStatus
      message={t('overview.status.current', { ...counts, time })}
      dotHue={counts.okCount === counts.enabledCount ? 'green' : 'amber'}
    />
  );
};
