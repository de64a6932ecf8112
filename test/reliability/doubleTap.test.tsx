import { fireEvent, screen } from '@testing-library/react-native';
import { bookmarksSlice } from '../../src/store/slices/bookmarksSlice';
import { buildBookmark } from '../builders';
import { createTestDependencies, storeSlice } from '../createTestDependencies';
import { advanceTime, pressButton, renderScreen, typeText } from '../renderApp';

const BOOKMARKS = [buildBookmark(), buildBookmark()];

let dependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: BOOKMARKS,
  });
});

const tapFirstButton = async (name, pageY = 200) => {
  fireEvent.press(screen.getAllByRole('button', { name })[0], {
    nativeEvent: { pageX: 300, pageY },
  });
  await advanceTime(150);
};

it.each([
  ['the same position', 203, 1],
  ['another position', 400, 0],
])(
  'after Delete, a quick tap at %s (y = %i) leaves %i bookmarks',
  async (_position, pageY, expectedCount) => {
    const store = await renderScreen(dependencies, 'Bookmarks');
    await tapFirstButton(/^Delete/);

    await tapFirstButton(/^Delete/, pageY);

    expect(store.getState().bookmarks.items).toHaveLength(expectedCount);
  },
);

it('pins a theater once', async () => {
  const store = await renderScreen(dependencies, 'TheaterDetail', {
    theaterId: 'sahel',
  });
  await tapFirstButton(/^Pin/);

  await tapFirstButton(/^Unpin/);

  expect(store.getState().pins.items).toHaveLength(1);
});

it('does not pass the second tap on Save to the screen beneath', async () => {
  await renderScreen(dependencies, 'ItemDetail', {
    eventId: BOOKMARKS[0].eventId,
  });
  await pressButton(/Add note/);
  await typeText('Your note', 'Call Ana');
  await tapFirstButton('Save');

  await tapFirstButton('Open source');

  expect(dependencies.links.openUrl).not.toHaveBeenCalled();
});
