import { useMemo } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  createCountryRef,
  toLocationRef,
} from '../../domain/locations/locationRefs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WorldEvent } from '../../types/event.types';
import { LocationRow } from '../locations/LocationRow';
import { EventMiniMap } from '../map/EventMiniMap';

const listCountryCodes = ({ countryCode, affectedCountryCodes }: WorldEvent) =>
  affectedCountryCodes ?? (countryCode === null ? [] : [countryCode]);

/** The map of an event, and a row for each area that contains it, from the smallest to its theater. */
export const EventLocation = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const location = useMemo(() => toLocationRef(event), [event]);
  const countries = useMemo(
    () => listCountryCodes(event).map(createCountryRef),
    [event],
  );
  const {
    lat,
    lon,
    locationName,
    locationPrecision: precision,
    regionId,
  } = event;
  const city = location?.kind === 'city' ? location : null;
  const hasPoint = lat !== null && lon !== null && precision !== null;

  return (
    <RowGroup>
      {hasPoint && <EventMiniMap event={event} />}
      {city && (
        <LocationRow
          location={city}
          subtitle={t('feed.location.precision.city')}
          hasWatchButton
        />
      )}
      {hasPoint && !city && precision !== 'country' && (
        <ListRow
          title={
            precision === 'exact' || locationName === null
              ? `${formatNumber(lat, 2)}°, ${formatNumber(lon, 2)}°`
              : locationName
          }
          subtitle={t(`feed.location.precision.${precision}`)}
          symbol={{
            icon:
              precision === 'exact' ? 'crosshairs-gps' : 'map-marker-radius',
            hue: 'slate',
          }}
        />
      )}
      {countries.map(country => (
        <LocationRow
          key={country.countryCode}
          location={country}
          subtitle={
            precision === 'country'
              ? t('feed.location.precision.country')
              : undefined
          }
          hasWatchButton={!city}
        />
      ))}
      {!hasPoint && countries.length === 0 && regionId === null && (
        <ListRow
          title={t('feed.location.unknownTitle')}
          subtitle={t('feed.location.unknownCaption')}
          symbol={{ icon: 'map-marker-question-outline', hue: 'slate' }}
        />
      )}
      {regionId !== null && (
        <ListRow
          title={t(`common.theaters.${regionId}`)}
          subtitle={t('feed.location.theater')}
          symbol={{ icon: 'radar', hue: 'slate' }}
          onPress={() =>
            navigation.navigate('TheaterDetail', { theaterId: regionId })
          }
        />
      )}
    </RowGroup>
  );
};
