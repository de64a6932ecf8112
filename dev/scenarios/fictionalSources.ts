import { BUILT_IN_SOURCES } from '../../src/config/sources';
import type { Source } from '../../src/types/source.types';
import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
  type FakeBehavior,
} from '../fakes/fakeSources';
import { buildMapResponse } from '../fiction/buildMapResponse';
import {
  buildMonthHistory,
  buildQuoteResponse,
} from '../fiction/buildMarketResponse';
import { buildNewsResponse } from '../fiction/buildNewsResponse';

interface FictionOptions {
  /** The end of the fictional week. */
  now: number;
  /** Omits news that is published later than this time. */
  until?: number;
  getBehavior?(sourceId: string, index: number): FakeBehavior;
}

/** Creates a fake for every built-in source. */
export const createFictionalSources = ({
  now,
  until = now,
  getBehavior,
}: FictionOptions): Source[] =>
  BUILT_IN_SOURCES.map(({ id, group }, index) => {
    const behavior = getBehavior?.(id, index);
    if (group === 'market') {
      return createFakeMarketSource(id, {
        ...behavior,
        ...buildQuoteResponse(id, until),
        getHistory: ({ symbol }) => buildMonthHistory(symbol, until),
      });
    }
    if (group === 'hazard') {
      const { features, hazards, ...response } = buildMapResponse(id, now);
      return createFakeMapSource(id, {
        ...behavior,
        ...response,
        features: features.filter(
          feature => (feature.observedAt ?? 0) <= until,
        ),
        hazards: hazards.filter(hazard => hazard.publishedAt <= until),
      });
    }
    const { records, ...response } = buildNewsResponse(id, now);
    return createFakeEventSource(id, {
      ...behavior,
      ...response,
      records: records.filter(record => (record.publishedAt ?? 0) <= until),
    });
  });
