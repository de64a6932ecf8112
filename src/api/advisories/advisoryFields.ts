import type { AdvisoryLevel } from '../../types/advisory.types';
import { DAY_MS } from '../../utils/time';

const LEVELS: readonly AdvisoryLevel[] = [1, 2, 3, 4];

/** Throws for an unreadable level, which must not become level 1. */
export const requireLevel = (
  value: number,
  destination: string,
): AdvisoryLevel => {
  const level = LEVELS.find(candidate => candidate === value);
  if (!level) {
    throw new Error(`level is missing or not from 1 to 4: ${destination}`);
  }
  return level;
};

/** Throws for a future date, which would outrank every later advisory of its country. */
export const requireIssueTime = (issuedAt: number, now: number): number => {
  if (issuedAt > now + DAY_MS) {
    throw new Error(`issuedAt ${issuedAt} is over a day ahead`);
  }
  return issuedAt;
};
