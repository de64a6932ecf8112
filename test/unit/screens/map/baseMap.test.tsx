import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import type { MapViewProps } from '../../../../src/types/mapView.types';
import { createTestDependencies } from '../../../createTestDependencies';
import { advanceTime, openTab, pressButton } from '../../../renderApp';
import { renderMap } from '../../../renderMap';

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

it('mounts the tile map again on Retry', async () => {
  await renderMap(createTestDependencies({ TileMap: PendingTileMap }));
  await advanceTime(TIMEOUT_MS);

  await pressButton('Retry');

  expect(screen.getByText('Tiles')).toBeOnTheScreen();
  expect(screen.getByText('Loading base map')).toBeOnTheScreen();
});

it('does not count time on another tab towards the timeout', async () => {
  await renderMap(createTestDependencies({ TileMap: PendingTileMap }));

  await openTab('Feed');
  await advanceTime(TIMEOUT_MS);
  await openTab('Map');

  expect(screen.getByText('Tiles')).toBeOnTheScreen();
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
