import { TIME_WINDOW_MS } from '../../config/events';
import { MAP_LAYERS } from '../../config/mapLayers';
import {
  getBases,
  getConflictZones,
  getPipelines,
} from '../../domain/map/bundledLayers';
import { buildCyberReportFeatures } from '../../domain/map/cyberReports';
import { computeLayerStatus } from '../../domain/map/layerStatus';
import type { TimeWindow } from '../../types/event.types';
import type { MapFeature, MapLayer } from '../../types/map.types';
import type { FeaturesByLayer } from '../../types/mapView.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectWindowEndTime } from './newsStatusSelectors';
import { selectPendingSourceIds } from './runtimeSelectors';
import { selectAllSourceHealth } from './sourceSelectors';

export const selectDefaultLayers = (state: RootState) =>
  state.preferences.mapLayers;

const selectDisabledSourceIds = (state: RootState) =>
  state.preferences.disabledSourceIds;

const selectCyberReportFeatures = createAppSelector(
  [selectEvents, selectDisabledSourceIds],
  buildCyberReportFeatures,
);

/** Omits the features of a disabled source, which would age without a warning. */
const selectLiveFeatures = createAppSelector(
  [
    state => state.mapFeatures.bySourceId,
    selectDisabledSourceIds,
    selectCyberReportFeatures,
  ],
  (featuresBySourceId, disabledSourceIds, reportFeatures) =>
    Object.entries(featuresBySourceId)
      .filter(([sourceId]) => !disabledSourceIds.includes(sourceId))
      .flatMap(([, features]) => features ?? [])
      .concat(reportFeatures),
);

const hasEqualItems = (a: MapFeature[], b: MapFeature[]) =>
  a.length === b.length && a.every((feature, index) => feature === b[index]);

// A cluster index is keyed by its array, which must therefore survive the
// clock's tick and changes to other layers.
const createLiveLayerSelector = (layer: MapLayer) =>
  createAppSelector(
    [
      selectLiveFeatures,
      selectWindowEndTime,
      (_state, window: TimeWindow) => window,
    ],
    (features, endTime, window) =>
      features.filter(
        feature =>
          feature.layer === layer &&
          endTime - (feature.observedAt ?? endTime) <= TIME_WINDOW_MS[window],
      ),
    { memoizeOptions: { resultEqualityCheck: hasEqualItems } },
  );

/** Takes a time window, which the bundled layers ignore. */
export const selectFeaturesByLayer = createAppSelector(
  [
    createLiveLayerSelector('earthquakes'),
    createLiveLayerSelector('wildfires'),
    createLiveLayerSelector('cyber'),
    createLiveLayerSelector('outages'),
  ],
  (earthquakes, wildfires, cyber, outages): FeaturesByLayer => ({
    bases: getBases(),
    conflictZones: getConflictZones(),
    pipelines: getPipelines(),
    earthquakes,
    wildfires,
    cyber,
    outages,
  }),
);

export const selectMapFeature = createAppSelector(
  [selectLiveFeatures, (_state, featureId: string) => featureId],
  (liveFeatures, featureId) =>
    liveFeatures
      .concat(getBases(), getConflictZones(), getPipelines())
      .find(feature => feature.id === featureId),
);

/** In the order of `MAP_LAYERS`. */
export const selectLayerStatuses = createAppSelector(
  [selectAllSourceHealth, selectPendingSourceIds],
  (sources, pendingSourceIds) =>
    MAP_LAYERS.map(layer => ({
      layer,
      status: computeLayerStatus(
        sources.filter(({ definition }) => definition.layer === layer),
        pendingSourceIds,
      ),
    })),
);

const selectActiveStatuses = (state: RootState, layers: readonly MapLayer[]) =>
  selectLayerStatuses(state)
    .filter(({ layer }) => layers.includes(layer))
    .map(({ status }) => status);

/** The worst problem among `layers`, if any. */
export const selectLayerWarning = (
  state: RootState,
  layers: readonly MapLayer[],
) => {
  const statuses = selectActiveStatuses(state, layers);
  return (['failed', 'stale'] as const).find(warning =>
    statuses.some(status => status.state === warning),
  );
};

/** The reason why one of `layers` has no data at all, so that an empty map is not read as a quiet one. */
export const selectMissingDataReason = (
  state: RootState,
  layers: readonly MapLayer[],
) => {
  const statuses = selectActiveStatuses(state, layers);
  return (['loading', 'failed', 'empty'] as const).find(reason =>
    statuses.some(status => !status.hasData && status.state === reason),
  );
};
