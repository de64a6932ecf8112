import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { selectNow } from '../store/selectors/runtimeSelectors';
import { useAppSelector } from './useAppStore';

type FormatTime = (time: number, now: number) => string;

/** Formats `time` against the clock, and renders again only when the text changes. Null gives an empty string. */
export const useTimeLabel = (
  time: number | null,
  formatTime: FormatTime,
): string => {
  const formatLabel = useMemo(
    () =>
      lruMemoize((now: number) => (time === null ? '' : formatTime(time, now))),
    [time, formatTime],
  );
  return useAppSelector(state => formatLabel(selectNow(state)));
};
