import { createCoverageUpdate } from '../../domain/coverage/coveredPeriods';
import { pruneEventCache } from '../../domain/events/eventCache';
import { ingestHazards } from '../../domain/events/ingestHazards';
import { ingestNewsInSteps } from '../../domain/events/ingestNews';
import { ingestFeatures } from '../../domain/map/ingestFeatures';
import type { IngestContext } from '../../types/ingest.types';
import type { EventResponse, MapResponse } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import type { Steps } from '../../utils/steps';
import type { SourceUpdate } from '../actions';
import type { UngroupedUpdate } from '../ingestQueue';
import { selectEvaluatedAt } from '../selectors/sourceSelectors';
import type { AppThunk, RootState } from '../store.types';

type UpdateCreator<Response> = (
  state: RootState,
  response: Response,
  context: IngestContext,
) => Steps<UngroupedUpdate>;

function* createNewsUpdate(
  state: RootState,
  response: EventResponse,
  context: IngestContext,
): Steps<UngroupedUpdate> {
  const {
    cache,
    changedEventIds,
    validCount,
    keptCount,
    seenRecords,
    skipReasons,
  } = yield* ingestNewsInSteps(state.events, response, {
    ...context,
    watchlist: state.watchlist.items,
    seenRecords: state.seenRecords.bySourceId[context.source.id],
  });
  const coverageUpdate = createCoverageUpdate(state.sources, response, context);

  return {
    ...coverageUpdate,
    ...(!response.isNotModified && {
      recordCount: validCount,
      keptCount,
      seenRecords,
    }),
    skipReasons: [...response.skipReasons, ...skipReasons],
    cursor: response.cursor,
    changedEventIds,
    eventCache: pruneEventCache(
      cache,
      coverageUpdate.evaluatedAt ?? selectEvaluatedAt(state) ?? context.now,
    ),
  };
}

function* createMapUpdate(
  state: RootState,
  response: MapResponse,
  context: IngestContext,
): Steps<UngroupedUpdate> {
  const { source, now } = context;
  const hazardResult = ingestHazards(state.events, response, context);
  yield;
  const features = response.features.map(feature => {
    const eventId = hazardResult.eventIdsByRecordId.get(feature.eventId ?? '');
    return eventId ? { ...feature, eventId } : feature;
  });
  const featureResult = ingestFeatures(
    state.mapFeatures.bySourceId[source.id] ?? [],
    { ...response, features },
    now,
  );
  // A hazard on a layer is also a feature, and counts as one record.
  const feedOnlyCount = Math.min(
    hazardResult.validCount,
    response.hazards.filter(hazard => hazard.layer === null).length,
  );

  return {
    recordCount: featureResult.validCount + feedOnlyCount,
    skipReasons: [
      ...response.skipReasons,
      ...featureResult.skipReasons,
      ...hazardResult.skipReasons,
    ],
    cursor: response.cursor,
    eventCache: pruneEventCache(
      hazardResult.cache,
      selectEvaluatedAt(state) ?? now,
    ),
    changedEventIds: hazardResult.changedEventIds,
    features: featureResult.features,
  };
}

/**
 * The thunk calls `storeUpdate`, which must dispatch synchronously, with an
 * update of the events that are in the store at that moment.
 */
const createIngestThunk =
  <Response>(createUpdate: UpdateCreator<Response>) =>
  (
    source: SourceDefinition,
    response: Response,
    storeUpdate: (update: SourceUpdate) => void,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  (_dispatch, getState, { clock, enqueueIngest, yieldToEventLoop }) =>
    enqueueIngest(
      {
        signal,
        storeUpdate,
        createUpdate: events =>
          createUpdate({ ...getState(), events }, response, {
            source,
            now: clock.getNow(),
          }),
      },
      { getEventCache: () => getState().events, yieldToEventLoop },
    );

export const ingestNewsResponse = createIngestThunk(createNewsUpdate);

export const ingestMapResponse = createIngestThunk(createMapUpdate);
