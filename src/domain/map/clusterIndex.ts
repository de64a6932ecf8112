import Supercluster, {
  type ClusterFeature,
  type PointFeature,
} from 'supercluster';
import type { MapFeature } from '../../types/map.types';
import type { Point, Viewport } from '../../types/mapView.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { toBounds } from './featureGeometry';
import { getViewBox, getWorldSizePx, projectPosition } from './projection';

const LIVE_RADIUS_PX = 36;
/** Bases are context, so they form fewer clusters and leave room for live layers. */
const BASE_RADIUS_PX = 60;

// A cluster outside the view can have members inside it. Each merge moves a
// center by under 2 radii, which halve at each zoom level: under 4 radii in all.
const QUERY_MARGIN_RADII = 4;

/** The KD-tree scans a node linearly, which is slow on an interpreter at the default of 64. */
const NODE_SIZE = 16;

/** Applies at every higher zoom too, so features that share a point stay one cluster. */
const MAX_CLUSTER_ZOOM = 10;

type Member = Point & { feature: MapFeature };

/** An unclustered feature is a cluster with one member and no `expansionZoom`. */
export interface Cluster {
  members: Member[];
  expansionZoom: number | null;
}

type IndexEntry = ClusterFeature<object> | PointFeature<{ leaf: Cluster }>;

const createLeafEntry = (
  feature: MapFeature,
): PointFeature<{ leaf: Cluster }> => {
  const [position] = feature.coordinates;
  const { x, y } = projectPosition(position);
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: position },
    properties: { leaf: { members: [{ x, y, feature }], expansionZoom: null } },
  };
};

/** Returns the index of one layer's point features, which is built once for each array. */
export const getClusterIndex = memoizeByObject(
  (features: readonly MapFeature[]) => {
    const radiusPx =
      features[0]?.layer === 'bases' ? BASE_RADIUS_PX : LIVE_RADIUS_PX;
    const index = new Supercluster<{ leaf: Cluster }, object>({
      radius: radiusPx,
      nodeSize: NODE_SIZE,
      extent: getWorldSizePx(0),
      maxZoom: MAX_CLUSTER_ZOOM,
    }).load(features.map(createLeafEntry));
    const clustersById = new Map<number, Cluster>();

    const resolveEntry = ({ properties }: IndexEntry): Cluster => {
      if ('leaf' in properties) {
        return properties.leaf;
      }
      const id = properties.cluster_id;
      const cluster = clustersById.get(id) ?? {
        members: index
          .getChildren(id)
          .flatMap(child => resolveEntry(child).members),
        expansionZoom: index.getClusterExpansionZoom(id),
      };
      clustersById.set(id, cluster);
      return cluster;
    };

    /** Returns at least every cluster that has a member in view. */
    const getClusters = (viewport: Viewport): Cluster[] => {
      const zoom = Math.min(Math.floor(viewport.zoom), MAX_CLUSTER_ZOOM);
      const marginPx =
        QUERY_MARGIN_RADII * radiusPx * 2 ** (viewport.zoom - zoom);
      const { minLon, minLat, maxLon, maxLat } = toBounds(
        getViewBox(viewport, marginPx),
      );
      return index
        .getClusters([minLon, minLat, maxLon, maxLat], zoom)
        .map(resolveEntry);
    };

    return { getClusters };
  },
);
