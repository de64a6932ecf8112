import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import {
  selectArePreferencesUnreadable,
  selectIsOnline,
  selectStorageFailure,
} from '../../store/selectors/runtimeSelectors';
import { selectLastUpdatedAt } from '../../store/selectors/sourceSelectors';

export const OfflineBanner = () => {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const lastUpdatedAt = useAppSelector(selectLastUpdatedAt);
  const time = useTimeLabel(lastUpdatedAt, useFormatters().formatTimestamp);
  if (isOnline) {
    return null;
  }
  const message =
    lastUpdatedAt === null
      ? t('common.offline.withoutData')
      : t('common.offline.withData', { time });
  return <Banner icon="cloud-off-outline" hue="amber" message={message} />;
};

export const StorageBanner = () => {
  const { t } = useTranslation();
  const failure = useAppSelector(selectStorageFailure);
  const arePreferencesUnreadable = useAppSelector(
    selectArePreferencesUnreadable,
  );
  return (
    <>
      {failure && (
        <Banner
          icon="content-save-alert-outline"
          hue="red"
          message={t(`common.storage.${failure}`)}
        />
      )}
      {arePreferencesUnreadable && (
        <Banner
          icon="cog-off-outline"
          hue="amber"
          message={t('common.storage.preferences')}
        />
      )}
    </>
  );
};
