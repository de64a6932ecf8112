import { collapseWhitespace, foldText } from '../../utils/text';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';

const MAX_DATE_LENGTH = 100;

// English, then the Spanish, French and German names of localized feeds.
// prettier-ignore
const MONTH_PATTERNS = [
  /^(jan|ene)/, /^fe[bv]/, /^(mar|mrz)/, /^a[pbv]r/, /^ma[yi]/, /^jui?n/,
  /^jui?l/, /^(aug|ago|aou)/, /^sep/, /^o[ck]t/, /^nov/, /^(de[cz]|dic)/,
];

// The zones of RFC 822, then common abbreviations. IST is absent, since it
// names the zones of India, Ireland and Israel.
// prettier-ignore
const ZONE_OFFSET_HOURS = new Map(Object.entries({
  ut: 0, utc: 0, gmt: 0, z: 0, est: -5, edt: -4, cst: -6, cdt: -5, mst: -7,
  mdt: -6, pst: -8, pdt: -7, bst: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3,
  wat: 1, sast: 2, eat: 3, pkt: 5, hkt: 8, sgt: 8, jst: 9, kst: 9, aest: 10,
  aedt: 11, nzst: 12, nzdt: 13,
}));

const YEAR_FIRST_PATTERN = /^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(?:[t ](.+))?$/;
const DAY_FIRST_PATTERN =
  /^(?:[a-z]+[., ]+)?(\d\d?)(?:st|nd|rd|th|\.)?[ -]([a-z]+)[.,]?[ -](\d{4}|\d\d)(?:,? (.+))?$/;
const MONTH_FIRST_PATTERN =
  /^(?:[a-z]+[., ]+)?([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(?:,? (.+))?$/;
const TIME_PATTERN =
  /^(?:at |- )?(\d\d?):?(\d\d)(?::?(\d\d(?:\.\d+)?))? ?([ap]m\b)? ?([^(]*?)(?: \(.*\))?$/;
const OFFSET_PATTERN = /^(?:gmt|utc)? ?([+-])([01]?\d):?([0-5]\d)?$/;

const findMonthIndex = (name: string): number =>
  MONTH_PATTERNS.findIndex(pattern => pattern.test(name));

const matchDate = (text: string) => {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    const [, year, month, day, time] = yearFirst;
    return { year, monthIndex: Number(month) - 1, day, time };
  }
  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  if (dayFirst) {
    const [, day, month, year, time] = dayFirst;
    return { year, monthIndex: findMonthIndex(month), day, time };
  }
  const monthFirst = MONTH_FIRST_PATTERN.exec(text);
  if (monthFirst) {
    const [, month, day, year, time] = monthFirst;
    return { year, monthIndex: findMonthIndex(month), day, time };
  }
  return null;
};

/** RFC 2822 reads the years 00 to 49 as 2000 to 2049. */
const parseYear = (text: string): number => {
  const year = Number(text);
  return text.length === 2 ? year + (year < 50 ? 2000 : 1900) : year;
};

const parseZoneOffsetMs = (zone: string): number | null => {
  const offset = OFFSET_PATTERN.exec(zone);
  if (offset) {
    const [, sign, hours, minutes = '0'] = offset;
    const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return sign === '-' ? -offsetMs : offsetMs;
  }
  const offsetHours = ZONE_OFFSET_HOURS.get(zone || 'utc');
  return offsetHours === undefined ? null : offsetHours * HOUR_MS;
};

/** Returns the milliseconds from midnight UTC to a time such as `9:05 pm est`. */
const parseTimeMs = (text: string): number | null => {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText, secondText = '0', meridiem, zone] = match;
  const [hour, minute, second] = [hourText, minuteText, secondText].map(Number);
  const offsetMs = parseZoneOffsetMs(zone);
  if (offsetMs === null || hour > 23 || minute > 59 || second >= 61) {
    return null;
  }
  const hourOfDay = meridiem
    ? (hour % 12) + (meridiem === 'pm' ? 12 : 0)
    : hour;
  return (
    hourOfDay * HOUR_MS +
    minute * MINUTE_MS +
    Math.round(second * SECOND_MS) -
    offsetMs
  );
};

/**
 * Returns epoch milliseconds for an ISO 8601 or RFC 822 date and their common
 * variants, which `Date.parse` misreads on Hermes. A time without a zone is UTC.
 * Returns null for an invalid date and for an ambiguous one, such as 01/02/2027.
 */
export const parseDate = (text: string): number | null => {
  const date = matchDate(
    foldText(collapseWhitespace(text).slice(0, MAX_DATE_LENGTH)),
  );
  if (!date) {
    return null;
  }
  const { year, monthIndex, day, time = '00:00' } = date;
  const midnight = Date.UTC(parseYear(year), monthIndex, Number(day));
  // Date.UTC carries an out-of-range day or month into the next unit.
  const isCalendarDate = new Date(midnight).getUTCMonth() === monthIndex;
  const timeMs = parseTimeMs(time);
  return isCalendarDate && timeMs !== null ? midnight + timeMs : null;
};
