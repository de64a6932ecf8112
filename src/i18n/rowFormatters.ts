import type { TFunction } from 'i18next';
import { isHazard } from '../domain/events/eventPredicates';
import { getPublisher } from '../domain/stories/publishers';
import type { WorldEvent } from '../types/event.types';

interface BaseFormatters {
  formatCountry(countryCode: string): string;
  formatLocation(event: WorldEvent): string | null;
}

/** What a row shows besides its event. */
export interface RowFacts {
  isStale: boolean;
  /** The publishers of the event's story, its own included. */
  publisherCount?: number;
  /** The other earthquakes of the event's swarm. */
  nearbyCount?: number;
  /** `domain` is "wire.example +3". `publishers` is "4 publishers", or the name of the only one. */
  attributionStyle?: 'domain' | 'publishers';
}

/** Creates the formatter of a story row. A keystroke renders a screen of rows, so it calls `t` sparingly. */
export const createRowFormatters = (
  t: TFunction,
  { formatCountry, formatLocation }: BaseFormatters,
) => {
  const classificationLabels: Record<string, string> = {};

  /** "Conflict. Severity 4 of 5" */
  const formatClassification = ({ category, severity }: WorldEvent): string =>
    (classificationLabels[category + severity] ??= [
      t(`common.categories.${category}`),
      t('common.severity', { severity }),
    ].join('. '));

  const formatAttribution = (
    event: WorldEvent,
    { publisherCount = 1, attributionStyle }: RowFacts,
  ): string => {
    if (attributionStyle === 'domain') {
      return publisherCount > 1
        ? `${event.sourceDomain}\u00a0+${publisherCount - 1}`
        : event.sourceDomain;
    }
    return publisherCount > 1
      ? t('feed.row.publishers', { count: publisherCount })
      : getPublisher(event);
  };

  const formatRowLabels = (event: WorldEvent, facts: RowFacts) => {
    const { isStale, publisherCount = 1, nearbyCount = 0 } = facts;
    const staleLabel = isStale ? t('common.staleSource') : null;
    const swarmLabel =
      nearbyCount > 0 &&
      t('feed.row.nearbyEarthquakes', { value: nearbyCount });
    // The title of a hazard already contains its `locationName`.
    const location =
      isHazard(event) && event.countryCode !== null
        ? formatCountry(event.countryCode)
        : formatLocation(event);

    return {
      location,
      staleLabel,
      attribution: [formatAttribution(event, facts), swarmLabel]
        .filter(Boolean)
        .join(' '),
      accessibilityLabels: [
        formatClassification(event),
        location,
        event.sourceDomain,
        publisherCount > 1 &&
          t('feed.row.otherPublishers', { count: publisherCount - 1 }),
        swarmLabel,
      ],
    };
  };

  return { formatRowLabels };
};
