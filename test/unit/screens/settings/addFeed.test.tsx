import { act, screen } from '@testing-library/react-native';
import {
  createFakeEventSource,
  type FakeBehavior,
} from '../../../../dev/fakes/fakeSources';
import { createFictionalFeedSource } from '../../../../dev/fakes/fictionalFeedSite';
import { SECOND_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  pressButton,
  renderScreen,
  typeText,
} from '../../../renderApp';
import {
  buildCustomFeeds,
  dumpStorage,
  storePreferences,
} from '../../../settingsFixtures';

const openSources = dependencies => renderScreen(dependencies, 'Sources');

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

const submitForm = () => pressButton('Check feed');

const checkFictionalSite = async () => {
  const dependencies = createTestDependencies({
    createFeedSource: feed => createFictionalFeedSource(feed, NOW),
  });
  await renderScreen(dependencies, 'AddFeed');
  await typeText('Feed address', 'fieldnotes.example');
  await submitForm();
};

it('checks the cleaned address', async () => {
  const { createFeedSource } = await enterAddress(' Notes.Example/feed ');

  await submitForm();

  expect(createFeedSource.mock.calls[0][0].url).toBe(
    'https://notes.example/feed',
  );
});

it('previews the items before it saves anything', async () => {
  const { dependencies } = await enterAddress('notes.example/feed');

  await submitForm();

  expect(screen.getByText('1 of 1 item would appear')).toBeVisible();
  expect(screen.getByText(HEADLINE)).toBeVisible();
  expect(dumpStorage(dependencies.userStorage)).not.toContain('notes.example');
});

it('stores and lists a confirmed feed', async () => {
  const { dependencies } = await enterAddress('notes.example/feed');
  await submitForm();

  await pressButton('Add feed');

  expect(screen.getByRole('button', { name: 'Field Notes' })).toBeVisible();
  expect(dumpStorage(dependencies.userStorage)).toContain('notes.example/feed');
});

it('withdraws the preview when the address changes', async () => {
  await enterAddress('notes.example/feed');
  await submitForm();

  await typeText('Feed address', 'other.example/feed');

  expect(screen.queryByText('Add feed')).toBeNull();
});

it('shows the host of the feed that a site advertises', async () => {
  await checkFictionalSite();

  expect(screen.getByLabelText('Host: feeds.fieldnotes.example')).toBeVisible();
});

it('states the limits of a feed in another language', async () => {
  await checkFictionalSite();

  await pressButton('Notes de terrain');

  expect(screen.getByText(/no category, severity or alert/)).toBeVisible();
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

it('previews the feed when a second check succeeds', async () => {
  const behavior = { status: 503 };
  await enterAddress('notes.example/feed', behavior);
  await submitForm();

  behavior.status = 200;
  await submitForm();

  expect(screen.getByText('Field Notes')).toBeVisible();
});

it('shows the offline error when connectivity is lost during the check', async () => {
  const { dependencies } = await enterAddress('notes.example/feed', {
    delayMs: Infinity,
  });
  await submitForm();

  await act(async () => dependencies.connectivity.setOnline(false));

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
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
