export interface Period {
  startedAt: number;
  endedAt: number;
}

/** What the responses of one feed have covered. */
export interface FeedCoverage {
  /** Oldest first, without overlaps. */
  periods: Period[];
  newestItemAt: number;
}

/** What a news response changes. An absent field leaves its part of the state alone. */
export interface CoverageUpdate {
  feedCoverage?: FeedCoverage;
  evaluatedAt?: number;
}

export type CoverageCause =
  'newInstall' | 'gap' | 'loading' | 'sourcesFailing' | 'sourcesDisabled';

/** How much of a period's news has been collected. */
export interface Coverage {
  /** From 0 to 1, in steps of 0.01. */
  share: number;
  /** True if figures for the period are only lower bounds. */
  isProvisional: boolean;
  /** True if feeds with at least half of the weight are delivering news now. */
  isCurrent: boolean;
  /** What accounts for most of the missing news. Null unless `isProvisional`. */
  cause: CoverageCause | null;
}
