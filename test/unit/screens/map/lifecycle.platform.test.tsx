import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text } from 'react-native';
import { buildEvent } from '../../../builders';
import { openTab, pressButton } from '../../../renderApp';
import { getMarkerLabels, renderEventMap } from '../../../renderMap';

it('unmounts a hidden tile map only on Android', async () => {
  await renderEventMap([], { TileMap: () => <Text>Tiles</Text> });

  await openTab('Feed');

  expect(
    screen.queryAllByText('Tiles', { includeHiddenElements: true }),
  ).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});

if (Platform.OS === 'android') {
  it.each([
    ['a sheet', /^Reported incidents/, 'Close'],
    ['the search', 'Search the map', 'Country or city'],
  ])(
    'closes %s with the back button, and stays on the map',
    async (_name, buttonName, contentLabel) => {
      await renderEventMap([buildEvent()]);
      await pressButton(buttonName);

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByLabelText(contentLabel)).toBeNull();
      expect(getMarkerLabels()).toHaveLength(1);
    },
  );
}
