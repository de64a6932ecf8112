import { collapseWhitespace, foldText } from '../../utils/text';
import { parseTimeMs } from './parseTime';

const MAX_DATE_LENGTH = 100;

// English, then the names in localized feeds: Spanish, French, German,
// Portuguese, Italian, Dutch, Indonesian, Turkish and Russian.
const MONTH_PATTERNS = [
  /^(jan|ene|gen|oca|янв)/,
  /^(fe[bv]|sub|фев)/,
  /^(mar|mr[zt]|maa|мар)/,
  /^(a[pbv]r|nis|апр)/,
  /^(ma[yig]|mei|ма[ия])/,
  /^(jui?n|giu|haz|июн)/,
  /^(jui?l|lug|tem|июл)/,
  /^(aug|ag[ou]|aou|авг)/,
  /^(se[pt]|eyl|сен)/,
  /^(o[ckut]t|eki|окт)/,
  /^(nov|kas|ноя)/,
  /^(de[czs]|dic|ara|дек)/,
];

type DateField = 'year' | 'month' | 'day' | 'time';

const NAME = String.raw`[^\d .,/-]+`;
const WEEKDAY = String.raw`(?:[^\d .,]+[., ]+)?`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|\.)?`;
const TIME = '(?:(?:t|,? )(.+))?';

/** `fields` names the groups of `source`, in order. */
const defineFormat = (source: string, ...fields: DateField[]) => ({
  pattern: new RegExp(`^${WEEKDAY}${source}$`),
  fields,
});

// prettier-ignore
const DATE_FORMATS = [
  // Fri, 08 Jan 2027 14:30:00 GMT
  defineFormat(String.raw`${DAY}(?: de |[ -])(${NAME})[.,]?(?: de |[ -])(\d{4}|\d\d)${TIME}`, 'day', 'month', 'year', 'time'),
  // 2027-01-08T14:30:00Z, 2027/1/8 14:30, 2027年1月8日 14:30
  defineFormat(`(\\d{4})[-/.年](\\d\\d?)[-/.月](\\d\\d?)日?${TIME}`, 'year', 'month', 'day', 'time'),
  // 20270108T143000Z
  defineFormat(String.raw`(\d{4})(\d\d)(\d\d)${TIME}`, 'year', 'month', 'day', 'time'),
  // Friday, January 8, 2027 2:30 pm
  defineFormat(String.raw`(${NAME})\.? ${DAY},? (\d{4})${TIME}`, 'month', 'day', 'year', 'time'),
  // Fri Jan 08 14:30:00 UTC 2027
  defineFormat(String.raw`(${NAME}) ${DAY} (\d\d?:.+) (\d{4})`, 'month', 'day', 'time', 'year'),
  // 08.01.2027 14:30; no locale puts the month first with periods.
  defineFormat(String.raw`(\d\d?)\. ?(\d\d?)\. ?(\d{4})${TIME}`, 'day', 'month', 'year', 'time'),
];

// 15/01/2027 and 01/15/2027
const NUMERIC_DATE = String.raw`(\d\d?)[/-](\d\d?)[/-](\d{4})${TIME}`;
const DAY_FIRST_FORMAT = defineFormat(
  NUMERIC_DATE,
  'day',
  'month',
  'year',
  'time',
);
const MONTH_FIRST_FORMAT = defineFormat(
  NUMERIC_DATE,
  'month',
  'day',
  'year',
  'time',
);

const parseMonthIndex = (month: string): number =>
  /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_PATTERNS.findIndex(pattern => pattern.test(month));

/** RFC 2822 reads the years 00 to 49 as 2000 to 2049. */
const parseYear = (text: string): number => {
  const year = Number(text);
  return text.length === 2 ? year + (year < 50 ? 2000 : 1900) : year;
};

const parseFormat = (
  text: string,
  { pattern, fields }: ReturnType<typeof defineFormat>,
): number | null => {
  const match = pattern.exec(text);
  if (!match) {
    return null;
  }
  const getField = (field: DateField) => match[fields.indexOf(field) + 1];
  const monthIndex = parseMonthIndex(getField('month'));
  const year = parseYear(getField('year'));
  const midnight = Date.UTC(year, monthIndex, Number(getField('day')));
  // Date.UTC carries an out-of-range day or month into the next unit.
  const isCalendarDate = new Date(midnight).getUTCMonth() === monthIndex;
  const timeMs = parseTimeMs(getField('time') ?? '00:00');
  return isCalendarDate && timeMs !== null ? midnight + timeMs : null;
};

/**
 * Returns epoch milliseconds for an ISO 8601 or RFC 822 date and their common
 * variants, which `Date.parse` misreads on Hermes. A time without a zone is UTC.
 * Returns null for an invalid date and for an ambiguous one, such as 01/02/2027.
 */
export const parseDate = (input: string): number | null => {
  const text = foldText(collapseWhitespace(input).slice(0, MAX_DATE_LENGTH));
  for (const format of DATE_FORMATS) {
    const time = parseFormat(text, format);
    if (time !== null) {
      return time;
    }
  }
  const dayFirstTime = parseFormat(text, DAY_FIRST_FORMAT);
  const monthFirstTime = parseFormat(text, MONTH_FIRST_FORMAT);
  if (dayFirstTime === null || monthFirstTime === null) {
    return dayFirstTime ?? monthFirstTime;
  }
  return dayFirstTime === monthFirstTime ? dayFirstTime : null;
};
