import { mapInBatches } from '../../../../src/api/parsing/mapInBatches';

it('yields before each batch', async () => {
  const calls: unknown[] = [];
  const yieldToEventLoop = async () => {
    calls.push('yield');
  };

  await mapInBatches([1, 2, 3], batch => calls.push(batch), {
    yieldToEventLoop,
    batchSize: 2,
  });

  expect(calls).toEqual(['yield', [1, 2], 'yield', [3]]);
});
