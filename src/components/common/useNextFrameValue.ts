import { useEffect, useState } from 'react';

/** Follows `value` one frame late, which gives the views that depend on it a commit of their own. */
export const useNextFrameValue = <Value>(
  value: Value,
  initialValue = value,
): Value => {
  const [delayedValue, setDelayedValue] = useState(initialValue);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return delayedValue;
};
