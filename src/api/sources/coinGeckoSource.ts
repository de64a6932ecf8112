import { array, number, object, string, type InferType } from 'yup';
import { API_SOURCES } from '../../config/sources';
import type { HttpClient } from '../../types/http.types';
import type { Quote } from '../../types/market.types';
import type { MarketSource } from '../../types/source.types';
import { HOUR_MS } from '../../utils/time';
import { buildUrl } from '../buildUrl';
import { createPricePoints, createMonthHistory } from '../markets/priceHistory';
import { parseJson } from '../parsing/parseJson';
import {
  assertHasRecords,
  mapRecords,
  requireDate,
  validateEnvelope,
} from '../parsing/validation';

const { coingecko } = API_SOURCES;

const COIN_IDS: Record<string, string> = {
  'BTC-USD': 'bitcoin',
  'ETH-USD': 'ethereum',
  'SOL-USD': 'solana',
  'XRP-USD': 'ripple',
  'BNB-USD': 'binancecoin',
};

const MARKETS_URL = buildUrl(`${coingecko.url}/coins/markets`, {
  vs_currency: 'usd',
  ids: Object.values(COIN_IDS).join(','),
  sparkline: 'true',
  // The default rounds a price near 1 USD to whole cents.
  precision: 4,
});

const coinSchema = object({
  id: string().required(),
  current_price: number().positive().required(),
  price_change_percentage_24h: number().nullable(),
  last_updated: string().required(),
  sparkline_in_7d: object({ price: array().nullable() })
    .default(undefined)
    .nullable(),
}).required();

const chartSchema = object({ prices: array(array().required()).required() });

const mapCoin = (coin: InferType<typeof coinSchema>): Quote | null => {
  const symbol = Object.keys(COIN_IDS).find(key => COIN_IDS[key] === coin.id);
  if (!symbol) {
    return null;
  }
  const updatedAt = requireDate(coin.last_updated, 'last_updated');
  // The sparkline is hourly and has no timestamps. It ends at about the quote's hour.
  const prices = coin.sparkline_in_7d?.price ?? [];
  const lastHour = updatedAt - (updatedAt % HOUR_MS);
  return {
    symbol,
    price: coin.current_price,
    changePct: coin.price_change_percentage_24h ?? null,
    history: createPricePoints(
      prices.map((price, index) => ({
        t: lastHour - (prices.length - 1 - index) * HOUR_MS,
        v: price,
      })),
    ),
    updatedAt,
  };
};

export const createCoinGeckoSource = (
  httpClient: HttpClient,
): MarketSource => ({
  kind: 'market',
  id: coingecko.id,

  async fetchQuotes({ scheduleRequest, yieldToEventLoop }) {
    const { body } = await httpClient.fetchText({
      url: MARKETS_URL,
      scheduleRequest,
    });
    const coins = validateEnvelope(parseJson(body), array().required());
    const result = await mapRecords(coins, coinSchema, mapCoin, {
      yieldToEventLoop,
    });
    assertHasRecords(result, 'quote for a requested coin');
    return { quotes: result.records, skipReasons: result.skipReasons };
  },

  async fetchMonthHistory({ symbol, scheduleRequest }) {
    const url = buildUrl(
      `${coingecko.url}/coins/${COIN_IDS[symbol]}/market_chart`,
      { vs_currency: 'usd', days: 30 },
    );
    const { body } = await httpClient.fetchText({ url, scheduleRequest });
    const { prices } = validateEnvelope(parseJson(body), chartSchema);
    return createMonthHistory(
      createPricePoints(prices.map(([t, v]) => ({ t, v }))),
    );
  },
});
