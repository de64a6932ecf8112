import { countPastAlerts } from '../../../../src/domain/alerts/countPastAlerts';
import { findAlerts } from '../../../../src/domain/alerts/findAlerts';
import { toCandidate } from '../../../../src/domain/alerts/findMatches';
import { isInQuietHours } from '../../../../src/domain/alerts/isInQuietHours';
import { isMajorEvent } from '../../../../src/domain/events/eventPredicates';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildAlert, buildWatchedCountry } from '../../../alertFixtures';
import { buildEvent, buildSavedSearch, NOW } from '../../../builders';

const watchUkraine = alertLevel => ({
  kind: 'location',
  location: buildWatchedCountry('UA', alertLevel),
});

const findReasons = (
  events,
  {
    rules = [watchUkraine('serious')],
    items = [],
    suppressions = [],
    ...input
  } = {},
) =>
  findAlerts(
    {
      rules,
      watchlist: [],
      stories: groupStories(events),
      surges: [],
      advisoryChanges: [],
      now: NOW,
      ...input,
    },
    { items, suppressions },
  ).map(({ reason }) => reason);

const buildReport = (deathCount, overrides = {}) =>
  buildEvent({
    storyId: 'story',
    severity: deathCount >= 10 ? 5 : 4,
    deathCount,
    ...overrides,
  });

describe('rules', () => {
  it.each([
    ['serious', { severity: 3 }, 0],
    ['serious', { severity: 4 }, 1],
    ['serious', { severity: 5, countryCode: 'SD' }, 0],
    [
      'serious',
      { severity: 5, countryCode: 'MD', affectedCountryCodes: ['MD', 'UA'] },
      1,
    ],
    ['major', { severity: 4 }, 0],
    ['major', { severity: 5 }, 1],
    ['major', { severity: 1, category: 'breaking', deathCount: 10 }, 1],
  ])(
    'level %s and report %j give %i alerts',
    (alertLevel, fields, expectedCount) => {
      expect(
        findReasons([buildEvent(fields)], {
          rules: [watchUkraine(alertLevel)],
        }),
      ).toHaveLength(expectedCount);
    },
  );

  it.each([
    [4, []],
    [5, ['incident']],
  ])(
    'a country-only report of severity %i gives a city %j',
    (severity, expectedReasons) => {
      const location = {
        kind: 'city',
        name: 'Odesa',
        countryCode: 'UA',
        lat: 46.48,
        lon: 30.73,
        radiusKm: 50,
        alertLevel: 'serious',
      };

      expect(
        findReasons([buildEvent({ severity, locationPrecision: 'country' })], {
          rules: [{ kind: 'location', location }],
        }),
      ).toEqual(expectedReasons);
    },
  );

  it('alerts for a minor report that matches a saved search', () => {
    const rules = [
      { kind: 'search', search: buildSavedSearch({ query: 'tanker' }) },
    ];

    expect(
      findReasons(
        [buildEvent({ title: 'Tanker detained', severity: 2 }), buildEvent()],
        { rules },
      ),
    ).toEqual(['incident']);
  });

  it('alerts once for a story that has two reports and matches two rules', () => {
    expect(
      findReasons([buildReport(12), buildReport(11)], {
        rules: [watchUkraine('serious'), { kind: 'world' }],
      }),
    ).toEqual(['incident']);
  });
});

describe('updates', () => {
  it.each([
    [3, 9, []],
    [3, 10, ['update']],
    [15, 29, []],
    [15, 30, ['update']],
  ])(
    'a death count that rises from %i to %i gives %j',
    (firstCount, laterCount, expectedReasons) => {
      const firstReport = buildReport(firstCount);

      expect(
        findReasons([buildReport(laterCount), firstReport], {
          items: [buildAlert({ event: firstReport })],
        }),
      ).toEqual(expectedReasons);
    },
  );

  it('sends no second update', () => {
    const reports = [buildReport(200), buildReport(30), buildReport(15)];
    const items = [
      buildAlert({ event: reports[1], reason: 'update' }),
      buildAlert({ event: reports[2] }),
    ];

    expect(findReasons(reports, { items })).toEqual([]);
  });

  it('recognizes a story whose id has changed', () => {
    const event = buildReport(12);

    expect(
      findReasons([{ ...event, storyId: 'earlier' }], {
        items: [buildAlert({ event })],
      }),
    ).toEqual([]);
  });
});

