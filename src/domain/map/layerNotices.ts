import { min } from 'd3-array';
import type { MapLayer } from '../../types/map.types';
import type { LayerStatus } from './layerStatus';

/** In order of precedence. */
const REQUEST_CAUSES = ['outdated', 'failed', 'loading', 'empty'] as const;

/** Why the map has no current data for some of its active layers. */
export interface LayerNotice {
  cause: (typeof REQUEST_CAUSES)[number] | 'disabled';
  layers: MapLayer[];
  /** The earliest time up to which one of `layers` has data. */
  dataEndedAt: number | null;
}

const getCause = (
  { state, isCurrent, dataEndedAt }: LayerStatus,
  isOnline: boolean,
): LayerNotice['cause'] | null => {
  if (isCurrent) {
    return null;
  }
  if (state === 'loading' || state === 'disabled') {
    return state;
  }
  if (dataEndedAt === null) {
    return state === 'failed' ? 'failed' : 'empty';
  }
  // The offline banner already dates the data.
  return isOnline ? 'outdated' : null;
};

/** Returns at most one notice about requests, and one about disabled sources. */
export const listLayerNotices = (
  statuses: Record<MapLayer, LayerStatus>,
  activeLayers: readonly MapLayer[],
  isOnline: boolean,
): LayerNotice[] => {
  const createNotices = (cause: LayerNotice['cause']): LayerNotice[] => {
    const layers = activeLayers.filter(
      layer => getCause(statuses[layer], isOnline) === cause,
    );
    const dataEndedAt =
      min(layers, layer => statuses[layer].dataEndedAt) ?? null;
    return layers.length > 0 ? [{ cause, layers, dataEndedAt }] : [];
  };
  return [
    ...REQUEST_CAUSES.flatMap(createNotices).slice(0, 1),
    ...createNotices('disabled'),
  ];
};
