import { selectDevelopingStoryIds } from '../../../../src/store/selectors/storySelectors';
import { clockTicked } from '../../../../src/store/slices/runtimeSlice';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const startWithFourPublishers = async (sourceId: string) => {
  const dependencies = createTestDependencies();
  const items = Array.from('abcd', name =>
    buildEvent({
      storyId: 'strike',
      sourceIds: [sourceId],
      sourceDomain: `${name}.example`,
    }),
  );
  await storeEvents(dependencies, { items });
  return startStore(dependencies);
};

it.each([
  ['dw', ['strike']],
  ['gdelt', []],
])(
  'finds the developing stories among the reports of %s',
  async (sourceId, expectedIds) => {
    const { getState } = await startWithFourPublishers(sourceId);

    expect([...selectDevelopingStoryIds(getState())]).toEqual(expectedIds);
  },
);

it('keeps the identity of the developing stories through a clock tick', async () => {
  const { dispatch, getState } = await startWithFourPublishers('dw');
  const storyIds = selectDevelopingStoryIds(getState());

  dispatch(clockTicked(NOW + MINUTE_MS));

  expect(selectDevelopingStoryIds(getState())).toBe(storyIds);
});
