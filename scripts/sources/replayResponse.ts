import { INSTRUMENTS } from '../../src/config/instruments';
import { BUILT_IN_SOURCES, defineCustomFeed } from '../../src/config/sources';
import { runSource } from './runSource';

const REPLAYABLE_SOURCES = [
  ...BUILT_IN_SOURCES,
  defineCustomFeed({ id: 'feed', name: 'Feed', url: 'https://feed.example/' }),
];

/** Returns what the store holds after every request of a source is answered with `body`. */
export const replayResponse = async (
  sourceId: string,
  body: string,
  now: number,
) => {
  const definition = REPLAYABLE_SOURCES.find(({ id }) => id === sourceId);
  if (!definition) {
    const sourceIds = REPLAYABLE_SOURCES.map(({ id }) => id).join(', ');
    throw new Error(`SOURCE_ID "${sourceId}" is not one of: ${sourceIds}`);
  }
  const { state, skippedCount, error } = await runSource(
    definition,
    { fetchText: async () => ({ status: 200, headers: {}, body }) },
    now,
  );
  return {
    events: state.events.items,
    mapFeatures: state.mapFeatures.bySourceId[sourceId] ?? [],
    deployments: state.events.deployments,
    instruments: INSTRUMENTS.flatMap(
      ({ symbol, name, group, isConflictSignal }) => {
        const quote = state.quotes.bySymbol[symbol];
        return quote ? [{ name, group, isConflictSignal, ...quote }] : [];
      },
    ),
    skippedCount,
    error,
  };
};
