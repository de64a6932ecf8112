import { screen } from '@testing-library/react-native';
import { createCountryRef } from '../../../../src/domain/locations/locationRefs';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  BEIRUT,
  buildWatchedLocation,
  buildWatchlist,
  IN_LEBANON_ONLY,
  IN_SIDON,
  IN_TYRE,
  LEBANON,
  LEBANON_ADVISORY,
  LEBANON_OUTAGE,
} from '../../../locationBuilders';
import { pressButton, renderApp } from '../../../renderApp';
import { mountDeferredContent } from './mountDeferredContent';
import { prepareDependencies } from './prepareDependencies';

const lebanon = buildWatchedLocation(LEBANON);
const peru = buildWatchedLocation(createCountryRef('PE'));

const renderOverview = async storedData => {
  await renderApp(await prepareDependencies(storedData));
  await mountDeferredContent();
};

it('leads from its invitation to the search', async () => {
  await renderOverview({ events: [buildEvent()] });

  await pressButton(/^Watch a country or city/);

  expect(
    screen.getByLabelText('Search countries and cities'),
  ).toBeOnTheScreen();
});

it('names the cities of new stories, the serious ones first', async () => {
  const events = [
    buildEvent(IN_SIDON),
    buildEvent({ ...IN_TYRE, severity: 4 }),
  ];

  await renderOverview({ events, watchlist: [lebanon] });

  expect(screen.getByText('2 new stories · Tyre, Sidon')).toBeOnTheScreen();
});

it('marks the row of a city for a serious story that names only its country', async () => {
  await renderOverview({
    events: [buildEvent({ ...IN_LEBANON_ONLY, severity: 4 })],
    watchlist: [buildWatchedLocation(BEIRUT)],
  });

  expect(
    screen.getByText('1 serious story names only the country'),
  ).toBeOnTheScreen();
});

it('marks an ongoing internet outage', async () => {
  await renderOverview({ outages: [LEBANON_OUTAGE], watchlist: [lebanon] });

  expect(screen.getByText('Internet outage')).toBeOnTheScreen();
});

it('marks raised travel advice', async () => {
  const change = {
    ...LEBANON_ADVISORY,
    id: 'change',
    previousLevel: 3,
    fetchedAt: NOW,
  };

  await renderOverview({ advisoryChanges: [change], watchlist: [lebanon] });

  expect(screen.getByText('Advice raised')).toBeOnTheScreen();
});

it('offers a local source for a country without reports', async () => {
  await renderOverview({ watchlist: [peru] });

  expect(
    screen.getByText('No reports in 7 days. Add a local source.'),
  ).toBeOnTheScreen();
});

it('states that news is missing after one day of collection', async () => {
  await renderOverview({
    watchlist: [peru],
    collectionStartedAt: NOW - DAY_MS,
  });

  expect(
    screen.getByText('No reports so far. News is incomplete.'),
  ).toBeOnTheScreen();
});

it('does not collapse a location with serious news', async () => {
  await renderOverview({
    events: [buildEvent({ ...IN_TYRE, severity: 4 })],
    watchlist: [...buildWatchlist(20), lebanon],
  });

  expect(screen.getByText('1 new story · Tyre')).toBeOnTheScreen();
});
