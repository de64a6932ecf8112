import { useMemo } from 'react';
import { createAppSelector } from '../store/selectors/createAppSelector';
import { selectNow } from '../store/selectors/runtimeSelectors';
import { useAppSelector } from './useAppStore';

type FormatTime = (time: number, now: number) => string;

/** Formats `time` against the clock, and renders again only when the text changes. Null gives an empty string. */
export const useTimeLabel = (
  time: number | null,
  formatTime: FormatTime,
): string => {
  const selectLabel = useMemo(
    () =>
      createAppSelector([selectNow], now =>
        time === null ? '' : formatTime(time, now),
      ),
    [time, formatTime],
  );
  return useAppSelector(selectLabel);
};
