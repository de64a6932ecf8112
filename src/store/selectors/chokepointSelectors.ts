import { summarizeChokepoints } from '../../domain/shipping/summarizeChokepoints';
import { createAppSelector } from './createAppSelector';

/** The chokepoints that have traffic data, with the largest fall first. */
export const selectChokepoints = createAppSelector(
  [state => state.chokepoints.trafficById],
  trafficById => summarizeChokepoints(Object.values(trafficById)),
);
