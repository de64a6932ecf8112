import { searchInBatches } from '../../../../src/domain/search/searchInBatches';
import { buildEvent } from '../../../builders';

const EVENTS = Array.from({ length: 1000 }, (_, index) =>
  buildEvent({ title: index % 2 === 0 ? 'Dam bursts' : 'Port closed' }),
);

/** Makes `performance.now` advance by `stepMs` on each reading. */
const createOptions = (stepMs: number, controller = new AbortController()) => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += stepMs));
  return {
    signal: controller.signal,
    yieldToEventLoop: jest.fn(async () => {}),
  };
};

it('returns the matches of every batch in order', async () => {
  expect(await searchInBatches(EVENTS, 'dam', createOptions(10))).toEqual(
    EVENTS.filter(({ title }) => title === 'Dam bursts'),
  );
});

it.each([
  [10, 5],
  [0, 0],
])('with batches of %i ms, yields %i times', async (stepMs, expectedCount) => {
  const options = createOptions(stepMs);

  await searchInBatches(EVENTS, 'dam', options);

  expect(options.yieldToEventLoop).toHaveBeenCalledTimes(expectedCount);
});

it('searches no further batch after an abort', async () => {
  const controller = new AbortController();
  const options = createOptions(10, controller);
  options.yieldToEventLoop.mockImplementation(async () => controller.abort());

  expect(await searchInBatches(EVENTS, 'dam', options)).toHaveLength(100);
});
