import { memo } from 'react';
import type { BaseMapStatus } from '../../components/maps/BaseMap';
import { MapNotice } from '../../components/maps/MapNotice';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  listLayerNotices,
  type LayerNotice,
} from '../../domain/map/layerNotices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useManualRefresh } from '../../hooks/useManualRefresh';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectLayerStatuses } from '../../store/selectors/layerStatusSelectors';
import { selectIsOnline } from '../../store/selectors/runtimeSelectors';
import type { MapLayer } from '../../types/map.types';

const MAX_NAMED_LAYER_COUNT = 2;

const LayerNoticeView = ({ cause, layers, dataEndedAt }: LayerNotice) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatList, formatTimestamp } = useFormatters();
  const { canRefresh, isRefreshing, refresh } = useManualRefresh();
  const time = useTimeLabel(dataEndedAt, formatTimestamp);
  const names = layers.map(layer => t(`common.layers.${layer}`));
  const detail =
    names.length > MAX_NAMED_LAYER_COUNT
      ? t('map.notices.manyLayers', { name: names[0], value: names.length - 1 })
      : formatList(names);

  if (cause === 'loading' || isRefreshing) {
    return <MapNotice message={t('map.notices.loading')} isBusy />;
  }
  if (cause === 'disabled') {
    return (
      <MapNotice
        message={t('map.notices.disabled')}
        detail={detail}
        action={{
          label: t('map.notices.openSources'),
          onPress: () => navigation.navigate('Sources'),
        }}
      />
    );
  }
  return (
    <MapNotice
      message={t(`map.notices.${cause}`, { time })}
      detail={detail}
      action={
        canRefresh
          ? { label: t('common.refresh'), onPress: refresh }
          : undefined
      }
    />
  );
};

interface MapNoticesProps {
  activeLayers: readonly MapLayer[];
  baseMapStatus: BaseMapStatus;
  onRetryBaseMap(): void;
}

/** Shows why data is missing or old, and why the base map is missing. */
export const MapNotices = memo(
  ({ activeLayers, baseMapStatus, onRetryBaseMap }: MapNoticesProps) => {
    const { t } = useTranslation();
    const isOnline = useAppSelector(selectIsOnline);
    const statuses = useAppSelector(selectLayerStatuses);
    return (
      <>
        {listLayerNotices(statuses, activeLayers, isOnline).map(notice => (
          <LayerNoticeView key={notice.cause} {...notice} />
        ))}
        {baseMapStatus === 'loading' && (
          <MapNotice message={t('map.notices.baseMapLoading')} isBusy />
        )}
        {baseMapStatus === 'unavailable' && (
          <MapNotice
            message={t('map.notices.baseMapUnavailable')}
            action={
              isOnline
                ? { label: t('common.retry'), onPress: onRetryBaseMap }
                : undefined
            }
          />
        )}
      </>
    );
  },
);
