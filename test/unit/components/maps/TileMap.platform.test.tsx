import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { TileMap } from '../../../../src/components/maps/TileMap';
import { FormattersContext } from '../../../../src/contexts/FormattersContext';
import { ThemeContext } from '../../../../src/contexts/ThemeContext';
import { TranslationContext } from '../../../../src/contexts/TranslationContext';
import { createI18n } from '../../../../src/i18n/createI18n';
import { createFormatters } from '../../../../src/i18n/formatters';
import { DARK_THEME, LIGHT_THEME } from '../../../../src/theme/themes';
import type {
  MapViewHandle,
  MapViewProps,
} from '../../../../src/types/mapView.types';
import {
  buildEnglishOverlays,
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

const MARKER_LABEL = 'Wildfires: Forest fire in Chad';

const wildfire = buildWildfire([18, 12]);
const i18n = createI18n('en');
const formatters = createFormatters(i18n.t, 'en', true);
const viewport = buildViewport([20, 10], 3);
const overlays = buildEnglishOverlays(
  {
    wildfires: [wildfire],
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
  },
  viewport,
);

const getMarker = () => screen.UNSAFE_getByType(Marker);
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
    <TranslationContext value={{ t: i18n.t, i18n, language: 'en' }}>
      <ThemeContext value={theme}>
        <FormattersContext value={formatters}>
          <TileMap {...props} {...overrides} />
        </FormattersContext>
      </ThemeContext>
    </TranslationContext>
  );
  jest.spyOn(Marker.prototype, 'redraw').mockImplementation();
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

if (Platform.OS === 'android') {
  it('reports a marker press without passing it on to the map', () => {
    const { onMarkerPress } = renderTileMap();
    const stopPropagation = jest.fn();

    fireEvent.press(screen.getByLabelText(MARKER_LABEL), { stopPropagation });

    expect(onMarkerPress).toHaveBeenCalledWith(overlays.markers[0]);
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('redraws the bitmap of a marker when it is selected', () => {
    const { createTree } = renderTileMap();
    Marker.prototype.redraw.mockClear();

    screen.rerender(createTree({ selectedFeatureId: wildfire.id }));

    expect(Marker.prototype.redraw).toHaveBeenCalledTimes(1);
  });
} else {
  it('leaves a tap on a marker to the map, so that it is handled once', () => {
    renderTileMap();

    expect(getMarker().props.onPress).toBeUndefined();
  });

  it('reports the activation of a marker by VoiceOver', () => {
    const { onMarkerPress } = renderTileMap();

    screen.getByLabelText(MARKER_LABEL).props.onAccessibilityTap();

    expect(onMarkerPress).toHaveBeenCalledWith(overlays.markers[0]);
  });

  it('centers the symbol on an annotation of size 0', () => {
    renderTileMap();

    const { width, height, left, top } = StyleSheet.flatten(
      screen.getByLabelText(MARKER_LABEL).props.style,
    );

    expect(getMarker().props.children.props.style).toMatchObject({
      width: 0,
      height: 0,
    });
    expect([left, top]).toEqual([-width / 2, -height / 2]);
  });
}

it('draws the radius of a selected city in meters', () => {
  const { createTree } = renderTileMap();
  const city = { name: 'Abeche', countryCode: 'TD', lat: 13.83, lon: 20.83 };

  screen.rerender(
    createTree({ selectedLocation: { ...city, kind: 'city', radiusKm: 50 } }),
  );

  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(50_000);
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

it('keeps the instance and zIndex of a marker when it is selected', () => {
  const { createTree } = renderTileMap();
  const { instance, props } = getMarker();

  screen.rerender(createTree({ selectedFeatureId: wildfire.id }));

  expect(getMarker().instance === instance).toBe(true);
  expect(getMarker().props.zIndex).toBe(props.zIndex);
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
