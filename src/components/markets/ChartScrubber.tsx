import { useMemo, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findNearestIndex, type ChartPoint } from './chartLayout';
import type { Hue } from '../../theme/colors';
import { ChartCursor } from './ChartCursor';

const DRAG_THRESHOLD = 6;
const HOLD_DURATION_MS = 200;
const ACCESSIBILITY_STEP_COUNT = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Starts on a horizontal drag or a hold, so that a vertical drag still scrolls. Reports null at its end. */
const createScrubGesture = (onScrub: (x: number | null) => void) => {
  const createPan = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(({ x }) => onScrub(x))
      .onUpdate(({ x }) => onScrub(x))
      .onEnd(() => onScrub(null));
  return Gesture.Race(
    createPan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createPan().activateAfterLongPress(HOLD_DURATION_MS),
  );
};

interface ChartScrubberProps {
  points: readonly ChartPoint[];
  chartWidth: number;
  hue: Hue;
  label: string;
  formatPoint(point: ChartPoint, index: number): string;
}

/** Holds the selection itself, so that scrubbing does not render the plot again. */
export const ChartScrubber = ({
  points,
  chartWidth,
  hue,
  label,
  formatPoint,
}: ChartScrubberProps) => {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = points.length - 1;
  const index = Math.max(0, Math.min(selectedIndex ?? lastIndex, lastIndex));
  const pointLabel = formatPoint(points[index], index);

  const gesture = useMemo(
    () =>
      createScrubGesture(x =>
        setSelectedIndex(x === null ? null : findNearestIndex(points, x)),
      ),
    [points],
  );

  const handleAccessibilityAction = (event: AccessibilityActionEvent) => {
    const stride = Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT);
    const isIncrement = event.nativeEvent.actionName === 'increment';
    setSelectedIndex(isIncrement ? index + stride : index - stride);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={label}
        aria-valuetext={pointLabel}
        onAccessibilityAction={handleAccessibilityAction}
        style={StyleSheet.absoluteFill}
      >
        {selectedIndex !== null && (
          <ChartCursor
            point={points[index]}
            label={pointLabel}
            hue={hue}
            chartWidth={chartWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
};
