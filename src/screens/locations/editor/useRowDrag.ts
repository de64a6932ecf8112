import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MOVE_DURATION_MS = 180;
/** Less than a scroll view's threshold, so that a drag on the handle does not scroll. */
const MIN_DRAG_DISTANCE = 4;

export interface RowDragOptions {
  /** The height of every row. */
  height: number;
  /** The order on the screen, which is ahead of the store's during a drag. */
  orderedIds: SharedValue<string[]>;
  onMove(id: string, index: number): void;
}

/** Positions the row `id` by its index in `orderedIds`, and reorders that list on the UI thread while the row is dragged. */
export const useRowDrag = (
  id: string,
  { height, orderedIds, onMove }: RowDragOptions,
) => {
  const startY = useSharedValue(0);
  const dragY = useSharedValue<number | null>(null);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag:${id}`)
        .minDistance(MIN_DRAG_DISTANCE)
        .onStart(() => startY.set(orderedIds.get().indexOf(id) * height))
        .onUpdate(({ translationY }) => {
          const ids = orderedIds.get();
          const maxY = (ids.length - 1) * height;
          const y = clamp(startY.get() + translationY, 0, maxY);
          const index = Math.round(y / height);
          dragY.set(y);
          if (ids[index] !== id) {
            const reorderedIds = ids.filter(otherId => otherId !== id);
            reorderedIds.splice(index, 0, id);
            orderedIds.set(reorderedIds);
          }
        })
        .onEnd(() => {
          dragY.set(null);
          scheduleOnRN(onMove, id, orderedIds.get().indexOf(id));
        }),
    [id, height, orderedIds, onMove, startY, dragY],
  );

  const positionStyle = useAnimatedStyle(() => {
    const y = dragY.get();
    const restingY = orderedIds.get().indexOf(id) * height;
    return {
      zIndex: y === null ? 0 : 1,
      opacity: y === null ? 1 : 0.92,
      transform: [
        {
          translateY: y ?? withTiming(restingY, { duration: MOVE_DURATION_MS }),
        },
      ],
    };
  });

  return { gesture, positionStyle };
};
