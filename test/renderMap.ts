import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeMapSource } from '../dev/fakes/fakeSources';
import { BaseMap } from '../src/components/maps/BaseMap';
import { isPointInBox } from '../src/domain/map/featureGeometry';
import { getViewBox, projectPosition } from '../src/domain/map/projection';
import type { Dependencies } from '../src/types/dependencies.types';
import type { WorldEvent } from '../src/types/event.types';
import type { Position } from '../src/types/geo.types';
import type { MapViewProps } from '../src/types/mapView.types';
import { createTestDependencies, storeEvents } from './createTestDependencies';
import { advanceTime, pressButton, pressByRole, renderTab } from './renderApp';

const FRAME_DURATION_MS = 16;
const SETTLE_FRAME_COUNT = 4;

/** A fake source reads its response on each request, so a test can change it. */
export type FakeMapResponse = NonNullable<
  Parameters<typeof createFakeMapSource>[1]
>;

export const createMapDependencies = (
  responsesBySourceId: Record<string, FakeMapResponse>,
  overrides: Partial<Dependencies> = {},
) =>
  createTestDependencies({
    sources: Object.entries(responsesBySourceId).map(([sourceId, response]) =>
      createFakeMapSource(sourceId, response),
    ),
    ...overrides,
  });

/** The map, its names and each batch of markers render in frames of their own. */
export const advanceFrames = () => {
  for (let frameIndex = 0; frameIndex < SETTLE_FRAME_COUNT; frameIndex++) {
    act(() => jest.advanceTimersByTime(FRAME_DURATION_MS));
  }
};

export const renderMap = async (dependencies: Dependencies) => {
  await renderTab(dependencies, 'Map');
  advanceFrames();
};

export const renderEventMap = async (
  events: WorldEvent[],
  overrides: Partial<Dependencies> = {},
) => {
  const dependencies = createTestDependencies(overrides);
  await storeEvents(dependencies, { items: events });
  await renderMap(dependencies);
};

/** Returns the props that the Map screen last passed to its map. */
export const getMapProps = (): MapViewProps => {
  advanceFrames();
  return screen.UNSAFE_getByType(BaseMap).props;
};

export const pressMap = async (position: Position) => {
  await act(async () => getMapProps().onMapPress(projectPosition(position)));
  await advanceTime();
};

export const isPositionInView = (position: Position) =>
  isPointInBox(projectPosition(position), getViewBox(getMapProps().viewport));

/** Waits for the markers to render. */
export const getMarkerLabels = (): string[] => {
  advanceFrames();
  return screen
    .queryAllByLabelText(
      /^(Reported incidents|Military bases|Earthquakes|Wildfires|Cyber threats|Internet outages): /,
    )
    .map(marker => marker.props.accessibilityLabel)
    .sort();
};

/** Also emits the layout events without which a sheet cannot open or close. */
export const openLayerSheet = async () => {
  await pressButton(/^Layers/);
  const { width, height } = Dimensions.get('window');
  const sheetViews = screen
    .UNSAFE_getByProps({ $modal: true })
    .findAll(node => typeof node.type === 'string');
  await act(async () => {
    for (const { props } of sheetViews) {
      props.onLayout?.({ nativeEvent: { layout: { width, height } } });
      props.onContentSizeChange?.(width, height);
    }
  });
  await advanceTime();
};

export const getLayerSwitch = (layerName: string) =>
  screen.getByRole('switch', { name: layerName });

export const toggleLayer = (layerName: string) =>
  pressByRole('switch', layerName);
