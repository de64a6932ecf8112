import { screen } from '@testing-library/react-native';
import { buildBookmark, NOW } from '../../../builders';
import { pressButton, pressByRole } from '../../../renderApp';
import { CACHED_EVENT, renderBrief, WATCHED_SUDAN } from './renderBrief';

const USER_RECORDS = {
  watchlist: [WATCHED_SUDAN],
  pins: [{ id: 'pin-1', kind: 'theater', refId: 'baltic', createdAt: NOW }],
  bookmarks: [
    buildBookmark({ eventSnapshot: CACHED_EVENT, note: 'Private remark' }),
  ],
};

/** Returns the shared text, after switching off the option `switchName` if it is given. */
const shareBrief = async (switchName?: RegExp): Promise<string> => {
  const { links } = await renderBrief({
    ...USER_RECORDS,
    route: ['BriefShare', { period: '24h' }],
  });
  if (switchName) {
    await pressByRole('switch', switchName);
  }
  await pressButton(/^Share/);
  return links.shareText.mock.calls[0][0].message;
};

it('shows the text before anything is shared', async () => {
  const { links } = await renderBrief();

  await pressButton('Share');

  expect(screen.getByTestId('shared-text')).toHaveTextContent(
    /^SITUATION BRIEF/,
  );
  expect(links.shareText).not.toHaveBeenCalled();
});

it('gives each story its location, publisher, UTC time and link', async () => {
  expect(await shareBrief()).toContain(
    `Odesa, Ukraine · wire.example · 2027-01-08 11:00 UTC\n  ${CACHED_EVENT.url}`,
  );
});

it('lists only the quoted indicators, each with its provider and time', async () => {
  expect(await shareBrief()).toContain(
    'MARKETS\n• Brent oil: 82.00 USD per barrel, +2.50% since previous close (Yahoo Finance, 2027-01-08 12:00 UTC)\n\n',
  );
});

it('omits notes', async () => {
  expect(await shareBrief()).not.toContain('Private remark');
});

describe.each([
  ['watchlist', /^Watchlist/, /sudan/i],
  ['pins', /^Pins/, /baltic/i],
])('the %s', (_name, switchName, content) => {
  it('is included by default', async () => {
    expect(await shareBrief()).toMatch(content);
  });

  it('can be excluded', async () => {
    expect(await shareBrief(switchName)).not.toMatch(content);
  });
});
