import {
  INSTRUMENTS,
  type InstrumentDefinition,
} from '../../config/instruments';
import { memoizeByObject } from '../../utils/memoizeByObject';

const VALUE_COUNT = 32;

/** Returns a unitless wave with no trend. Its phase differs for each instrument. */
export const getSampleValues = memoizeByObject(
  (instrument: InstrumentDefinition): number[] => {
    const phase = INSTRUMENTS.indexOf(instrument);
    return Array.from(
      { length: VALUE_COUNT },
      (_, index) =>
        Math.sin(phase + index * 0.4) + 0.4 * Math.sin(2 * phase + index * 1.1),
    );
  },
);
