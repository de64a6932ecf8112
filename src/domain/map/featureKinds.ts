import type { MapFeature } from '../../types/map.types';

export const isBundledFeature = ({ details: { kind } }: MapFeature): boolean =>
  kind === 'base' || kind === 'conflictZone' || kind === 'pipeline';

/** True for a figure about a whole country, whose marker is at the country's label point. */
export const isCountryFeature = ({ details: { kind } }: MapFeature): boolean =>
  kind === 'outage' || kind === 'scanOrigin';
