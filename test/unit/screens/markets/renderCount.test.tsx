import { screen } from '@testing-library/react-native';
import { INSTRUMENTS } from '../../../../src/config/instruments';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildQuote } from '../../../builders';
import { advanceTime, pressButton, pullToRefresh } from '../../../renderApp';
import { renderMarkets } from './renderMarkets';

const buildAllQuotes = () =>
  INSTRUMENTS.map(({ symbol }) => buildQuote({ symbol }));

/** Every row, tile and star is a button, and each render gives a button a new props object. */
const renderAndTrackButtons = async () => {
  const response = { quotes: buildAllQuotes() };
  await renderMarkets({ response });
  const getButtonProps = () =>
    screen.getAllByRole('button').map(button => button.props);
  const initialProps = new Set(getButtonProps());
  const getRenderedLabels = () =>
    getButtonProps()
      .filter(props => !initialProps.has(props))
      .map(props => props.accessibilityLabel);
  return { response, getRenderedLabels };
};

it('renders only the pressed star again when an instrument is pinned', async () => {
  const { getRenderedLabels } = await renderAndTrackButtons();

  await pressButton('Pin S&P 500');

  expect(getRenderedLabels()).toEqual(['Unpin S&P 500']);
});

it('renders nothing again as the clock ticks', async () => {
  const { getRenderedLabels } = await renderAndTrackButtons();

  await advanceTime(MINUTE_MS);

  expect(getRenderedLabels()).toEqual([]);
});

it('renders only the row whose quote a refresh has changed', async () => {
  const { response, getRenderedLabels } = await renderAndTrackButtons();

  response.quotes = buildAllQuotes().map(quote =>
    quote.symbol === '^GSPC' ? { ...quote, price: 51 } : quote,
  );
  await pullToRefresh();

  expect(getRenderedLabels()).toEqual([
    expect.stringContaining('S&P 500. 51.00'),
    'Pin S&P 500',
  ]);
});
