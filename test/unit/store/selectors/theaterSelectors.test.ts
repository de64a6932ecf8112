import { selectTopStories } from '../../../../src/store/selectors/overviewSelectors';
import { selectTheaterDetail } from '../../../../src/store/selectors/theaterDetailSelectors';
import { selectTheaters } from '../../../../src/store/selectors/theaterSelectors';
import { clockTicked } from '../../../../src/store/slices/runtimeSlice';
import type { RootState } from '../../../../src/store/store.types';
import { MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';
import { buildEvents } from '../../../theaterBuilders';

it.each([
  ['theaters', selectTheaters],
  ['top stories', selectTopStories],
  [
    'theater detail',
    (state: RootState) => selectTheaterDetail(state, 'eastern-europe'),
  ],
])('does not recompute the %s on a clock tick', async (_name, selector) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: buildEvents(3, { severity: 4 }) });
  const { dispatch, getState } = await startStore(dependencies);
  dispatch(clockTicked(NOW));
  const initialResult = selector(getState());

  dispatch(clockTicked(NOW + MINUTE_MS));

  expect(initialResult).not.toBeNull();
  expect(selector(getState())).toBe(initialResult);
});
