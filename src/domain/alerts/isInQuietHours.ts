import type { QuietHours } from '../../types/user.types';

/** Equal hours mean the whole day. */
export const isInQuietHours = (
  { isEnabled, startHour, endHour }: QuietHours,
  now: number,
): boolean => {
  const hour = new Date(now).getHours();
  return (
    isEnabled &&
    (startHour < endHour
      ? hour >= startHour && hour < endHour
      : hour >= startHour || hour < endHour)
  );
};
