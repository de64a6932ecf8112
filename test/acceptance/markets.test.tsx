import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../renderApp';
import {
  layOutList,
  renderMarkets,
} from '../unit/screens/markets/renderMarkets';

it('check 10: pinning oil adds its tile to Overview, and unpinning removes it', async () => {
  await renderMarkets();
  await layOutList();

  await pressButton('Pin Brent oil');
  await openTab('Overview');
  expect(screen.getByTestId('instrument-row')).toHaveTextContent(
    /Brent oil.*\$82\.00/,
  );

  await openTab('Markets');
  await pressButton('Unpin Brent oil');
  await openTab('Overview');
  expect(screen.queryByTestId('instrument-row')).toBeNull();
  expect(screen.getByText('Pin instruments from Markets.')).toBeOnTheScreen();
});
