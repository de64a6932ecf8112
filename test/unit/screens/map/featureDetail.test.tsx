import { screen } from '@testing-library/react-native';
import de from '../../../../src/i18n/locales/de';
import type { WorldEvent } from '../../../../src/types/event.types';
import type { MapFeature } from '../../../../src/types/map.types';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent } from '../../../builders';
import { storeEvents } from '../../../createTestDependencies';
import {
  buildEarthquake,
  buildOutage,
  buildWildfire,
} from '../../../mapBuilders';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../renderApp';
import {
  createMapDependencies,
  getMarkerLabels,
  renderMap,
} from '../../../renderMap';
import { storePreferences } from '../../../settingsFixtures';

const earthquake = buildEarthquake([46.2, 37.2], {
  name: 'M 4.1 near Maragheh',
});

const openDetails = async (feature: MapFeature, events: WorldEvent[] = []) => {
  const reply = { features: [feature] };
  const dependencies = createMapDependencies({ usgs: reply });
  await storeEvents(dependencies, { items: events });
  await renderMap(dependencies);
  await pressButton(getMarkerLabels()[0]);
  await pressButton('View details');
  return { reply, links: dependencies.links };
};

it('opens the feed item of a feature whose event is cached', async () => {
  const event = buildEvent({ title: 'Earthquake damages homes near Maragheh' });

  await openDetails({ ...earthquake, eventId: event.id }, [event]);

  expect(screen.getByText(event.title)).toBeOnTheScreen();
});

it('opens the facts of a feature whose event is not cached', async () => {
  await openDetails({ ...earthquake, eventId: 'pruned-event' });

  expect(screen.getByLabelText('Depth: 10 km')).toBeOnTheScreen();
  expect(screen.getByText('37.20° N, 46.20° E')).toBeOnTheScreen();
});

it('omits a fact that the source did not report', async () => {
  await openDetails({
    ...earthquake,
    details: { kind: 'earthquake', depthKm: null },
  });

  expect(screen.getByLabelText('Magnitude: 4.1')).toBeOnTheScreen();
  expect(screen.queryByText('Depth')).toBeNull();
});

it('shows the burned area of a wildfire', async () => {
  await openDetails(buildWildfire([18, 12]));

  expect(screen.getByLabelText('Burned area: 5,200 ha')).toBeOnTheScreen();
});

it('shows no coordinates for a figure about a whole country', async () => {
  await openDetails(buildOutage());

  expect(
    screen.getByText('The marker stands for the whole country'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/° N/)).toBeNull();
});

it('shows the date and caveats of a bundled feature, and no source link', async () => {
  const dependencies = createMapDependencies({});
  await storePreferences(dependencies, { mapLayers: ['pipelines'] });
  await renderMap(dependencies);

  await pressButton('List everything in view');
  await pressButton('Nord Stream 1');

  expect(screen.getByText(/As of Dec 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/schematic route/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open source' })).toBeNull();
});

it('translates the name of a conflict zone', async () => {
  const dependencies = createMapDependencies({});
  await storePreferences(dependencies, { language: 'de' });
  await renderApp(dependencies);
  await openTab('Karte');

  await pressButton(de.map.listInView);

  expect(screen.getByText('Russisch-Ukrainischer Krieg')).toBeOnTheScreen();
});

it('opens the source', async () => {
  const { links } = await openDetails(earthquake);

  await pressButton('Open source');

  expect(links.openUrl).toHaveBeenCalledWith(earthquake.url);
});

it('shares the facts with a UTC time, the caveat and the link', async () => {
  const { links } = await openDetails(earthquake);

  await pressButton('Share');

  expect(links.shareText.mock.lastCall[0].message.split('\n')).toEqual([
    'M 4.1 near Maragheh',
    'USGS · 2027-01-08 12:00 UTC',
    'Magnitude: 4.1',
    'Depth: 10 km',
    expect.stringContaining('can be revised'),
    earthquake.url,
  ]);
});

it('says so when a refresh removes the open feature', async () => {
  const { reply } = await openDetails(earthquake);

  reply.features = [];
  await advanceTime(6 * MINUTE_MS);

  expect(
    screen.getByText('This item is no longer on the map'),
  ).toBeOnTheScreen();
});
