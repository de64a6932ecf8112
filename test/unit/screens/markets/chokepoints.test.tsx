import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeShippingSource } from '../../../../dev/fakes/fakeSources';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { buildTraffic } from '../../../providerBuilders';
import { advanceTime, pressButton, renderScreen } from '../../../renderApp';
import {
  createMarketDependencies,
  layOutChart,
  renderMarkets,
} from './renderMarkets';

const HORMUZ = buildTraffic('chokepoint6', [40, 4, 0, 2, 2, 2, 0, 4]);
const SUEZ = buildTraffic('chokepoint1', Array(8).fill(40));

const createPortWatch = (
  response: Parameters<typeof createFakeShippingSource>[1],
) => createFakeShippingSource('portwatch', response);

const renderList = (response: Parameters<typeof createPortWatch>[0]) =>
  renderMarkets({ otherSources: [createPortWatch(response)] });

const renderWithTraffic = async (name: string, params: object, events = []) => {
  const dependencies = await createMarketDependencies({
    otherSources: [createPortWatch({ chokepoints: [HORMUZ, SUEZ] })],
    events,
  });
  await renderScreen(dependencies, name, params);
  await advanceTime();
  layOutChart();
};

describe('the list on Markets', () => {
  it('reads out the week against the 2025 mean', async () => {
    await renderList({ chokepoints: [SUEZ, HORMUZ] });

    expect(screen.getAllByTestId('chokepoint-row')[0]).toHaveAccessibleName(
      'Strait of Hormuz. 2 ships a day. −98% against the 2025 mean',
    );
  });

  it('names the week and the provider', async () => {
    await renderList({ chokepoints: [HORMUZ] });

    expect(
      screen.getByText(/^Week to 3 Jan · IMF PortWatch/),
    ).toBeOnTheScreen();
  });

  it('dates a row whose data ends earlier than the others', async () => {
    const oldSuez = buildTraffic(
      'chokepoint1',
      Array(7).fill(40),
      Date.UTC(2026, 11, 20),
    );

    await renderList({ chokepoints: [HORMUZ, oldSuez] });

    expect(
      screen.getByText('40 ships a day · Week to 20 Dec'),
    ).toBeOnTheScreen();
  });

  it('shows no figure for a chokepoint that the response lacks', async () => {
    await renderList({ chokepoints: [HORMUZ] });

    expect(screen.getByRole('button', { name: /Bosporus/ })).toHaveTextContent(
      /^BosporusNo data/,
    );
  });

  it('shows a skeleton during the first request', async () => {
    await renderList({ delayMs: Infinity });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('gives the reason when the first request fails', async () => {
    await renderList({ status: 503 });

    expect(
      screen.getByRole('button', { name: /No shipping data/ }),
    ).toHaveTextContent(/No usable answer from IMF PortWatch/);
  });

  it('keeps the figures, with a note, when a later request fails', async () => {
    const response = { chokepoints: [HORMUZ], status: 200 };
    await renderList(response);

    response.status = 503;
    jest.setSystemTime(NOW + DAY_MS);
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('2 ships a day')).toBeOnTheScreen();
    expect(
      screen.getByText('No usable answer from IMF PortWatch.'),
    ).toBeOnTheScreen();
  });

  it('opens the detail of a chokepoint', async () => {
    await renderList({ chokepoints: [HORMUZ] });

    await pressButton(/^Strait of Hormuz/);

    expect(screen.getByLabelText('Ships a day in 2025: 86')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  const renderHormuz = (events = []) =>
    renderWithTraffic(
      'ChokepointDetail',
      { chokepointId: 'chokepoint6' },
      events,
    );

  it('lets a screen reader step through the days', async () => {
    await renderHormuz();
    const chart = screen.getByRole('adjustable');

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({
      text: '2 Jan · 0 ships · mean 7',
    });
  });

  it('lists only the stories of its route', async () => {
    await renderHormuz([
      buildEvent({ title: 'Mines found near Hormuz' }),
      buildEvent({ title: 'Shelling hits market' }),
    ]);

    expect(screen.getByTestId('event-row')).toHaveTextContent(/Mines found/);
  });
});

describe('a theater', () => {
  it('shows its own chokepoint', async () => {
    await renderWithTraffic('TheaterDetail', { theaterId: 'persian-gulf' });

    expect(screen.getByTestId('chokepoint-row')).toHaveTextContent(/Hormuz/);
  });

  it('has no shipping section without a chokepoint', async () => {
    await renderWithTraffic('TheaterDetail', { theaterId: 'sahel' });

    expect(screen.queryByText(/Shipping/)).toBeNull();
  });
});
