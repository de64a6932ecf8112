import type { MapFeature } from '../../types/map.types';
import type { StoryFeature } from '../../types/mapView.types';

export const isBundledFeature = ({ details: { kind } }: MapFeature): boolean =>
  kind === 'base' || kind === 'conflictZone' || kind === 'pipeline';

/** True for a figure about a whole country, whose marker is at the country's label point. */
export const isCountryFeature = ({ details: { kind } }: MapFeature): boolean =>
  kind === 'outage' || kind === 'scanOrigin';

export const isStoryFeature = (feature: MapFeature): feature is StoryFeature =>
  feature.details.kind === 'story';

/** Such an incident is counted on its country's label, because it has no coordinates of its own. */
export const isCountryOnlyIncident = (feature: MapFeature): boolean =>
  feature.layer === 'incidents' &&
  isStoryFeature(feature) &&
  feature.report.locationPrecision === 'country';
