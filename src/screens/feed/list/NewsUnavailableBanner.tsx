import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { selectNewsProblem } from '../../../store/selectors/newsStatusSelectors';
import { selectIsOnline } from '../../../store/selectors/runtimeSelectors';
import { selectEvaluatedAt } from '../../../store/selectors/sourceSelectors';

/** Keeps a feed that cannot be refreshed from looking like a quiet day. */
export const NewsUnavailableBanner = () => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isNewsUnavailable = useAppSelector(selectNewsProblem) === 'failed';
  const refreshedAt = useAppSelector(selectEvaluatedAt);
  const time = useTimeLabel(refreshedAt, useFormatters().formatTimestamp);
  if (!isOnline || !isNewsUnavailable || refreshedAt === null) {
    return null;
  }
  return (
    <Banner
      icon="clock-outline"
      hue="amber"
      message={t('feed.list.newsUnavailable', { time })}
    />
  );
};
