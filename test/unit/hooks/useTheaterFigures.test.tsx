import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createFakeEventSource } from '../../../dev/fakes/fakeSources';
import { useTheaterFigures } from '../../../src/hooks/useTheaterFigures';
import { refreshAllSources } from '../../../src/store/thunks/refreshSources';
import type { NewsRecord } from '../../../src/types/source.types';
import { MINUTE_MS } from '../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../createTestDependencies';
import { startStore } from '../../startStore';
import { buildEvents } from '../../theaterBuilders';

/** Returns the score of each render, across one refresh that brings `records`. */
const collectRenderedScores = async (records: NewsRecord[]) => {
  const dependencies = createTestDependencies({
    sources: [createFakeEventSource('dw', { records })],
  });
  await storeEvents(dependencies, { items: buildEvents(2) });
  const store = await startStore(dependencies);
  const scores: (number | undefined)[] = [];
  renderHook(
    () => scores.push(useTheaterFigures('eastern-europe')?.riskScore),
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <Provider store={store}>{children}</Provider>
      ),
    },
  );
  jest.setSystemTime(NOW + 5 * MINUTE_MS);
  await act(() => store.dispatch(refreshAllSources()));
  return scores;
};

it('does not render again after a refresh that brings nothing new', async () => {
  expect(await collectRenderedScores([])).toEqual([6]);
});

it('renders again after a refresh that changes the score', async () => {
  expect(await collectRenderedScores([buildNewsRecord()])).toEqual([6, 9]);
});
