import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../builders';
import { BEIRUT, buildWatchlist, IN_SIDON } from '../../../locationBuilders';
import {
  pressButton,
  pressByRole,
  renderScreen,
  typeText,
} from '../../../renderApp';
import { prepareDependencies } from './prepareDependencies';

const searchFor = async (query: string, storedData = {}) => {
  const store = await renderScreen(
    await prepareDependencies(storedData),
    'AddLocation',
  );
  await typeText('Search countries and cities', query);
  return store;
};

it('suggests the most affected countries before any typing', async () => {
  await searchFor('', { events: [buildEvent(IN_SIDON)] });

  expect(
    screen.getByRole('button', { name: 'Watch Lebanon' }),
  ).toBeOnTheScreen();
});

it('watches a country with one tap and without alerts', async () => {
  const store = await searchFor('Burma');

  await pressButton('Watch Myanmar');

  expect(store.getState().watchlist.items).toMatchObject([
    { id: 'country:MM', alertLevel: 'off' },
  ]);
});

it('watches a city with the chosen radius', async () => {
  const store = await searchFor('beirut');

  await pressButton('Watch Beirut, Lebanon');
  await pressByRole('radio', '100 km');
  await pressButton('Watch Beirut');

  expect(store.getState().watchlist.items).toMatchObject([
    { ...BEIRUT, radiusKm: 100 },
  ]);
});

it('watches a city with the chosen alert level', async () => {
  const store = await searchFor('beirut');

  await pressButton('Watch Beirut, Lebanon');
  await pressByRole('radio', /^Major events/);
  await pressButton('Watch Beirut');

  expect(store.getState().watchlist.items[0].alertLevel).toBe('major');
});

it('names the limit when the watchlist is full', async () => {
  await searchFor('Sudan', { watchlist: buildWatchlist(50) });

  await pressButton('Watch Sudan');

  expect(screen.getByText(/holds at most 50 places/)).toBeOnTheScreen();
});

it('offers a correction for a typing error', async () => {
  await searchFor('Isreal');

  expect(
    screen.getByRole('button', { name: 'Watch Israel' }),
  ).toBeOnTheScreen();
});

it('shows a hint when nothing matches', async () => {
  await searchFor('Qwxzy');

  expect(screen.getByText(/try the nearest city/)).toBeOnTheScreen();
});
