import type { InstrumentDefinition } from '../../src/config/instruments';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';

const BAR_MS = 15 * MINUTE_MS;

/** In UTC, without daylight saving time, holidays or lunch breaks. */
type Session = [openHour: number, closeHour: number];

const FUTURES_SESSION: Session = [1, 22];
const SESSIONS_BY_COUNTRY: Record<string, Session> = {
  US: [14.5, 21],
  GB: [8, 16.5],
  DE: [8, 16.5],
  FR: [8, 16.5],
  JP: [0, 6.5],
  HK: [1.5, 8],
  CN: [1.5, 7],
  KR: [0, 6.5],
  IN: [3.75, 10],
  TW: [1, 5.5],
};

const isTradingTime = (
  { group, countryCode }: InstrumentDefinition,
  time: number,
): boolean => {
  if (group === 'crypto') {
    return true;
  }
  const [openHour, closeHour] =
    group === 'commodity'
      ? FUTURES_SESSION
      : SESSIONS_BY_COUNTRY[countryCode ?? 'US'];
  const hour = (time % DAY_MS) / HOUR_MS;
  const weekday = new Date(time).getUTCDay();
  return weekday >= 1 && weekday <= 5 && hour >= openHour && hour <= closeHour;
};

/** Returns the times of the instrument's prices, newest first: `now` if its market is open, and then each bar. */
export const listTradingTimes = (
  instrument: InstrumentDefinition,
  dayCount: number,
  now: number,
): number[] => {
  const lastBarTime = (Math.ceil(now / BAR_MS) - 1) * BAR_MS;
  const barTimes = Array.from(
    { length: (dayCount * DAY_MS) / BAR_MS },
    (_, index) => lastBarTime - index * BAR_MS,
  );
  return [now, ...barTimes].filter(time => isTradingTime(instrument, time));
};
