import { shallowEqual } from 'react-redux';
import { selectTheater } from '../store/selectors/theaterSelectors';
import type { Theater, TheaterId } from '../types/theater.types';
import { useAppSelector } from './useAppStore';

const hasEqualFigures = (a: Theater | null, b: Theater | null): boolean =>
  a?.riskScore === b?.riskScore &&
  a?.scoreChange === b?.scoreChange &&
  a?.eventCount7d === b?.eventCount7d &&
  shallowEqual(a?.activity, b?.activity);

/** Selects a theater for its chip or row, which a new evaluation with the same figures does not render again. */
export const useTheaterFigures = (theaterId: TheaterId): Theater | null =>
  useAppSelector(state => selectTheater(state, theaterId), hasEqualFigures);
