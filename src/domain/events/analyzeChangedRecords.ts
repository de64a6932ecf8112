import type { SeenRecords } from '../../types/event.types';
import type { Article, IngestContext } from '../../types/ingest.types';
import type { NewsRecord } from '../../types/source.types';
import type { Steps } from '../../utils/steps';
import { HEADLINE_INDEX_LOADERS } from '../headlines/indexLoaders';
import { getLocationAreaKey } from '../locations/locationRefs';
import { getStoryVocabulary } from '../stories/matching/extractTerms';
import { createArticle } from './createArticle';
import { hashText } from './deduplicationKeys';
import { isLiveBlog } from './compareVersions';
import type { DatedRecord } from './validateRecord';

const RECORDS_PER_STEP = 50;

interface ListedRecord {
  record: DatedRecord;
  /** Identifies the record's URL and date, as its feed gives them. */
  listingKey: string;
}

export const computeListingKey = ({ url, publishedAt }: NewsRecord): string =>
  `${hashText(`${url} ${publishedAt}`)}:`;

let areIndexesLoaded = false;

/** Builds each index of the analysis in a step of its own, once after a launch. */
function* loadIndexes(): Steps<void> {
  if (areIndexesLoaded) {
    return;
  }
  for (const loadIndex of [...HEADLINE_INDEX_LOADERS, getStoryVocabulary]) {
    yield;
    loadIndex();
  }
  areIndexesLoaded = true;
}

/**
 * Analyses the records that differ from those of the previous response, until
 * `maxKeptCount` are eligible. Returns them by fingerprint, and the outcomes of the others.
 */
export function* analyzeChangedRecords(
  records: readonly ListedRecord[],
  context: IngestContext,
  maxKeptCount = Infinity,
): Steps<{ articles: Map<string, Article>; unchangedRecords: SeenRecords }> {
  const { now, watchlist = [], seenRecords = {} } = context;
  // A record that was dropped can be kept for a location that is watched later.
  const watchlistKey = hashText(
    watchlist.map(getLocationAreaKey).sort().join(),
  );
  const articles = new Map<string, Article>();
  const unchangedRecords: SeenRecords = {};
  let keptCount = 0;

  for (const { record, listingKey } of records) {
    if (keptCount >= maxKeptCount) {
      break;
    }
    const versionKey = `${listingKey}${hashText(record.title)}:`;
    const fingerprint = `${versionKey}${record.queriedTone ?? ''}${watchlistKey}`;
    if (fingerprint in seenRecords) {
      unchangedRecords[fingerprint] = seenRecords[fingerprint];
      keptCount += Number(seenRecords[fingerprint]);
      continue;
    }
    if (articles.size % RECORDS_PER_STEP === 0) {
      yield* loadIndexes();
      yield;
    }
    // A live blog keeps the date of its first headline, which may have been dropped.
    const isRetitledLiveBlog =
      isLiveBlog(record) &&
      Object.keys(seenRecords).some(
        seenFingerprint =>
          seenFingerprint.startsWith(listingKey) &&
          !seenFingerprint.startsWith(versionKey),
      );
    const article = createArticle(
      isRetitledLiveBlog ? { ...record, publishedAt: now } : record,
      context,
    );
    articles.set(fingerprint, article);
    keptCount += Number(article.isEligible);
  }
  return { articles, unchangedRecords };
}
