import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createFakeEventSource,
  type FakeBehavior,
} from '../../../../dev/fakes/fakeSources';
import { SECOND_MS } from '../../../../src/utils/time';
import { buildNewsRecord } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
  typeText,
} from '../../../renderApp';
import { buildCustomFeeds, storePreferences } from '../../../settingsFixtures';
import { openSources } from './openScreens';

const HEADLINE = 'Protesters clash with police in Nairobi';

const enterAddress = async (address: string, behavior: FakeBehavior = {}) => {
  const createFeedSource = jest.fn(({ id }: { id: string; url: string }) =>
    createFakeEventSource(id, {
      ...behavior,
      feedTitle: 'Field Notes',
      records: [buildNewsRecord({ title: HEADLINE })],
    }),
  );
  const dependencies = createTestDependencies({ createFeedSource });
  await openSources(dependencies);
  await pressButton('Add a feed');
  await typeText('Feed address', address);
  return { dependencies, createFeedSource };
};

const submitForm = () => pressButton('Check and add');

it('checks the cleaned address', async () => {
  const { createFeedSource } = await enterAddress(' Notes.Example/feed ');

  await submitForm();

  expect(createFeedSource.mock.calls[0][0].url).toBe(
    'https://notes.example/feed',
  );
});

it('shows the items of an added feed in the Feed', async () => {
  await enterAddress('notes.example/feed');

  await submitForm();

  await pressButton('Back');
  await pressButton('Back');
  await openTab('Feed');
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('keeps an added feed after a restart', async () => {
  const { dependencies } = await enterAddress('notes.example/feed');
  await submitForm();

  await restartApp(dependencies);

  await pressButton('Settings');
  await pressButton('Sources');
  expect(screen.getByRole('button', { name: 'Field Notes' })).toBeVisible();
});

it('rejects an http address without requesting it', async () => {
  const { createFeedSource } = await enterAddress('http://notes.example/feed');

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/starting with https/);
  expect(createFeedSource).not.toHaveBeenCalled();
});

it('names the cause of a failed check and keeps the address', async () => {
  await enterAddress('notes.example/feed', { status: 404 });

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was found/);
  expect(screen.getByDisplayValue('notes.example/feed')).toBeVisible();
});

it('adds the feed when a second check succeeds', async () => {
  const behavior = { status: 503 };
  await enterAddress('notes.example/feed', behavior);
  await submitForm();

  behavior.status = 200;
  await submitForm();

  expect(screen.getByRole('button', { name: 'Field Notes' })).toBeVisible();
});

it('says so when the phone goes offline during the check', async () => {
  const { dependencies } = await enterAddress('notes.example/feed', {
    delayMs: Infinity,
  });
  await submitForm();

  await act(async () => dependencies.connectivity.setOnline(false));

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
});

it('adds the feed once on a double tap', async () => {
  const { createFeedSource } = await enterAddress('notes.example/feed', {
    delayMs: 500,
  });
  const button = screen.getByRole('button', { name: 'Check and add' });

  // Inside one act(), the second press arrives before the button renders as disabled.
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(createFeedSource).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 of 20 feeds')).toBeVisible();
});

it('adds nothing when the address is discarded during the check', async () => {
  await enterAddress('notes.example/feed', { delayMs: 8 * SECOND_MS });
  await submitForm();

  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(10 * SECOND_MS);

  expect(screen.getByRole('heading', { name: 'Sources' })).toBeVisible();
  expect(screen.queryByText('Field Notes')).toBeNull();
});

it('explains the limit instead of opening the form at 20 feeds', async () => {
  const dependencies = createTestDependencies();
  await storePreferences(dependencies, { customFeeds: buildCustomFeeds(20) });

  await openSources(dependencies);

  expect(screen.getByText(/limit of 20 feeds/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add a feed' })).toBeNull();
});
