import type { WorldEvent } from '../../types/event.types';

const MIN_SERIOUS_SEVERITY = 4;

export const isSerious = ({
  severity,
}: Pick<WorldEvent, 'severity'>): boolean => severity >= MIN_SERIOUS_SEVERITY;

/** True for a provider's measurement or alert, and false for a news report. */
export const isHazard = ({ locationPrecision }: WorldEvent): boolean =>
  locationPrecision === 'exact';
