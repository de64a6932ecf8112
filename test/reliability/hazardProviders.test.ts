import { createAdapter } from '../../dev/scenarios/recordings';
import { API_SOURCES } from '../../src/config/sources';
import { SourceError } from '../../src/domain/sources/SourceError';
import { selectEvents } from '../../src/store/selectors/eventSelectors';
import { fetchSource } from '../../src/store/thunks/fetchSource';
import type { SourceDefinition } from '../../src/types/sourceStatus.types';
import { createTestDependencies } from '../createTestDependencies';
import { startStore } from '../startStore';
import { createStubClient, readFixture } from '../unit/api/httpStubs';

/** Refreshes the real adapter of `definition` once for each of `stubs`. */
const getStateAfterResponses = async (
  definition: SourceDefinition,
  stubs: Parameters<typeof createStubClient>[0][],
) => {
  const { dispatch, getState } = await startStore(createTestDependencies());
  for (const stub of stubs) {
    const adapter = createAdapter(definition, createStubClient(stub));
    await dispatch(fetchSource(definition, adapter));
  }
  return getState();
};

it('turns an earthquake that is reclassified as a nuclear explosion into a conflict event', async () => {
  const body = readFixture('usgs.json');

  const state = await getStateAfterResponses(API_SOURCES.usgs, [
    body,
    body.replace('"earthquake"', '"nuclear explosion"'),
  ]);

  expect(selectEvents(state)).toMatchObject([
    { id: 'usgs:ex1000aaaa', category: 'conflict', severity: 5, layer: null },
  ]);
});

it('keeps a cached cyclone when the search for alerts fails', async () => {
  const state = await getStateAfterResponses(API_SOURCES.gdacs, [
    readFixture('gdacs.json'),
    ({ searchParams }) =>
      searchParams.get('eventlist') === 'WF'
        ? { status: 204 }
        : new SourceError('timeout', 'No response'),
  ]);

  expect(selectEvents(state)).toMatchObject([{ hazard: { kind: 'cyclone' } }]);
});
