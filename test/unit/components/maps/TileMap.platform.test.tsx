import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { TileMap } from '../../../../src/components/maps/TileMap';
import { FormattersContext } from '../../../../src/contexts/FormattersContext';
import { ThemeContext } from '../../../../src/contexts/ThemeContext';
import { buildOverlays } from '../../../../src/domain/map/buildOverlays';
import { createI18n } from '../../../../src/i18n/createI18n';
import { createFormatters } from '../../../../src/i18n/formatters';
import { DARK_THEME, LIGHT_THEME } from '../../../../src/theme/themes';
import type {
  MapViewHandle,
  MapViewProps,
} from '../../../../src/types/mapView.types';
import {
  buildFeaturesByLayer,
  buildPipeline,
  buildSquare,
  buildViewport,
  buildWildfire,
  buildZone,
} from '../../../mapBuilders';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({
  __esModule: true,
  default: {},
}));

const i18n = createI18n('en');
const formatters = createFormatters(i18n.t, 'en', true);
const viewport = buildViewport([20, 10], 3);
const overlays = buildOverlays(
  buildFeaturesByLayer({
    wildfires: [buildWildfire([18, 12])],
    pipelines: [
      buildPipeline([
        [10, 5],
        [12, 6],
      ]),
    ],
    conflictZones: [
      buildZone(
        [buildSquare(20, 10, 4), buildSquare(21, 11, 1)],
        [buildSquare(30, 10, 1)],
      ),
    ],
  }),
  ['wildfires', 'pipelines', 'conflictZones'],
  viewport,
);

const getMapView = () => screen.UNSAFE_getByType(MapView);

/** Emits an event from the native view, through the handlers of react-native-maps. */
const emitNativeEvent = (eventName: string, nativeEvent = {}) =>
  act(() => screen.root.props[eventName]({ nativeEvent }));

const renderTileMap = () => {
  const props = {
    ref: createRef<MapViewHandle>(),
    viewport,
    overlays,
    selectedFeatureId: null,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
    onBaseMapLoad: jest.fn(),
  };
  const createTree = (
    overrides: Partial<MapViewProps>,
    theme = LIGHT_THEME,
  ) => (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <FormattersContext value={formatters}>
          <TileMap {...props} {...overrides} />
        </FormattersContext>
      </ThemeContext>
    </I18nextProvider>
  );
  render(createTree({}));
  const animateToRegion = jest
    .spyOn(getMapView().instance, 'animateToRegion')
    .mockImplementation();
  emitNativeEvent('onMapReady');
  return { ...props, animateToRegion, createTree };
};

it('counts onMapReady as loaded only on iOS', () => {
  const { onBaseMapLoad } = renderTileMap();

  expect(onBaseMapLoad).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('counts onMapLoaded as loaded', () => {
  const { onBaseMapLoad } = renderTileMap();
  onBaseMapLoad.mockClear();

  emitNativeEvent('onMapLoaded');

  expect(onBaseMapLoad).toHaveBeenCalledTimes(1);
});

it('moves to the current view when it has loaded', () => {
  const { animateToRegion, createTree } = renderTileMap();
  screen.rerender(createTree({ viewport: buildViewport([90, 0], 3) }));

  emitNativeEvent('onMapLoaded');

  expect(animateToRegion.mock.lastCall).toMatchObject([{ longitude: 90 }, 0]);
});

it('offers no directions, rotation, tilt or user location', () => {
  renderTileMap();

  expect(getMapView().props).toMatchObject({
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
  expect(getMapView().props.showsUserLocation).toBeUndefined();
});

it('draws each polygon of a zone with its holes', () => {
  renderTileMap();

  const polygons = screen.UNSAFE_getAllByType(Polygon);

  expect(polygons.map(polygon => polygon.props.holes.length)).toEqual([1, 0]);
});

it('draws a pipeline in latitude and longitude', () => {
  renderTileMap();

  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: 5, longitude: 10 },
    { latitude: 6, longitude: 12 },
  ]);
});

it('reports a marker press without passing it on to the map', () => {
  const { onMarkerPress } = renderTileMap();
  const stopPropagation = jest.fn();

  fireEvent.press(
    screen.getByRole('button', { name: 'Wildfires: Forest fire in Chad' }),
    {
      stopPropagation,
    },
  );

  expect(onMarkerPress).toHaveBeenCalledWith(overlays.markers[0]);
  expect(stopPropagation).toHaveBeenCalled();
});

it('reports a map press in world units', () => {
  const { onMapPress } = renderTileMap();

  emitNativeEvent('onPress', { coordinate: { latitude: 0, longitude: 90 } });

  expect(onMapPress).toHaveBeenCalledWith({ x: 0.75, y: 0.5 });
});

it('reports the camera when a move ends', () => {
  const { onCameraChange } = renderTileMap();
  const region = {
    latitude: 0,
    longitude: 90,
    latitudeDelta: 60,
    longitudeDelta: 140.625,
  };

  emitNativeEvent('onRegionChangeComplete', { region });

  expect(onCameraChange).toHaveBeenCalledWith({ x: 0.75, y: 0.5, zoom: 2 });
});

it('animates to a requested camera', () => {
  const { animateToRegion, ref } = renderTileMap();

  ref.current?.animateCamera({ x: 0.75, y: 0.5, zoom: 2 });

  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({
    longitude: 90,
    longitudeDelta: 140.625,
  });
});

it('recreates a marker when it is selected, so that Android redraws its bitmap', () => {
  const { createTree } = renderTileMap();
  const previousMarker = screen.UNSAFE_getByType(Marker).instance;

  screen.rerender(createTree({ selectedFeatureId: overlays.markers[0].id }));

  expect(screen.UNSAFE_getByType(Marker).instance === previousMarker).toBe(
    false,
  );
});

it('recreates the map at the current view when the theme changes', () => {
  const { createTree } = renderTileMap();

  screen.rerender(
    createTree({ viewport: buildViewport([90, 0], 3) }, DARK_THEME),
  );

  expect(getMapView().props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: { longitude: 90 },
  });
});
