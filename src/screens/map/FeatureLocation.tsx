import { useTranslation } from 'react-i18next';
import { Surface } from '../../components/common/Surface';
import { LocationCard } from '../../components/maps/LocationCard';
import { MiniMap } from '../../components/maps/MiniMap';
import { useFormatters } from '../../contexts/FormattersContext';
import { projectFeature, toBounds } from '../../domain/map/featureGeometry';
import {
  isBundledFeature,
  isCountryFeature,
} from '../../domain/map/featureKinds';
import { LAYER_SYMBOLS } from '../../theme/symbols';
import type { MapFeature } from '../../types/map.types';

const SHAPE_MAP_HEIGHT = 220;

export const FeatureLocation = ({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const { formatCountry, formatNumber } = useFormatters();
  const { name, layer, geometryType, coordinates, countryCode } = feature;

  if (geometryType !== 'point') {
    return (
      <Surface>
        <MiniMap
          bounds={toBounds(projectFeature(feature).box)}
          markers={[]}
          shapes={[feature]}
          selectedFeatureId={feature.id}
          height={SHAPE_MAP_HEIGHT}
          label={t('map.detail.mapLabel', { name })}
        />
      </Surface>
    );
  }

  const [[lon, lat]] = coordinates;
  const cardProps = { point: { lat, lon }, symbol: LAYER_SYMBOLS[layer] };

  if (isCountryFeature(feature)) {
    return (
      <LocationCard
        {...cardProps}
        precision="country"
        title={countryCode === null ? name : formatCountry(countryCode)}
        caption={t('map.detail.countryPosition')}
      />
    );
  }

  const formatDegrees = (degrees: number) => ({
    value: formatNumber(Math.abs(degrees), 2),
  });
  return (
    <LocationCard
      {...cardProps}
      precision="exact"
      title={t('map.detail.coordinates', {
        lat: t(
          lat < 0 ? 'map.detail.south' : 'map.detail.north',
          formatDegrees(lat),
        ),
        lon: t(
          lon < 0 ? 'map.detail.west' : 'map.detail.east',
          formatDegrees(lon),
        ),
      })}
      caption={t(
        isBundledFeature(feature)
          ? 'map.detail.approximatePosition'
          : 'map.detail.reportedPosition',
      )}
    />
  );
};
