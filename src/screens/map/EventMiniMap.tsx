import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { FloatingPanel } from '../../components/maps/FloatingPanel';
import { MiniMap } from '../../components/maps/MiniMap';
import { MINI_MAP_RADII_KM } from '../../config/mapLayers';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  getLocationBounds,
  getRadiusBounds,
} from '../../domain/locations/locationBounds';
import { createCountryRef } from '../../domain/locations/locationRefs';
import { buildStoryFeatures } from '../../domain/map/storyFeatures';
import { createStory } from '../../domain/stories/groupStories';
import { useOpenMap } from '../../hooks/useOpenMap';
import { spacing } from '../../theme/metrics';
import type { WorldEvent } from '../../types/event.types';

const HEIGHT = 156;

/** A report that names only a country gets the country's outline, because it has no coordinates of its own. */
const buildMapProps = (event: WorldEvent) => {
  const { lat, lon, locationPrecision, countryCode } = event;
  if (lat === null || lon === null || locationPrecision === null) {
    return null;
  }
  if (locationPrecision === 'country') {
    const country = createCountryRef(countryCode ?? '');
    return {
      bounds: getLocationBounds(country),
      features: [],
      selectedLocation: country,
    };
  }
  const features = buildStoryFeatures([createStory([event])]);
  return {
    bounds: getRadiusBounds({ lat, lon }, MINI_MAP_RADII_KM[locationPrecision]),
    features,
    selectedFeatureId: features[0].id,
  };
};

/** The location of one report, which opens the Map tab there. Renders nothing without coordinates. */
export const EventMiniMap = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const { formatEventTitle, formatLocation } = useFormatters();
  const openMap = useOpenMap();
  const mapProps = useMemo(() => buildMapProps(event), [event]);
  const name = formatLocation(event) ?? formatEventTitle(event);
  return (
    mapProps && (
      <Touchable
        aria-label={t('map.miniMap.open')}
        onPress={() => openMap(mapProps.bounds)}
      >
        <MiniMap
          {...mapProps}
          height={HEIGHT}
          label={t('map.detail.mapLabel', { name })}
        />
        <FloatingPanel style={styles.hint}>
          <Icon name="arrow-expand" size={14} />
        </FloatingPanel>
      </Touchable>
    )
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 6,
  },
});
