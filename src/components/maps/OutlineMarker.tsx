import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { toScreenPoint } from '../../domain/map/projection';
import type { Camera, MapMarker, Size } from '../../types/mapView.types';
import { Touchable } from '../common/Touchable';
import { LayerMarkerSymbol } from './LayerMarkerSymbol';
import { MARKER_SIZE } from './MarkerSymbol';
import { useMarkerLabel } from './useFeatureTitle';

interface OutlineMarkerProps extends Size {
  marker: MapMarker;
  camera: SharedValue<Camera>;
  isSelected: boolean;
  onPress(marker: MapMarker): void;
}

/** Follows the camera at a constant size. `width` and `height` are those of the map. */
export const OutlineMarker = memo(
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
    return (
      <Animated.View
        style={[styles.marker, isSelected && styles.selected, positionStyle]}
      >
        <Touchable
          aria-label={label}
          aria-expanded={isSelected}
          onPress={() => onPress(marker)}
        >
          <LayerMarkerSymbol marker={marker} isSelected={isSelected} />
        </Touchable>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
  },
  selected: { zIndex: 1 },
});
