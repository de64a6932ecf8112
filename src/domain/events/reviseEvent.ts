import type { WorldEvent } from '../../types/event.types';
import { getTitleKey } from './deduplicationKeys';
import { isEscalation } from './eventPredicates';

const MAX_EARLIER_VERSION_COUNT = 4;

/** Returns `revision` with the id, story, sources and publication time of `stored`. */
export const reviseEvent = (
  stored: WorldEvent,
  revision: WorldEvent,
): WorldEvent => {
  const { id, storyId, sourceIds, publishedAt, fetchedAt, escalatedAt } =
    stored;
  return {
    ...revision,
    id,
    storyId,
    sourceIds,
    publishedAt,
    ...(isEscalation(revision, stored)
      ? { escalatedAt: revision.fetchedAt }
      : { fetchedAt, escalatedAt }),
  };
};

const replaceHeadline = (
  stored: WorldEvent,
  revision: WorldEvent,
): WorldEvent => {
  const { title, deathCount, earlierVersions = [] } = stored;
  return {
    ...reviseEvent(stored, revision),
    earlierVersions: [
      ...earlierVersions,
      { title, deathCount, replacedAt: revision.fetchedAt },
    ].slice(-MAX_EARLIER_VERSION_COUNT),
  };
};

/** GDELT's tone can raise the severity of a stored headline, and format 1 stored no reason or death count. */
const updateAnalysis = (stored: WorldEvent, copy: WorldEvent): WorldEvent => {
  const { severity, severityReason, deathCount } = copy;
  const supersedesAnalysis =
    severity > stored.severity ||
    (severity === stored.severity && stored.severityReason === undefined);
  if (!supersedesAnalysis) {
    return stored;
  }
  return copy.category === stored.category
    ? { ...stored, severity, severityReason, deathCount }
    : reviseEvent(stored, { ...copy, summary: stored.summary || copy.summary });
};

export const hasEarlierTitle = (
  { earlierVersions = [] }: WorldEvent,
  copy: WorldEvent,
): boolean =>
  earlierVersions.some(version => getTitleKey(version) === getTitleKey(copy));

const mergeContent = (
  stored: WorldEvent,
  copy: WorldEvent,
  isCorrection: boolean,
): WorldEvent => {
  if (getTitleKey(copy) === getTitleKey(stored)) {
    return updateAnalysis(stored, copy);
  }
  // Another feed can still list a replaced headline. Only the first source can restore one.
  const isOutdated =
    hasEarlierTitle(stored, copy) &&
    !(isCorrection && copy.sourceIds[0] === stored.sourceIds[0]);
  return !isOutdated && (isCorrection || isEscalation(copy, stored))
    ? replaceHeadline(stored, copy)
    : stored;
};

/**
 * Merges another copy of an article into `stored`. A publisher's correction
 * replaces the headline; any other copy does so only if it is an escalation.
 * Returns `stored` itself if nothing changes.
 */
export const mergeCopy = (
  stored: WorldEvent,
  copy: WorldEvent,
  isCorrection: boolean,
): WorldEvent => {
  const merged = mergeContent(stored, copy, isCorrection);
  const [sourceId] = copy.sourceIds;
  return merged.sourceIds.includes(sourceId)
    ? merged
    : {
        ...merged,
        sourceIds: [...merged.sourceIds, sourceId],
        summary: merged.summary || copy.summary,
      };
};
