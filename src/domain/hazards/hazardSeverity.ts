import type { Severity } from '../../types/event.types';
import type { SeismicHazard } from '../../types/hazard.types';

/** A green GDACS alert has no severity, because it is not in the feed. */
export const ALERT_SEVERITIES = { orange: 4, red: 5 } as const;

const IMPACT_ALERT_SEVERITIES = {
  green: 1,
  yellow: 3,
  ...ALERT_SEVERITIES,
} as const;

const MAGNITUDE_BANDS = [
  { minMagnitude: 7.5, severity: 5 },
  { minMagnitude: 7, severity: 4 },
  { minMagnitude: 6, severity: 3 },
  { minMagnitude: 5.5, severity: 2 },
] as const;

/** Returns the higher of the severities of `magnitude` and `impactAlert`. */
export const computeEarthquakeSeverity = (
  magnitude: number,
  impactAlert: SeismicHazard['impactAlert'] = null,
): Severity => {
  const magnitudeSeverity =
    MAGNITUDE_BANDS.find(band => magnitude >= band.minMagnitude)?.severity ?? 1;
  const alertSeverity = IMPACT_ALERT_SEVERITIES[impactAlert ?? 'green'];
  return alertSeverity > magnitudeSeverity ? alertSeverity : magnitudeSeverity;
};
