import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import type { NewsRecord } from '../../../../src/types/source.types';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, buildNewsRecord, NOW } from '../../../builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pullToRefresh,
} from '../../../renderApp';
import {
  getRowTitles,
  renderFeed,
  scrollFeed,
  toggleChip,
} from '../../../renderFeed';

const NEW_TITLE = 'Shelling hits market in Khartoum';
const REFRESH_DELAY_MS = 6 * MINUTE_MS;
const SCROLLED_OFFSET = 150;

// React Native's Jest preset replaces this native command with a mock function.
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
const TOP_POSITION = expect.objectContaining({ y: 0 });

/** Shows two cached items. Any later refresh brings a third, published at `publishedAt`. */
const renderFeedBeforeUpdate = async (publishedAt = NOW) => {
  const records: NewsRecord[] = [];
  const dependencies = await renderFeed({
    events: [
      buildEvent({ title: 'Bridge hit', publishedAt: NOW - HOUR_MS }),
      buildEvent({ title: 'Port closed', publishedAt: NOW - 3 * HOUR_MS }),
    ],
    sources: [createFakeEventSource('dw', { records })],
  });
  records.push(buildNewsRecord({ title: NEW_TITLE, publishedAt }));
  return dependencies;
};

describe('at the top of the list', () => {
  it('shows the item of an automatic refresh at once', async () => {
    await renderFeedBeforeUpdate();

    await advanceTime(REFRESH_DELAY_MS);

    expect(getRowTitles()).toContain(NEW_TITLE);
  });

  it('shows the item of a pull to refresh at once', async () => {
    await renderFeedBeforeUpdate();

    await pullToRefresh();

    expect(getRowTitles()).toContain(NEW_TITLE);
  });

  it('marks the end of the previous visit', async () => {
    const { appLifecycle } = await renderFeedBeforeUpdate(NOW + HOUR_MS);
    act(() => appLifecycle.setForeground(false));
    await advanceTime(2 * HOUR_MS);

    act(() => appLifecycle.setForeground(true));
    await advanceTime();

    expect(screen.getByText('You last looked at 12:00')).toBeVisible();
  });
});

it('withholds an item that sorts into the middle of a scrolled list', async () => {
  await renderFeedBeforeUpdate(NOW - 2 * HOUR_MS);
  await scrollFeed(SCROLLED_OFFSET);

  await advanceTime(REFRESH_DELAY_MS);

  expect(getRowTitles()).toEqual(['Bridge hit', 'Port closed']);
  expect(screen.getByText('1 new item')).toBeVisible();
});

describe('when an item arrives while the list is scrolled', () => {
  beforeEach(async () => {
    await renderFeedBeforeUpdate();
    await scrollFeed(SCROLLED_OFFSET);
    scrollTo.mockClear();
    await advanceTime(REFRESH_DELAY_MS);
  });

  it('keeps the rows and the scroll position', () => {
    expect(getRowTitles()).toEqual(['Bridge hit', 'Port closed']);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('shows the item from the top when the button is pressed', async () => {
    await pressButton('1 new item');

    expect(getRowTitles()).toContain(NEW_TITLE);
    expect(scrollTo).toHaveBeenCalledWith(TOP_POSITION);
  });

  it('shows the item when the reader scrolls back to the top', async () => {
    await scrollFeed(0);

    expect(getRowTitles()).toContain(NEW_TITLE);
    expect(screen.queryByText('1 new item')).toBeNull();
  });

  it('shows the item from the top when a filter changes', async () => {
    await toggleChip('Conflict');

    expect(getRowTitles()).toContain(NEW_TITLE);
    expect(scrollTo).toHaveBeenCalledWith(TOP_POSITION);
  });

  it('scrolls to the top on a second press of the tab', async () => {
    await openTab('Feed');

    expect(scrollTo).toHaveBeenCalledWith(TOP_POSITION);
  });

  it('keeps the scroll position while other screens cover the Feed', async () => {
    await pressButton(/Bridge hit/);
    await pressButton(/Add note/);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText('1 new item')).toBeVisible();
    expect(scrollTo).not.toHaveBeenCalled();
  });

  it.each([
    [/Clear cache/, 'Clear'],
    [/Delete all my data/, 'Delete everything'],
  ])('keeps no earlier row after %s', async (action, confirmation) => {
    await pressButton('Settings');
    await pressButton(action);
    await pressButton(confirmation);
    await pressButton('Back');

    expect(screen.getByTestId('feed-list')).not.toHaveTextContent(
      /Bridge hit|Port closed/,
    );
    expect(screen.queryByText('1 new item')).toBeNull();
  });
});
