import { SourceError } from '../../src/domain/sources/SourceError';
import type { PricePoint } from '../../src/types/market.types';
import type {
  AdvisoryResponse,
  AdvisorySource,
  EventResponse,
  EventSource,
  HistoryRequest,
  MapResponse,
  MapSource,
  MarketSource,
  QuoteResponse,
  ShippingResponse,
  ShippingSource,
} from '../../src/types/source.types';

/** Read on each request, so a test can change it between refreshes. */
export interface FakeBehavior {
  /** A status of 400 or above fails the request. */
  status?: number;
  /** `Infinity` never responds. */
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
  response: FakeBehavior & Partial<EventResponse> = {},
): EventSource => ({
  kind: 'event',
  id,
  fetchEvents: async ({ scheduleRequest }) => {
    await scheduleRequest(() => applyBehavior(response));
    return { records: [], skipReasons: [], ...response };
  },
});

export const createFakeMapSource = (
  id: string,
  response: FakeBehavior & Partial<MapResponse> = {},
): MapSource => ({
  kind: 'map',
  id,
  fetchFeatures: async ({ scheduleRequest }) => {
    await scheduleRequest(() => applyBehavior(response));
    return {
      features: [],
      hazards: [],
      completeSince: null,
      skipReasons: [],
      ...response,
    };
  },
});

interface FakeMarketResponse extends FakeBehavior, Partial<QuoteResponse> {
  getHistory?(request: HistoryRequest): PricePoint[];
}

export const createFakeMarketSource = (
  id: string,
  response: FakeMarketResponse = {},
): MarketSource => ({
  kind: 'market',
  id,
  fetchQuotes: async ({ scheduleRequest }) => {
    await scheduleRequest(() => applyBehavior(response));
    return { quotes: [], skipReasons: [], ...response };
  },
  fetchMonthHistory: async request => {
    await request.scheduleRequest(() => applyBehavior(response));
    return response.getHistory?.(request) ?? [];
  },
});

export const createFakeAdvisorySource = (
  id: string,
  response: FakeBehavior & Partial<AdvisoryResponse> = {},
): AdvisorySource => ({
  kind: 'advisory',
  id,
  fetchAdvisories: async ({ scheduleRequest }) => {
    await scheduleRequest(() => applyBehavior(response));
    return { advisories: [], skipReasons: [], ...response };
  },
});

export const createFakeShippingSource = (
  id: string,
  response: FakeBehavior & Partial<ShippingResponse> = {},
): ShippingSource => ({
  kind: 'shipping',
  id,
  fetchChokepointTraffic: async ({ scheduleRequest }) => {
    await scheduleRequest(() => applyBehavior(response));
    return { chokepoints: [], skipReasons: [], ...response };
  },
});
