import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampCamera, panCamera, zoomCamera } from '../../domain/map/camera';
import { clampNumber, toWorldPoint } from '../../domain/map/projection';
import type { Camera, MapViewProps } from '../../types/mapView.types';
import { SECOND_MS } from '../../utils/time';

const MOVE_DURATION_MS = 280;
const MIN_FLING_DURATION_MS = 60;
const MAX_FLING_DURATION_MS = 600;
/** The duration of a fling grows by 1 ms for each 2 px/s of its initial speed. */
const FLING_DURATION_RATIO = 0.5;
const MAX_TAP_DISTANCE_PX = 10;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

/** Keeps the camera on the UI thread, and reports it to React only when it stops. */
export const useCameraGestures = ({
  viewport,
  onCameraChange,
  onMapPress,
}: Pick<MapViewProps, 'viewport' | 'onCameraChange' | 'onMapPress'>) => {
  const { width, height, ...initialCamera } = viewport;
  const camera = useSharedValue<Camera>(initialCamera);
  const isMoving = useSharedValue(false);

  return useMemo(() => {
    const size = { width, height };

    const setCamera = (target: Camera) => {
      'worklet';
      camera.set(clampCamera(target, width));
      isMoving.set(true);
    };

    const reportCamera = () => {
      'worklet';
      isMoving.set(false);
      scheduleOnRN(onCameraChange, camera.get());
    };

    // An interrupted animation reports too, so repeated flings keep redrawing.
    const animateCamera = (target: Camera, durationMs?: number) => {
      'worklet';
      const timing = {
        duration: durationMs ?? MOVE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      };
      isMoving.set(true);
      camera.set(withTiming(clampCamera(target, width), timing, reportCamera));
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        setCamera(panCamera(camera.get(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const durationMs = clampNumber(
          Math.hypot(velocityX, velocityY) * FLING_DURATION_RATIO,
          MIN_FLING_DURATION_MS,
          MAX_FLING_DURATION_MS,
        );
        // A cubic ease-out starts at 3 times its mean speed.
        const travelSeconds = durationMs / SECOND_MS / 3;
        const offset = {
          x: velocityX * travelSeconds,
          y: velocityY * travelSeconds,
        };
        animateCamera(panCamera(camera.get(), offset), durationMs);
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX, y: focalY };
        setCamera(
          zoomCamera(
            { ...camera.get(), ...size },
            Math.log2(scaleChange),
            focus,
          ),
        );
      })
      .onEnd(reportCamera);

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
      .onStart(event => {
        animateCamera(zoomCamera({ ...camera.get(), ...size }, 1, event));
      });

    const singleTap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE_PX)
      .onStart(event => {
        scheduleOnRN(
          onMapPress,
          toWorldPoint(event, { ...camera.get(), ...size }),
        );
      });

    return {
      camera,
      isMoving,
      animateCamera,
      moveGesture: Gesture.Simultaneous(pan, pinch),
      tapGesture: Gesture.Exclusive(doubleTap, singleTap),
    };
  }, [camera, isMoving, width, height, onCameraChange, onMapPress]);
};
