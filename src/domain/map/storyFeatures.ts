import type { WorldEvent } from '../../types/event.types';
import type { StoryFeature } from '../../types/mapView.types';
import type { Story } from '../../types/story.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { hasCoordinates } from '../events/eventPredicates';
import { getMagnitude } from '../hazards/getMagnitude';

const hasLayer = (event: WorldEvent): boolean => event.layer !== null;

// An unchanged story keeps its feature, so its marker is not rendered again.
const toStoryFeature = memoizeByObject((story: Story): StoryFeature | null => {
  const { lead, reports } = story;
  const report = hasCoordinates(lead) ? lead : reports.find(hasCoordinates);
  if (!report) {
    return null;
  }
  return {
    id: `story:${story.id}`,
    layer: reports.find(hasLayer)?.layer ?? 'incidents',
    geometryType: 'point',
    coordinates: [[report.lon, report.lat]],
    name: lead.title,
    magnitude: getMagnitude(lead),
    observedAt: lead.publishedAt,
    source: lead.sourceDomain,
    url: lead.url,
    countryCode: report.countryCode,
    eventId: lead.id,
    details: { kind: 'story' },
    hazard: lead.hazard,
    story,
    report,
  };
});

/** Returns a feature for each story that has a location. */
export const buildStoryFeatures = (stories: readonly Story[]): StoryFeature[] =>
  stories.map(toStoryFeature).filter(feature => feature !== null);

/** False for a breaking item, and for a story that a provider's own feature already shows. */
export const isStoryLayerFeature = ({ layer, story }: StoryFeature): boolean =>
  (layer === 'incidents' || layer === 'cyber') &&
  story.lead.category !== 'breaking';
