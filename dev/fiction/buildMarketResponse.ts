import { cumsum } from 'd3-array';
import { createQuoteHistory } from '../../src/api/markets/priceHistory';
import {
  INSTRUMENTS,
  type InstrumentDefinition,
  type InstrumentId,
} from '../../src/config/instruments';
import { getInstrument } from '../../src/domain/markets/instrumentLists';
import type {
  InstrumentGroup,
  PricePoint,
  Quote,
} from '../../src/types/market.types';
import type { QuoteResponse } from '../../src/types/source.types';
import { DAY_MS } from '../../src/utils/time';
import { createRandom } from './createRandom';
import { listTradingTimes } from './listTradingTimes';

type QuoteRow = [price: number, changePct: number];

// prettier-ignore
const QUOTES: Record<InstrumentId, QuoteRow> = {
  sp500: [6842.17, -0.62], nasdaq: [23118.4, -0.94], dowJones: [47935.06, -0.38],
  ftse100: [10214.55, 0.27], dax: [24466.8, -0.71], cac40: [8012.34, -0.45],
  nikkei225: [55208.19, -1.36], hangSeng: [23741.62, -0.88],
  shanghaiComposite: [3794.51, 0.12], kospi: [4687.9, -1.07],
  sensex: [84152.73, 0.41], taiwanWeighted: [33960.28, -0.23],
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

/** The largest change of the log price in one bar. */
const MAX_BAR_RETURN: Record<InstrumentGroup, number> = {
  index: 0.0018,
  commodity: 0.0026,
  crypto: 0.004,
  sector: 0.0022,
};

const getUtcDay = (time: number): number => Math.floor(time / DAY_MS);

/**
 * Walks backwards from the quote, so that every range samples the same series.
 * A drift since the previous close, or for a coin over 24 h, makes the change equal to `changePct`.
 */
const generatePoints = (
  instrument: InstrumentDefinition,
  dayCount: number,
  now: number,
): PricePoint[] => {
  const { id, group } = instrument;
  const [price, changePct] = QUOTES[id];
  const random = createRandom(id);
  const times = listTradingTimes(instrument, dayCount, now);
  const basisIndex = times.findIndex(time =>
    group === 'crypto'
      ? time <= now - DAY_MS
      : getUtcDay(time) < getUtcDay(times[0]),
  );
  const dayReturn = Math.log(1 + changePct / 100);
  const maxReturn = Math.max(MAX_BAR_RETURN[group], Math.abs(dayReturn) / 8);
  const logOffsets = cumsum(times, (_, index) =>
    index === 0 ? 0 : random.nextFloat(-maxReturn, maxReturn),
  );
  const totalDrift = -dayReturn - logOffsets[basisIndex];
  return times
    .map((t, index) => {
      const drift = totalDrift * Math.min(1, index / basisIndex);
      const v = price * Math.exp(logOffsets[index] + drift);
      return { t, v: Number(v.toFixed(4)) };
    })
    .reverse();
};

const buildQuote = (instrument: InstrumentDefinition, now: number): Quote => {
  const [price, changePct] = QUOTES[instrument.id];
  const history = createQuoteHistory(generatePoints(instrument, 7, now));
  const updatedAt = history[history.length - 1].t;
  return { symbol: instrument.symbol, price, changePct, history, updatedAt };
};

export const buildQuoteResponse = (
  sourceId: string,
  now: number,
): QuoteResponse => ({
  quotes: INSTRUMENTS.filter(
    ({ group }) => sourceId === 'yahoo' || group === 'crypto',
  ).map(instrument => buildQuote(instrument, now)),
  skipReasons: [],
});

/** Returns the closing price of each trading day. */
export const buildMonthHistory = (symbol: string, now: number): PricePoint[] =>
  generatePoints(getInstrument(symbol), 30, now).filter(
    ({ t }, index, points) =>
      index === points.length - 1 ||
      getUtcDay(t) < getUtcDay(points[index + 1].t),
  );
