import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { getWorldSizePx } from '../../domain/map/projection';
import type { Camera, Viewport } from '../../types/mapView.types';

interface CameraLayerProps {
  /** The view that `children` draws. */
  viewport: Viewport;
  camera: SharedValue<Camera>;
  children: ReactNode;
}

const TransformedLayer = ({ viewport, camera, children }: CameraLayerProps) => {
  const { width, height } = viewport;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSizePx = getWorldSizePx(zoom);
    return {
      transform: [
        { translateX: (viewport.x - x) * worldSizePx - width / 2 },
        { translateY: (viewport.y - y) * worldSizePx - height / 2 },
        { scale: 2 ** (zoom - viewport.zoom) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, { width, height }, transformStyle]}>
      {children}
    </Animated.View>
  );
};

/**
 * Moves and scales a static drawing to follow the camera on the UI thread.
 *
 * The key remounts the view for each viewport. A mount commits the drawing and
 * its transform together; after an update the transform would lag by a frame.
 */
export const CameraLayer = (props: CameraLayerProps) => (
  <TransformedLayer key={Object.values(props.viewport).join()} {...props} />
);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    pointerEvents: 'none',
  },
});
