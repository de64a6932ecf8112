import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { fitBounds } from '../../domain/map/camera';
import { toScreenPoint } from '../../domain/map/projection';
import { getBaseMapColors } from '../../theme/mapColors';
import { spacing } from '../../theme/metrics';
import type { Bounds } from '../../types/geo.types';
import type { LocationRef } from '../../types/location.types';
import type { MapFeature } from '../../types/map.types';
import type { Viewport } from '../../types/mapView.types';
import { groupBy } from '../../utils/collections';
import { containsFeature, getZIndex } from './layout/markers';
import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MarkerSymbol } from './MarkerSymbol';
import { useLayoutSize } from './useLayoutSize';
import { useNextFrameValue } from '../common/useNextFrameValue';
import { useOverlays } from './useOverlays';

interface ContentProps {
  /** Points and shapes of any layer. The array must keep its identity between renders. */
  features: readonly MapFeature[];
  selectedFeatureId?: string | null;
  /** The country or city to outline. */
  selectedLocation?: LocationRef;
}

const MiniMapContent = memo(
  ({
    viewport,
    features,
    selectedFeatureId = null,
    selectedLocation,
  }: ContentProps & { viewport: Viewport }) => {
    const colors = getBaseMapColors(useAppTheme());
    const featuresByLayer = useMemo(
      () => Object.fromEntries(groupBy(features, feature => feature.layer)),
      [features],
    );
    const { markers, shapes } = useOverlays(featuresByLayer, viewport);
    return (
      <>
        <View style={styles.drawing}>
          <MapDrawing
            viewport={viewport}
            colors={colors}
            shapes={shapes}
            selectedFeatureId={selectedFeatureId}
            selectedLocation={selectedLocation}
          />
        </View>
        <MapLabels viewport={viewport} markers={markers} colors={colors} />
        {markers.map(marker => {
          const { lead, width, height } = marker;
          const { x, y } = toScreenPoint(marker, viewport);
          const frame = {
            left: x - width / 2,
            top: y - height / 2,
            width,
            height,
          };
          return (
            <View
              key={lead.id}
              aria-hidden
              style={[styles.marker, frame, { zIndex: getZIndex(marker) }]}
            >
              <MarkerSymbol
                marker={marker}
                isSelected={containsFeature(marker, selectedFeatureId)}
              />
            </View>
          );
        })}
      </>
    );
  },
);

export interface MiniMapProps extends ContentProps {
  bounds: Bounds;
  height: number;
  label: string;
}

/** A static map that fills the width of its parent and fits `bounds`. */
export const MiniMap = ({
  bounds: { minLat, minLon, maxLat, maxLon },
  height,
  label,
  ...contentProps
}: MiniMapProps) => {
  const { land } = getBaseMapColors(useAppTheme());
  const {
    size: { width },
    handleLayout,
  } = useLayoutSize();
  const isScreenVisible = useNextFrameValue(true, false);

  const viewport = useMemo(() => {
    const size = { width, height };
    const bounds = { minLat, minLon, maxLat, maxLon };
    return { ...size, ...fitBounds(bounds, size, spacing.lg) };
  }, [minLat, minLon, maxLat, maxLon, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.map, { height, backgroundColor: land }]}
    >
      {isScreenVisible && (
        <MiniMapContent {...contentProps} viewport={viewport} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
