import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { getCountryName } from '../../domain/geo/countries';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import type { TheaterId } from '../../types/theater.types';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { LocationCard } from '../maps/LocationCard';

interface EventLocationProps {
  event: WorldEvent;
  onOpenTheater(theaterId: TheaterId): void;
}

/** "Odesa, Ukraine", "Ukraine" or "Red Sea". Null if the event names neither a toponym nor a country. */
const useLocationTitle = ({
  locationName,
  locationPrecision,
  countryCode,
}: WorldEvent): string | null => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  if (countryCode === null) {
    return locationName;
  }
  const country = formatCountry(countryCode);
  const isCountryOnly =
    locationName === null ||
    locationPrecision === 'country' ||
    locationName === getCountryName(countryCode, 'en');
  return isCountryOnly
    ? country
    : t('feed.location.nameAndCountry', { name: locationName, country });
};

/** The mini-map of an event. Without coordinates there is no map, since any marker would be a guess. */
export const EventLocation = ({ event, onOpenTheater }: EventLocationProps) => {
  const { t } = useTranslation();
  const { lat, lon, locationPrecision, regionId } = event;
  const theaterLink =
    regionId === null
      ? undefined
      : {
          label: t(`common.theaters.${regionId}`),
          onPress: () => onOpenTheater(regionId),
        };
  const title = useLocationTitle(event) ?? theaterLink?.label;

  if (lat !== null && lon !== null && locationPrecision !== null) {
    return (
      <LocationCard
        point={{ lat, lon }}
        precision={locationPrecision}
        symbol={CATEGORY_SYMBOLS[event.category]}
        title={title ?? `${lat.toFixed(2)}°, ${lon.toFixed(2)}°`}
        caption={t(`feed.location.precision.${locationPrecision}`)}
        link={theaterLink}
      />
    );
  }
  return (
    <RowGroup>
      {title === undefined ? (
        <ListRow
          title={t('feed.location.unknownTitle')}
          subtitle={t('feed.location.unknownCaption')}
          symbol={{ icon: 'map-marker-question-outline', hue: 'slate' }}
        />
      ) : (
        <ListRow
          title={title}
          subtitle={t('feed.location.mentioned')}
          symbol={{ icon: 'earth', hue: 'slate' }}
        />
      )}
      {theaterLink && (
        <ListRow
          title={theaterLink.label}
          symbol={{ icon: 'radar', hue: 'blue' }}
          onPress={theaterLink.onPress}
        />
      )}
    </RowGroup>
  );
};
