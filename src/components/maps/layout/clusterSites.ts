import { getViewBox, getWorldSizePx } from '../../../domain/map/projection';
import type { Site } from '../../../domain/map/sites';
import type { Point, Viewport } from '../../../types/mapView.types';

/** `x` and `y` are in multiples of the radius, from the top left of the view. */
interface Cluster extends Point {
  sites: Site[];
}

/**
 * Groups the sites in view. `sites` is ordered by importance, and each joins the
 * first cluster within `radiusPx`, so a cluster lies at its most important site.
 */
export const clusterSites = (
  sites: readonly Site[],
  viewport: Viewport,
  radiusPx: number,
): Site[][] => {
  const { minX, minY, maxX, maxY } = getViewBox(viewport);
  const scale = getWorldSizePx(viewport.zoom) / radiusPx;
  const clusters: Cluster[] = [];
  // A row is one radius high, and lists the clusters that can reach into it.
  const clustersByRow: Cluster[][] = [];

  sites.forEach(site => {
    const wrappedX = site.x - Math.floor(site.x - minX);
    if (site.y < minY || site.y > maxY || wrappedX > maxX) {
      return;
    }
    const x = (wrappedX - minX) * scale;
    const y = (site.y - minY) * scale;
    const rowIndex = Math.floor(y) + 1;
    const nearbyCluster = clustersByRow[rowIndex]?.find(
      other =>
        (other.x - x) * (other.x - x) + (other.y - y) * (other.y - y) < 1,
    );
    if (nearbyCluster) {
      nearbyCluster.sites.push(site);
      return;
    }
    const cluster = { x, y, sites: [site] };
    clusters.push(cluster);
    for (let index = rowIndex - 1; index <= rowIndex + 1; index++) {
      (clustersByRow[index] ??= []).push(cluster);
    }
  });
  return clusters.map(cluster => cluster.sites);
};
