import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import {
  openTab,
  pressButton,
  pressByRole,
  renderTab,
} from '../../../renderApp';
import { buildEvents, IN_KHARTOUM } from '../../../theaterBuilders';
import { renderWithEvents, type StoredEvents } from './renderWithEvents';

const renderTheaters = (storedEvents: StoredEvents) =>
  renderWithEvents(storedEvents, dependencies =>
    renderTab(dependencies, 'Theaters'),
  );

const getFirstRow = () => screen.getAllByTestId('theater-row')[0];

it('lists the highest score first, with its figures and main story', async () => {
  await renderTheaters({
    items: [
      ...buildEvents(1),
      ...buildEvents(7, IN_KHARTOUM),
      ...buildEvents(1, {
        ...IN_KHARTOUM,
        severity: 5,
        title: 'Strike kills 40',
      }),
    ],
  });

  expect(getFirstRow()).toHaveAccessibleName(
    'Sudan. Guarded. Risk score 26. Rising. 8 events. Strike kills 40',
  );
});

it('states that disasters drive a score', async () => {
  await renderTheaters({
    items: buildEvents(1, { category: 'disaster', title: 'Dam bursts' }),
  });

  expect(screen.getByText('Mostly disasters. Dam bursts')).toBeVisible();
});

it('names the war of a Low theater', async () => {
  await renderTheaters({ items: buildEvents(1, IN_KHARTOUM) });

  expect(getFirstRow()).toHaveAccessibleName(/^Sudan\. Low · ongoing war\./);
});

describe('after a theater is pinned', () => {
  beforeEach(async () => {
    await renderTheaters({ items: buildEvents(5) });
    await pressButton('Pin Levant');
  });

  it('lists it first', () => {
    expect(getFirstRow()).toHaveAccessibleName(/^Levant/);
  });

  it('confirms the pin in a toast', () => {
    expect(screen.getByText('Levant is pinned to the top')).toBeOnTheScreen();
  });

  it('marks its chip, which is the first on Overview', async () => {
    await openTab('Overview');

    expect(screen.getAllByTestId('theater-chip')[0]).toHaveAccessibleName(
      /^Levant\..* Pinned$/,
    );
  });
});

it('gives the cause and the share of provisional scores', async () => {
  await renderTheaters({ collectionStartedAt: NOW - DAY_MS });

  expect(screen.getByText(/^Collecting has just begun.* 26% /)).toBeVisible();
});

it('shows no posture without data', async () => {
  await renderTheaters({ evaluatedAt: null });

  expect(getFirstRow()).toHaveAccessibleName('Eastern Europe. No data');
});

it('switches to the list of countries', async () => {
  await renderTheaters({ items: buildEvents(1) });

  await pressByRole('radio', 'Countries');

  expect(screen.getByText('Ukraine')).toBeVisible();
});

it('opens the scoring method', async () => {
  await renderTheaters({});

  await pressButton('How it works');

  expect(screen.getByLabelText('3 d: 2.5')).toBeVisible();
});
