import type { WorldEvent } from '../../types/event.types';
import type { Article, IngestContext } from '../../types/ingest.types';
import { getPublisher } from '../stories/publishers';
import type { ArticleIndex } from './createArticleIndex';
import { computeVariantId, getTitleKey } from './deduplicationKeys';
import {
  isLiveBlog,
  isRetitledArticle,
  reportsSameSubject,
} from './compareVersions';
import { hasEarlierTitle, mergeCopy } from './reviseEvent';

/** Bounds the comparisons for a feed whose items all have one link. */
const MAX_COMPARED_COUNT = 20;

interface MergeContext extends IngestContext {
  index: ArticleIndex;
  /** The titles of the whole response. A stored title among them has not been replaced. */
  listedTitles: ReadonlySet<string>;
}

const isPublisherOf = (stored: WorldEvent, { source }: MergeContext): boolean =>
  stored.sourceIds[0] === source.id ||
  getPublisher(stored) === source.publisher;

/** Some feeds renew the guid of an edited item, so a new guid alone proves nothing. */
const areSeparateItems = (
  stored: WorldEvent,
  event: WorldEvent,
  { source, listedTitles }: MergeContext,
): boolean =>
  stored.sourceIds[0] === source.id &&
  stored.itemKey !== undefined &&
  event.itemKey !== undefined &&
  stored.itemKey !== event.itemKey &&
  // A repeated listing of one article differs only in the fragment of its link.
  (stored.title !== event.title || stored.url === event.url) &&
  (stored.publishedAt !== event.publishedAt || listedTitles.has(stored.title));

const removeFragment = (url: string): string => url.split('#')[0];

/**
 * One response can list an article under two headlines. Some feeds give every item the same
 * link, so items with an identical link must also agree in date and location.
 */
const isSecondListing = (stored: WorldEvent, event: WorldEvent): boolean =>
  reportsSameSubject(stored, event) &&
  (removeFragment(stored.url) !== removeFragment(event.url) ||
    (stored.publishedAt === event.publishedAt &&
      stored.locationName === event.locationName));

/** Returns the event at the URL or guid of `event` of which it is a version. */
const findStoredVersion = (
  event: WorldEvent,
  context: MergeContext,
): WorldEvent | undefined => {
  const { index, listedTitles } = context;
  const eventsAtUrl = index
    .findByUrl(event)
    .filter(stored => !areSeparateItems(stored, event, context));
  const variantId = eventsAtUrl.length > 0 && computeVariantId(event);
  const isVersion = (stored: WorldEvent): boolean => {
    // An aggregator gives an article a title of its own.
    if (!isPublisherOf(stored, context) && !isLiveBlog(event)) {
      return true;
    }
    return listedTitles.has(stored.title)
      ? isSecondListing(stored, event)
      : isRetitledArticle(stored, event);
  };
  return (
    eventsAtUrl.find(stored => getTitleKey(stored) === getTitleKey(event)) ??
    eventsAtUrl.find(
      stored => stored.id === variantId || hasEarlierTitle(stored, event),
    ) ??
    eventsAtUrl.slice(0, MAX_COMPARED_COUNT).find(isVersion) ??
    // Some publishers change the URL with the headline, and some feeds reuse guids.
    index
      .findByItemKey(event)
      .slice(0, MAX_COMPARED_COUNT)
      .find(
        stored =>
          stored.url === event.url ||
          (!listedTitles.has(stored.title) &&
            reportsSameSubject(stored, event)),
      )
  );
};

/** Gives `event` an id of its own if its URL has other events, and the fetch time if it replaced one of them under the same date. */
const separateFromOthersAtUrl = (
  event: WorldEvent,
  { index, listedTitles, now }: MergeContext,
): WorldEvent => {
  const others = index.findByUrl(event);
  if (others.length === 0) {
    return event;
  }
  const hasOutdatedDate = others.some(
    ({ title, publishedAt }) =>
      !listedTitles.has(title) && publishedAt >= event.publishedAt,
  );
  return {
    ...event,
    id: computeVariantId(event),
    publishedAt: hasOutdatedDate ? now : event.publishedAt,
  };
};

/** Saves `article` to the index, as a new event or merged into a stored one. Returns null if it is dropped. */
export const mergeArticle = (
  { event, isEligible }: Article,
  context: MergeContext,
): WorldEvent | null => {
  const { index, listedTitles } = context;
  const version = findStoredVersion(event, context);
  const isCorrection =
    version !== undefined &&
    isPublisherOf(version, context) &&
    !listedTitles.has(version.title);
  const stored = isCorrection ? version : (index.findByTitle(event) ?? version);
  if (!stored && !isEligible) {
    return null;
  }
  const merged = stored
    ? mergeCopy(stored, event, isCorrection)
    : separateFromOthersAtUrl(event, context);
  if (merged !== stored) {
    index.saveEvent(merged);
  }
  return merged;
};
