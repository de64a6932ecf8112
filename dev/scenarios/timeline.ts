import type { KeyValueStorage } from '../../src/types/dependencies.types';
import type { NewsRecord, Source } from '../../src/types/source.types';
import { HOUR_MS } from '../../src/utils/time';

/** The fictional week gets no further news, so an older one is replaced. */
const MAX_FICTION_AGE_MS = 12 * HOUR_MS;

const SERIOUS_HEADLINES = [
  'Explosion kills 27 at fuel depot in Beirut',
  'Shelling kills 18 at bus station in Khartoum',
  'Missile strike kills 21 in Kyiv apartment block',
  'Ferry sinks off Manila, leaving 46 dead',
  'Gunmen kill 14 at wedding near Acapulco',
];

const STORAGE_KEY = 'timeline';

/** The time and the added stories of a scenario. They survive a reload if `storage` does. */
export const loadTimeline = async (storage: KeyValueStorage) => {
  const storedState = JSON.parse(
    (await storage.getMany([STORAGE_KEY]))[STORAGE_KEY] ?? 'null',
  );
  const isResumed = Date.now() - storedState?.startedAt < MAX_FICTION_AGE_MS;
  const state: {
    startedAt: number;
    clockOffsetMs: number;
    records: NewsRecord[];
  } = isResumed
    ? storedState
    : { startedAt: Date.now(), clockOffsetMs: 0, records: [] };
  const saveState = () =>
    storage.setMany({ [STORAGE_KEY]: JSON.stringify(state) });

  return {
    isResumed,
    startedAt: state.startedAt,
    saveState,
    getClockOffsetMs: () => state.clockOffsetMs,
    advanceClock: (durationMs: number) => {
      state.clockOffsetMs += durationMs;
      saveState();
    },
    /** Returns the headline. */
    publishSeriousStory: (publishedAt: number): string => {
      const title =
        SERIOUS_HEADLINES[state.records.length % SERIOUS_HEADLINES.length];
      state.records.unshift({
        url: `https://wire.example/urgent-${state.startedAt}-${state.records.length}`,
        title,
        summary: '',
        publishedAt,
      });
      saveState();
      return title;
    },
    /** Adds the published stories to the responses of one world feed. */
    extendSource: (source: Source): Source =>
      source.kind === 'event' && source.id === 'dw'
        ? {
            ...source,
            fetchEvents: async request => {
              const response = await source.fetchEvents(request);
              return {
                ...response,
                records: [...state.records, ...response.records],
              };
            },
          }
        : source,
  };
};
