import { screen } from '@testing-library/react-native';
import {
  getBases,
  getPipelines,
} from '../../../../src/domain/map/bundledLayers';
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
import { advanceTime, pressButton, renderScreen } from '../../../renderApp';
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
  const response = { features: [feature] };
  const dependencies = createMapDependencies({ usgs: response });
  await storeEvents(dependencies, { items: events });
  await renderMap(dependencies);
  await pressButton(getMarkerLabels()[0]);
  await pressButton('View details');
  return { response, links: dependencies.links };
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
  await renderScreen(createMapDependencies({}), 'FeatureDetail', {
    featureId: getPipelines()[0].id,
  });

  expect(screen.getByText(/As of Dec 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/schematic route/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open source' })).toBeNull();
});

it('lists the stories near a base', async () => {
  const [{ id, coordinates }] = getBases();
  const [[lon, lat]] = coordinates;
  const event = buildEvent({ lat: lat + 0.2, lon });
  const dependencies = createMapDependencies({});
  await storeEvents(dependencies, { items: [event] });

  await renderScreen(dependencies, 'FeatureDetail', { featureId: id });

  expect(screen.getByText(event.title)).toBeOnTheScreen();
});

it('translates the name of a conflict zone', async () => {
  const dependencies = createMapDependencies({});
  await storePreferences(dependencies, { language: 'de' });

  await renderScreen(dependencies, 'FeatureDetail', {
    featureId: 'zone:russia-ukraine',
  });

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

it('shows a message when a refresh removes the open feature', async () => {
  const { response } = await openDetails(earthquake);

  response.features = [];
  await advanceTime(6 * MINUTE_MS);

  expect(
    screen.getByText('This item is no longer on the map'),
  ).toBeOnTheScreen();
});
