import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { fitBounds } from '../../domain/map/camera';
import { mergeMarkers } from '../../domain/map/markerLayout';
import { projectPosition, toScreenPoint } from '../../domain/map/projection';
import { getBaseMapColors } from '../../theme/mapColors';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import type { Bounds, Coordinates } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';
import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { MARKER_SIZE, MarkerSymbol } from './MarkerSymbol';
import { useLayoutSize } from './useLayoutSize';

const MIXED_SYMBOL: IconSymbol = { icon: 'newspaper-variant', hue: 'slate' };

interface MiniMapMarker extends Coordinates {
  id: string;
  symbol: IconSymbol;
  count?: number;
  isHighlighted?: boolean;
}

interface MiniMapProps {
  bounds: Bounds;
  markers: readonly MiniMapMarker[];
  shapes?: readonly MapFeature[];
  /** The shape to emphasize. */
  selectedFeatureId?: string;
  height: number;
  label: string;
}

/** A static map that fills the width of its parent and fits `bounds`. */
export const MiniMap = ({
  bounds: { minLat, minLon, maxLat, maxLon },
  markers,
  shapes,
  selectedFeatureId,
  height,
  label,
}: MiniMapProps) => {
  const colors = getBaseMapColors(useAppTheme());
  const {
    size: { width },
    handleLayout,
  } = useLayoutSize();

  const viewport = useMemo(() => {
    const size = { width, height };
    const bounds = { minLat, minLon, maxLat, maxLon };
    return { ...size, ...fitBounds(bounds, size, spacing.lg) };
  }, [minLat, minLon, maxLat, maxLon, width, height]);

  const mergedMarkers = useMemo(
    () =>
      mergeMarkers(
        markers.map(marker => ({
          ...marker,
          ...projectPosition([marker.lon, marker.lat]),
          count: marker.count ?? 1,
        })),
        viewport,
      ),
    [markers, viewport],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.map, { height }]}
    >
      <View style={styles.drawing}>
        <MapDrawing
          viewport={viewport}
          colors={colors}
          shapes={shapes}
          selectedFeatureId={selectedFeatureId}
        />
      </View>
      <MapLabels viewport={viewport} markers={mergedMarkers} colors={colors} />
      {mergedMarkers.map(marker => {
        const { x, y } = toScreenPoint(marker, viewport);
        return (
          <View key={marker.id} style={[styles.marker, { left: x, top: y }]}>
            <MarkerSymbol
              {...(marker.majoritySymbol ?? MIXED_SYMBOL)}
              count={marker.count}
              isHighlighted={marker.isHighlighted}
            />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: 'hidden', pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
  marker: { position: 'absolute', margin: -MARKER_SIZE / 2 },
});
