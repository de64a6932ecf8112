import { screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildEarthquake, buildWildfire } from '../../../mapBuilders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../../../renderApp';
import {
  createMapDependencies,
  getLayerSwitch,
  getMarkerLabels,
  openLayerSheet,
  renderMap,
  toggleLayer,
  type MapReply,
} from '../../../renderMap';
import { storePreferences } from '../../../settingsFixtures';

const getLayerRow = (layerName: string) => within(getLayerSwitch(layerName));

it('counts only the features in view', async () => {
  const features = [buildEarthquake([46, 37]), buildEarthquake([-120, 37])];
  await renderMap(createMapDependencies({ usgs: { features } }));

  await openLayerSheet();

  expect(
    getLayerRow('Earthquakes').getByLabelText('1 in view'),
  ).toBeOnTheScreen();
});

it('shows the source and age of a live layer, and the date of a bundled one', async () => {
  await renderMap(createMapDependencies({ usgs: {} }));

  await openLayerSheet();

  expect(getLayerSwitch('Earthquakes')).toHaveTextContent(/USGS · just now/);
  expect(getLayerSwitch('Military bases')).toHaveTextContent(/Dec 2026/);
});

it('shows a warning and no count for a layer that has never loaded', async () => {
  await renderMap(createMapDependencies({ usgs: { status: 503 } }));

  await openLayerSheet();

  expect(
    getLayerRow('Earthquakes').getByLabelText('Warning'),
  ).toBeOnTheScreen();
  expect(getLayerRow('Earthquakes').queryByText('0')).toBeNull();
});

it('loads a failed layer from the notice on the map', async () => {
  const usgs: MapReply = { status: 503, features: [buildEarthquake([46, 37])] };
  await renderMap(createMapDependencies({ usgs }));
  expect(screen.getByText('Some layers couldn’t load')).toBeOnTheScreen();

  usgs.status = 200;
  await pressButton('Refresh');

  expect(getMarkerLabels()).toHaveLength(1);
});

it('says that all sources of a layer are switched off', async () => {
  const dependencies = createMapDependencies({});
  await storePreferences(dependencies, {
    disabledSourceIds: ['gdacs', 'eonet'],
  });
  await renderMap(dependencies);

  await openLayerSheet();

  expect(getLayerSwitch('Wildfires')).toHaveTextContent(/switched off/);
});

it('regression stale-snapshot-as-live: dates old features and keeps them out of a shorter window', async () => {
  const observedAt = NOW - 2 * DAY_MS - 2 * HOUR_MS;
  const gdacs: MapReply = {
    features: [buildWildfire([18, 12], { observedAt })],
  };
  const dependencies = createMapDependencies({ gdacs });
  jest.setSystemTime(NOW - 2 * DAY_MS);
  await renderApp(dependencies);
  await advanceTime(10_000);

  gdacs.status = 429;
  jest.setSystemTime(NOW);
  await restartApp(dependencies);
  await openTab('Map');

  expect(getMarkerLabels()).toHaveLength(1);
  await pressByRole('radio', '24 h');
  expect(getMarkerLabels()).toHaveLength(0);
  await pressButton('Layers, 4 on, some can’t update');
  expect(getLayerSwitch('Wildfires')).toHaveTextContent(
    /Can’t update GDACS · data from 6 Jan, 12:00/,
  );
});

describe('default layers', () => {
  it('are restored by Reset', async () => {
    await renderMap(createMapDependencies({}));
    await openLayerSheet();
    await toggleLayer('Earthquakes');

    await pressButton('Reset');

    expect(getLayerSwitch('Earthquakes')).toBeChecked();
  });

  it('are not changed by a toggle on the map', async () => {
    const dependencies = createMapDependencies({});
    await renderMap(dependencies);
    await openLayerSheet();
    await toggleLayer('Pipelines');

    await restartApp(dependencies);
    await openTab('Map');
    await openLayerSheet();

    expect(getLayerSwitch('Pipelines')).not.toBeChecked();
  });

  it('apply to an open map when they change in Settings', async () => {
    await renderMap(createMapDependencies({}));

    await pressButton('Settings');
    await pressButton(/Default map layers/);
    await toggleLayer('Military bases');
    await pressButton('Back');
    await pressButton('Back');

    expect(getMarkerLabels()[0]).toMatch(/^Military bases/);
  });
});
