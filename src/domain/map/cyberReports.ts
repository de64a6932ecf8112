import type { WorldEvent } from '../../types/event.types';
import type { MapFeature } from '../../types/map.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { groupStories } from '../stories/groupStories';

// A stable feature for each event keeps the cluster index valid when unrelated news arrives.
const toReportFeature = memoizeByObject(
  (event: WorldEvent): MapFeature | null =>
    event.lat === null || event.lon === null
      ? null
      : {
          id: `story:${event.storyId}`,
          layer: 'cyber',
          geometryType: 'point',
          coordinates: [[event.lon, event.lat]],
          name: event.title,
          magnitude: null,
          observedAt: event.publishedAt,
          source: event.sourceDomain,
          url: event.url,
          countryCode: event.countryCode,
          eventId: event.id,
          details: { kind: 'cyberReport' },
        },
);

/** Returns one feature for each story among the located cyber reports. */
export const buildCyberReportFeatures = (
  events: readonly WorldEvent[],
  disabledSourceIds: readonly string[],
): MapFeature[] =>
  groupStories(
    events.filter(
      event =>
        event.layer === 'cyber' &&
        event.sourceIds.some(id => !disabledSourceIds.includes(id)),
    ),
  ).flatMap(story => toReportFeature(story.lead) ?? []);
