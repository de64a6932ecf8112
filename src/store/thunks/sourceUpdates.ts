import { createCoverageUpdate } from '../../domain/coverage/coveredPeriods';
import { pruneEventCache } from '../../domain/events/eventCache';
import { ingestHazards } from '../../domain/events/ingestHazards';
import { ingestNewsInSteps } from '../../domain/events/ingestNews';
import { ingestFeatures } from '../../domain/map/ingestFeatures';
import type { IngestContext } from '../../types/ingest.types';
import type { EventResponse, MapResponse } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { runStepsInTasks, type Steps } from '../../utils/steps';
import type { SourceUpdate } from '../actions';
import { selectEvaluatedAt } from '../selectors/sourceSelectors';
import type { AppThunk, RootState } from '../store.types';

type UpdateCreator<Response> = (
  state: RootState,
  response: Response,
  context: IngestContext,
) => Steps<SourceUpdate>;

function* createNewsUpdate(
  state: RootState,
  response: EventResponse,
  context: IngestContext,
): Steps<SourceUpdate> {
  const { cache, validCount, keptCount, seenRecords, skipReasons } =
    yield* ingestNewsInSteps(state.events, response, {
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
): Steps<SourceUpdate> {
  const { source, now } = context;
  const hazardResult = yield* ingestHazards(state.events, response, context);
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
    features: featureResult.features,
  };
}

/**
 * The thunk calls `storeUpdate`, which must dispatch synchronously, with an
 * update of the events that are in the store at that moment.
 */
const createIngestThunk =
  <Response>(createUpdate: UpdateCreator<Response>) =>
  <Result>(
    source: SourceDefinition,
    response: Response,
    storeUpdate: (update: SourceUpdate) => Result,
  ): AppThunk<Promise<Result>> =>
  (_dispatch, getState, { clock, enqueueIngest, yieldToEventLoop }) =>
    enqueueIngest(async () => {
      let state: RootState;
      let update: SourceUpdate;
      // Parsing the response and rendering the update each get a task of their own.
      await yieldToEventLoop();
      // The queue excludes other responses, but the reader can delete events between two steps.
      do {
        state = getState();
        update = await runStepsInTasks(
          createUpdate(state, response, { source, now: clock.getNow() }),
          yieldToEventLoop,
        );
        await yieldToEventLoop();
      } while (getState().events !== state.events);
      return storeUpdate(update);
    });

export const ingestNewsResponse = createIngestThunk(createNewsUpdate);

export const ingestMapResponse = createIngestThunk(createMapUpdate);
