import { useMemo } from 'react';
import { useFeatureTitle } from '../../components/maps/useFeatureTitle';
import { MINI_MAP_RADII_KM } from '../../config/mapLayers';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  getLocationBounds,
  getRadiusBounds,
} from '../../domain/locations/locationBounds';
import { createCountryRef } from '../../domain/locations/locationRefs';
import { projectFeature, toBounds } from '../../domain/map/featureGeometry';
import {
  isBundledFeature,
  isCountryFeature,
} from '../../domain/map/featureKinds';
import { buildStoryFeatures } from '../../domain/map/storyFeatures';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRelatedStories } from '../../store/selectors/mapSelectors';
import type { MapFeature } from '../../types/map.types';
import { MiniMapCard } from './MiniMapCard';

const SHAPE_MAP_HEIGHT = 240;
const POINT_MAP_HEIGHT = 156;

interface FeatureMapProps {
  feature: MapFeature;
  label: string;
}

const ShapeMap = ({ feature, label }: FeatureMapProps) => {
  const { t } = useTranslation();
  const stories = useAppSelector(state => selectRelatedStories(state, feature));
  const features = useMemo(
    () => [feature, ...buildStoryFeatures(stories)],
    [feature, stories],
  );
  return (
    <MiniMapCard
      bounds={toBounds(projectFeature(feature).box)}
      features={features}
      selectedFeatureId={feature.id}
      height={SHAPE_MAP_HEIGHT}
      label={label}
      caption={t(
        feature.layer === 'pipelines'
          ? 'map.shortCaveats.pipeline'
          : 'map.shortCaveats.conflictZone',
      )}
    />
  );
};

const PointMap = ({ feature, label }: FeatureMapProps) => {
  const { t } = useTranslation();
  const { formatCountry, formatNumber } = useFormatters();
  const features = useMemo(() => [feature], [feature]);
  const { id, coordinates, countryCode } = feature;
  const mapProps = {
    features,
    selectedFeatureId: id,
    height: POINT_MAP_HEIGHT,
    label,
  };

  if (isCountryFeature(feature) && countryCode !== null) {
    const country = createCountryRef(countryCode);
    return (
      <MiniMapCard
        {...mapProps}
        bounds={getLocationBounds(country)}
        selectedLocation={country}
        title={formatCountry(countryCode)}
        caption={t('map.detail.countryPosition')}
      />
    );
  }

  const [[lon, lat]] = coordinates;
  const formatDegrees = (degrees: number) => ({
    value: formatNumber(Math.abs(degrees), 2),
  });
  return (
    <MiniMapCard
      {...mapProps}
      bounds={getRadiusBounds({ lat, lon }, MINI_MAP_RADII_KM.exact)}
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

export const FeatureLocation = ({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const label = t('map.detail.mapLabel', { name: useFeatureTitle(feature) });
  const FeatureMap = feature.geometryType === 'point' ? PointMap : ShapeMap;
  return <FeatureMap feature={feature} label={label} />;
};
