import { screen } from '@testing-library/react-native';
import {
  BEIRUT,
  buildWatchedLocation,
  LEBANON,
  SUDAN,
} from '../../../locationBuilders';
import { pressButton, pressByRole, renderScreen } from '../../../renderApp';
import { prepareDependencies } from './prepareDependencies';

const sudan = buildWatchedLocation(SUDAN, { alertLevel: 'major' });
const beirut = buildWatchedLocation(BEIRUT);
const lebanon = buildWatchedLocation(LEBANON);

const renderEditor = async () => {
  const dependencies = await prepareDependencies({
    watchlist: [sudan, beirut, lebanon],
  });
  const store = await renderScreen(dependencies, 'Watchlist');
  return { dependencies, getWatchlist: () => store.getState().watchlist.items };
};

it('keeps a location removed after a restart', async () => {
  const { dependencies } = await renderEditor();

  await pressButton('Remove Sudan');
  screen.unmount();
  const store = await renderScreen(dependencies, 'Watchlist');

  expect(store.getState().watchlist.items).toEqual([beirut, lebanon]);
});

it('restores the positions and options of several removed locations on Undo', async () => {
  const { getWatchlist } = await renderEditor();

  await pressButton('Remove Sudan');
  await pressButton('Remove Beirut, Lebanon');
  await pressButton('Undo');

  expect(getWatchlist()).toEqual([sudan, beirut, lebanon]);
});

it('moves a location without a gesture', async () => {
  const { getWatchlist } = await renderEditor();

  await pressButton('Move Lebanon');
  await pressButton('Move to top');

  expect(getWatchlist()).toEqual([lebanon, sudan, beirut]);
});

it("saves a city's new radius", async () => {
  await renderEditor();

  await pressButton(/^Beirut · 50 km/);
  await pressByRole('radio', '250 km');
  await pressButton('Save');

  expect(screen.getByText('Beirut · 250 km')).toBeOnTheScreen();
});

it('discards a radius that is not saved', async () => {
  const { getWatchlist } = await renderEditor();

  await pressButton(/^Beirut · 50 km/);
  await pressByRole('radio', '250 km');
  await pressButton('Close');

  expect(getWatchlist()).toContainEqual(beirut);
});
