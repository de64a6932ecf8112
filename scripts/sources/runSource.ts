import { createFakeDependencies } from '../../dev/fakes/createFakeDependencies';
import { createAdapter } from '../../dev/scenarios/recordings';
import { createAppStore } from '../../src/store/createAppStore';
import { fetchSource } from '../../src/store/thunks/fetchSource';
import type { HttpClient } from '../../src/types/http.types';
import type { SourceDefinition } from '../../src/types/sourceStatus.types';

/** Refreshes one source in an empty store, as on the app's first launch. */
export const runSource = async (
  definition: SourceDefinition,
  httpClient: HttpClient,
  now: number,
) => {
  const source = createAdapter(definition, httpClient);
  const { store, rehydration, flushStorage } = createAppStore(
    createFakeDependencies({ clock: { getNow: () => now } }),
  );
  await rehydration;
  await store.dispatch(fetchSource(definition, source));
  // A delayed write would keep the process alive.
  await flushStorage();

  const state = store.getState();
  const status = state.sources.statuses[definition.id];
  return {
    state,
    recordCount: status?.recordCount ?? 0,
    skippedCount: status?.skippedCount ?? 0,
    error: status?.lastError
      ? `${status.lastError.code}: ${state.log.entries[0].message}`
      : null,
  };
};
