import { allDataDeleted } from '../../../../src/store/actions';
import {
  locationWatched,
  watchedLocationUpdated,
  watchlistSlice,
} from '../../../../src/store/slices/watchlistSlice';
import {
  buildWatchedLocation,
  buildWatchlist,
  SUDAN,
} from '../../../locationBuilders';

const sudan = buildWatchedLocation(SUDAN);

const reduceItems = (items, action) =>
  watchlistSlice.reducer({ items }, action).items;

it('holds a location once', () => {
  expect(reduceItems([sudan], locationWatched({ location: sudan }))).toEqual([
    sudan,
  ]);
});

it('holds at most 50 locations', () => {
  expect(
    reduceItems(buildWatchlist(50), locationWatched({ location: sudan })),
  ).toHaveLength(50);
});

it('gives a country no radius', () => {
  const action = watchedLocationUpdated({ id: sudan.id, radiusKm: 100 });

  expect(reduceItems([sudan], action)).toEqual([sudan]);
});

it('is emptied by "Delete all my data"', () => {
  expect(reduceItems([sudan], allDataDeleted())).toEqual([]);
});
