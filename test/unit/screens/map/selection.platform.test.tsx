import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { projectPosition } from '../../../../src/domain/map/projection';
import type { MapViewProps } from '../../../../src/types/mapView.types';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildEarthquake, buildOutage } from '../../../mapBuilders';
import { advanceTime, pressButton } from '../../../renderApp';
import {
  createMapDependencies,
  getMarkerLabels,
  renderMap,
} from '../../../renderMap';

const REFRESH_TIME_MS = 6 * MINUTE_MS;

const earthquake = buildEarthquake([46, 37], {
  name: 'M 4.1 near Maragheh',
  observedAt: NOW - 3 * HOUR_MS,
});

const queryCardButton = () =>
  screen.queryByRole('button', { name: 'View details' });

describe('the marker card', () => {
  const openCard = async () => {
    const usgs = { features: [earthquake] };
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

  if (Platform.OS === 'android') {
    it('closes with the back button, which stays on the map', async () => {
      await openCard();

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(queryCardButton()).toBeNull();
      expect(getMarkerLabels()).toHaveLength(1);
    });
  }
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

    await pressButton('Earthquakes: group of 2');

    expect(getMarkerLabels()).toHaveLength(2);
  });

  it('opens a list when its features share a point', async () => {
    const features = [earthquake, buildEarthquake([46, 37])];
    await renderMap(createMapDependencies({ usgs: { features } }));

    await pressButton('Earthquakes: group of 2');

    expect(screen.getByText('2 items here')).toBeOnTheScreen();
    expect(screen.getByText('M 4.1 near Maragheh')).toBeOnTheScreen();
  });
});

describe('the map view', () => {
  const renderTileMapSpy = async () => {
    const TileMap = jest.fn((_props: MapViewProps) => null);
    await renderMap(
      createMapDependencies({ usgs: { features: [earthquake] } }, { TileMap }),
    );
    await act(async () => TileMap.mock.lastCall?.[0].onBaseMapLoad());
    return TileMap;
  };

  it('selects the conflict zone under a tap', async () => {
    const TileMap = await renderTileMapSpy();

    await act(async () =>
      TileMap.mock.lastCall?.[0].onMapPress(projectPosition([37.8, 48])),
    );
    await advanceTime();

    expect(screen.getByText('Russia–Ukraine war')).toBeOnTheScreen();
    expect(
      screen.getByText('Whole provinces, not a front line'),
    ).toBeOnTheScreen();
  });

  it('does not render for clock ticks or for a refresh with nothing new', async () => {
    const TileMap = await renderTileMapSpy();
    TileMap.mockClear();

    await advanceTime(REFRESH_TIME_MS);

    expect(TileMap).not.toHaveBeenCalled();
  });
});
