import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeMapSource } from '../dev/fakes/fakeSources';
import type { Dependencies } from '../src/types/dependencies.types';
import { createTestDependencies } from './createTestDependencies';
import {
  advanceTime,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from './renderApp';

/** A fake source reads its reply on each request, so a test can change it. */
export type MapReply = NonNullable<Parameters<typeof createFakeMapSource>[1]>;

export const createMapDependencies = (
  repliesBySourceId: Record<string, MapReply>,
  overrides: Partial<Dependencies> = {},
) =>
  createTestDependencies({
    sources: Object.entries(repliesBySourceId).map(([sourceId, reply]) =>
      createFakeMapSource(sourceId, reply),
    ),
    ...overrides,
  });

export const renderMap = async (dependencies: Dependencies) => {
  await renderApp(dependencies);
  await openTab('Map');
};

export const getMarkerLabels = (): string[] =>
  screen
    .queryAllByLabelText(
      /^(Military bases|Earthquakes|Wildfires|Cyber threats|Internet outages): /,
    )
    .map(marker => marker.props.accessibilityLabel)
    .sort();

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
