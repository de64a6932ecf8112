import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  pressButton,
  pressByRole,
  pullToRefresh,
  renderScreen,
  restartApp,
} from '../../../renderApp';
import {
  buildCustomFeeds,
  createSpySource,
  dumpStorage,
  storePreferences,
} from '../../../settingsFixtures';

const openSources = dependencies => renderScreen(dependencies, 'Sources');

const openSourceDetail = async (response = {}) => {
  const source = createSpySource('dw', response);
  const dependencies = createTestDependencies({
    sources: [source, createFakeEventSource('npr', { status: 500 })],
  });
  await renderScreen(dependencies, 'SourceDetail', { sourceId: 'dw' });
  return { dependencies, fetchEvents: source.fetchEvents };
};

const toggleSource = () => pressByRole('switch', 'Use this source');

it('names the host that the source contacts', async () => {
  await openSourceDetail();

  expect(screen.getByLabelText('Host: rss.dw.com')).toBeVisible();
});

it('shows how many records were kept', async () => {
  const expiredRecord = buildNewsRecord({ publishedAt: NOW - 8 * DAY_MS });

  await openSourceDetail({ records: [buildNewsRecord(), expiredRecord] });

  expect(screen.getByLabelText('Records: 2')).toBeVisible();
  expect(screen.getByLabelText('Kept: 1')).toBeVisible();
});

it('explains that a fallback source is on standby', async () => {
  await renderScreen(createTestDependencies(), 'SourceDetail', {
    sourceId: 'coingecko',
  });

  expect(screen.getByText('Used only when Yahoo Finance fails')).toBeVisible();
});

it('lists only the log entries of the source', async () => {
  await openSourceDetail({ status: 503 });

  expect(screen.getByText('HTTP status 503')).toBeVisible();
  expect(screen.queryByText('HTTP status 500')).toBeNull();
});

it('requests the source on Check now', async () => {
  const { fetchEvents } = await openSourceDetail();

  await pressButton('Check now');

  expect(fetchEvents).toHaveBeenCalledTimes(2);
});

it('disables Check now during a backoff', async () => {
  await openSourceDetail({ status: 429 });

  expect(screen.getByRole('button', { name: 'Check now' })).toBeDisabled();
});

describe('a source that is switched off', () => {
  it('is not requested by the schedule, a restart or a pull to refresh', async () => {
    const { dependencies, fetchEvents } = await openSourceDetail();
    await toggleSource();
    fetchEvents.mockClear();

    await advanceTime(6 * MINUTE_MS);
    await restartApp(dependencies);
    await pullToRefresh();

    expect(fetchEvents).not.toHaveBeenCalled();
  });

  it('no longer shows its error', async () => {
    await openSourceDetail({ status: 503 });

    await toggleSource();

    expect(screen.getByText('Not contacted while off')).toBeVisible();
    expect(screen.queryByText('Service error')).toBeNull();
  });

  it('is requested as soon as it is switched on', async () => {
    const { fetchEvents } = await openSourceDetail();
    await toggleSource();

    await toggleSource();

    expect(fetchEvents).toHaveBeenCalledTimes(2);
  });
});

describe('Remove feed', () => {
  const removeFeed = async (name: string) => {
    await pressButton(name);
    await pressButton('Remove feed');
    await pressButton('Remove');
  };

  it('is not offered for a built-in source', async () => {
    await openSourceDetail();

    expect(screen.queryByText('Remove feed')).toBeNull();
  });

  it('removes the feed from Sources and from storage', async () => {
    const dependencies = createTestDependencies();
    await storePreferences(dependencies, { customFeeds: buildCustomFeeds(2) });
    await openSources(dependencies);

    await removeFeed('Notes 1');

    expect(screen.getByRole('button', { name: /^Notes/ })).toHaveTextContent(
      /Notes 2/,
    );
    expect(dumpStorage(dependencies.userStorage)).not.toContain('feed-1');
  });

  it('removes the log entries of the feed', async () => {
    const dependencies = createTestDependencies({
      createFeedSource: ({ id }) => createFakeEventSource(id, { status: 404 }),
    });
    await storePreferences(dependencies, { customFeeds: buildCustomFeeds(1) });
    await openSources(dependencies);

    await removeFeed('Notes 1');

    await pressButton('Log');
    expect(screen.getByText('Nothing logged')).toBeVisible();
  });
});
