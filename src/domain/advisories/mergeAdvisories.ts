import type {
  AdvisoryCache,
  AdvisoryChange,
  TravelAdvisory,
} from '../../types/advisory.types';
import { filterStable } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';

const CHANGE_RETENTION_MS = 30 * DAY_MS;

const getAdvisoryKey = (advisory: TravelAdvisory): string =>
  `${advisory.issuerCode}:${advisory.countryCode}:${advisory.areaName ?? ''}`;

/** Returns `changes` itself if none is older than 30 days. */
export const pruneAdvisoryChanges = (
  changes: AdvisoryChange[],
  now: number,
): AdvisoryChange[] =>
  filterStable(
    changes,
    ({ fetchedAt }) => now - fetchedAt <= CHANGE_RETENTION_MS,
  );

/** Replaces the advisories of the issuer of `incomingItems`, and records each change of a level. */
export const mergeAdvisories = (
  cache: AdvisoryCache,
  incomingItems: readonly TravelAdvisory[],
  now: number,
): AdvisoryCache => {
  const isSameIssuer = ({ issuerCode }: TravelAdvisory) =>
    issuerCode === incomingItems[0]?.issuerCode;
  const previousByKey = new Map(
    [...cache.omittedItems, ...cache.items.filter(isSameIssuer)].map(item => [
      getAdvisoryKey(item),
      item,
    ]),
  );
  const items = cache.items.filter(item => !isSameIssuer(item));
  const newChanges: AdvisoryChange[] = [];

  for (const incoming of incomingItems) {
    const key = getAdvisoryKey(incoming);
    const previous = previousByKey.get(key);
    previousByKey.delete(key);
    // The US feed also lists superseded pages, which must not undo a change.
    const current =
      previous && previous.issuedAt > incoming.issuedAt ? previous : incoming;
    items.push(current);
    if (previous && previous.level !== current.level) {
      newChanges.push({
        ...current,
        id: `${key}:${now}`,
        previousLevel: previous.level,
        fetchedAt: now,
      });
    }
  }

  return {
    items,
    omittedItems: [...previousByKey.values()],
    changes: [...newChanges, ...pruneAdvisoryChanges(cache.changes, now)],
  };
};
