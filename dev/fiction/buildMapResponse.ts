import type { MapResponse } from '../../src/types/source.types';
import { buildDisasterAlerts } from './hazards/buildDisasterAlerts';
import { buildEarthquakes } from './hazards/buildEarthquakes';
import { buildOutages } from './hazards/buildOutages';
import { buildScanOrigins } from './hazards/buildScanOrigins';
import { buildWildfires } from './hazards/buildWildfires';

const buildRecords = (
  sourceId: string,
  now: number,
): Pick<MapResponse, 'features' | 'hazards'> => {
  switch (sourceId) {
    case 'usgs':
      return buildEarthquakes(now);
    case 'gdacs':
      return buildDisasterAlerts(now);
    case 'eonet':
      return { features: buildWildfires(now), hazards: [] };
    case 'ioda':
      return { features: buildOutages(now), hazards: [] };
    case 'dshield':
      return { features: buildScanOrigins(now), hazards: [] };
    default:
      throw new Error(`sourceId "${sourceId}" has no fictional map data`);
  }
};

export const buildMapResponse = (
  sourceId: string,
  now: number,
): MapResponse => ({
  ...buildRecords(sourceId, now),
  completeSince: null,
  skipReasons: [],
});
