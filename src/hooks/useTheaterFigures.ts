import { hasTooLittleData } from '../domain/coverage/computeCoverage';
import {
  selectTheater,
  selectTheaters,
} from '../store/selectors/theaterSelectors';
import type { Theater, TheaterId } from '../types/theater.types';
import { hasEqualItems } from '../utils/hasEqualItems';
import { useAppSelector } from './useAppStore';

/** True if two evaluations look the same in a chip or a row. */
const hasEqualFigures = (a: Theater, b: Theater): boolean =>
  a.id === b.id &&
  a.current.score === b.current.score &&
  a.previous.score === b.previous.score &&
  a.trend === b.trend &&
  a.eventCount7d === b.eventCount7d &&
  a.isDisasterDriven === b.isDisasterDriven &&
  a.coverage.isProvisional === b.coverage.isProvisional &&
  hasTooLittleData(a.coverage) === hasTooLittleData(b.coverage);

const isUnchanged = (a: Theater | null, b: Theater | null): boolean =>
  a && b ? hasEqualFigures(a, b) : a === b;

/** Selects a theater for its chip or row, which a new evaluation with the same figures does not render again. */
export const useTheaterFigures = (theaterId: TheaterId): Theater | null =>
  useAppSelector(state => selectTheater(state, theaterId), isUnchanged);

const areAllUnchanged = (a: Theater[], b: Theater[]): boolean =>
  hasEqualItems(a, b, hasEqualFigures);

/** Empty without data. */
export const useAllTheaterFigures = (): Theater[] =>
  useAppSelector(state => selectTheaters(state) ?? [], areAllUnchanged);
