import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';
import type { Language } from '../types/user.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

const DATE_CONVENTIONS = {
  en: { locale: enGB, dayMonth: 'd MMM', monthYear: 'MMM y', time12: 'h:mm a' },
  es: { locale: es, dayMonth: 'd MMM', monthYear: 'MMM y', time12: 'h:mm a' },
  fr: { locale: fr, dayMonth: 'd MMM', monthYear: 'MMM y', time12: 'h:mm a' },
  de: { locale: de, dayMonth: 'd. MMM', monthYear: 'MMM y', time12: 'h:mm a' },
  zh: {
    locale: zhCN,
    dayMonth: 'M月d日',
    monthYear: 'y年M月',
    time12: 'ah:mm',
  },
};

const MAX_RELATIVE_AGE_MS = 8 * DAY_MS;
const MAX_AGE_WITHOUT_YEAR_MS = 300 * DAY_MS;

/** Returns the local noon of the UTC calendar day of `time`. */
const toLocalDate = (time: number): number => {
  const date = new Date(time);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    12,
  ).getTime();
};

/** Creates formatters for the phone's time zone. */
export const createDateFormatters = (
  t: TFunction,
  language: Language,
  uses24HourClock: boolean,
) => {
  const { locale, dayMonth, monthYear, time12 } = DATE_CONVENTIONS[language];
  const formatPattern = (time: number, pattern: string) =>
    format(time, pattern, { locale });

  /** "14:32" */
  const formatTime = (time: number) =>
    formatPattern(time, uses24HourClock ? 'HH:mm' : time12);

  /** "7 Jan", with the year for an old date. */
  const formatDate = (time: number, now: number) =>
    formatPattern(time, now - time > MAX_AGE_WITHOUT_YEAR_MS ? 'PP' : dayMonth);

  /** "Tue" */
  const formatWeekday = (time: number) => formatPattern(time, 'EEE');

  /** "Today", "Yesterday" or "Tue 5 Jan". */
  const formatDay = (time: number, now: number): string => {
    const dayCount = differenceInCalendarDays(now, time);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'common.time.today' : 'common.time.yesterday');
    }
    return t('common.time.weekdayAndDate', {
      weekday: formatWeekday(time),
      date: formatDate(time, now),
    });
  };

  /** "14:32" on the same day, and otherwise "7 Jan, 14:32". */
  const formatTimestamp = (time: number, now: number): string =>
    isSameDay(time, now)
      ? formatTime(time)
      : t('common.time.dayAndTime', {
          day: formatDate(time, now),
          time: formatTime(time),
        });

  /** "12 min", "3 h" or "2 d", and the date after a week. */
  const formatAge = (time: number, now: number): string => {
    const ageMs = now - time;
    // The age is negative after the clock has been set back.
    if (ageMs < -MINUTE_MS) {
      return formatTimestamp(time, now);
    }
    if (ageMs < MINUTE_MS) {
      return t('common.time.now');
    }
    if (ageMs < HOUR_MS) {
      return t('common.time.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('common.time.hours', { value: Math.floor(ageMs / HOUR_MS) });
    }
    return ageMs < MAX_RELATIVE_AGE_MS
      ? t('common.time.days', { value: Math.floor(ageMs / DAY_MS) })
      : formatDate(time, now);
  };

  /** "12 min ago", and the date after a week. */
  const formatTimeAgo = (time: number, now: number): string => {
    const ageMs = now - time;
    if (Math.abs(ageMs) < MINUTE_MS) {
      return t('common.time.justNow');
    }
    const age = formatAge(time, now);
    return ageMs > 0 && ageMs < MAX_RELATIVE_AGE_MS
      ? t('common.time.ago', { age })
      : age;
  };

  return {
    formatTime,
    formatDate,
    formatWeekday,
    formatDay,
    formatTimestamp,
    formatAge,
    formatTimeAgo,
    /** "2027-01-08 14:32 UTC", for text that is read in other time zones. */
    formatUtcTimestamp: (time: number) =>
      `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`,
    /** Like `formatDate`, for a provider's date without a time, which no time zone may shift. */
    formatUtcDate: (time: number, now: number) =>
      formatDate(toLocalDate(time), now),
    /** "4 Oct 2026" */
    formatFullUtcDate: (time: number) => formatPattern(toLocalDate(time), 'PP'),
    formatMonth: (time: number) => formatPattern(time, monthYear),
  };
};
