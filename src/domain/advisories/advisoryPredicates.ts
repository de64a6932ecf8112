import type {
  AdvisoryChange,
  TravelAdvisory,
} from '../../types/advisory.types';

const MIN_WARNING_LEVEL = 3;

/** A lower level is routine, and would read as reassurance beside a location's name. */
export const advisesAgainstTravel = ({ level }: TravelAdvisory): boolean =>
  level >= MIN_WARNING_LEVEL;

export const isRaisedAdvisory = ({
  level,
  previousLevel,
}: AdvisoryChange): boolean => level > previousLevel;
