import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { pressButton, pressByRole } from '../../../renderApp';
import { dumpStorage, storeUserRecords } from '../../../settingsFixtures';
import { openSettings } from './openScreens';

const HEADLINE = 'Shelling hits Kherson market';
const STORAGE_ERROR = new Error('Disk I/O error');

const openSettingsWithData = async () => {
  const dependencies = createTestDependencies();
  await storeUserRecords(dependencies);
  await storeEvents(dependencies, { items: [buildEvent({ title: HEADLINE })] });
  await openSettings(dependencies);
  return dependencies;
};

describe('Clear cache', () => {
  const clearCache = async () => {
    await pressButton('Clear cache');
    await pressButton('Clear');
  };

  it('removes cached events from storage', async () => {
    const { cacheStorage } = await openSettingsWithData();

    await clearCache();

    expect(dumpStorage(cacheStorage)).not.toContain(HEADLINE);
  });

  it('keeps the user database unchanged', async () => {
    const { userStorage } = await openSettingsWithData();
    const expectedText = dumpStorage(userStorage);

    await clearCache();

    expect(dumpStorage(userStorage)).toBe(expectedText);
  });

  it('reports a storage failure', async () => {
    const { cacheStorage } = await openSettingsWithData();
    jest.spyOn(cacheStorage, 'removeMany').mockRejectedValue(STORAGE_ERROR);

    await clearCache();

    expect(screen.getByText(/The cache couldn’t be removed/)).toBeOnTheScreen();
  });

  it('reports success despite a failed write of user data', async () => {
    const { userStorage } = await openSettingsWithData();
    jest.spyOn(userStorage, 'setMany').mockRejectedValue(STORAGE_ERROR);
    await pressByRole('radio', '15 min');

    await clearCache();

    expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
  });
});

describe('Delete all my data', () => {
  it('lists what it will remove', async () => {
    await openSettingsWithData();

    await pressButton('Delete all my data');

    expect(
      screen.getByText(
        /1 bookmark, 1 note, 1 saved search, 1 pin, your settings and the cache/,
      ),
    ).toBeVisible();
  });

  it('removes nothing on Cancel', async () => {
    const { userStorage } = await openSettingsWithData();
    await pressButton('Delete all my data');

    await pressButton('Cancel');

    expect(dumpStorage(userStorage)).toContain('Ask about wheat');
  });

  it('is not confirmed by the second tap of a double tap on its row', async () => {
    const { userStorage } = await openSettingsWithData();

    fireEvent.press(screen.getByRole('button', { name: 'Delete all my data' }));
    await pressButton('Delete everything');

    expect(dumpStorage(userStorage)).toContain('Ask about wheat');
  });

  it('offers a retry after a storage failure', async () => {
    const { userStorage } = await openSettingsWithData();
    const removeMany = jest
      .spyOn(userStorage, 'removeMany')
      .mockRejectedValue(STORAGE_ERROR);
    await pressButton('Delete all my data');
    await pressButton('Delete everything');
    expect(screen.getByText(/data couldn’t be removed/)).toBeOnTheScreen();
    removeMany.mockRestore();

    await pressButton('Retry');

    expect(dumpStorage(userStorage)).not.toContain('Ask about wheat');
  });

  it('reports success in the language to which it resets the app', async () => {
    await openSettingsWithData();
    await pressButton('Language');
    await pressByRole('radio', 'Deutsch');

    await pressButton('Alle meine Daten löschen');
    await pressButton('Alles löschen');

    expect(screen.getByText('All your data was deleted')).toBeOnTheScreen();
  });
});
