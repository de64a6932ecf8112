import { range } from 'd3-array';
import { filterInBatches } from '../../../src/utils/filterInBatches';

const NUMBERS = range(1000);

const isEven = (value: number) => value % 2 === 0;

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
  expect(await filterInBatches(NUMBERS, isEven, createOptions(10))).toEqual(
    range(0, 1000, 2),
  );
});

it.each([
  [10, 5],
  [0, 0],
])('with batches of %i ms, yields %i times', async (stepMs, expectedCount) => {
  const options = createOptions(stepMs);

  await filterInBatches(NUMBERS, isEven, options);

  expect(options.yieldToEventLoop).toHaveBeenCalledTimes(expectedCount);
});

it('filters no further batch after an abort', async () => {
  const controller = new AbortController();
  const options = createOptions(10, controller);
  options.yieldToEventLoop.mockImplementation(async () => controller.abort());

  expect(await filterInBatches(NUMBERS, isEven, options)).toHaveLength(100);
});
