import { shallowEqual } from 'react-redux';
import type { InstrumentDefinition } from '../../config/instruments';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectQuoteState } from '../../store/selectors/marketSelectors';

export const useQuoteState = (instrument: InstrumentDefinition) =>
  useAppSelector(state => selectQuoteState(state, instrument), shallowEqual);
