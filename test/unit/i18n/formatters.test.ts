import { createI18n } from '../../../src/i18n/createI18n';
import { createFormatters } from '../../../src/i18n/formatters';
import type { Language } from '../../../src/types/user.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time';
import { NOW } from '../../builders';

const getFormatters = (language: Language = 'en', uses24HourClock = true) =>
  createFormatters(createI18n(language).t, language, uses24HourClock);

describe('formatNumber', () => {
  it.each<[Language, string]>([
    ['en', '12,345.60'],
    ['es', '12.345,60'],
    ['fr', '12\u202f345,60'],
    ['de', '12.345,60'],
    ['zh', '12,345.60'],
  ])('uses the separators of %s', (language, expectedText) => {
    expect(getFormatters(language).formatNumber(12345.6, 2)).toBe(expectedText);
  });
});

describe('formatSignedNumber', () => {
  it.each([
    [2.314, '+2.31'],
    [-0.62, '−0.62'],
    [-0.004, '0.00'],
    [0, '0.00'],
  ])('formats %d as %s', (value, expectedText) => {
    expect(getFormatters().formatSignedNumber(value, 2)).toBe(expectedText);
  });
});

describe('formatList', () => {
  it.each<[Language, string[], string]>([
    ['en', [], ''],
    ['en', ['A'], 'A'],
    ['en', ['A', 'B', 'C'], 'A, B and C'],
    ['de', ['A', 'B'], 'A und B'],
    ['es', ['Irak', 'Siria'], 'Irak y Siria'],
    ['es', ['Siria', 'Irak'], 'Siria e Irak'],
    ['zh', ['甲', '乙', '丙'], '甲、乙和丙'],
  ])('joins in %s the items %j', (language, items, expectedText) => {
    expect(getFormatters(language).formatList(items)).toBe(expectedText);
  });
});

describe('formatSentences', () => {
  it.each<[Language, string[], string]>([
    ['en', [], ''],
    ['en', ['A.', 'B.', 'C.'], 'A. B. C.'],
    ['zh', ['甲。', '乙。'], '甲。乙。'],
  ])('joins in %s the sentences %j', (language, sentences, expectedText) => {
    expect(getFormatters(language).formatSentences(sentences)).toBe(
      expectedText,
    );
  });
});

describe('formatCountry', () => {
  it.each<[Language, string]>([
    ['en', 'Lebanon'],
    ['es', 'Líbano'],
    ['fr', 'Liban'],
    ['de', 'Libanon'],
    ['zh', '黎巴嫩'],
  ])('names a country in %s', (language, expectedName) => {
    expect(getFormatters(language).formatCountry('LB')).toBe(expectedName);
  });
});

describe('formatTime', () => {
  it.each<[Language, boolean, string]>([
    ['en', true, '14:00'],
    ['en', false, '2:00 PM'],
    ['zh', false, '下午2:00'],
  ])(
    'formats %s with uses24HourClock %s',
    (language, uses24HourClock, expectedText) => {
      const { formatTime } = getFormatters(language, uses24HourClock);

      expect(formatTime(NOW + 2 * HOUR_MS)).toBe(expectedText);
    },
  );
});

describe('formatDate', () => {
  it.each<[Language, string]>([
    ['en', '8 Jan'],
    ['es', '8 ene'],
    ['fr', '8 janv.'],
    ['de', '8. Jan.'],
    ['zh', '1月8日'],
  ])('follows the convention of %s', (language, expectedText) => {
    expect(getFormatters(language).formatDate(NOW, NOW)).toBe(expectedText);
  });

  it('adds the year to a date a year ago', () => {
    expect(getFormatters().formatDate(NOW - 365 * DAY_MS, NOW)).toBe(
      '8 Jan 2026',
    );
  });
});

describe('formatDay', () => {
  it.each([
    [12, 'Today'],
    [13, 'Yesterday'],
    [37, 'Wed 6 Jan'],
  ])(
    'names the calendar day %d hours before noon',
    (ageHours, expectedText) => {
      expect(getFormatters().formatDay(NOW - ageHours * HOUR_MS, NOW)).toBe(
        expectedText,
      );
    },
  );
});

describe('formatTimestamp', () => {
  it('omits the date on the same day', () => {
    expect(getFormatters().formatTimestamp(NOW - HOUR_MS, NOW)).toBe('11:00');
  });

  it('includes the date of an earlier day', () => {
    expect(getFormatters().formatTimestamp(NOW - 13 * HOUR_MS, NOW)).toBe(
      '7 Jan, 23:00',
    );
  });
});

describe('formatAge', () => {
  it.each([
    [MINUTE_MS - 1, 'now'],
    [MINUTE_MS, '1 min'],
    [HOUR_MS - 1, '59 min'],
    [HOUR_MS, '1 h'],
    [DAY_MS - 1, '23 h'],
    [8 * DAY_MS - 1, '7 d'],
    [8 * DAY_MS, '31 Dec'],
  ])('formats an age of %d ms as %s', (ageMs, expectedText) => {
    expect(getFormatters().formatAge(NOW - ageMs, NOW)).toBe(expectedText);
  });

  it('shows a timestamp instead of a negative age', () => {
    expect(getFormatters().formatAge(NOW + HOUR_MS, NOW)).toBe('13:00');
  });
});

describe('formatTimeAgo', () => {
  it.each<[Language, string]>([
    ['en', '5 min ago'],
    ['es', 'hace 5 min'],
    ['fr', 'il y a 5 min'],
    ['de', 'vor 5 Min.'],
    ['zh', '5 分钟前'],
  ])('uses the word order of %s', (language, expectedText) => {
    const { formatTimeAgo } = getFormatters(language);

    expect(formatTimeAgo(NOW - 5 * MINUTE_MS, NOW)).toBe(expectedText);
  });

  it('does not append "ago" to a date', () => {
    expect(getFormatters().formatTimeAgo(NOW - 8 * DAY_MS, NOW)).toBe('31 Dec');
  });
});

describe('formatUtcTimestamp', () => {
  it('ignores the language and the clock format', () => {
    expect(getFormatters('zh', false).formatUtcTimestamp(NOW + HOUR_MS)).toBe(
      '2027-01-08 13:00 UTC',
    );
  });
});

it('translates the name of a sea', () => {
  const location = { locationName: 'Red Sea', countryCode: null };

  expect(getFormatters('de').formatLocation(location)).toBe('Rotes Meer');
});
