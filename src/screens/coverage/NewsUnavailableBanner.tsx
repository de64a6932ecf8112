import { Banner } from '../../components/common/Banner';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectIsNewsUnavailable } from '../../store/selectors/newsStatusSelectors';
import { selectEvaluatedAt } from '../../store/selectors/sourceSelectors';

/** Shows the time of the cached news while the phone is online and every news source fails. */
export const NewsUnavailableBanner = () => {
  const { t } = useTranslation();
  const isNewsUnavailable = useAppSelector(selectIsNewsUnavailable);
  const refreshedAt = useAppSelector(selectEvaluatedAt);
  const time = useTimeLabel(refreshedAt, useFormatters().formatTimestamp);
  if (!isNewsUnavailable || refreshedAt === null) {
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
