import { API_SOURCES } from '../../config/sources';
import { computeEarthquakeSeverity } from '../../domain/hazards/hazardSeverity';
import type { Coordinates } from '../../types/geo.types';
import type { SeismicHazard } from '../../types/hazard.types';
import type { HazardRecord } from '../../types/source.types';
import { createPointFeature } from './createPointFeature';
import { getEnglishFormatters } from './getEnglishFormatters';
import type { HazardRecords } from './hazardRecords';
import { parseLocationLabel } from './parseLocationLabel';

const MIN_FEED_MAGNITUDE = 4.5;

export interface SeismicEvent {
  id: string;
  /** The ids that other seismic networks have given to the event. */
  aliasIds: string[];
  url: string;
  coordinates: Coordinates;
  hazard: SeismicHazard;
}

/** A nuclear explosion has no feature, since the map shows it as an incident. */
export const createSeismicRecords = ({
  coordinates,
  ...event
}: SeismicEvent): HazardRecords => {
  const { id, url, hazard } = event;
  const { formatHazardTitle, formatHazardSummary } = getEnglishFormatters();
  const title = formatHazardTitle(hazard);
  const location = parseLocationLabel(hazard.locationLabel, coordinates);
  const createFeedRecord = (
    fields: Pick<HazardRecord, 'category' | 'severity' | 'layer'>,
  ): HazardRecord => ({
    ...event,
    ...coordinates,
    ...location,
    ...fields,
    title,
    summary: formatHazardSummary(hazard),
    publishedAt: hazard.startedAt,
  });

  if (hazard.kind === 'nuclearExplosion') {
    return {
      feature: null,
      feedRecord: createFeedRecord({
        category: 'conflict',
        severity: 5,
        layer: null,
      }),
    };
  }

  const magnitude = hazard.magnitude ?? 0;
  const feedRecord =
    magnitude >= MIN_FEED_MAGNITUDE
      ? createFeedRecord({
          category: 'disaster',
          severity: computeEarthquakeSeverity(magnitude, hazard.impactAlert),
          layer: 'earthquakes',
        })
      : null;
  const feature = createPointFeature(coordinates, {
    id,
    layer: 'earthquakes',
    name: title,
    magnitude,
    observedAt: hazard.startedAt,
    source: API_SOURCES.usgs.name,
    url,
    countryCode: location.countryCode,
    eventId: feedRecord && id,
    details: { kind: 'earthquake', depthKm: hazard.depthKm },
    hazard,
  });
  return { feature, feedRecord };
};
