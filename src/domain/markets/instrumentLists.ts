import {
  findInstrument,
  INSTRUMENTS,
  SIGNAL_SYMBOLS,
  type InstrumentDefinition,
} from '../../config/instruments';
import { groupBy } from '../../utils/collections';

export const findInstruments = (
  symbols: readonly string[],
): InstrumentDefinition[] =>
  symbols.flatMap(symbol => findInstrument(symbol) ?? []);

export const SIGNAL_INSTRUMENTS = findInstruments(SIGNAL_SYMBOLS);

export const INSTRUMENT_GROUPS = Array.from(
  groupBy(INSTRUMENTS, ({ group }) => group),
  ([group, instruments]) => ({ group, instruments }),
);

export const getInstrument = (symbol: string): InstrumentDefinition => {
  const instrument = findInstrument(symbol);
  if (!instrument) {
    throw new Error(`symbol is not a listed instrument: ${symbol}`);
  }
  return instrument;
};
