import { BUILT_IN_SOURCES } from '../../config/sources';
import type { WorldEvent } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';
import type { TheaterId } from '../../types/theater.types';

const MIN_INCIDENT_SEVERITY = 3;
const MIN_SERIOUS_SEVERITY = 4;
const MAJOR_SEVERITY = 5;
export const MIN_MAJOR_DEATH_COUNT = 10;

const UNSCORED_SOURCE_IDS = new Set(
  BUILT_IN_SOURCES.filter(source => !source.isScored).map(({ id }) => id),
);

const isScoredSource = (sourceId: string): boolean =>
  !UNSCORED_SOURCE_IDS.has(sourceId);

/** False for a development, such as talks or a warning, and for commentary. */
export const isIncident = ({
  severity,
}: Pick<WorldEvent, 'severity'>): boolean => severity >= MIN_INCIDENT_SEVERITY;

export const isSerious = ({
  severity,
}: Pick<WorldEvent, 'severity'>): boolean => severity >= MIN_SERIOUS_SEVERITY;

/** Takes an event or a story. */
export const isMajorEvent = ({
  severity,
  deathCount,
}: Pick<WorldEvent, 'severity' | 'deathCount'>): boolean =>
  severity === MAJOR_SEVERITY || (deathCount ?? 0) >= MIN_MAJOR_DEATH_COUNT;

/** True for an event such as a coup or an invasion, whose type gives it the highest severity. */
export const hasRareEventType = ({
  severity,
  severityReason,
}: WorldEvent): boolean =>
  severity === MAJOR_SEVERITY &&
  severityReason !== undefined &&
  severityReason !== 'massCasualties' &&
  severityReason !== 'articleTone';

/** True if `event` has a higher severity than `previous`, or the same and a higher death count. */
export const isEscalation = (
  event: WorldEvent,
  previous: WorldEvent,
): boolean =>
  event.severity === previous.severity
    ? (event.deathCount ?? 0) > (previous.deathCount ?? 0)
    : event.severity > previous.severity;

/** True for a provider's measurement or alert, and false for a news report. */
export const isHazard = ({ locationPrecision }: WorldEvent): boolean =>
  locationPrecision === 'exact';

/** True for a measured earthquake, and false for a news report of one. */
export const isEarthquake = ({ layer, hazard }: WorldEvent): boolean =>
  layer === 'earthquakes' || hazard?.kind === 'earthquake';

export const isMinorEarthquake = (event: WorldEvent): boolean =>
  event.severity === 1 && isEarthquake(event);

export const hasCoordinates = (
  event: WorldEvent,
): event is WorldEvent & Coordinates => event.lat !== null;

export type ScoredEvent = WorldEvent & Coordinates & { regionId: TheaterId };

/** True if `event` adds to a theater's score. A breaking item does not, nor one that only local feeds delivered. */
export const isScoredEvent = (event: WorldEvent): event is ScoredEvent =>
  event.regionId !== null &&
  hasCoordinates(event) &&
  event.category !== 'breaking' &&
  event.sourceIds.some(isScoredSource);
