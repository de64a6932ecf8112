import { useTranslation } from '../../contexts/TranslationContext';
import { getLocationId } from '../../domain/locations/locationRefs';
import { sortByImportance } from '../../domain/map/featureImportance';
import { isStoryFeature } from '../../domain/map/featureKinds';
import type { TimeWindow } from '../../types/event.types';
import type { MapOverlays } from '../../types/mapView.types';
import { FeatureCard } from './FeatureCard';
import { FeatureListSheet } from './FeatureListSheet';
import { LocationStorySheet } from './LocationStorySheet';
import { MarkerStorySheet } from './MarkerStorySheet';
import type { useMapSelection } from './useMapSelection';
import { ViewListSheet } from './ViewListSheet';

/** The list of everything in view replaces the map, so it may cover more of it. */
const VIEW_LIST_HEIGHT_RATIO = 1.4;

interface SelectionSheetProps {
  selection: ReturnType<typeof useMapSelection>;
  overlays: MapOverlays;
  timeWindow: TimeWindow;
  maxHeight: number;
}

/** Shows the sheet that suits the selection. */
export const SelectionSheet = ({
  selection,
  overlays,
  timeWindow,
  maxHeight,
}: SelectionSheetProps) => {
  const { t } = useTranslation();
  const {
    selectedFeatures: features,
    selectedLocation,
    isViewSelected,
  } = selection;
  const sheetProps = {
    maxHeight,
    onHeightChange: selection.revealSelection,
    onClose: selection.clearSelection,
  };

  if (isViewSelected) {
    return (
      <ViewListSheet
        {...sheetProps}
        maxHeight={maxHeight * VIEW_LIST_HEIGHT_RATIO}
        overlays={overlays}
      />
    );
  }
  if (selectedLocation) {
    return (
      <LocationStorySheet
        key={getLocationId(selectedLocation)}
        {...sheetProps}
        location={selectedLocation}
        timeWindow={timeWindow}
      />
    );
  }
  if (features.some(isStoryFeature)) {
    return (
      <MarkerStorySheet
        key={features[0].id}
        {...sheetProps}
        features={features}
        timeWindow={timeWindow}
        onZoom={() => selection.zoomToFeatures(features)}
      />
    );
  }
  if (features.length > 1) {
    return (
      <FeatureListSheet
        key={features[0].id}
        {...sheetProps}
        title={t('map.list.here', { count: features.length })}
        features={sortByImportance(features)}
      />
    );
  }
  return (
    features.length === 1 && (
      <FeatureCard {...sheetProps} feature={features[0]} />
    )
  );
};
