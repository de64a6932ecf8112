import { formatBookmarkExport } from '../../../../src/domain/feed/shareText';
import { buildBookmark, buildEvent } from '../../../builders';

it('exports each bookmark with its link, and with its summary and note if it has them', () => {
  const bookmarks = [
    buildBookmark({
      eventSnapshot: buildEvent({
        id: 'a',
        title: 'Port closed',
        summary: 'Cranes are idle.',
      }),
      note: 'First line\nSecond line',
    }),
    buildBookmark({
      eventSnapshot: buildEvent({ id: 'b', title: 'Bridge hit' }),
    }),
  ];

  const text = formatBookmarkExport(bookmarks, {
    heading: 'Bookmarks',
    noteLabel: 'Note:',
    formatTime: () => '12:00 UTC',
  });

  expect(text).toBe(`Bookmarks

----------

Port closed
wire.example · 12:00 UTC
https://wire.example/a

Cranes are idle.

Note:
First line
Second line

----------

Bridge hit
wire.example · 12:00 UTC
https://wire.example/b
`);
});
