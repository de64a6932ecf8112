import { assignStoryIds } from '../../../../src/domain/headlines/assignStoryIds';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildReport, joinsStory } from './storyHelpers';

const FERRY_TITLE = 'Ferry capsizes off Lombok, 14 dead';

describe('assignStoryIds', () => {
  it('joins a reworded report to the stored story', () => {
    const stored = buildReport(FERRY_TITLE, { storyId: 'first-report' });

    const [event] = assignStoryIds(
      [buildReport('Fourteen killed as ferry sinks near Lombok')],
      [stored],
    );

    expect(event.storyId).toBe('first-report');
  });

  it('groups reports within a batch and keeps their order', () => {
    const batch = [
      FERRY_TITLE,
      'Ransomware halts Danish dairy',
      'Lombok ferry toll rises to 19',
    ].map(title => buildReport(title));

    const storyIds = assignStoryIds(batch, []).map(event => event.storyId);

    expect(storyIds).toEqual([batch[0].id, batch[1].id, batch[0].id]);
  });

  it('does not modify its arguments', () => {
    const event = buildReport(FERRY_TITLE);

    assignStoryIds([event], [buildReport(FERRY_TITLE)]);

    expect(event.storyId).toBe(event.id);
  });

  it.each([
    [
      'cities',
      'Drone strike hits power plant in Odesa',
      'Drone strike hits power plant in Kharkiv',
    ],
    [
      'countries',
      'Flash floods kill five in Peru',
      'Flash floods kill five in Nepal',
    ],
    [
      'incidents of one war',
      'Russian strike hits Kyiv school',
      'Kyiv says prisoner swap with Russia is complete',
    ],
    [
      'kinds of disaster',
      'Stampede kills 11 in India',
      'Factory blast kills 12 in India',
    ],
    [
      'subjects with the same parties',
      'Houthis threaten Saudi Arabia',
      'Saudi Arabia sanctions Houthis',
    ],
    [
      'products',
      'Acme warns of Gateway zero-day exploited in attacks',
      'Initech warns of Mailroom zero-day exploited in attacks',
    ],
    [
      'stages of a protest',
      'Mass protests across Chile',
      'Chile bans protests',
    ],
    [
      'subjects in another script',
      'Повінь у Карпатах: 12 сіл',
      'Протест у Львові: 12 затриманих',
    ],
  ])('separates reports about different %s', (_description, first, second) => {
    expect(joinsStory(buildReport(first), buildReport(second))).toBe(false);
  });

  it("separates the installments of a publisher's daily series", () => {
    const overrides = { sourceDomain: 'daily.example' };
    const stored = buildReport(
      'Shelling kills 3, injures 21 in border towns over past day',
      overrides,
    );

    expect(
      joinsStory(
        buildReport(
          'Shelling kills 4, injures 34 in border towns over past day',
          overrides,
        ),
        stored,
      ),
    ).toBe(false);
  });

  it.each([
    [13, true],
    [2, false],
  ])(
    'with a toll of %d beside 12, joins loosely similar titles: %s',
    (toll, expected) => {
      const stored = buildReport(
        'Militants kill 12 traders at Mali cattle market',
      );
      const event = buildReport(
        `Gunmen on motorbikes raid weekly market in Mali, ${toll} dead`,
      );

      expect(joinsStory(event, stored)).toBe(expected);
    },
  );

  it.each([
    ['Ransomware halts Danish dairy giant', 'Dairy giant halted by ransomware'],
    ['Dairy giant halted by ransomware', 'Ransomware halts Danish dairy giant'],
  ])(
    'joins "%s" to "%s", though one has no country',
    (newTitle, storedTitle) => {
      expect(joinsStory(buildReport(newTitle), buildReport(storedTitle))).toBe(
        true,
      );
    },
  );

  it('joins differently worded reports of one disaster', () => {
    const stored = buildReport('Floods swamp coastal towns in Peru');

    expect(
      joinsStory(
        buildReport('Peru flooding cuts highway, strands travellers'),
        stored,
      ),
    ).toBe(true);
  });

  it.each([
    ['an explainer', 'Why do ferries keep capsizing off Lombok?'],
    ['a consequence', 'Port chief resigns after ferry capsizes off Lombok'],
  ])('separates %s from its incident', (_description, title) => {
    expect(joinsStory(buildReport(title), buildReport(FERRY_TITLE))).toBe(
      false,
    );
  });

  it.each([
    [
      'one arrest count',
      'Chile: 2.140 arrested during protests',
      'Police made over 2,000 arrests at rallies in Chile, ministry says',
    ],
    [
      'one day of protests',
      'Fresh protests across Chile',
      'Protesters fill squares as Chile pension row deepens',
    ],
  ])('joins short reports of %s', (_description, first, second) => {
    expect(joinsStory(buildReport(first), buildReport(second))).toBe(true);
  });

  it.each([
    [0, true],
    [15, false],
  ])(
    'beside %d other conflict reports of the country, joins loosely similar titles: %s',
    (reportCount, expected) => {
      const stored = buildReport('Gunmen ambush fuel convoy in western Mali');
      const otherReports = Array.from({ length: reportCount }, () =>
        buildReport('Mali rebels reject ceasefire'),
      );

      const [event] = assignStoryIds(
        [buildReport('Mali jihadists burn tankers in highway ambush')],
        [stored, ...otherReports],
      );

      expect(event.storyId === stored.storyId).toBe(expected);
    },
  );

  it('prefers the closer in time of two equally similar stories', () => {
    const older = buildReport(FERRY_TITLE, { publishedAt: NOW - 20 * HOUR_MS });
    const newer = buildReport(FERRY_TITLE, { publishedAt: NOW - HOUR_MS });

    const [event] = assignStoryIds([buildReport(FERRY_TITLE)], [older, newer]);

    expect(event.storyId).toBe(newer.id);
  });

  it('separates reports more than 24 hours apart', () => {
    const stored = buildReport(FERRY_TITLE, {
      publishedAt: NOW - 25 * HOUR_MS,
    });

    expect(joinsStory(buildReport(FERRY_TITLE), stored)).toBe(false);
  });
});
