import {
  findInstrument,
  INSTRUMENTS,
  type InstrumentDefinition,
  type InstrumentId,
} from '../../src/config/instruments';
import type {
  HistoryRange,
  InstrumentGroup,
  PricePoint,
  Quote,
} from '../../src/types/market.types';
import type { QuoteResponse } from '../../src/types/source.types';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { createRandom } from './createRandom';

type QuoteRow = [price: number, changePct: number, ageMinutes?: number];

// prettier-ignore
const QUOTES: Record<InstrumentId, QuoteRow> = {
  sp500: [6842.17, -0.62], nasdaq: [23118.4, -0.94], dowJones: [47935.06, -0.38],
  ftse100: [10214.55, 0.27], dax: [24466.8, -0.71], cac40: [8012.34, -0.45],
  nikkei225: [55208.19, -1.36, 505], hangSeng: [23741.62, -0.88, 385],
  shanghaiComposite: [3794.51, 0.12, 445], kospi: [4687.9, -1.07, 475],
  sensex: [84152.73, 0.41, 265], taiwanWeighted: [33960.28, -0.23, 535],
  volatility: [21.46, -3.12],
  brentOil: [84.12, 2.31], wtiOil: [79.58, 2.14], naturalGas: [3.42, 4.05],
  gold: [4318.2, 0.84], silver: [51.37, 1.22], copper: [5.46, -0.57],
  platinum: [1582.6, 0.33], palladium: [1104.5, -1.18],
  wheat: [584.25, 1.92], corn: [441.5, 0.46],
  bitcoin: [71284.55, -1.85], ether: [2416.08, -2.64], solana: [96.41, 3.18],
  xrp: [1.3862, -0.72], bnb: [612.77, 0.59],
  technology: [151.24, -1.21], financials: [53.18, -0.44], energy: [58.93, 1.87],
  healthCare: [168.02, 0.19], consumerDiscretionary: [118.66, -0.97],
  consumerStaples: [83.4, 0.36], industrials: [160.71, 0.08], materials: [47.25, -0.31],
  utilities: [43.89, 0.52], realEstate: [42.07, -0.26],
  communicationServices: [115.3, -0.68], aerospaceDefense: [214.85, 1.64],
};

const DEFAULT_AGE_MINUTES = 2;
const STEPS_PER_DAY = 48;
const STEP_MS = DAY_MS / STEPS_PER_DAY;

/** The largest change of the log price in one step. */
const MAX_STEP_RETURN: Record<InstrumentGroup, number> = {
  index: 0.0016,
  commodity: 0.003,
  crypto: 0.006,
  sector: 0.002,
};

const RANGES: Record<HistoryRange, { dayCount: number; stride: number }> = {
  '1D': { dayCount: 1, stride: 1 },
  '1W': { dayCount: 7, stride: 2 },
  '1M': { dayCount: 30, stride: 12 },
};

/**
 * Walks backwards from the quote, so that every range samples the same series.
 * A drift over the last day makes that day's change equal to `changePct`.
 */
const generateHistory = (
  { id, group }: InstrumentDefinition,
  { dayCount, stride }: (typeof RANGES)[HistoryRange],
  now: number,
): PricePoint[] => {
  const [price, changePct, ageMinutes = DEFAULT_AGE_MINUTES] = QUOTES[id];
  const random = createRandom(id);
  const dayReturn = Math.log(1 + changePct / 100);
  const maxReturn = Math.max(MAX_STEP_RETURN[group], Math.abs(dayReturn) / 5);
  const logOffsets = [0];
  for (let step = 0; step < dayCount * STEPS_PER_DAY; step += 1) {
    logOffsets.push(logOffsets[step] + random.nextFloat(-maxReturn, maxReturn));
  }
  const dayDrift = -dayReturn - logOffsets[STEPS_PER_DAY];
  return logOffsets
    .map((logOffset, step) => {
      const drift = dayDrift * Math.min(1, step / STEPS_PER_DAY);
      return {
        t: now - ageMinutes * MINUTE_MS - step * STEP_MS,
        v: Number((price * Math.exp(logOffset + drift)).toFixed(4)),
      };
    })
    .filter((_, step) => step % stride === 0)
    .reverse();
};

const buildQuote = (instrument: InstrumentDefinition, now: number): Quote => {
  const [price, changePct] = QUOTES[instrument.id];
  const history = generateHistory(instrument, { dayCount: 7, stride: 1 }, now);
  const updatedAt = history[history.length - 1].t;
  return { symbol: instrument.symbol, price, changePct, history, updatedAt };
};

export const buildQuoteResponse = (
  sourceId: string,
  now: number,
): QuoteResponse => ({
  quotes: INSTRUMENTS.filter(
    instrument => instrument.sourceId === sourceId,
  ).map(instrument => buildQuote(instrument, now)),
  skipReasons: [],
});

export const buildPriceHistory = (
  symbol: string,
  range: HistoryRange,
  now: number,
): PricePoint[] => {
  const instrument = findInstrument(symbol);
  if (!instrument) {
    throw new Error(`symbol "${symbol}" is not in INSTRUMENTS`);
  }
  return generateHistory(instrument, RANGES[range], now);
};
