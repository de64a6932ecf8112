import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Surface } from '../../components/common/Surface';
import { MiniMap } from '../../components/maps/MiniMap';
import { useTranslation } from '../../contexts/TranslationContext';
import { getLocationBounds } from '../../domain/locations/locationBounds';
import { RADIUS_OPTIONS_KM } from '../../domain/locations/locationRefs';
import { buildStoryFeatures } from '../../domain/map/storyFeatures';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { selectLocationStories } from '../../store/selectors/locationSelectors';
import type { CityRef, RadiusKm } from '../../types/location.types';

const MAP_HEIGHT = 150;
/** On a smaller screen, the map would push the sheet's button out of view. */
const MIN_WINDOW_HEIGHT_FOR_MAP = 800;

interface RadiusOptionsProps {
  city: CityRef;
  onChange(radiusKm: RadiusKm): void;
}

/** A city's radius, with the area and the stories that it encloses. */
export const RadiusOptions = ({ city, onChange }: RadiusOptionsProps) => {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const name = useLocationFormatters().formatLocationLabel(city);
  const stories = useAppSelector(state => selectLocationStories(state, city));
  const features = useMemo(() => buildStoryFeatures(stories), [stories]);
  const title = t('watchlist.options.distance');

  return (
    <LabeledGroup
      title={title}
      detail={
        stories.length > 0
          ? t('locations.storiesThisWeek', { count: stories.length })
          : undefined
      }
    >
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_MAP && (
        <Surface>
          <MiniMap
            bounds={getLocationBounds(city)}
            features={features}
            selectedLocation={city}
            height={MAP_HEIGHT}
            label={t('map.detail.mapLabel', { name })}
          />
        </Surface>
      )}
      <SegmentedControl
        label={title}
        options={RADIUS_OPTIONS_KM.map(value => ({
          value,
          label: t('locations.kilometers', { value }),
        }))}
        selectedValue={city.radiusKm}
        onSelect={onChange}
      />
    </LabeledGroup>
  );
};
