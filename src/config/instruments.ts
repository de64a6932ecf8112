import type { InstrumentGroup } from '../types/market.types';

export type InstrumentUnit =
  | 'points'
  | 'usd'
  | 'usdPerBarrel'
  | 'usdPerMmbtu'
  | 'usdPerOunce'
  | 'usdPerPound'
  | 'usCentsPerBushel';

// Columns: symbol, id, name, group, unit, countryCode.
// prettier-ignore
const INSTRUMENT_ROWS = [
  ['^GSPC', 'sp500', 'S&P 500', 'index', 'points', 'US'],
  ['^IXIC', 'nasdaq', 'Nasdaq Composite', 'index', 'points', 'US'],
  ['^DJI', 'dowJones', 'Dow Jones', 'index', 'points', 'US'],
  ['^FTSE', 'ftse100', 'FTSE 100', 'index', 'points', 'GB'],
  ['^GDAXI', 'dax', 'DAX', 'index', 'points', 'DE'],
  ['^FCHI', 'cac40', 'CAC 40', 'index', 'points', 'FR'],
  ['^N225', 'nikkei225', 'Nikkei 225', 'index', 'points', 'JP'],
  ['^HSI', 'hangSeng', 'Hang Seng', 'index', 'points', 'HK'],
  ['000001.SS', 'shanghaiComposite', 'Shanghai Composite', 'index', 'points', 'CN'],
  ['^KS11', 'kospi', 'KOSPI', 'index', 'points', 'KR'],
  ['^BSESN', 'sensex', 'Sensex', 'index', 'points', 'IN'],
  ['^TWII', 'taiwanWeighted', 'Taiwan Weighted', 'index', 'points', 'TW'],
  ['^VIX', 'volatility', 'Volatility', 'index', 'points', 'US'],
  ['BZ=F', 'brentOil', 'Brent oil', 'commodity', 'usdPerBarrel', null],
  ['CL=F', 'wtiOil', 'WTI oil', 'commodity', 'usdPerBarrel', null],
  ['NG=F', 'naturalGas', 'Natural gas', 'commodity', 'usdPerMmbtu', null],
  ['GC=F', 'gold', 'Gold', 'commodity', 'usdPerOunce', null],
  ['SI=F', 'silver', 'Silver', 'commodity', 'usdPerOunce', null],
  ['HG=F', 'copper', 'Copper', 'commodity', 'usdPerPound', null],
  ['PL=F', 'platinum', 'Platinum', 'commodity', 'usdPerOunce', null],
  ['PA=F', 'palladium', 'Palladium', 'commodity', 'usdPerOunce', null],
  ['ZW=F', 'wheat', 'Wheat', 'commodity', 'usCentsPerBushel', null],
  ['ZC=F', 'corn', 'Corn', 'commodity', 'usCentsPerBushel', null],
  ['BTC-USD', 'bitcoin', 'Bitcoin', 'crypto', 'usd', null],
  ['ETH-USD', 'ether', 'Ether', 'crypto', 'usd', null],
  ['SOL-USD', 'solana', 'Solana', 'crypto', 'usd', null],
  ['XRP-USD', 'xrp', 'XRP', 'crypto', 'usd', null],
  ['BNB-USD', 'bnb', 'BNB', 'crypto', 'usd', null],
  ['XLK', 'technology', 'Technology', 'sector', 'usd', null],
  ['XLF', 'financials', 'Financials', 'sector', 'usd', null],
  ['XLE', 'energy', 'Energy', 'sector', 'usd', null],
  ['XLV', 'healthCare', 'Health care', 'sector', 'usd', null],
  ['XLY', 'consumerDiscretionary', 'Consumer discretionary', 'sector', 'usd', null],
  ['XLP', 'consumerStaples', 'Consumer staples', 'sector', 'usd', null],
  ['XLI', 'industrials', 'Industrials', 'sector', 'usd', null],
  ['XLB', 'materials', 'Materials', 'sector', 'usd', null],
  ['XLU', 'utilities', 'Utilities', 'sector', 'usd', null],
  ['XLRE', 'realEstate', 'Real estate', 'sector', 'usd', null],
  ['XLC', 'communicationServices', 'Communication services', 'sector', 'usd', null],
  ['ITA', 'aerospaceDefense', 'Aerospace and defence', 'sector', 'usd', null],
] as const;

export type InstrumentId = (typeof INSTRUMENT_ROWS)[number][1];

export interface InstrumentDefinition {
  symbol: string;
  /** The stable key of the instrument's translations. */
  id: InstrumentId;
  /** In English. */
  name: string;
  group: InstrumentGroup;
  unit: InstrumentUnit;
  /** The market of an index, as ISO 3166-1 alpha-2. Null in other groups. */
  countryCode: string | null;
  isConflictSignal: boolean;
}

/** Oil, gold and volatility. */
export const SIGNAL_SYMBOLS: readonly string[] = ['BZ=F', 'GC=F', '^VIX'];

export const INSTRUMENTS: readonly InstrumentDefinition[] = INSTRUMENT_ROWS.map(
  ([symbol, id, name, group, unit, countryCode]) => ({
    symbol,
    id,
    name,
    group,
    unit,
    countryCode,
    isConflictSignal: SIGNAL_SYMBOLS.includes(symbol),
  }),
);

export const findInstrument = (
  symbol: string,
): InstrumentDefinition | undefined =>
  INSTRUMENTS.find(instrument => instrument.symbol === symbol);
