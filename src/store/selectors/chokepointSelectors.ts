import { API_SOURCES } from '../../config/sources';
import { summarizeChokepoints } from '../../domain/shipping/summarizeChokepoints';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectFailureReason } from './failureReasonSelectors';

/** The chokepoints that have traffic data, with the largest fall first. */
export const selectChokepoints = createAppSelector(
  [state => state.chokepoints.trafficById],
  trafficById => summarizeChokepoints(Object.values(trafficById)),
);

/** Without cached traffic, null means that the first request is pending. */
export const selectShippingFailureReason = (
  state: RootState,
  isCached: boolean,
) => selectFailureReason(state, API_SOURCES.portwatch.id, { isCached });
