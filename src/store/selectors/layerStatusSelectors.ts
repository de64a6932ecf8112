import { MAP_LAYERS } from '../../config/mapLayers';
import {
  computeLayerStatus,
  getSourceLayer,
  type LayerStatus,
} from '../../domain/map/layerStatus';
import type { MapLayer } from '../../types/map.types';
import { groupBy } from '../../utils/collections';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectNow, selectPendingSourceIds } from './runtimeSelectors';
import { selectAllSourceHealth } from './sourceSelectors';

export const selectLayerStatuses = createAppSelector(
  [selectAllSourceHealth, selectPendingSourceIds],
  (sources, pendingSourceIds) => {
    const sourcesByLayer = groupBy(sources, ({ definition }) =>
      getSourceLayer(definition),
    );
    return Object.fromEntries(
      MAP_LAYERS.map(layer => [
        layer,
        computeLayerStatus(sourcesByLayer.get(layer) ?? [], pendingSourceIds),
      ]),
    ) as Record<MapLayer, LayerStatus>;
  },
);

/** The window of a layer that cannot update ends with its data, so a failure never empties the map. */
export const selectLayerEndTime = (state: RootState, layer: MapLayer): number =>
  selectLayerStatuses(state)[layer].dataEndedAt ?? selectNow(state);

/** The worst warning among `layers`. One of the many news feeds is often down, so incidents warn only when most are. */
export const selectLayerWarning = (
  state: RootState,
  layers: readonly MapLayer[],
) => {
  const statuses = selectLayerStatuses(state);
  const states = layers
    .filter(layer => layer !== 'incidents' || !statuses.incidents.isCurrent)
    .map(layer => statuses[layer].state);
  return (['failed', 'stale'] as const).find(warning =>
    states.includes(warning),
  );
};
