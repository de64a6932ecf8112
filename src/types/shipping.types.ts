import type { Coordinates } from './geo.types';
import type { TheaterId } from './theater.types';

/** IMF PortWatch's `portid`. */
export type ChokepointId =
  | 'chokepoint1'
  | 'chokepoint3'
  | 'chokepoint4'
  | 'chokepoint5'
  | 'chokepoint6'
  | 'chokepoint11';

export interface ChokepointDefinition extends Coordinates {
  id: ChokepointId;
  /** The means of the reference year. */
  referenceMeanShipsPerDay: number;
  referenceMeanTankersPerDay: number;
  /** The theaters whose shipping passes through the chokepoint. */
  theaterIds: readonly TheaterId[];
}

export interface DailyTransits {
  /** The start of the UTC day. */
  date: number;
  shipCount: number;
  tankerCount: number | null;
}

export interface ChokepointTraffic {
  id: ChokepointId;
  /** Oldest first, and never empty. */
  days: DailyTransits[];
}

/** A chokepoint with the figures of the last 7 days that the provider has published. */
export interface Chokepoint extends ChokepointDefinition, ChokepointTraffic {
  /** The last day of the week that the means cover. */
  weekEndDate: number;
  weekMeanShipsPerDay: number;
  weekMeanTankersPerDay: number | null;
  /** The week's mean against the reference mean. */
  changePercent: number;
}
