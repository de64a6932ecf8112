import { BUILT_IN_SOURCES, findBuiltInSource } from '../../config/sources';
import type { WorldEvent } from '../../types/event.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { getDomain } from '../../utils/url';
import { isHazard } from '../events/eventPredicates';

/** A feed at `rss.dw.com` links to articles at that host or at `dw.com`. */
const getPublishersByDomain = createLazyGetter(() => {
  const publishersByDomain = new Map<string, string>();
  for (const { url, publisher } of BUILT_IN_SOURCES) {
    const domain = getDomain(url);
    publishersByDomain.set(domain, publisher);
    publishersByDomain.set(domain.slice(domain.indexOf('.') + 1), publisher);
  }
  return publishersByDomain;
});

/** Returns the name of a built-in publisher or of a hazard's provider, and otherwise the article's domain. */
export const getPublisher = (event: WorldEvent): string =>
  (isHazard(event)
    ? findBuiltInSource(event.sourceIds[0])?.publisher
    : getPublishersByDomain().get(event.sourceDomain)) ?? event.sourceDomain;

export const countPublishers = ({
  reports,
}: {
  reports: readonly WorldEvent[];
}): number =>
  reports.length === 1 ? 1 : new Set(reports.map(getPublisher)).size;
