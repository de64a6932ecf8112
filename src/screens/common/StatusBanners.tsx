import { useRoute } from '@react-navigation/native';
import { Banner } from '../../components/common/Banner';
import { Touchable } from '../../components/common/Touchable';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectIsOnline } from '../../store/selectors/runtimeSelectors';
import { selectLastUpdatedAt } from '../../store/selectors/sourceSelectors';
import {
  selectArePreferencesUnreadable,
  selectQuarantinedSliceNames,
  selectStorageFailure,
} from '../../store/slices/storageSlice';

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

const RecoveryBanner = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useRoute();
  const sliceName = useAppSelector(selectQuarantinedSliceNames).at(0);
  if (!sliceName || route.name === 'Recovery') {
    return null;
  }
  const message = t('backup.storage.damaged', {
    collection: t(`backup.collections.${sliceName}`),
  });
  return (
    <Touchable
      aria-label={message}
      onPress={() => navigation.navigate('Recovery', { sliceName })}
    >
      <Banner icon="database-alert-outline" hue="red" message={message} />
    </Touchable>
  );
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
          message={t(`backup.storage.${failure}`)}
        />
      )}
      <RecoveryBanner />
      {arePreferencesUnreadable && (
        <Banner
          icon="cog-off-outline"
          hue="amber"
          message={t('backup.storage.preferences')}
        />
      )}
    </>
  );
};
