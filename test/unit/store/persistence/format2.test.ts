import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import { getLocationId } from '../../../../src/domain/locations/locationRefs';
import { readChunkedValue } from '../../../../src/store/persistence/chunkedStorage';
import { selectUserRecords } from '../../../../src/store/selectors/backupSelectors';
import {
  createBackupText,
  readBackupFile,
} from '../../../../src/store/thunks/backupThunks';
import { buildPickedFile } from '../../../backupFixtures';
import { createTestDependencies } from '../../../createTestDependencies';
import databases from '../../../fixtures/storage/format2.json';
import { startStore } from '../../../startStore';

// The fixture is what release 1.1.0 stores on a phone. If a test here fails,
// add a migration. Do not edit the fixture.
const openFixture = () =>
  startStore(
    createTestDependencies({
      userStorage: createMemoryStorage(databases['terrabrief-user']),
      cacheStorage: createMemoryStorage(databases['terrabrief-cache']),
    }),
  );

const ENTRIES = {
  ...databases['terrabrief-user'],
  ...databases['terrabrief-cache'],
};

it.each(Object.keys(ENTRIES).filter(key => !key.includes('/')))(
  'opens the %s of format 2 unchanged',
  async sliceName => {
    const storedText = await readChunkedValue(
      createMemoryStorage(ENTRIES),
      sliceName,
    );

    const { getState } = await openFixture();

    expect(getState()[sliceName]).toEqual(JSON.parse(storedText).state);
  },
);

it('keeps the ids of watched locations', async () => {
  const { items } = (await openFixture()).getState().watchlist;

  expect(items.map(getLocationId)).toEqual(items.map(({ id }) => id));
});

it('reads every record of format 2 back from a backup', async () => {
  const { dispatch, getState } = await openFixture();

  const { records } = await dispatch(
    readBackupFile(buildPickedFile(dispatch(createBackupText())), () => {}),
  );

  expect(records).toEqual(selectUserRecords(getState()));
});
