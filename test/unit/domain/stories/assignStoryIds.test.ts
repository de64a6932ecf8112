import fc from 'fast-check';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import * as scoring from '../../../../src/domain/stories/matching/scoreMatch';
import {
  applyChanges,
  buildReport,
  deliverEvents,
  listStoryIndexes,
  shareStory,
} from './storyHelpers';

const FERRY_TITLE = 'Ferry capsizes off Lombok, 14 dead';

it('ends a story 36 hours after its first report', () => {
  const reports = [0, 20, 36, 37].map(hour => buildReport(FERRY_TITLE, hour));

  expect(listStoryIndexes(reports)).toEqual([0, 0, 0, 3]);
});

it.each([
  [12, true],
  [13, false],
])('joins a lower death count after %d hours: %s', (hour, expected) => {
  const later = buildReport('Ferry capsizes off Lombok, 11 dead', hour);

  expect(shareStory(buildReport(FERRY_TITLE), later)).toBe(expected);
});

it('does not join two cities through a report that names only their country', () => {
  const reports = [
    'Thousands march in Paris against pension cuts',
    'Thousands march across France against pension cuts',
    'France: thousands march in Marseille against party congress',
  ].map((title, hour) => buildReport(title, hour));

  expect(listStoryIndexes(reports)).toEqual([0, 0, 2]);
});

it('names a story after its next report when the first is removed', () => {
  const [first, second, third] = [0, 1, 2].map(hour =>
    buildReport(FERRY_TITLE, hour),
  );

  const events = applyChanges(
    deliverEvents([first, second, third]),
    [],
    [first.id],
  );

  expect(events.map(event => event.storyId)).toEqual([second.id, second.id]);
});

it('keeps the identity of a later event that a new report does not affect', () => {
  const later = buildReport('Ransomware halts Danish dairy', 5);

  expect(deliverEvents([later, buildReport(FERRY_TITLE)])[0]).toBe(later);
});

describe('seven strikes on one city, 22 hours apart', () => {
  const strikes = [
    'Russian missile strike kills 25 in Kharkiv',
    'Russian missile strike kills 3 in Kharkiv',
    'Russian drone strike on Kharkiv kills 5',
    'Russian drone strike on Kharkiv kills two',
    'Russian strike on Kharkiv kills 4, injures 20',
    'Russian missile strike on Kharkiv kills 6',
    'Russian missile strike kills 8 in Kharkiv',
  ].map((title, index) => buildReport(title, index * 22));

  it('are seven stories', () => {
    expect(listStoryIndexes(strikes)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('are led by the newest', () => {
    expect(groupStories(deliverEvents(strikes))[0].lead.id).toBe(strikes[6].id);
  });
});

it('gives the same stories in any order of arrival', () => {
  const titleArbitrary = fc.constantFrom(
    FERRY_TITLE,
    'Lombok ferry death toll rises to 40',
    'Nine dead as ferry sinks in Indonesia',
    'Ferry sinks near Jakarta',
    'Floods swamp coastal towns in Indonesia',
    'Ferry capsizes in storm',
  );
  const deliveryArbitrary = fc
    .array(fc.tuple(titleArbitrary, fc.nat(60)), { maxLength: 10 })
    .map(rows => rows.map(([title, hour]) => buildReport(title, hour)))
    .chain(reports =>
      fc.tuple(
        fc.constant(reports),
        fc.shuffledSubarray(reports, { minLength: reports.length }),
      ),
    );

  fc.assert(
    fc.property(deliveryArbitrary, ([reports, deliveryOrder]) => {
      expect(listStoryIndexes(reports, deliveryOrder)).toEqual(
        listStoryIndexes(reports),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('scores at most 4 pairs for each of 300 near-identical headlines', () => {
  const reports = Array.from({ length: 300 }, (_, index) =>
    buildReport(`Drone strike hits depot D${index} in Odesa`, index / 60),
  );
  const scoreMatch = jest.spyOn(scoring, 'scoreMatch');

  applyChanges([], reports);

  expect(scoreMatch.mock.calls.length).toBeGreaterThan(0);
  expect(scoreMatch.mock.calls.length).toBeLessThanOrEqual(4 * 300);
});
