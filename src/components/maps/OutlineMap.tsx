import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MAX_ZOOM } from '../../domain/map/camera';
import { wrapX } from '../../domain/map/projection';
import { getBaseMapColors } from '../../theme/mapColors';
import type { MapMarker, MapViewProps } from '../../types/mapView.types';
import { CameraLayer, ViewportFrame } from './CameraLayer';
import { MapDrawing } from './MapDrawing';
import { MapLabels, type MapLabelsProps } from './MapLabels';
import { OutlineMarkers } from './OutlineMarkers';
import { useBackdropViewport } from './useBackdropViewport';
import { useCameraGestures } from './useCameraGestures';
import { useNextFrameValue } from '../common/useNextFrameValue';

// Android renders each SVG into a bitmap of its full size. So the sharp drawing
// has only a small margin, and a magnified backdrop covers longer gestures.
const OVERSCAN_PX = 96;
const BACKDROP_BORDER_WIDTH_PX = 0.14;

/** The names follow the drawing one frame later. Meanwhile the previous ones stay in position. */
const DelayedLabels = memo((props: MapLabelsProps) => {
  const labelProps = useNextFrameValue<MapLabelsProps | null>(props, null);
  return (
    labelProps && (
      <ViewportFrame viewport={labelProps.viewport}>
        <MapLabels {...labelProps} />
      </ViewportFrame>
    )
  );
});

interface OutlineMapProps extends MapViewProps {
  /** Marks the map as the substitute for tiles that failed. */
  isGray?: boolean;
}

/** An interactive map of the bundled country outlines, which needs no network. */
export const OutlineMap = ({
  ref,
  viewport,
  overlays,
  selectedFeatureId,
  selectedLocation,
  isGray,
  onCameraChange,
  onMarkerPress,
  onMapPress,
}: OutlineMapProps) => {
  const colors = getBaseMapColors(useAppTheme(), isGray);
  const { camera, isMoving, animateCamera, moveGesture, tapGesture } =
    useCameraGestures({ viewport, onCameraChange, onMapPress });

  useImperativeHandle(ref, () => ({
    animateCamera: target =>
      scheduleOnUI(animateCamera, {
        ...target,
        x: wrapX(target.x, viewport.x),
      }),
  }));

  // The tile map that this map replaces can zoom in further.
  useEffect(() => {
    if (viewport.zoom > MAX_ZOOM) {
      scheduleOnUI(animateCamera, viewport);
    }
  }, [animateCamera, viewport]);

  const backdropViewport = useBackdropViewport(viewport);
  const drawingViewport = useMemo(
    () => ({
      ...viewport,
      width: viewport.width + 2 * OVERSCAN_PX,
      height: viewport.height + 2 * OVERSCAN_PX,
    }),
    [viewport],
  );

  const handleMarkerPress = useCallback(
    (marker: MapMarker) => {
      // A touch that drags the map or stops a fling selects nothing.
      if (!isMoving.get()) {
        onMarkerPress(marker);
      }
    },
    [isMoving, onMarkerPress],
  );

  return (
    <GestureDetector gesture={moveGesture}>
      <View style={[styles.map, { backgroundColor: colors.sea }]}>
        <GestureDetector gesture={tapGesture}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <CameraLayer camera={camera}>
              {backdropViewport && (
                <ViewportFrame viewport={backdropViewport}>
                  <MapDrawing
                    viewport={backdropViewport}
                    colors={colors}
                    borderWidth={BACKDROP_BORDER_WIDTH_PX}
                  />
                </ViewportFrame>
              )}
              <ViewportFrame viewport={drawingViewport}>
                <MapDrawing
                  viewport={drawingViewport}
                  colors={colors}
                  shapes={overlays.shapes}
                  selectedFeatureId={selectedFeatureId}
                  selectedLocation={selectedLocation}
                />
              </ViewportFrame>
              <DelayedLabels
                viewport={viewport}
                markers={overlays.markers}
                colors={colors}
              />
            </CameraLayer>
          </View>
        </GestureDetector>
        <OutlineMarkers
          markers={overlays.markers}
          selectedFeatureId={selectedFeatureId}
          camera={camera}
          width={viewport.width}
          height={viewport.height}
          onPress={handleMarkerPress}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
