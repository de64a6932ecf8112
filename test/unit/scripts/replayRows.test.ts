import { replayRows } from '../../../scripts/alerts/replayRows';

const buildRow = (id, title, time) => ({
  id,
  title,
  url: `https://${id}.example/1`,
  domain: `${id}.example`,
  publishedAt: `2027-01-08T${time}Z`,
  fetchedAt: `2027-01-08T${time}Z`,
});

it('returns the row, reason and time of each alert', async () => {
  const rows = [
    buildRow('first', 'Missile strike kills 12 in Odesa', '10:00'),
    buildRow('repeat', '12 killed in Odesa missile strike', '10:10'),
    buildRow('rise', 'Odesa missile strike death toll rises to 30', '10:20'),
  ];

  expect(await replayRows(rows)).toEqual([
    { id: 'first', reason: 'incident', notifiedAt: '2027-01-08T10:00:00.000Z' },
    { id: 'rise', reason: 'update', notifiedAt: '2027-01-08T10:20:00.000Z' },
  ]);
});
