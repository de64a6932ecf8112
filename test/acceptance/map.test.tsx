import { screen, within } from '@testing-library/react-native';
import { buildEarthquake, buildOutage, buildWildfire } from '../mapBuilders';
import { advanceTime, pressButton } from '../renderApp';
import {
  createMapDependencies,
  getLayerSwitch,
  getMarkerLabels,
  openLayerSheet,
  renderMap,
  toggleLayer,
} from '../renderMap';

it('check 5: with only Wildfires on, only wildfires remain and their count matches the markers', async () => {
  await renderMap(
    createMapDependencies({
      usgs: { features: [buildEarthquake([46, 37])] },
      ioda: { features: [buildOutage()] },
      gdacs: {
        features: [
          buildWildfire([18, 12]),
          buildWildfire([40, 5]),
          buildWildfire([40.5, 5.5]),
        ],
      },
    }),
  );

  await openLayerSheet();
  await toggleLayer('Reported incidents');
  await toggleLayer('Conflict zones');
  await toggleLayer('Earthquakes');
  await toggleLayer('Internet outages');
  expect(within(getLayerSwitch('Wildfires')).getByText('3')).toBeOnTheScreen();
  await pressButton('Close');

  expect(getMarkerLabels()).toEqual([
    'Wildfires: Forest fire in Chad',
    'Wildfires: group of 2',
  ]);
  await pressButton('List everything in view');
  expect(screen.getByText('3 items in view')).toBeOnTheScreen();
});

it('check 11: when the tiles fail, the overlays still render with "Base map unavailable"', async () => {
  await renderMap(
    createMapDependencies(
      { gdacs: { features: [buildWildfire([18, 12])] } },
      { TileMap: () => null },
    ),
  );

  await advanceTime(10_000);

  expect(screen.getByText('Base map unavailable')).toBeOnTheScreen();
  expect(getMarkerLabels()).toEqual(['Wildfires: Forest fire in Chad']);
});
