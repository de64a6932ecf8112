import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listOverlayFeatures } from '../../domain/map/buildOverlays';
import type { MapOverlays } from '../../types/mapView.types';
import { FeatureCard } from './FeatureCard';
import { FeatureListSheet } from './FeatureListSheet';
import type { useMapSelection } from './useMapSelection';

const MAX_HEIGHT_RATIO = 0.6;

interface SelectionSheetProps {
  selection: ReturnType<typeof useMapSelection>;
  overlays: MapOverlays;
  mapHeight: number;
}

/** Shows a card for one feature, and a list for several or for the whole view. */
export const SelectionSheet = ({
  selection,
  overlays,
  mapHeight,
}: SelectionSheetProps) => {
  const { t } = useTranslation();
  const { selectedFeatures, isViewSelected } = selection;
  const features = useMemo(
    () => (isViewSelected ? listOverlayFeatures(overlays) : selectedFeatures),
    [isViewSelected, overlays, selectedFeatures],
  );
  const count = features.length;
  const sheetProps = {
    maxHeight: Math.round(mapHeight * MAX_HEIGHT_RATIO),
    onHeightChange: selection.revealSelection,
    onClose: selection.clearSelection,
  };

  if (isViewSelected) {
    return (
      <FeatureListSheet
        {...sheetProps}
        title={
          count > 0
            ? t('map.list.inView', { count })
            : t('map.list.nothingInView')
        }
        subtitle={count > 0 ? undefined : t('map.list.nothingInViewHint')}
        features={features}
      />
    );
  }
  if (count > 1) {
    return (
      <FeatureListSheet
        key={features[0].id}
        {...sheetProps}
        title={t('map.list.here', { count })}
        features={features}
      />
    );
  }
  return count === 1 && <FeatureCard {...sheetProps} feature={features[0]} />;
};
