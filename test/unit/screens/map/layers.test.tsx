import { screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildEarthquake, buildWildfire } from '../../../mapBuilders';
import { advanceTime, pressButton } from '../../../renderApp';
import {
  createMapDependencies,
  getLayerSwitch,
  getMarkerLabels,
  openLayerSheet,
  renderMap,
  toggleLayer,
  type FakeMapResponse,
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

it.each([
  ['Earthquakes', /USGS · just now/],
  ['Military bases', /Reference · Dec 2026/],
])('shows the origin and date of %s', async (layerName, expectedText) => {
  await renderMap(createMapDependencies({ usgs: {} }));

  await openLayerSheet();

  expect(getLayerSwitch(layerName)).toHaveTextContent(expectedText);
});

describe('a layer that has never loaded', () => {
  const renderFailedLayer = async () => {
    const usgs: FakeMapResponse = {
      status: 503,
      features: [buildEarthquake([46, 37])],
    };
    await renderMap(createMapDependencies({ usgs }));
    return usgs;
  };

  it('has a warning instead of a count on its toggle', async () => {
    await renderFailedLayer();

    await openLayerSheet();

    expect(
      getLayerRow('Earthquakes').getByLabelText('Warning'),
    ).toBeOnTheScreen();
    expect(
      getLayerRow('Earthquakes').getByLabelText('No data'),
    ).toBeOnTheScreen();
  });

  it('puts no number on the Layers button', async () => {
    await renderFailedLayer();

    expect(
      screen.getByLabelText(/^Layers, .* some can’t update/),
    ).not.toHaveTextContent(/\d/);
  });

  it('is named in a notice on the map', async () => {
    await renderFailedLayer();

    expect(screen.getByText('Some layers couldn’t load')).toBeOnTheScreen();
    expect(screen.getByText('Earthquakes')).toBeOnTheScreen();
  });

  it('loads on Refresh', async () => {
    const usgs = await renderFailedLayer();

    usgs.status = 200;
    await pressButton('Refresh');

    expect(getMarkerLabels()).toHaveLength(1);
  });
});

describe('a layer whose sources are all disabled', () => {
  beforeEach(async () => {
    const dependencies = createMapDependencies({});
    await storePreferences(dependencies, {
      mapLayers: ['wildfires'],
      disabledSourceIds: ['gdacs', 'eonet'],
    });
    await renderMap(dependencies);
  });

  it('is named in a notice on the map', () => {
    expect(screen.getByText('Sources are switched off')).toBeOnTheScreen();
    expect(screen.getByText('Wildfires')).toBeOnTheScreen();
  });

  it('has the cause on its toggle', async () => {
    await openLayerSheet();

    expect(getLayerSwitch('Wildfires')).toHaveTextContent(/switched off/);
  });
});

describe('when every request has failed for longer than the window', () => {
  beforeEach(async () => {
    const lastSuccessAt = NOW - 4 * DAY_MS;
    const gdacs: FakeMapResponse = {
      features: [
        buildWildfire([18, 12], { observedAt: lastSuccessAt - 2 * HOUR_MS }),
      ],
    };
    const usgs: FakeMapResponse = {};
    const dependencies = createMapDependencies({ gdacs, usgs });
    jest.setSystemTime(lastSuccessAt);
    await renderMap(dependencies);
    await advanceTime(10_000);

    gdacs.status = usgs.status = 503;
    jest.setSystemTime(NOW);
    await advanceTime(MINUTE_MS);
  });

  it('keeps the markers', () => {
    expect(getMarkerLabels()).toEqual(['Wildfires: Forest fire in Chad']);
  });

  it('dates the data in a notice on the map', () => {
    expect(
      screen.getByText('Can’t update. Showing data from 4 Jan, 12:00'),
    ).toBeOnTheScreen();
  });

  it('dates the data on the toggle', async () => {
    await openLayerSheet();

    expect(getLayerSwitch('Wildfires')).toHaveTextContent(
      /Can’t update GDACS · data from 4 Jan, 12:00/,
    );
  });

  it('shows no count of 0', async () => {
    await openLayerSheet();

    expect(screen.queryByLabelText('0 in view')).toBeNull();
  });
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

    screen.unmount();
    await renderMap(dependencies);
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
