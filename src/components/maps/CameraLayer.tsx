import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { getWorldSizePx } from '../../domain/map/projection';
import type { Camera, Viewport } from '../../types/mapView.types';

// Both transforms refer to a fixed zoom, so neither depends on the other. React
// commits a new drawing together with its position, so no frame shows the drawing displaced.
const REFERENCE_ZOOM = 4;

interface CameraLayerProps {
  camera: SharedValue<Camera>;
  children: ReactNode;
}

/** Moves and scales its `ViewportFrame` children with the camera, on the UI thread. */
export const CameraLayer = ({ camera, children }: CameraLayerProps) => {
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSizePx = getWorldSizePx(zoom);
    return {
      transform: [
        { translateX: -x * worldSizePx },
        { translateY: -y * worldSizePx },
        { scale: 2 ** (zoom - REFERENCE_ZOOM) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, cameraStyle]}>
      {children}
    </Animated.View>
  );
};

interface ViewportFrameProps {
  viewport: Viewport;
  children: ReactNode;
}

/** Positions a static drawing of `viewport` in a `CameraLayer`. */
export const ViewportFrame = ({ viewport, children }: ViewportFrameProps) => {
  const { x, y, zoom, width, height } = viewport;
  const worldSizePx = getWorldSizePx(REFERENCE_ZOOM);
  const transform = [
    { translateX: x * worldSizePx - width / 2 },
    { translateY: y * worldSizePx - height / 2 },
    { scale: 2 ** (REFERENCE_ZOOM - zoom) },
  ];
  return (
    <View style={[styles.frame, { width, height, transform }]}>{children}</View>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'none' },
  frame: { position: 'absolute', left: '50%', top: '50%' },
});
