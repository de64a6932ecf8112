import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import type { Source } from '../../../../src/types/source.types';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderScreen,
} from '../../../renderApp';
import { createSpySource, storePreferences } from '../../../settingsFixtures';

const openSources = dependencies => renderScreen(dependencies, 'Sources');

const openSourcesWith = (...sources: Source[]) =>
  openSources(createTestDependencies({ sources }));

const getRow = (name: string) => screen.getByRole('button', { name });

it('summarizes the sources in Settings', async () => {
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw'),
      createFakeEventSource('npr', { status: 503 }),
    ],
  });
  await storePreferences(dependencies, { disabledSourceIds: ['cna'] });

  await renderScreen(dependencies, 'Settings');

  expect(getRow('Sources')).toHaveTextContent(
    /1 working, 1 needs attention, 1 off/,
  );
});

it('shows the record, kept and skipped counts of a working source', async () => {
  const records = [
    buildNewsRecord(),
    buildNewsRecord({ publishedAt: NOW - 8 * DAY_MS }),
    buildNewsRecord({ publishedAt: null }),
  ];

  await openSourcesWith(createFakeEventSource('dw', { records }));

  expect(getRow('DW')).toHaveTextContent(
    /2 records, 1 kept, 1 skipped · just now/,
  );
});

it('does not count an unchecked source as working', async () => {
  const dependencies = createTestDependencies({
    sources: [createFakeEventSource('dw')],
  });
  dependencies.connectivity.setOnline(false);

  await openSources(dependencies);

  expect(getRow('DW')).toHaveTextContent(/Not checked yet/);
  expect(screen.getByLabelText('Working: 0')).toBeVisible();
});

it('lists a source that needs attention first', async () => {
  await openSourcesWith(
    createFakeEventSource('dw'),
    createFakeEventSource('twz', { status: 503 }),
  );

  const [firstRow] = screen.getAllByRole('button', { name: /^(DW|TWZ)$/ });

  expect(firstRow).toHaveTextContent(/TWZ.*Service error.*No answer yet/);
});

it('describes a timeout with its duration', async () => {
  await openSourcesWith(createFakeEventSource('dw', { delayMs: Infinity }));
  expect(getRow('DW')).toHaveTextContent(/Checking…/);

  await advanceTime(10 * SECOND_MS);

  expect(screen.getByText('No answer in 10 s')).toBeVisible();
});

it('gives the time of the data that a failed source last delivered', async () => {
  const response = { status: 200 };
  await openSourcesWith(createFakeEventSource('dw', response));

  response.status = 403;
  await advanceTime(5 * MINUTE_MS);

  expect(getRow('DW')).toHaveTextContent(/Access refused · data from 12:00/);
});

it('announces the retry of a busy source', async () => {
  await openSourcesWith(createFakeEventSource('dw', { status: 429 }));

  expect(screen.getByText('Busy · next try at 12:05')).toBeVisible();
});

it('counts a source as failing after three errors', async () => {
  await openSourcesWith(createFakeEventSource('dw', { status: 503 }));

  await pressButton('Refresh');
  await pressButton('Refresh');

  expect(screen.getByLabelText('Failing: 1')).toBeVisible();
});

it('describes a partial response', async () => {
  const partialError = new SourceError('httpStatus', 'HTTP status 400', 400);

  await openSourcesWith(createFakeEventSource('dw', { partialError }));

  expect(getRow('DW')).toHaveTextContent(/some data is missing.*Partial/);
});

describe('a local feed', () => {
  const openLocalFeeds = async () => {
    const source = createSpySource('meduza');
    await openSourcesWith(source);
    await pressButton('Show all 18 local feeds');
    return source;
  };

  it('is listed with its host', async () => {
    await openLocalFeeds();

    expect(
      screen.getByRole('switch', { name: 'Meduza', checked: false }),
    ).toHaveTextContent(/meduza\.io/);
  });

  it('is not requested until it is switched on', async () => {
    const { fetchEvents } = await openLocalFeeds();
    await pressButton('Refresh');
    expect(fetchEvents).not.toHaveBeenCalled();

    await pressByRole('switch', 'Meduza');

    expect(fetchEvents).toHaveBeenCalledTimes(1);
  });
});

describe('Log', () => {
  it('lists an error under the name of its source', async () => {
    await openSourcesWith(createFakeEventSource('npr', { status: 503 }));

    await pressButton('Log');

    expect(screen.getByText('NPR World')).toBeVisible();
    expect(screen.getByText('HTTP status 503')).toBeVisible();
  });

  it('has an empty state', async () => {
    await openSourcesWith(createFakeEventSource('npr'));

    await pressButton('Log');

    expect(screen.getByText('Nothing logged')).toBeVisible();
  });
});
