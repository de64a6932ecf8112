import { screen, within } from '@testing-library/react-native';
import {
  createFakeEventSource,
  createFakeMarketSource,
} from '../../dev/fakes/fakeSources';
import { SECOND_MS } from '../../src/utils/time';
import { buildNewsRecord, buildQuote } from '../builders';
import { createTestDependencies } from '../createTestDependencies';
import { advanceTime, openTab, pressButton, renderApp } from '../renderApp';

const createFirstLaunchDependencies = () =>
  createTestDependencies({
    sources: [
      createFakeEventSource('dw', {
        records: [buildNewsRecord()],
        delayMs: 9 * SECOND_MS,
      }),
      createFakeEventSource('gdelt', { delayMs: Infinity }),
      createFakeMarketSource('yahoo', {
        quotes: [
          buildQuote({ symbol: 'BZ=F', price: 84.12 }),
          buildQuote({ symbol: 'GC=F', price: 4318 }),
          buildQuote({ symbol: '^VIX', price: 21.46 }),
        ],
        delayMs: 2 * SECOND_MS,
      }),
    ],
  });

it('check 1: a first launch shows the threat badge, theater chips and indicator tiles within 10 s', async () => {
  await renderApp(createFirstLaunchDependencies());

  await advanceTime(10 * SECOND_MS);

  const tiles = within(screen.getByTestId('signal-tiles'));
  expect(
    screen.getByLabelText('Global threat level: Too little data'),
  ).toBeVisible();
  expect(screen.getAllByTestId('theater-chip')).toHaveLength(14);
  expect(tiles.getByText(/84\.12/)).toBeVisible();
  expect(tiles.getByText(/4,318/)).toBeVisible();
  expect(tiles.getByText(/21\.46/)).toBeVisible();
});

it.each([
  ['Bookmarks', 'No bookmarks yet'],
  ['Saved searches', 'No saved searches yet'],
])(
  'check 1: %s is empty after a first launch',
  async (buttonName, emptyTitle) => {
    await renderApp(createFirstLaunchDependencies());
    await advanceTime(10 * SECOND_MS);
    await openTab('Feed');

    await pressButton(buttonName);

    expect(screen.getByText(emptyTitle)).toBeVisible();
  },
);

it('check 9: 10 severity 5 events at age 0 give a risk score of 50 and the posture Elevated', async () => {
  const records = Array.from({ length: 10 }, (_, index) =>
    buildNewsRecord({ title: `Missile strike kills ${50 + index} in Kharkiv` }),
  );
  await renderApp(
    createTestDependencies({
      sources: [createFakeEventSource('dw', { records })],
    }),
  );

  await pressButton(/^Eastern Europe\. At least Elevated\. Risk score 50\./);

  expect(screen.getByLabelText('Events, 7 d: 10')).toBeVisible();
  expect(screen.getByLabelText('Risk score: 50')).toBeVisible();
  expect(screen.getByLabelText('Posture: At least Elevated')).toBeVisible();
});
