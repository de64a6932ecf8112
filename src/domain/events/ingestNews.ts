import type { EventCache, SeenRecords } from '../../types/event.types';
import type {
  Article,
  IngestContext,
  IngestResult,
} from '../../types/ingest.types';
import type { EventResponse } from '../../types/source.types';
import { runSteps, type Steps } from '../../utils/steps';
import { validateEach } from '../sources/validateEach';
import { assignStoryIds } from '../stories/assignStoryIds';
import {
  analyzeChangedRecords,
  computeListingKey,
} from './analyzeChangedRecords';
import { applyEventChanges } from './applyEventChanges';
import { isLiveBlog } from './compareVersions';
import { createArticleIndex } from './createArticleIndex';
import { isRetainable } from './eventCache';
import { mergeArticle } from './mergeArticle';
import {
  replaceFleetTracker,
  replaceHeadlineDeployment,
} from './mergeDeployments';
import { isValidTime, validateRecord } from './validateRecord';

const ARTICLES_PER_STEP = 50;

type NewsResponse = Pick<
  EventResponse,
  'records' | 'deployments' | 'maxKeptCount'
>;

interface NewsIngestResult extends IngestResult {
  keptCount: number;
  /** The valid records that are too old for the cache. */
  expiredCount: number;
  /** The valid records that have no category and are not breaking news. */
  uncategorizedCount: number;
  /** The event of each new or changed record that was kept, oldest first. */
  keptEventIds: string[];
  seenRecords: SeenRecords;
}

function* mergeArticles(
  cache: EventCache,
  articlesByFingerprint: ReadonlyMap<string, Article>,
  listedTitles: ReadonlySet<string>,
  context: IngestContext,
): Steps<
  Pick<
    NewsIngestResult,
    'cache' | 'changedEventIds' | 'keptEventIds' | 'seenRecords'
  >
> {
  const keptEventIds: string[] = [];
  const seenRecords: SeenRecords = {};
  if (articlesByFingerprint.size === 0) {
    return { cache, changedEventIds: [], keptEventIds, seenRecords };
  }
  const entries = Array.from(
    articlesByFingerprint,
    ([fingerprint, article]) => ({
      fingerprint,
      article,
    }),
  ).sort((a, b) => a.article.event.publishedAt - b.article.event.publishedAt);
  yield;
  const index = createArticleIndex(
    cache.items,
    entries.map(({ article }) => article.event),
  );
  const mergeContext = { ...context, index, listedTitles };
  let { deployments } = cache;

  for (const [entryIndex, { fingerprint, article }] of entries.entries()) {
    const event = isRetainable(cache, article.event.publishedAt, context.now)
      ? mergeArticle(article, mergeContext)
      : null;
    seenRecords[fingerprint] = event !== null;
    if (event) {
      keptEventIds.push(event.id);
    }
    if (event?.title === article.event.title) {
      deployments = replaceHeadlineDeployment(
        deployments,
        event,
        article.deployment,
      );
    }
    if ((entryIndex + 1) % ARTICLES_PER_STEP === 0) {
      yield;
    }
  }
  const { items, changedEventIds } = applyEventChanges(
    cache.items,
    index.listSavedEvents(),
  );
  return {
    cache: { ...cache, items, deployments },
    changedEventIds,
    keptEventIds,
    seenRecords,
  };
}

/** Validates, analyses and deduplicates a news response. Unchanged lists keep their identity. */
export function* ingestNewsInSteps(
  cache: EventCache,
  response: NewsResponse,
  context: IngestContext,
): Steps<NewsIngestResult> {
  const { now } = context;
  const { validRecords, skipReasons } = validateEach(
    response.records,
    record => ({
      record: validateRecord(record, now),
      listingKey: computeListingKey(record),
    }),
  );
  // An old live blog can be retitled with a new incident.
  const records = validRecords.filter(
    ({ record }) =>
      isRetainable(cache, record.publishedAt, now) || isLiveBlog(record),
  );
  const { articles, unchangedRecords } = yield* analyzeChangedRecords(
    records,
    context,
    response.maxKeptCount,
  );
  const listedTitles = new Set(records.map(({ record }) => record.title));
  const merged = yield* mergeArticles(cache, articles, listedTitles, context);

  const seenRecords = { ...unchangedRecords, ...merged.seenRecords };
  const outcomes = Object.values(seenRecords);
  const keptCount = outcomes.filter(Boolean).length;
  const trackerRows = (response.deployments ?? []).filter(row =>
    isValidTime(row.reportedAt, now),
  );
  return {
    cache: {
      ...merged.cache,
      deployments: replaceFleetTracker(merged.cache.deployments, trackerRows),
    },
    changedEventIds: merged.changedEventIds,
    validCount: validRecords.length,
    keptCount,
    expiredCount: validRecords.length - records.length,
    uncategorizedCount: outcomes.length - keptCount,
    keptEventIds: merged.keptEventIds,
    seenRecords,
    skipReasons,
  };
}

/** Ingests a response and groups its stories synchronously. */
export const ingestNews = (
  cache: EventCache,
  response: NewsResponse,
  context: IngestContext,
): NewsIngestResult => {
  const result = runSteps(ingestNewsInSteps(cache, response, context));
  const items = runSteps(
    assignStoryIds(result.cache.items, new Set(result.changedEventIds)),
  );
  return { ...result, cache: { ...result.cache, items } };
};
