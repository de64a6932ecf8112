import { decodeBody } from '../../src/api/decodeBody';
import { INSTRUMENTS } from '../../src/config/instruments';
import { BUILT_IN_SOURCES, defineCustomFeed } from '../../src/config/sources';
import { searchEvents } from '../../src/domain/search/searchEvents';
import { selectAllAdvisories } from '../../src/store/selectors/advisorySelectors';
import { selectChokepoints } from '../../src/store/selectors/chokepointSelectors';
import { selectEvents } from '../../src/store/selectors/eventSelectors';
import { runSource } from './runSource';

const REPLAYABLE_SOURCES = [
  ...BUILT_IN_SOURCES,
  defineCustomFeed({ id: 'feed', name: 'Feed', url: 'https://feed.example/' }),
];

/** Returns what the store holds after every request of a source has received `bytes`. */
export const replayResponse = async (
  sourceId: string,
  bytes: Uint8Array,
  now: number,
  query = '',
) => {
  const definition = REPLAYABLE_SOURCES.find(({ id }) => id === sourceId);
  if (!definition) {
    const sourceIds = REPLAYABLE_SOURCES.map(({ id }) => id).join(', ');
    throw new Error(`SOURCE_ID "${sourceId}" is not one of: ${sourceIds}`);
  }
  const { state, skippedCount, error } = await runSource(
    definition,
    {
      fetchText: async () => ({
        status: 200,
        headers: {},
        body: decodeBody(bytes),
      }),
    },
    now,
  );
  return {
    events: searchEvents(selectEvents(state), query).map(event => ({
      ...event,
      sourceId,
    })),
    mapFeatures: state.mapFeatures.bySourceId[sourceId] ?? [],
    deployments: state.events.deployments,
    instruments: INSTRUMENTS.flatMap(
      ({ symbol, name, group, isConflictSignal }) => {
        const quote = state.quotes.bySymbol[symbol];
        return quote ? [{ name, group, isConflictSignal, ...quote }] : [];
      },
    ),
    advisories: selectAllAdvisories(state),
    chokepoints: selectChokepoints(state),
    skippedCount,
    error,
  };
};
