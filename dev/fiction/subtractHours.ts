import { HOUR_MS } from '../../src/utils/time';

/** Rounds the result, since timestamps are integers and `hours` can be fractional. */
export const subtractHours = (time: number, hours: number): number =>
  Math.round(time - hours * HOUR_MS);
