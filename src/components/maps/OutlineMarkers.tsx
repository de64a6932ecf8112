import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { toScreenPoint } from '../../domain/map/projection';
import type { Camera, MapMarker, Size } from '../../types/mapView.types';
import { Touchable } from '../common/Touchable';
import { containsFeature, getZIndex } from './layout/markers';
import { MarkerSymbol } from './MarkerSymbol';
import { useBatchedMarkers } from './useBatchedMarkers';
import { useMarkerLabel } from './useMarkerLabel';

const SELECTED_Z_INDEX = 10;

interface OutlineMarkerProps extends Size {
  marker: MapMarker;
  camera: SharedValue<Camera>;
  isSelected: boolean;
  onPress(marker: MapMarker): void;
}

/**
 * Follows the camera at a constant size. `width` and `height` are those of the
 * map. The button is no larger than its symbol, so that it covers no neighbor;
 * the map's hit test extends it to the minimum touch size.
 */
const OutlineMarker = memo(
  ({
    marker,
    camera,
    width,
    height,
    isSelected,
    onPress,
  }: OutlineMarkerProps) => {
    const label = useMarkerLabel(marker);
    // The worklet copies what it captures to the UI thread, so it must not capture `marker`.
    const { x, y } = marker;
    const positionStyle = useAnimatedStyle(() => {
      const point = toScreenPoint({ x, y }, { ...camera.get(), width, height });
      return { transform: [{ translateX: point.x }, { translateY: point.y }] };
    });
    const frameStyle = {
      left: -marker.width / 2,
      top: -marker.height / 2,
      zIndex: isSelected ? SELECTED_Z_INDEX : getZIndex(marker),
    };
    return (
      <Animated.View style={[styles.frame, frameStyle, positionStyle]}>
        <Touchable
          aria-label={label}
          aria-expanded={isSelected}
          onPress={() => onPress(marker)}
          style={[
            styles.button,
            { width: marker.width, height: marker.height },
          ]}
        >
          <MarkerSymbol marker={marker} isSelected={isSelected} />
        </Touchable>
      </Animated.View>
    );
  },
);

interface OutlineMarkersProps extends Omit<
  OutlineMarkerProps,
  'marker' | 'isSelected'
> {
  markers: readonly MapMarker[];
  selectedFeatureId: string | null;
}

export const OutlineMarkers = ({
  markers,
  selectedFeatureId,
  ...markerProps
}: OutlineMarkersProps) =>
  useBatchedMarkers(markers).map(marker => (
    <OutlineMarker
      key={marker.lead.id}
      {...markerProps}
      marker={marker}
      isSelected={containsFeature(marker, selectedFeatureId)}
    />
  ));

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  button: { alignItems: 'center', justifyContent: 'center' },
});
