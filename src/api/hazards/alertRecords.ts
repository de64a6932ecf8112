import { API_SOURCES } from '../../config/sources';
import { ALERT_SEVERITIES } from '../../domain/hazards/hazardSeverity';
import type { Coordinates } from '../../types/geo.types';
import type { AlertHazard } from '../../types/hazard.types';
import type { MapFeature } from '../../types/map.types';
import type { HazardRecord } from '../../types/source.types';
import { createPointFeature } from './createPointFeature';
import { getEnglishFormatters } from './getEnglishFormatters';
import type { HazardRecords } from './hazardRecords';

interface AlertEvent {
  id: string;
  url: string;
  coordinates: Coordinates;
  /** The time in the feed. */
  publishedAt: number;
  /** The time on the map. */
  observedAt: number;
  hazard: AlertHazard;
}

/** An event in several countries has no single country. */
const getCountryCode = ({ areas }: AlertHazard): string | null =>
  areas.length === 1 ? areas[0].countryCode : null;

const createFeedRecord = ({
  id,
  url,
  coordinates,
  publishedAt,
  hazard,
}: AlertEvent): HazardRecord | null => {
  if (hazard.alertLevel === 'green') {
    return null;
  }
  const { formatHazardTitle, formatHazardSummary } = getEnglishFormatters();
  return {
    id,
    url,
    title: formatHazardTitle(hazard),
    summary: formatHazardSummary(hazard),
    publishedAt,
    category: 'disaster',
    severity: ALERT_SEVERITIES[hazard.alertLevel],
    ...coordinates,
    locationName: null,
    countryCode: getCountryCode(hazard),
    affectedCountryCodes: hazard.areas.flatMap(area => area.countryCode ?? []),
    layer: hazard.kind === 'wildfire' ? 'wildfires' : null,
    hazard,
  };
};

const createWildfireFeature = (
  { id, url, coordinates, observedAt, hazard }: AlertEvent,
  eventId: string | null,
): MapFeature =>
  createPointFeature(coordinates, {
    id,
    layer: 'wildfires',
    name: getEnglishFormatters().formatHazardName(hazard),
    observedAt,
    source: API_SOURCES.gdacs.name,
    url,
    countryCode: getCountryCode(hazard),
    eventId,
    details: {
      kind: 'wildfire',
      areaHectares: hazard.burnedHectares,
      alertLevel: hazard.alertLevel,
      startedAt: hazard.startedAt,
    },
    hazard,
  });

/** Every fire is on the wildfire layer, and every orange or red alert is in the feed. */
export const createAlertRecords = (event: AlertEvent): HazardRecords => {
  const feedRecord = createFeedRecord(event);
  const feature =
    event.hazard.kind === 'wildfire'
      ? createWildfireFeature(event, feedRecord && event.id)
      : null;
  return { feature, feedRecord };
};
