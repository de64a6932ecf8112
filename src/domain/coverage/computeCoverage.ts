import { greatest, rollups, sum } from 'd3-array';
import type {
  Coverage,
  CoverageCause,
  Period,
} from '../../types/coverage.types';
import { computeDecay } from '../theaters/riskScore';

export const MIN_COMPLETE_SHARE = 0.85;
const MIN_CURRENT_WEIGHT_SHARE = 0.5;

export interface WeightedFeed {
  /** Equal weights would let slow feeds hide the gaps of busy ones. */
  itemsPerDay: number;
  periods: readonly Period[];
  isCurrent: boolean;
  /** Why the time outside `periods` is not covered. */
  cause: CoverageCause;
}

/** Returns the share of `window` that `periods` cover. `integrate` is an antiderivative of the weight by age. */
const computeCoveredShare = (
  periods: readonly Period[],
  window: Period,
  integrate: (ageMs: number) => number,
): number => {
  const computePeriodWeight = ({ startedAt, endedAt }: Period) => {
    const maxAgeMs = window.endedAt - Math.max(startedAt, window.startedAt);
    const minAgeMs = Math.max(window.endedAt - endedAt, 0);
    return maxAgeMs > minAgeMs ? integrate(maxAgeMs) - integrate(minAgeMs) : 0;
  };
  const total = computePeriodWeight(window);
  return total === 0 ? 0 : sum(periods, computePeriodWeight) / total;
};

const computeWeightedMean = (
  feeds: readonly WeightedFeed[],
  getValue: (feed: WeightedFeed) => number,
): number =>
  sum(feeds, feed => feed.itemsPerDay * getValue(feed)) /
  sum(feeds, feed => feed.itemsPerDay);

const findMainCause = (
  feeds: readonly WeightedFeed[],
  getShare: (feed: WeightedFeed) => number,
): CoverageCause | null => {
  const missingWeights = rollups(
    feeds,
    group => sum(group, feed => feed.itemsPerDay * (1 - getShare(feed))),
    feed => feed.cause,
  );
  return greatest(missingWeights, ([, weight]) => weight)?.[0] ?? null;
};

/** The covered share of `window`, weighted by the score's decay and averaged over `feeds`. */
export const computeCoverage = (
  feeds: readonly WeightedFeed[],
  window: Period,
): Coverage => {
  const getShare = ({ periods }: WeightedFeed) =>
    computeCoveredShare(periods, window, ageMs => -computeDecay(ageMs));
  const share = Math.round(100 * computeWeightedMean(feeds, getShare)) / 100;
  const isProvisional = share < MIN_COMPLETE_SHARE;
  return {
    share,
    isProvisional,
    isCurrent:
      computeWeightedMean(feeds, feed => Number(feed.isCurrent)) >=
      MIN_CURRENT_WEIGHT_SHARE,
    cause: isProvisional ? findMainCause(feeds, getShare) : null,
  };
};

/** The covered time within `window`, averaged over `feeds`, without decay. */
export const computeCoveredDurationMs = (
  feeds: readonly WeightedFeed[],
  window: Period,
): number =>
  (window.endedAt - window.startedAt) *
  computeWeightedMean(feeds, ({ periods }) =>
    computeCoveredShare(periods, window, ageMs => ageMs),
  );

export const hasTooLittleData = ({
  isProvisional,
  isCurrent,
  cause,
}: Coverage): boolean => isProvisional && (!isCurrent || cause === 'loading');
