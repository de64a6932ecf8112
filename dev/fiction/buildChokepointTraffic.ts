import { range } from 'd3-array';
import { CHOKEPOINTS } from '../../src/config/chokepoints';
import type {
  ChokepointId,
  ChokepointTraffic,
} from '../../src/types/shipping.types';
import { DAY_MS } from '../../src/utils/time';
import { createRandom } from './createRandom';

const DAY_COUNT = 145;
const PUBLICATION_LAG_DAYS = 5;

/** Traffic moves from the reference mean to `ratio` of it, between two ages in days. */
const TRENDS: Record<
  ChokepointId,
  [ratio: number, startAgeDays: number, endAgeDays: number]
> = {
  chokepoint6: [0.22, 34, 18],
  chokepoint4: [0.66, 110, 10],
  chokepoint3: [0.88, 70, 30],
  chokepoint1: [0.96, 90, 20],
  chokepoint5: [0.99, 60, 20],
  chokepoint11: [1.03, 80, 10],
};

export const buildChokepointTraffic = (now: number): ChokepointTraffic[] => {
  const lastDate = now - (now % DAY_MS) - PUBLICATION_LAG_DAYS * DAY_MS;
  return CHOKEPOINTS.map(chokepoint => {
    const random = createRandom(chokepoint.id);
    const [ratio, startAgeDays, endAgeDays] = TRENDS[chokepoint.id];
    const days = range(DAY_COUNT - 1, -1, -1).map(ageDays => {
      const progress = (startAgeDays - ageDays) / (startAgeDays - endAgeDays);
      const scale =
        (1 + (ratio - 1) * Math.max(0, Math.min(1, progress))) *
        random.nextFloat(0.8, 1.2);
      return {
        date: lastDate - ageDays * DAY_MS,
        shipCount: Math.round(scale * chokepoint.referenceMeanShipsPerDay),
        tankerCount: Math.round(scale * chokepoint.referenceMeanTankersPerDay),
      };
    });
    return { id: chokepoint.id, days };
  });
};
