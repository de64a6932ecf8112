import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { openTab, pressButton, renderApp } from '../../../renderApp';
import { buildEvents, IN_KHARTOUM } from '../../../theaterBuilders';
import { renderWithEvents } from './renderWithEvents';

it('lists all 14 theaters by risk', async () => {
  await renderWithEvents({
    items: [...buildEvents(1), ...buildEvents(8, IN_KHARTOUM)],
  });

  await openTab('Theaters');

  const rows = screen.getAllByTestId('theater-row');
  expect(rows).toHaveLength(14);
  expect(rows[0]).toHaveAccessibleName(
    'Sudan. Guarded. Risk score 24. Rising. 8 events',
  );
  expect(rows[1]).toHaveAccessibleName(
    'Eastern Europe. Low. Risk score 3. Steady. 1 event',
  );
});

it('puts a pinned theater first, here and on Overview', async () => {
  await renderWithEvents({ items: buildEvents(5) });
  await openTab('Theaters');

  await pressButton('Pin Korea');

  expect(screen.getAllByTestId('theater-row')[0]).toHaveAccessibleName(
    /^Korea/,
  );
  await openTab('Overview');
  expect(screen.getAllByTestId('theater-chip')[0]).toHaveAccessibleName(
    /^Korea/,
  );
});

it('confirms a pin in a toast', async () => {
  await renderWithEvents({ items: buildEvents(5) });
  await openTab('Theaters');

  await pressButton('Pin Korea');

  expect(screen.getByText('Korea is pinned to the top')).toBeOnTheScreen();
});

it('removes the pinned group with its last theater', async () => {
  await renderWithEvents({ items: buildEvents(5) });
  await openTab('Theaters');
  await pressButton('Pin Korea');

  await pressButton('Unpin Korea');

  expect(screen.queryByText('Pinned')).toBeNull();
  expect(screen.getAllByTestId('theater-row')).toHaveLength(14);
});

it('says how many of the 7 days have been collected', async () => {
  await renderWithEvents({
    items: buildEvents(1),
    collectionStartedAt: NOW - 3.5 * DAY_MS,
  });

  await openTab('Theaters');

  expect(screen.getByText(/^3 of 7 days collected/)).toBeVisible();
});

it('keeps cached scores, with a notice, when every news source fails', async () => {
  await renderWithEvents({ items: buildEvents(10) }, [
    createFakeEventSource('dw', { status: 503 }),
  ]);

  await openTab('Theaters');

  expect(screen.getByText(/^News sources are out of date/)).toBeVisible();
  expect(screen.getByLabelText(/Risk score 30/)).toBeVisible();
});

it('lists every theater as unknown without data', async () => {
  await renderApp(createTestDependencies());

  await openTab('Theaters');

  expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
  expect(screen.getAllByLabelText(/\. No data$/)).toHaveLength(14);
});

it('opens the scoring method, with the decay and the posture bands', async () => {
  await renderApp(createTestDependencies());
  await openTab('Theaters');

  await pressButton('How it works');

  expect(screen.getByLabelText('3 d: 2.5')).toBeVisible();
  expect(screen.getByText('40–59')).toBeVisible();
});
