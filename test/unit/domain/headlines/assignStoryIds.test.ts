import { assignStoryIds } from '../../../../src/domain/headlines/assignStoryIds';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { analyzeTitle } from './analyzeTitle';

/** Builds the event of `title` from a publisher of its own. */
const buildReport = (
  title: string,
  overrides: Partial<WorldEvent> = {},
): WorldEvent => {
  const { category, severity, location } = analyzeTitle(title);
  const event = buildEvent({
    title,
    category,
    severity,
    countryCode: location?.countryCode ?? null,
    locationName: location?.name ?? null,
    locationPrecision: location?.precision ?? null,
  });
  return { ...event, sourceDomain: `${event.id}.example`, ...overrides };
};

const buildEarthquake = (magnitude: number): WorldEvent =>
  buildReport(`M ${magnitude} earthquake, 48 km E of Hualien, Taiwan`, {
    locationPrecision: 'exact',
    publishedAt: NOW - HOUR_MS,
  });

const joinsStory = (newEvent: WorldEvent, storedEvent: WorldEvent): boolean =>
  assignStoryIds([newEvent], [storedEvent])[0].storyId === storedEvent.storyId;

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
    ['', false],
    ['Ransomware has idled the cranes of the container terminal.', true],
  ])(
    'with the stored summary "%s", joins loosely similar titles: %s',
    (summary, expected) => {
      const stored = buildReport('Hackers paralyse Antwerp port and railways', {
        summary,
      });
      const event = buildReport(
        'Ransomware idles cranes at Antwerp port container terminal',
      );

      expect(joinsStory(event, stored)).toBe(expected);
    },
  );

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
      'subjects in another script',
      'Повінь у Карпатах: 12 сіл',
      'Протест у Львові: 12 затриманих',
    ],
  ])('separates reports about different %s', (_description, first, second) => {
    expect(joinsStory(buildReport(first), buildReport(second))).toBe(false);
  });

  it("separates the instalments of a publisher's daily series", () => {
    const overrides = { sourceDomain: 'daily.example' };
    const stored = buildReport(
      'Shelling kills 3, injures 21 over past day',
      overrides,
    );

    expect(
      joinsStory(
        buildReport('Shelling kills 5, injures 34 over past day', overrides),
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

  it('separates reports more than 24 hours apart', () => {
    const stored = buildReport(FERRY_TITLE, {
      publishedAt: NOW - 25 * HOUR_MS,
    });

    expect(joinsStory(buildReport(FERRY_TITLE), stored)).toBe(false);
  });
});

describe('assignStoryIds with hazards', () => {
  it('never groups two hazards', () => {
    expect(joinsStory(buildEarthquake(6.4), buildEarthquake(6.4))).toBe(false);
  });

  it('joins a report to the earthquake of nearly the same magnitude', () => {
    const mainShock = buildEarthquake(6.4);

    const [event] = assignStoryIds(
      [buildReport('Magnitude 6.5 quake shakes Taiwan')],
      [buildEarthquake(5.6), mainShock],
    );

    expect(event.storyId).toBe(mainShock.id);
  });

  it('joins an earthquake that arrives after the report about it', () => {
    const report = buildReport('Magnitude 6.5 quake shakes Taiwan');
    const aftershock = buildEarthquake(5.6);

    const storyIds = assignStoryIds(
      [aftershock, buildEarthquake(6.4)],
      [report],
    ).map(event => event.storyId);

    expect(storyIds).toEqual([aftershock.id, report.id]);
  });

  it('leaves two late earthquakes alone if a report could describe either', () => {
    const earthquakes = [buildEarthquake(6.1), buildEarthquake(6.4)];

    expect(
      assignStoryIds(earthquakes, [buildReport('Strong quake shakes Taiwan')]),
    ).toEqual(earthquakes);
  });

  it('adds no second earthquake to a story', () => {
    const mainShock = buildEarthquake(6.4);
    const report = buildReport('Magnitude 5.6 quake shakes Taiwan', {
      storyId: mainShock.id,
    });

    const [event] = assignStoryIds([buildEarthquake(5.6)], [mainShock, report]);

    expect(event.storyId).toBe(event.id);
  });

  it('leaves a report alone if it could describe either of two earthquakes', () => {
    const [event] = assignStoryIds(
      [buildReport('Strong quake shakes Taiwan')],
      [buildEarthquake(6.1), buildEarthquake(6.4)],
    );

    expect(event.storyId).toBe(event.id);
  });
});
