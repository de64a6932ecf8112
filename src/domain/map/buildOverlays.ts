import type { MapFeature, MapLayer } from '../../types/map.types';
import type {
  FeaturesByLayer,
  MapMarker,
  MapOverlays,
  Viewport,
} from '../../types/mapView.types';
import { getClusterIndex, type Cluster } from './clusterIndex';
import { filterByBox, isPointInBox } from './featureGeometry';
import { separateMarkers } from './markerLayout';
import { getViewBox } from './projection';

/** In drawing order. */
const SHAPE_LAYERS: readonly MapLayer[] = ['conflictZones', 'pipelines'];

const createMarker = ({ members, expansionZoom }: Cluster): MapMarker => {
  const { id, layer } = members[0].feature;
  return {
    id,
    layer,
    x: members.reduce((sum, member) => sum + member.x, 0) / members.length,
    y: members.reduce((sum, member) => sum + member.y, 0) / members.length,
    features: members.map(member => member.feature),
    expansionZoom: members.length > 1 ? expansionZoom : null,
  };
};

const buildMarkers = (
  features: readonly MapFeature[],
  viewport: Viewport,
): MapMarker[] => {
  const viewBox = getViewBox(viewport);
  return getClusterIndex(features)
    .getClusters(viewport)
    .map(({ members, expansionZoom }) => ({
      members: members.filter(member => isPointInBox(member, viewBox)),
      expansionZoom,
    }))
    .filter(({ members }) => members.length > 0)
    .map(createMarker);
};

/** Describes what a map draws. Each feature in view is in exactly one marker or shape. */
export const buildOverlays = (
  featuresByLayer: FeaturesByLayer,
  activeLayers: readonly MapLayer[],
  viewport: Viewport,
): MapOverlays => ({
  markers: separateMarkers(
    activeLayers
      .filter(layer => !SHAPE_LAYERS.includes(layer))
      .flatMap(layer => buildMarkers(featuresByLayer[layer], viewport)),
    viewport,
  ),
  shapes: SHAPE_LAYERS.filter(layer => activeLayers.includes(layer)).flatMap(
    layer => filterByBox(featuresByLayer[layer], getViewBox(viewport)),
  ),
});

export const listOverlayFeatures = ({ markers, shapes }: MapOverlays) => [
  ...markers.flatMap(marker => marker.features),
  ...shapes,
];

export const containsFeature = (
  marker: MapMarker,
  featureId: string | null,
): boolean =>
  featureId !== null && marker.features.some(({ id }) => id === featureId);
