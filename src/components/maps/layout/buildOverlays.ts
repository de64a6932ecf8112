import { filterByBox } from '../../../domain/map/featureGeometry';
import { isCountryOnlyIncident } from '../../../domain/map/featureKinds';
import { getViewBox } from '../../../domain/map/projection';
import { buildSites } from '../../../domain/map/sites';
import type { MapFeature, MapLayer } from '../../../types/map.types';
import type {
  FeaturesByLayer,
  MapOverlays,
  Viewport,
} from '../../../types/mapView.types';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { clusterSites } from './clusterSites';
import { buildCountryLabels, type CountryFormatters } from './countryCounts';
import { shrinkCoveredMarker } from './coveredMarkers';
import { createMarker } from './createMarker';
import { createOccupiedArea } from './occupiedArea';

// Both are in drawing order.
const SHAPE_LAYERS = ['conflictZones', 'pipelines'] as const;
const OTHER_LIVE_LAYERS = [
  'earthquakes',
  'wildfires',
  'cyber',
  'outages',
] as const;

/** A capsule needs more room than a disc. Bases are context, so they form the fewest clusters. */
export const CLUSTER_RADII_PX = {
  incidents: 36,
  outages: 36,
  cyber: 40,
  wildfires: 44,
  earthquakes: 54,
  bases: 60,
};

const BASE_OFFSET_DISTANCES_PX = [15, 30];
const BASE_OFFSET_DIRECTION_COUNT = 8;

/** The offsets that a base tries, shortest first. */
const BASE_OFFSETS_PX = [
  { x: 0, y: 0 },
  ...BASE_OFFSET_DISTANCES_PX.flatMap(distance =>
    Array.from({ length: BASE_OFFSET_DIRECTION_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / BASE_OFFSET_DIRECTION_COUNT;
      return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
    }),
  ),
];

/** Does not depend on the view, so it runs once for each array. */
const indexFeatures = memoizeByObject((features: readonly MapFeature[]) => {
  const sites = buildSites(features);
  return {
    pointSites: sites.filter(site => !isCountryOnlyIncident(site.lead)),
    countrySites: sites.filter(site => isCountryOnlyIncident(site.lead)),
  };
});

/**
 * Describes what a map draws. Each feature in view is in exactly one marker or
 * shape. A live marker is at its coordinates; country labels and bases avoid it.
 */
export const buildOverlays = (
  featuresByLayer: Partial<FeaturesByLayer>,
  viewport: Viewport,
  formatters: CountryFormatters,
): MapOverlays => {
  const getFeatures = (layer: MapLayer) => featuresByLayer[layer] ?? [];
  const buildMarkers = (layer: keyof typeof CLUSTER_RADII_PX) =>
    clusterSites(
      indexFeatures(getFeatures(layer)).pointSites,
      viewport,
      CLUSTER_RADII_PX[layer],
    ).map(createMarker);

  const incidentMarkers = buildMarkers('incidents');
  const liveMarkers = OTHER_LIVE_LAYERS.flatMap(buildMarkers)
    .map(marker => shrinkCoveredMarker(marker, incidentMarkers, viewport.zoom))
    .concat(incidentMarkers);
  const area = createOccupiedArea(viewport, liveMarkers);
  const labels = buildCountryLabels(
    indexFeatures(getFeatures('incidents')).countrySites,
    viewport,
    area,
    formatters,
  );
  const baseMarkers = buildMarkers('bases').map(
    marker => area.positionMarker(marker, BASE_OFFSETS_PX) ?? marker,
  );

  return {
    markers: [...baseMarkers, ...labels, ...liveMarkers],
    shapes: SHAPE_LAYERS.flatMap(layer =>
      filterByBox(getFeatures(layer), getViewBox(viewport)),
    ),
  };
};
