import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../../config/instruments';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectQuoteState,
  selectSharedDelay,
} from '../../store/selectors/marketSelectors';

export const useQuoteState = (instrument: InstrumentDefinition) =>
  useAppSelector(state => selectQuoteState(state, instrument), shallowEqual);

/** Returns the delay that a group shows once, in place of each of its rows. */
export const useSharedDelay = (instruments: readonly InstrumentDefinition[]) =>
  useAppSelector(state => selectSharedDelay(state, instruments), shallowEqual);
