import { SourceError } from '../../src/domain/sources/SourceError';
import type { PricePoint } from '../../src/types/market.types';
import type {
  EventResponse,
  EventSource,
  HistoryRequest,
  MapResponse,
  MapSource,
  MarketSource,
  QuoteResponse,
} from '../../src/types/source.types';

/** Read on each request, so a test can change it between refreshes. */
export interface FakeBehavior {
  /** A status of 400 or above fails the request. */
  status?: number;
  /** `Infinity` never answers. */
  delayMs?: number;
}

const applyBehavior = async ({
  status = 200,
  delayMs = 0,
}: FakeBehavior): Promise<void> => {
  if (delayMs > 0) {
    await new Promise<void>(resolve => {
      if (delayMs !== Infinity) {
        setTimeout(resolve, delayMs);
      }
    });
  }
  if (status >= 400) {
    throw new SourceError(
      status === 429 ? 'rateLimited' : 'httpStatus',
      `HTTP status ${status}`,
      status,
    );
  }
};

export const createFakeEventSource = (
  id: string,
  reply: FakeBehavior & Partial<EventResponse> = {},
): EventSource => ({
  kind: 'event',
  id,
  fetchEvents: async () => {
    await applyBehavior(reply);
    return { records: [], skipReasons: [], ...reply };
  },
});

export const createFakeMapSource = (
  id: string,
  reply: FakeBehavior & Partial<MapResponse> = {},
): MapSource => ({
  kind: 'map',
  id,
  fetchFeatures: async () => {
    await applyBehavior(reply);
    return {
      features: [],
      hazards: [],
      completeSince: null,
      skipReasons: [],
      ...reply,
    };
  },
});

interface MarketReply extends FakeBehavior, Partial<QuoteResponse> {
  getHistory?(request: HistoryRequest): PricePoint[];
}

export const createFakeMarketSource = (
  id: string,
  reply: MarketReply = {},
): MarketSource => ({
  kind: 'market',
  id,
  fetchQuotes: async () => {
    await applyBehavior(reply);
    return { quotes: [], skipReasons: [], ...reply };
  },
  fetchMonthHistory: async request => {
    await applyBehavior(reply);
    return reply.getHistory?.(request) ?? [];
  },
});
