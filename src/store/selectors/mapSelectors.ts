import { TIME_WINDOW_MS } from '../../config/events';
import {
  getBases,
  getConflictZones,
  getPipelines,
} from '../../domain/map/bundledLayers';
import { findRelatedStories } from '../../domain/map/relatedStories';
import {
  buildStoryFeatures,
  isStoryLayerFeature,
} from '../../domain/map/storyFeatures';
import type { TimeWindow, WorldEvent } from '../../types/event.types';
import type { LocationRef } from '../../types/location.types';
import type { MapFeature, MapLayer } from '../../types/map.types';
import type { FeaturesByLayer } from '../../types/mapView.types';
import { hasEqualItems } from '../../utils/hasEqualItems';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectLayerEndTime } from './layerStatusSelectors';
import { selectLocationStories } from './locationSelectors';
import { selectEnabledSourceIds } from './sourceSelectors';
import { selectStories } from './storySelectors';

export const selectDefaultLayers = (state: RootState) =>
  state.preferences.mapLayers;

// The features of a disabled source are omitted, because they would age without a warning.
const selectDisabledSourceIds = (state: RootState) =>
  state.preferences.disabledSourceIds;

const selectProviderFeatures = createAppSelector(
  [state => state.mapFeatures.bySourceId, selectDisabledSourceIds],
  (featuresBySourceId, disabledSourceIds) =>
    Object.entries(featuresBySourceId)
      .filter(([sourceId]) => !disabledSourceIds.includes(sourceId))
      .flatMap(([, features]) => features ?? []),
);

const selectStoryFeatures = createAppSelector(
  [selectStories, selectEnabledSourceIds],
  (stories, enabledSourceIds) => {
    const isEnabled = (id: string) => enabledSourceIds.has(id);
    const hasEnabledSource = (event: WorldEvent) =>
      event.sourceIds.some(isEnabled);
    return buildStoryFeatures(stories).filter(
      feature =>
        isStoryLayerFeature(feature) &&
        feature.story.reports.some(hasEnabledSource),
    );
  },
);

const createLiveLayerSelector = (
  layer: MapLayer,
  selectFeatures: (state: RootState) => MapFeature[],
) =>
  createAppSelector(
    [
      selectFeatures,
      state => selectLayerEndTime(state, layer),
      (_state, window: TimeWindow) => TIME_WINDOW_MS[window],
    ],
    (features, endTime, windowMs) =>
      features.filter(
        feature =>
          feature.layer === layer &&
          endTime - (feature.observedAt ?? endTime) <= windowMs,
      ),
    // Sites are cached by array, which must survive the clock's tick and changes to other layers.
    { memoizeOptions: { resultEqualityCheck: hasEqualItems } },
  );

/** Takes a time window, which the bundled layers ignore. */
export const selectFeaturesByLayer = createAppSelector(
  [
    createLiveLayerSelector('incidents', selectStoryFeatures),
    createLiveLayerSelector('earthquakes', selectProviderFeatures),
    createLiveLayerSelector('wildfires', selectProviderFeatures),
    createLiveLayerSelector('outages', selectProviderFeatures),
    createAppSelector(
      [
        createLiveLayerSelector('cyber', selectStoryFeatures),
        createLiveLayerSelector('cyber', selectProviderFeatures),
      ],
      (storyFeatures, scanOrigins) => storyFeatures.concat(scanOrigins),
    ),
  ],
  (incidents, earthquakes, wildfires, outages, cyber): FeaturesByLayer => ({
    incidents,
    bases: getBases(),
    conflictZones: getConflictZones(),
    pipelines: getPipelines(),
    earthquakes,
    wildfires,
    cyber,
    outages,
  }),
);

/** Finds a provider's or a bundled feature. A story has Item detail instead. */
export const selectMapFeature = createAppSelector(
  [selectProviderFeatures, (_state, featureId: string) => featureId],
  (providerFeatures, featureId) =>
    providerFeatures
      .concat(getBases(), getConflictZones(), getPipelines())
      .find(feature => feature.id === featureId),
);

/** Takes a bundled feature. Newest first. */
export const selectRelatedStories = createAppSelector(
  [selectStories, (_state, feature: MapFeature) => feature],
  findRelatedStories,
);

/** Returns a new array on each call, so compare results with `shallowEqual`. */
export const selectLocationStoriesInWindow = (
  state: RootState,
  location: LocationRef,
  window: TimeWindow,
) => {
  const startTime =
    selectLayerEndTime(state, 'incidents') - TIME_WINDOW_MS[window];
  return selectLocationStories(state, location).filter(
    story => story.lead.publishedAt >= startTime,
  );
};
