import type { MapFeature } from '../../types/map.types';
import type { Point } from '../../types/mapView.types';
import { computeImportance } from './featureImportance';
import { isCountryOnlyIncident } from './featureKinds';
import { projectPosition } from './projection';

/** Positions within a cell of 0.001°, about 100 m, are one site. */
const CELLS_PER_DEGREE = 1000;
const CELLS_PER_COLUMN = 181 * CELLS_PER_DEGREE;

/** The features at one position, such as every story about one city. No zoom separates them. */
export interface Site<Feature = MapFeature> extends Point {
  /** The most important of `features`. */
  lead: Feature;
  importance: number;
  features: Feature[];
}

/** The index of a grid cell, or the code of the country whose label counts the feature. */
export type SiteKey = number | string | null;

export const getSiteKey = (feature: MapFeature): SiteKey => {
  if (isCountryOnlyIncident(feature)) {
    return feature.countryCode;
  }
  const position = feature.coordinates[0];
  const column = Math.round(position[0] * CELLS_PER_DEGREE);
  return column * CELLS_PER_COLUMN + Math.round(position[1] * CELLS_PER_DEGREE);
};

/** Returns the sites of point features, most important first. */
export const buildSites = <Feature extends MapFeature>(
  features: readonly Feature[],
): Site<Feature>[] => {
  const sitesByKey = new Map<SiteKey, Site<Feature>>();
  features.forEach(feature => {
    const key = getSiteKey(feature);
    const importance = computeImportance(feature);
    const site = sitesByKey.get(key);
    if (!site) {
      const { x, y } = projectPosition(feature.coordinates[0]);
      sitesByKey.set(key, {
        x,
        y,
        lead: feature,
        importance,
        features: [feature],
      });
      return;
    }
    site.features.push(feature);
    if (importance > site.importance) {
      site.lead = feature;
      site.importance = importance;
    }
  });
  return Array.from(sitesByKey.values()).sort(
    (a, b) => b.importance - a.importance,
  );
};
