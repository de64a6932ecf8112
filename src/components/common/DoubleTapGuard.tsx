import { createContext, useContext, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** A screen reader's activation has no position. */
type PressFilter = (event?: GestureResponderEvent) => boolean;

const createPressFilter = (): PressFilter => {
  let lastPress: { pageX: number; pageY: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return event => {
    const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
    if (
      lastPress &&
      Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) <
        DOUBLE_TAP_RADIUS
    ) {
      return false;
    }
    lastPress = { pageX, pageY };
    clearTimeout(timer);
    timer = setTimeout(() => (lastPress = null), DOUBLE_TAP_TIMEOUT_MS);
    return true;
  };
};

const PressFilterContext = createContext<PressFilter>(() => true);

/**
 * Shares one filter among all buttons, because the second tap of a double tap
 * often lands on another one: a row that has moved, or the screen beneath.
 */
export const DoubleTapGuard = ({ children }: { children: ReactNode }) => {
  const [pressFilter] = useState(createPressFilter);
  return (
    <PressFilterContext value={pressFilter}>{children}</PressFilterContext>
  );
};

/** Returns a function that records a press, and returns false for the second tap of a double tap. */
export const usePressFilter = (): PressFilter => useContext(PressFilterContext);
