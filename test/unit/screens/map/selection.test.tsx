import { act, screen } from '@testing-library/react-native';
import type { MapFeature } from '../../../../src/types/map.types';
import type { MapViewProps } from '../../../../src/types/mapView.types';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildEarthquake, buildOutage } from '../../../mapBuilders';
import { advanceTime, pressButton } from '../../../renderApp';
import {
  createMapDependencies,
  getMarkerLabels,
  getMapProps,
  openLayerSheet,
  pressMap,
  renderMap,
  toggleLayer,
} from '../../../renderMap';

const REFRESH_TIME_MS = 6 * MINUTE_MS;

const earthquake = buildEarthquake([46, 37], {
  name: 'M 4.1 near Maragheh',
  observedAt: NOW - 3 * HOUR_MS,
});

const queryCardButton = () =>
  screen.queryByRole('button', { name: 'View details' });

describe('the marker card', () => {
  const openCard = async (otherFeatures: MapFeature[] = []) => {
    const usgs = { features: [earthquake, ...otherFeatures] };
    await renderMap(createMapDependencies({ usgs }));
    await pressButton('Earthquakes: M 4.1 near Maragheh');
    return usgs;
  };

  it('shows the title, layer, time and source', async () => {
    await openCard();

    expect(screen.getByText('M 4.1 near Maragheh')).toBeOnTheScreen();
    expect(screen.getByText('Earthquakes')).toBeOnTheScreen();
    expect(screen.getByText('Iran · 3 h ago · USGS')).toBeOnTheScreen();
  });

  it('follows its feature through a refresh', async () => {
    const usgs = await openCard();

    usgs.features = [{ ...earthquake, name: 'M 4.3 near Maragheh' }];
    await advanceTime(REFRESH_TIME_MS);

    expect(screen.getByText('M 4.3 near Maragheh')).toBeOnTheScreen();
  });

  it('closes when the source withdraws its feature', async () => {
    const usgs = await openCard();

    usgs.features = [];
    await advanceTime(REFRESH_TIME_MS);

    expect(queryCardButton()).toBeNull();
  });

  it('closes with its button', async () => {
    await openCard();

    await pressButton('Close');

    expect(queryCardButton()).toBeNull();
  });

  it('stays closed when its layer is switched off and on again', async () => {
    await openCard();
    await openLayerSheet();
    await toggleLayer('Earthquakes');

    await pressButton('Reset');

    expect(getMapProps().selectedFeatureId).toBeNull();
  });

  it('closes when a cluster is pressed', async () => {
    await openCard([buildEarthquake([20, 10]), buildEarthquake([21, 10])]);

    await pressButton(/^Earthquakes: group of 2/);

    expect(queryCardButton()).toBeNull();
  });

  it('closes after a tap on the open sea', async () => {
    await openCard();

    await pressMap([60, 0]);

    expect(queryCardButton()).toBeNull();
  });

  it('stays open when the tap on its marker also reaches the map', async () => {
    await openCard();

    await pressMap([46, 37]);

    expect(screen.getByText('M 4.1 near Maragheh')).toBeOnTheScreen();
  });
});

it('dates an ongoing outage by its start, not by the last check', async () => {
  const outage = buildOutage({
    details: {
      kind: 'outage',
      dropPercent: 71,
      startedAt: NOW - 5 * HOUR_MS,
      isOngoing: true,
    },
  });
  await renderMap(createMapDependencies({ ioda: { features: [outage] } }));

  await pressButton('Internet outages: Sudan: connectivity fell 71%');

  expect(screen.getByText('Started 5 h ago · IODA')).toBeOnTheScreen();
});

describe('a cluster', () => {
  it('splits when it is pressed', async () => {
    const features = [earthquake, buildEarthquake([47, 37])];
    await renderMap(createMapDependencies({ usgs: { features } }));

    await pressButton(/^Earthquakes: group of 2/);

    expect(getMarkerLabels()).toHaveLength(2);
  });

  it('zooms to its members when another layer has a marker beside it', async () => {
    const features = [buildEarthquake([31, 15]), buildEarthquake([31.3, 15])];
    await renderMap(
      createMapDependencies({
        usgs: { features },
        ioda: { features: [buildOutage()] },
      }),
    );

    await pressButton(/^Earthquakes: group of 2/);

    expect(
      getMarkerLabels().filter(label => label.startsWith('Earthquakes: M')),
    ).toHaveLength(2);
  });

  it('shows its top magnitude beside its count', async () => {
    const features = [
      earthquake,
      buildEarthquake([47, 37], { magnitude: 6.4 }),
    ];
    await renderMap(createMapDependencies({ usgs: { features } }));

    expect(
      screen.getByLabelText('Earthquakes: group of 2. Highest magnitude 6.4'),
    ).toHaveTextContent('2· M6.4');
  });

  it('opens a list when its features share a point', async () => {
    const features = [earthquake, buildEarthquake([46, 37])];
    await renderMap(createMapDependencies({ usgs: { features } }));

    await pressButton(/^Earthquakes: group of 2/);

    expect(screen.getByText('2 items here')).toBeOnTheScreen();
    expect(screen.getByText('M 4.1 near Maragheh')).toBeOnTheScreen();
  });
});

describe('the list of everything in view', () => {
  const openList = async () => {
    const strongest = buildEarthquake([20, 10], {
      name: 'M 6.4 near Am Timan',
      magnitude: 6.4,
      observedAt: NOW - 9 * HOUR_MS,
    });
    await renderMap(
      createMapDependencies({ usgs: { features: [earthquake, strongest] } }),
    );
    await pressButton('List everything in view');
  };

  const getFirstTitle = () => screen.getAllByText(/^M .* near/)[0];

  it('starts with the most serious feature', async () => {
    await openList();

    expect(getFirstTitle()).toHaveTextContent('M 6.4 near Am Timan');
  });

  it('can start with the newest feature', async () => {
    await openList();

    await pressButton('By time');

    expect(getFirstTitle()).toHaveTextContent('M 4.1 near Maragheh');
  });
});

it('does not render the map for clock ticks or for a refresh with nothing new', async () => {
  const TileMap = jest.fn((_props: MapViewProps) => null);
  await renderMap(
    createMapDependencies({ usgs: { features: [earthquake] } }, { TileMap }),
  );
  await act(async () => getMapProps().onBaseMapLoad());
  TileMap.mockClear();

  await advanceTime(REFRESH_TIME_MS);

  expect(TileMap).not.toHaveBeenCalled();
});
