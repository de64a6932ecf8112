import { useMemo } from 'react';
import { useTranslation } from '../../contexts/TranslationContext';
import { getLocationBounds } from '../../domain/locations/locationBounds';
import { getConflictZones } from '../../domain/map/bundledLayers';
import { buildStoryFeatures } from '../../domain/map/storyFeatures';
import type { Bounds } from '../../types/geo.types';
import type { LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import { MiniMapCard } from './MiniMapCard';

const MAP_HEIGHT = 220;

interface StoryMiniMapProps {
  /** The array must keep its identity between renders. */
  stories: readonly Story[];
  area: LocationRef | Bounds;
  name: string;
}

/** The stories and conflict zones of an area. A country's own map counts its country-only stories in the caption. */
export const StoryMiniMap = ({ stories, area, name }: StoryMiniMapProps) => {
  const { t } = useTranslation();
  const isLocation = 'kind' in area;

  const { features, countryOnlyCount } = useMemo(() => {
    const storyFeatures = buildStoryFeatures(stories);
    const mappedFeatures = isLocation
      ? storyFeatures.filter(
          ({ report }) => report.locationPrecision !== 'country',
        )
      : storyFeatures;
    return {
      features: [...getConflictZones(), ...mappedFeatures],
      countryOnlyCount: storyFeatures.length - mappedFeatures.length,
    };
  }, [stories, isLocation]);

  return (
    <MiniMapCard
      bounds={isLocation ? getLocationBounds(area) : area}
      features={features}
      selectedLocation={isLocation ? area : undefined}
      height={MAP_HEIGHT}
      label={t('map.detail.mapLabel', { name })}
      caption={
        isLocation && area.kind === 'country' && countryOnlyCount > 0
          ? t('map.miniMap.countryOnly', { count: countryOnlyCount })
          : t('map.miniMap.caption')
      }
    />
  );
};
