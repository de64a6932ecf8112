import type { IngestContext } from '../../domain/events/createNewsEvent';
import { pruneEventCache } from '../../domain/events/eventCache';
import { ingestHazards } from '../../domain/events/ingestHazards';
import { ingestNews } from '../../domain/events/ingestNews';
import { ingestFeatures } from '../../domain/map/ingestFeatures';
import { isScoringSource } from '../../domain/sources/sourceStatus';
import { isInWindow } from '../../domain/theaters/riskScore';
import type { EventCache } from '../../types/event.types';
import type { EventResponse, MapResponse } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { DAY_MS } from '../../utils/time';
import type { SourceUpdate } from '../actions';
import { selectEvaluatedAt } from '../selectors/sourceSelectors';
import type { AppThunk, RootState } from '../store.types';

/** False for a feed that has stopped and for a wrong clock, either of which would lower every score. */
const hasCurrentNews = (
  { items }: EventCache,
  { source, now }: IngestContext,
): boolean => {
  const newestEvent = items.find(({ sourceIds }) =>
    sourceIds.includes(source.id),
  );
  return (
    newestEvent !== undefined &&
    isInWindow(now - newestEvent.publishedAt, DAY_MS)
  );
};

export const createNewsUpdate = (
  state: RootState,
  response: EventResponse,
  context: IngestContext,
): SourceUpdate => {
  const { source, now } = context;
  const { cache, validCount, skipReasons } = ingestNews(
    state.events,
    response,
    context,
  );
  // GDELT sends an empty response when it is overloaded.
  const isCoverageCurrent =
    isScoringSource(source) &&
    (response.isNotModified || validCount > 0) &&
    hasCurrentNews(cache, context);
  const evaluatedAt = isCoverageCurrent ? now : undefined;

  return {
    recordCount: response.isNotModified ? undefined : validCount,
    skipReasons: [...response.skipReasons, ...skipReasons],
    cursor: response.cursor,
    eventCache: pruneEventCache(
      cache,
      evaluatedAt ?? selectEvaluatedAt(state) ?? now,
    ),
    evaluatedAt,
  };
};

export const createMapUpdate = (
  state: RootState,
  response: MapResponse,
  context: IngestContext,
): SourceUpdate => {
  const { source, now } = context;
  const featureResult = ingestFeatures(
    state.mapFeatures.bySourceId[source.id] ?? [],
    response,
    now,
  );
  const hazardResult = ingestHazards(state.events, response, context);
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
};

/** Calls `storeUpdate` with an update that applies to the state at that moment. It must dispatch synchronously. */
export const ingestNewsResponse =
  <Result>(
    source: SourceDefinition,
    response: EventResponse,
    storeUpdate: (update: SourceUpdate) => Result,
  ): AppThunk<Promise<Result>> =>
  async (_dispatch, getState, { clock }) =>
    storeUpdate(
      createNewsUpdate(getState(), response, { source, now: clock.getNow() }),
    );

export const ingestMapResponse =
  <Result>(
    source: SourceDefinition,
    response: MapResponse,
    storeUpdate: (update: SourceUpdate) => Result,
  ): AppThunk<Promise<Result>> =>
  async (_dispatch, getState, { clock }) =>
    storeUpdate(
      createMapUpdate(getState(), response, { source, now: clock.getNow() }),
    );
