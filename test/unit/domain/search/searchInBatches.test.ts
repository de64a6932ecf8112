import { searchInBatches } from '../../../../src/domain/search/searchInBatches';
import { buildEvent } from '../../../builders';

const EVENTS = Array.from({ length: 2500 }, (_, index) =>
  buildEvent({ title: index % 2 === 0 ? 'Dam bursts' : 'Port closed' }),
);

it('returns the matches of every batch in order', async () => {
  const matches = await searchInBatches(EVENTS, 'dam', {
    signal: new AbortController().signal,
    yieldToEventLoop: async () => {},
  });

  expect(matches).toEqual(EVENTS.filter(({ title }) => title === 'Dam bursts'));
});

it('resolves to null after an abort', async () => {
  const controller = new AbortController();

  const matches = await searchInBatches(EVENTS, 'dam', {
    signal: controller.signal,
    yieldToEventLoop: async () => controller.abort(),
  });

  expect(matches).toBeNull();
});
