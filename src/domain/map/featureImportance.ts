import { max } from 'd3-array';
import type { Severity } from '../../types/event.types';
import type { MapFeature } from '../../types/map.types';
import {
  ALERT_SEVERITIES,
  computeEarthquakeSeverity,
} from '../hazards/hazardSeverity';
import { isBundledFeature, isStoryFeature } from './featureKinds';

/** IODA assigns no severity. This one orders a national outage among other features, and is never shown. */
const OUTAGE_SEVERITY = 3;
/** Exceeds every magnitude and death count. */
const SEVERITY_WEIGHT = 1e9;

export const getFeatureSeverity = (feature: MapFeature): Severity => {
  if (isStoryFeature(feature)) {
    return feature.story.severity;
  }
  const { details, magnitude, hazard } = feature;
  switch (details.kind) {
    case 'earthquake':
      return computeEarthquakeSeverity(
        magnitude ?? 0,
        hazard?.kind === 'earthquake' ? hazard.impactAlert : null,
      );
    case 'wildfire':
      return details.alertLevel === null || details.alertLevel === 'green'
        ? 1
        : ALERT_SEVERITIES[details.alertLevel];
    case 'outage':
      return OUTAGE_SEVERITY;
    default:
      return 1;
  }
};

/** Grows with severity, and within one severity with the magnitude or the death count. */
export const computeImportance = (feature: MapFeature): number => {
  if (isBundledFeature(feature)) {
    return 0;
  }
  const deathCount = isStoryFeature(feature) ? feature.story.deathCount : null;
  return (
    getFeatureSeverity(feature) * SEVERITY_WEIGHT +
    (feature.magnitude ?? deathCount ?? 0)
  );
};

export const findTopMagnitude = (
  features: readonly MapFeature[],
): number | null => max(features, feature => feature.magnitude) ?? null;

const compareTimes = (a: MapFeature, b: MapFeature): number =>
  (b.observedAt ?? 0) - (a.observedAt ?? 0);

/** Newest first, with the bundled features last. */
export const sortByTime = (features: readonly MapFeature[]): MapFeature[] =>
  [...features].sort(compareTimes);

/** Most important first, and then newest first. */
export const sortByImportance = (
  features: readonly MapFeature[],
): MapFeature[] =>
  features
    .map(feature => ({ feature, importance: computeImportance(feature) }))
    .sort(
      (a, b) =>
        b.importance - a.importance || compareTimes(a.feature, b.feature),
    )
    .map(({ feature }) => feature);
