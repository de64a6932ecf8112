import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../config/instruments';
import { selectQuoteState } from '../store/selectors/marketSelectors';
import { useAppSelector } from './useAppStore';

export const useQuoteState = (instrument: InstrumentDefinition) =>
  useAppSelector(state => selectQuoteState(state, instrument), shallowEqual);
