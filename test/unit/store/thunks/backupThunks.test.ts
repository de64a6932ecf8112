import fc from 'fast-check';
import { createFictionalSources } from '../../../../dev/scenarios/fictionalSources';
import { COUNTRIES } from '../../../../src/domain/geo/countries';
import { computeFeedId } from '../../../../src/domain/sources/customFeedUrl';
import { slicesReplaced } from '../../../../src/store/rootReducer';
import { selectUserRecords } from '../../../../src/store/selectors/backupSelectors';
import {
  createBackupText,
  readBackupFile,
  restoreBackup,
} from '../../../../src/store/thunks/backupThunks';
import { refreshSources } from '../../../../src/store/thunks/refreshSources';
import { buildWatchedCountry } from '../../../alertFixtures';
import { buildBackupText, buildPickedFile } from '../../../backupFixtures';
import {
  buildBookmark,
  buildEvent,
  buildSavedSearch,
  NOW,
} from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const startEmptyStore = () => startStore(createTestDependencies());

const readFile = async file =>
  (await startEmptyStore()).dispatch(readBackupFile(file, () => {}));

const readContent = content => readFile(buildPickedFile(content));

const restoreText = async ({ dispatch }, text, usesSettings = true) =>
  dispatch(restoreBackup(await readContent(text), { usesSettings }));

const buildFeed = url => ({ id: computeFeedId(url), url, name: 'Field notes' });

const BOOKMARK = buildBookmark({ note: 'Ask about wheat\n港口 🌾' });
const BACKUP_TEXT = buildBackupText({ bookmarks: [BOOKMARK] });

it('restores any saved state unchanged on a new phone', async () => {
  const newsStore = await startStore(
    createTestDependencies({ sources: createFictionalSources({ now: NOW }) }),
  );
  await newsStore.dispatch(refreshSources(() => true));
  const { events, preferences } = newsStore.getState();
  const textArbitrary = fc.string({ unit: 'binary' });
  const toSlice = items => ({ items });
  const statesArbitrary = fc.record({
    bookmarks: fc
      .tuple(fc.subarray(events.items, { maxLength: 40 }), textArbitrary)
      .map(([snapshots, note]) =>
        toSlice(
          snapshots.map(eventSnapshot =>
            buildBookmark({ eventSnapshot, note }),
          ),
        ),
      ),
    savedSearches: fc
      .array(
        fc
          .record({
            query: textArbitrary,
            regionId: fc.constantFrom(null, 'sahel', 'watchlist', 'country:SD'),
            isAlertEnabled: fc.boolean(),
          })
          .map(buildSavedSearch),
      )
      .map(toSlice),
    watchlist: fc
      .shuffledSubarray([...COUNTRIES.keys()], { maxLength: 50 })
      .map(countryCodes =>
        toSlice(countryCodes.map(code => buildWatchedCountry(code, 'major'))),
      ),
    pins: fc
      .shuffledSubarray([
        {
          id: 'theater:sahel',
          kind: 'theater',
          refId: 'sahel',
          createdAt: NOW,
        },
        {
          id: 'instrument:BZ=F',
          kind: 'instrument',
          refId: 'BZ=F',
          createdAt: NOW,
        },
      ])
      .map(toSlice),
    preferences: fc
      .record({
        language: fc.constantFrom('system', 'de', 'zh'),
        refreshMinutes: fc.constantFrom(1, 5, 15),
        customFeeds: fc.subarray([buildFeed('https://notes.example/feed')]),
      })
      .map(changes => ({ ...preferences, ...changes })),
  });

  await fc.assert(
    fc.asyncProperty(statesArbitrary, async states => {
      const [oldPhone, newPhone] = [
        await startEmptyStore(),
        await startEmptyStore(),
      ];
      oldPhone.dispatch(slicesReplaced(states));

      await restoreText(newPhone, oldPhone.dispatch(createBackupText()));

      expect(
        Object.keys(states).map(name => newPhone.getState()[name]),
      ).toEqual(Object.values(states));
    }),
    { numRuns: 25 },
  );
});

it.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  [
    'CRLF line endings',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2).replaceAll('\n', '\r\n'),
  ],
  ['UTF-16 encoding', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le')],
])('reads a backup with %s', async (_variant, content) => {
  expect((await readContent(content)).records.bookmarks).toEqual([BOOKMARK]);
});

it.each([
  ['empty', ' \n'],
  ['notBackup', '{"name":"package"}'],
  ['notBackup', 'null'],
  ['notBackup', '%PDF-1.7'],
  ['textExport', 'Terrabrief bookmarks\r\n2027-01-08 12:00 UTC\r\n'],
  ['truncated', BACKUP_TEXT.slice(0, -1)],
  ['truncated', BACKUP_TEXT.slice(0, 15)],
  ['newerVersion', '{"format":"terrabrief-backup","version":2}'],
])('rejects with the code %s (case %#)', async (code, text) => {
  await expect(readContent(text)).rejects.toMatchObject({ code });
});

it('rejects a file over 20 MB without reading it', async () => {
  await expect(readFile({ sizeBytes: 20_000_001 })).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

it.each([
  ['is null', null],
  ['has no snapshot', { ...BOOKMARK, eventSnapshot: undefined }],
  [
    'links to a local file',
    buildBookmark({ eventSnapshot: buildEvent({ url: 'file:///notes.txt' }) }),
  ],
  [
    'has an impossible date',
    buildBookmark({ eventSnapshot: buildEvent({ publishedAt: 1e20 }) }),
  ],
  [
    'has an unknown category',
    buildBookmark({ eventSnapshot: buildEvent({ category: 'sport' }) }),
  ],
  [
    'has incomplete hazard details',
    buildBookmark({ eventSnapshot: buildEvent({ hazard: { kind: 'flood' } }) }),
  ],
])('skips and counts a bookmark that %s', async (_fault, record) => {
  expect(
    await readContent(buildBackupText({ bookmarks: [record, BOOKMARK] })),
  ).toMatchObject({ records: { bookmarks: [BOOKMARK] }, skippedCount: 1 });
});

it('takes the host of a bookmark from its link', async () => {
  const eventSnapshot = buildEvent({
    url: 'https://other.example/1',
    sourceDomain: 'trusted.example',
  });

  const { records } = await readContent(
    buildBackupText({ bookmarks: [buildBookmark({ eventSnapshot })] }),
  );

  expect(records.bookmarks[0].eventSnapshot.sourceDomain).toBe('other.example');
});

it('has stored the records when the restore resolves', async () => {
  const dependencies = createTestDependencies();

  await restoreText(await startStore(dependencies), BACKUP_TEXT);

  expect(
    selectUserRecords((await startStore(dependencies)).getState()).bookmarks,
  ).toEqual([BOOKMARK]);
});

describe('without the settings of the backup', () => {
  const feed = buildFeed('https://notes.example/feed');
  let preferences;
  beforeEach(async () => {
    const store = await startEmptyStore();
    await restoreText(
      store,
      buildBackupText(
        { customFeeds: [feed] },
        { language: 'de', disabledSourceIds: ['npr', feed.id] },
      ),
      false,
    );
    ({ preferences } = store.getState());
  });

  it('keeps the language', () => {
    expect(preferences.language).toBe('system');
  });

  it('leaves a restored feed switched off', () => {
    expect(preferences.disabledSourceIds).toEqual([feed.id]);
  });
});
