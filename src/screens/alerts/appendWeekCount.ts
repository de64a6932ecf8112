import type { TFunction } from 'i18next';

/** A count from part of the week is a lower bound, so a provisional 0 is omitted. */
export const appendWeekCount = (
  text: string,
  { count, isProvisional }: { count: number; isProvisional: boolean },
  t: TFunction,
): string => {
  if (isProvisional && count === 0) {
    return text;
  }
  return `${text} · ${t(isProvisional ? 'alerts.provisionalWeekCount' : 'alerts.weekCount', { value: count })}`;
};
