import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/theaters/Notice';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCollectionMessage } from '../../hooks/useCollectionMessage';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectNewsProblem } from '../../store/selectors/newsStatusSelectors';
import { selectIsOnline } from '../../store/selectors/runtimeSelectors';
import { selectEvaluatedAt } from '../../store/selectors/sourceSelectors';

export const CollectionNotice = () => {
  const message = useCollectionMessage();
  return message === null ? null : (
    <Notice icon="timer-sand" hue="slate" message={message} />
  );
};

/** Hidden while offline, when the offline banner gives the same time. */
export const StaleScoresNotice = () => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isStale = useAppSelector(selectNewsProblem) !== null;
  const evaluatedAt = useAppSelector(selectEvaluatedAt);
  const time = useTimeLabel(evaluatedAt, useFormatters().formatTimestamp);
  if (!isStale || !isOnline) {
    return null;
  }
  const message = t('theaters.staleScores', { time });
  return <Notice icon="clock-outline" hue="amber" message={message} />;
};
