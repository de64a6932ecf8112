import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { pressButton, pressByRole } from '../../../renderApp';
import { renderFeed, typeQuery } from '../../../renderFeed';

const COVERAGE_NOTICE = /\d+% of/;
const failingSource = createFakeEventSource('dw', { status: 503 });

it('shows a skeleton until the first source responds', async () => {
  await renderFeed({
    sources: [createFakeEventSource('dw', { delayMs: Infinity })],
  });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shows the no-data message, not the no-match message, when the cache is empty', async () => {
  await renderFeed({ sources: [failingSource] });

  await typeQuery('volcano');

  expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
});

it('names failed sources as the cause of an empty cache', async () => {
  await renderFeed({ sources: [failingSource] });

  expect(screen.getByText(/No news source gave a usable answer/)).toBeVisible();
});

it('marks only the items of a failed source as out of date', async () => {
  await renderFeed({
    events: [
      buildEvent({ sourceIds: ['dw'], title: 'Blast' }),
      buildEvent({ sourceIds: ['npr'], title: 'March' }),
    ],
    sources: [failingSource, createFakeEventSource('npr')],
  });

  expect(
    screen.getByRole('button', { name: /Source is out of date/ }),
  ).toHaveTextContent(/Blast/);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('states the time of its data when every news source has failed', async () => {
  await renderFeed({ events: [buildEvent()], sources: [failingSource] });

  expect(
    screen.getByText('Couldn’t update news — showing data from 12:00'),
  ).toBeVisible();
});

it('shows the coverage notice with an empty result when news is missing', async () => {
  await renderFeed({
    events: [buildEvent()],
    collectionStartedAt: NOW - DAY_MS,
  });

  await typeQuery('volcano');

  expect(screen.getByText(COVERAGE_NOTICE)).toBeVisible();
});

it('shows the coverage notice below the last row when news is missing', async () => {
  await renderFeed({
    events: [buildEvent()],
    collectionStartedAt: NOW - DAY_MS,
  });

  expect(screen.getByText(COVERAGE_NOTICE)).toBeOnTheScreen();
});

it('shows no coverage notice when the window is covered', async () => {
  await renderFeed({ events: [buildEvent()] });

  expect(screen.queryByText(COVERAGE_NOTICE)).toBeNull();
});

it('warns that a location without matches can still have incidents', async () => {
  await renderFeed({ events: [buildEvent()] });

  await typeQuery('Oman');

  expect(screen.getByText(/doesn’t mean that it is quiet/)).toBeVisible();
});

it('explains the watchlist filter while the watchlist is empty', async () => {
  await renderFeed({ events: [buildEvent()] });

  await pressButton('Region: All regions');
  await pressByRole('radio', 'Watchlist');

  expect(screen.getByText('Your watchlist is empty')).toBeVisible();
});
