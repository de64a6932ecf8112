import { replayResponse } from '../../../../scripts/sources/replayResponse';
import { searchEvents } from '../../../../src/domain/search/searchEvents';
import { NOW } from '../../../builders';
import { readFixture } from '../../api/httpStubs';

it.each([
  ['Oman', 'Storm closes port in Oman'],
  ['Mali', 'Gunmen attack convoy in Mali'],
])('"%s" finds only its own item of an ingested feed', async (query, title) => {
  const body = readFixture('search-substring.xml');
  const { events } = await replayResponse('feed', body, NOW);

  expect(searchEvents(events, query)).toMatchObject([{ title }]);
});
