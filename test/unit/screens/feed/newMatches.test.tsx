import { screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import type { NewsRecord } from '../../../../src/types/source.types';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import {
  buildEvent,
  buildNewsRecord,
  buildSavedSearch,
  NOW,
} from '../../../builders';
import { advanceTime, pressButton } from '../../../renderApp';
import { renderFeed, scrollFeed, typeQuery } from '../../../renderFeed';

const REFRESH_DELAY_MS = 6 * MINUTE_MS;
const READ_AT = NOW - 2 * HOUR_MS;

let records: NewsRecord[];

const deliverMatch = async () => {
  records.push(
    buildNewsRecord({
      title: 'Drone strike hits market in Khartoum',
      publishedAt: NOW + MINUTE_MS,
    }),
  );
  await advanceTime(REFRESH_DELAY_MS);
};

const queryNewRows = () => screen.queryAllByRole('button', { name: /^New\./ });

beforeEach(async () => {
  records = [];
  await renderFeed({
    events: [
      buildEvent({ title: 'Drone hits port' }),
      buildEvent({
        title: 'Drone hits dam',
        publishedAt: READ_AT,
        fetchedAt: READ_AT,
      }),
    ],
    savedSearches: [
      buildSavedSearch({
        name: 'Airstrikes',
        query: 'drone',
        lastOpenedAt: READ_AT,
      }),
    ],
    sources: [createFakeEventSource('dw', { records })],
  });
  await pressButton('Saved searches');
});

it('counts the matches that arrived after the last opening', () => {
  expect(screen.getByText('1 new')).toBeVisible();
});

describe('with the search open', () => {
  beforeEach(() => pressButton(/^Airstrikes/));

  it('marks only the new rows', () => {
    expect(queryNewRows()).toEqual([
      screen.getByRole('button', { name: /Drone hits port/ }),
    ]);
  });

  it('marks no row after the query has changed', async () => {
    await typeQuery('hits');

    expect(queryNewRows()).toHaveLength(0);
  });

  it('marks no row at the next opening', async () => {
    await pressButton('Saved searches');
    await pressButton(/^Airstrikes/);

    expect(queryNewRows()).toHaveLength(0);
  });

  it('does not count a match that the list has shown', async () => {
    await deliverMatch();
    await pressButton(/Khartoum/);
    await pressButton('Back');

    await pressButton('Saved searches');

    expect(screen.queryByText(/\d new/)).toBeNull();
  });

  it('counts a match that the scrolled list has withheld', async () => {
    await scrollFeed(150);
    await deliverMatch();

    await pressButton('Saved searches');

    expect(screen.getByText('1 new')).toBeVisible();
  });

  it('counts a match that arrives while another screen covers the list', async () => {
    await pressButton('Saved searches');

    await deliverMatch();

    expect(screen.getByText('1 new')).toBeVisible();
  });
});
