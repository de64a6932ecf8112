import { screen } from '@testing-library/react-native';
import { buildBookmark, buildEvent } from '../../builders';
import { createTestDependencies } from '../../createTestDependencies';
import { getTab, openTab, pressButton, renderApp } from '../../renderApp';
import { renderFeed } from '../../renderFeed';

beforeEach(() => {
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('when a tab fails to render', () => {
  const TileMap = jest.fn();

  beforeEach(async () => {
    TileMap.mockImplementation(() => {
      throw new Error('The map view is not registered');
    });
    await renderApp(createTestDependencies({ TileMap }));
    await openTab('Map');
  });

  it('shows a message without the technical error', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(screen.queryByText(/not registered/)).toBeNull();
  });

  it('keeps the other tabs usable', async () => {
    await openTab('Feed');

    expect(screen.getByRole('heading', { name: 'Feed' })).toBeVisible();
  });

  it('writes the error to the local log', async () => {
    await openTab('Overview');
    await pressButton('Sources');
    await pressButton('Log');

    expect(screen.getByText('The map view is not registered')).toBeVisible();
  });

  it('mounts the tab again on Retry', async () => {
    TileMap.mockReturnValue(null);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Map' })).toBeVisible();
  });
});

it('returns to the first screen on Retry when a pushed screen fails to render', async () => {
  const eventSnapshot = buildEvent({ severity: undefined });
  await renderFeed({ bookmarks: [buildBookmark({ eventSnapshot })] });
  await pressButton('Bookmarks');

  await pressButton('Retry');

  expect(getTab('Feed')).toBeSelected();
});
