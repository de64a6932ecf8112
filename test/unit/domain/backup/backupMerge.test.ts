import fc from 'fast-check';
import { mergeRecords } from '../../../../src/domain/backup/mergeRecords';
import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { buildWatchedCountry } from '../../../alertFixtures';
import { NO_RECORDS } from '../../../backupFixtures';
import { buildBookmark, buildEvent, buildSavedSearch } from '../../../builders';

const keepCurrentNote = ({ currentBookmark }) => currentBookmark.note;

const mergeCollections = (
  current,
  incoming,
  resolveConflict = keepCurrentNote,
) =>
  mergeRecords(
    { ...NO_RECORDS, ...current },
    { ...NO_RECORDS, ...incoming },
    resolveConflict,
  );

const buildNote = (note, id = 'event') =>
  buildBookmark({ eventSnapshot: buildEvent({ id }), note });

it.each([
  ['Call Ana', 'Check wheat', 'Call Ana\n\nCheck wheat'],
  ['Call Ana', 'Call Ana', 'Call Ana'],
  ['', 'Check wheat', 'Check wheat'],
  ['Call Ana', '', 'Call Ana'],
  ['not safe', 'safe', 'not safe\n\nsafe'],
])(
  'merges the notes %j and %j into %j',
  (currentNote, incomingNote, expectedNote) => {
    const { records } = mergeCollections(
      { bookmarks: [buildNote(currentNote)] },
      { bookmarks: [buildNote(incomingNote)] },
    );

    expect(records.bookmarks).toMatchObject([{ note: expectedNote }]);
  },
);

it('applies the choice of the reader to notes that are too long to be joined', () => {
  const incomingNote = 'b'.repeat(1000);

  const { records } = mergeCollections(
    { bookmarks: [buildNote('a'.repeat(1000))] },
    { bookmarks: [buildNote(incomingNote)] },
    conflict => conflict.incomingNote,
  );

  expect(records.bookmarks[0].note).toBe(incomingNote);
});

it.each([
  ['quakes', 'Quakes', 'Quakes (2)'],
  ['x'.repeat(40), 'x'.repeat(40), `${'x'.repeat(36)} (2)`],
])(
  'beside a search named %j, renames %j to %j',
  (currentName, incomingName, expectedName) => {
    const { records } = mergeCollections(
      { savedSearches: [buildSavedSearch({ name: currentName })] },
      {
        savedSearches: [
          buildSavedSearch({ name: incomingName, query: 'earthquake' }),
        ],
      },
    );

    expect(records.savedSearches.map(({ name }) => name)).toEqual([
      currentName,
      expectedName,
    ]);
  },
);

it('lists the location that exceeds the limit of the watchlist', () => {
  const locations = [...COUNTRIES.keys()]
    .slice(0, 51)
    .map(code => buildWatchedCountry(code));

  const { results } = mergeCollections(
    { watchlist: locations.slice(0, 49) },
    { watchlist: locations },
  );

  expect(results.watchlist).toMatchObject({
    addedCount: 1,
    rejectedRecords: [locations[50]],
  });
});

it('changes nothing the second time', () => {
  const recordsArbitrary = fc.record({
    bookmarks: fc
      .array(fc.constantFrom('', 'a', 'b', 'a\n\nb', 'c'.repeat(1999)))
      .map(notes =>
        notes.map((note, index) => buildNote(note, `event-${index}`)),
      ),
    savedSearches: fc.array(
      fc
        .record({
          name: fc.constantFrom('A', 'a', 'A (2)'),
          query: fc.constantFrom('x', 'y'),
        })
        .map(buildSavedSearch),
    ),
  });

  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (current, incoming) => {
      const { records } = mergeCollections(current, incoming);

      expect(mergeCollections(records, incoming)).toMatchObject({
        records,
        addedCount: 0,
      });
    }),
  );
});
