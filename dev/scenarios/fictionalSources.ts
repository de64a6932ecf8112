import { BUILT_IN_SOURCES } from '../../src/config/sources';
import type { Source } from '../../src/types/source.types';
import type { SourceDefinition } from '../../src/types/sourceStatus.types';
import {
  createFakeAdvisorySource,
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
  createFakeShippingSource,
  type FakeBehavior,
} from '../fakes/fakeSources';
import { buildAdvisories } from '../fiction/buildAdvisories';
import { buildChokepointTraffic } from '../fiction/buildChokepointTraffic';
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
  /** Omits news that is older, as a real feed does. */
  maxNewsAgeMs?: number;
  getBehavior?(sourceId: string, index: number): FakeBehavior;
}

const createFictionalSource = (
  { id, kind }: SourceDefinition,
  { now, until = now, maxNewsAgeMs = Infinity }: FictionOptions,
  behavior?: FakeBehavior,
): Source => {
  switch (kind) {
    case 'event': {
      const { records, ...response } = buildNewsResponse(id, now);
      return createFakeEventSource(id, {
        ...behavior,
        ...response,
        records: records.filter(({ publishedAt }) => {
          const ageMs = until - (publishedAt ?? 0);
          return ageMs >= 0 && ageMs <= maxNewsAgeMs;
        }),
      });
    }
    case 'map': {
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
    case 'market':
      return createFakeMarketSource(id, {
        ...behavior,
        ...buildQuoteResponse(id, until),
        getHistory: ({ symbol }) => buildMonthHistory(symbol, until),
      });
    case 'advisory': {
      const issuerCode = id === 'us-advisories' ? 'US' : 'CA';
      return createFakeAdvisorySource(id, {
        ...behavior,
        advisories: buildAdvisories(issuerCode, now, until),
      });
    }
    case 'shipping':
      return createFakeShippingSource(id, {
        ...behavior,
        chokepoints: buildChokepointTraffic(now),
      });
  }
};

/** Creates a fake for every built-in source. */
export const createFictionalSources = (options: FictionOptions): Source[] =>
  BUILT_IN_SOURCES.map((definition, index) =>
    createFictionalSource(
      definition,
      options,
      options.getBehavior?.(definition.id, index),
    ),
  );
