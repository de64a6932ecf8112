import { useTranslation } from 'react-i18next';
import type { BaseMapStatus } from '../../components/maps/BaseMap';
import { MapNotice } from '../../components/maps/MapNotice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { selectMissingDataReason } from '../../store/selectors/mapSelectors';
import type { MapLayer } from '../../types/map.types';

interface MapNoticesProps {
  activeLayers: readonly MapLayer[];
  baseMapStatus: BaseMapStatus;
  onRetryBaseMap(): void;
}

/** Says why data or the base map is missing. */
export const MapNotices = ({
  activeLayers,
  baseMapStatus,
  onRetryBaseMap,
}: MapNoticesProps) => {
  const { t } = useTranslation();
  const { canRefresh, isRefreshing, refresh } = useManualRefresh();
  const missingDataReason = useAppSelector(state =>
    selectMissingDataReason(state, activeLayers),
  );
  const isLoadingData = isRefreshing || missingDataReason === 'loading';

  const createAction = (label: string, onPress: () => void) =>
    canRefresh ? { label, onPress } : undefined;

  return (
    <>
      {missingDataReason &&
        (isLoadingData ? (
          <MapNotice message={t('map.notices.loading')} isBusy />
        ) : (
          <MapNotice
            message={t(`map.notices.${missingDataReason}`)}
            action={createAction(t('common.refresh'), refresh)}
          />
        ))}
      {baseMapStatus === 'loading' && (
        <MapNotice message={t('map.notices.baseMapLoading')} isBusy />
      )}
      {baseMapStatus === 'unavailable' && (
        <MapNotice
          message={t('map.notices.baseMapUnavailable')}
          action={createAction(t('common.retry'), onRetryBaseMap)}
        />
      )}
    </>
  );
};