describe('age and suppression', () => {
  const publishedAt = NOW - 13 * HOUR_MS;
  const event = buildReport(3);
  const suppressions = [{ ...toCandidate(event), createdAt: NOW }];

  it('ignores a report that is over 12 h old', () => {
    expect(findReasons([buildReport(12, { publishedAt })])).toEqual([]);
  });

  it('counts the age of an escalation from its fetch', () => {
    expect(
      findReasons([buildReport(12, { publishedAt, escalatedAt: NOW })]),
    ).toEqual(['incident']);
  });

  it('ignores a suppressed report', () => {
    expect(findReasons([event], { suppressions })).toEqual([]);
  });

  it('alerts for an escalation of a suppressed report', () => {
    expect(
      findReasons([{ ...event, deathCount: 8 }], { suppressions }),
    ).toEqual(['incident']);
  });

  it('alerts for another report of its story', () => {
    expect(findReasons([buildReport(3), event], { suppressions })).toEqual([
      'incident',
    ]);
  });
});

describe('surges', () => {
  const event = buildEvent({ severity: 3 });
  const surges = [{ countryCode: 'UA', storyId: event.id, eventId: event.id }];

  it.each([
    [23, []],
    [24, ['surge']],
  ])(
    '%i h after the last surge of the country, gives %j',
    (ageHours, expectedReasons) => {
      const items = [
        buildAlert({
          reason: 'surge',
          event: buildEvent({
            title: 'Farmers block border crossing',
            category: 'unrest',
          }),
          createdAt: NOW - ageHours * HOUR_MS,
        }),
      ];

      expect(findReasons([event], { surges, items })).toEqual(expectedReasons);
    },
  );

  it('ignores a surge in a country that no rule covers', () => {
    const rules = [
      { kind: 'location', location: buildWatchedCountry('SD', 'serious') },
    ];

    expect(findReasons([event], { surges, rules })).toEqual([]);
  });

  it('omits a surge whose main story alerts', () => {
    expect(findReasons([{ ...event, severity: 5 }], { surges })).toEqual([
      'incident',
    ]);
  });
});

describe('advisory changes', () => {
  const change = {
    id: 'CA:UA',
    countryCode: 'UA',
    issuedAt: 0,
    fetchedAt: NOW,
  };

  it('alerts for a new change, whatever its issue date', () => {
    expect(findReasons([], { advisoryChanges: [change] })).toEqual([
      'advisory',
    ]);
  });

  it('alerts once', () => {
    expect(
      findReasons([], {
        advisoryChanges: [change],
        items: [{ id: 'advisory:CA:UA', reason: 'advisory' }],
      }),
    ).toEqual([]);
  });

  it('ignores an unwatched country', () => {
    expect(
      findReasons([], {
        advisoryChanges: [change],
        rules: [{ kind: 'world' }],
      }),
    ).toEqual([]);
  });
});

it('counts the first alert and the update of a past story', () => {
  expect(
    countPastAlerts(
      groupStories([
        buildReport(90),
        buildReport(40),
        buildReport(15),
        buildEvent(),
      ]),
      isMajorEvent,
    ),
  ).toBe(2);
});

it.each([
  [22, 7, 21, false],
  [22, 7, 22, true],
  [22, 7, 6, true],
  [22, 7, 7, false],
  [9, 17, 12, true],
  [9, 17, 20, false],
])(
  'quiet hours from %i to %i at hour %i: %p',
  (startHour, endHour, hour, expected) => {
    expect(
      isInQuietHours(
        { isEnabled: true, startHour, endHour },
        Date.UTC(2027, 0, 8, hour),
      ),
    ).toBe(expected);
  },
);
