import type { MapFeature } from '../../types/map.types';
import type { HazardRecord, MapResponse } from '../../types/source.types';

/** What one hazard adds to the map and to the feed. */
export interface HazardRecords {
  feature: MapFeature | null;
  feedRecord: HazardRecord | null;
}

export const splitHazardRecords = (
  records: readonly HazardRecords[],
): Pick<MapResponse, 'features' | 'hazards'> => ({
  features: records.flatMap(({ feature }) => feature ?? []),
  hazards: records.flatMap(({ feedRecord }) => feedRecord ?? []),
});
