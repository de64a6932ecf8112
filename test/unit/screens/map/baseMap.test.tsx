import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import type { MapViewProps } from '../../../../src/types/mapView.types';
import { createTestDependencies } from '../../../createTestDependencies';
import { buildEarthquake } from '../../../mapBuilders';
import { advanceTime, openTab, pressButton } from '../../../renderApp';
import {
  createMapDependencies,
  getMapProps,
  getMarkerLabels,
  renderMap,
} from '../../../renderMap';

const MESSAGE = 'Base map unavailable';
const TIMEOUT_MS = 10_000;

const PendingTileMap = () => <Text>Tiles</Text>;

const LoadedTileMap = ({ onBaseMapLoad }: MapViewProps) => {
  useEffect(onBaseMapLoad, [onBaseMapLoad]);
  return <PendingTileMap />;
};

it('keeps a tile map that has loaded', async () => {
  await renderMap(createTestDependencies({ TileMap: LoadedTileMap }));

  await advanceTime(TIMEOUT_MS);

  expect(screen.getByText('Tiles')).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE)).toBeNull();
});

describe('the outline map', () => {
  const renderEarthquake = (TileMap: typeof LoadedTileMap) =>
    renderMap(
      createMapDependencies(
        { usgs: { features: [buildEarthquake([46, 37])] } },
        { TileMap },
      ),
    );

  it('draws the overlays while the tiles load', async () => {
    await renderEarthquake(PendingTileMap);

    expect(getMarkerLabels()).toHaveLength(1);
  });

  it('disables Zoom out when it shows the whole world', async () => {
    await renderMap(createTestDependencies());

    for (let pressCount = 0; pressCount < 3; pressCount++) {
      await pressButton('Zoom out');
    }

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  });

  it('zooms four levels for four quick taps on Zoom in', async () => {
    await renderMap(createTestDependencies());
    const initialZoom = getMapProps().viewport.zoom;

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      fireEvent.press(screen.getByLabelText('Zoom in'));
      await advanceTime(100);
    }
    await advanceTime();

    expect(getMapProps().viewport.zoom).toBeCloseTo(initialZoom + 4);
  });

  it('keeps its view when the loading tile map reports another', async () => {
    const TileMap = jest.fn((_props: MapViewProps) => <PendingTileMap />);
    await renderEarthquake(TileMap);

    await act(async () =>
      TileMap.mock.lastCall?.[0].onCameraChange({ x: 0, y: 0.5, zoom: 5 }),
    );

    expect(getMarkerLabels()).toHaveLength(1);
  });

  it('is removed when the tiles have loaded', async () => {
    await renderEarthquake(LoadedTileMap);

    expect(getMarkerLabels()).toEqual([]);
  });
});

it('mounts the tile map again on Retry', async () => {
  await renderMap(createTestDependencies({ TileMap: PendingTileMap }));
  await advanceTime(TIMEOUT_MS);

  await pressButton('Retry');

  expect(
    screen.getByText('Tiles', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Loading base map')).toBeOnTheScreen();
});

it('does not count time on another tab towards the timeout', async () => {
  await renderMap(createTestDependencies({ TileMap: PendingTileMap }));

  await openTab('Feed');
  await advanceTime(TIMEOUT_MS);
  await openTab('Map');

  expect(screen.getByText('Loading base map')).toBeOnTheScreen();
});

describe('when the connection is lost', () => {
  const renderOffline = async (TileMap: typeof LoadedTileMap | null) => {
    const dependencies = createTestDependencies({ TileMap });
    await renderMap(dependencies);
    await act(async () => dependencies.connectivity.setOnline(false));
    return dependencies;
  };

  it('falls back at once, without Retry', async () => {
    await renderOffline(LoadedTileMap);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('returns to the tiles with the connection', async () => {
    const { connectivity } = await renderOffline(LoadedTileMap);

    await act(async () => connectivity.setOnline(true));

    expect(screen.getByText('Tiles')).toBeOnTheScreen();
  });

  it('reports no failure in a build without a tile map', async () => {
    await renderOffline(null);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
