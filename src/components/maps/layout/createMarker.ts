import { getFeatureSeverity } from '../../../domain/map/featureImportance';
import type { Site } from '../../../domain/map/sites';
import type { Severity } from '../../../types/event.types';
import type { MapFeature } from '../../../types/map.types';
import type { MapMarker } from '../../../types/mapView.types';

type MarkerBox = Pick<MapMarker, 'shape' | 'width' | 'height'>;

const DISC_SIZES: Record<Severity, number> = {
  1: 19,
  2: 21,
  3: 23,
  4: 26,
  5: 28,
};
const CAPSULE_HEIGHTS: Record<Severity, number> = {
  1: 17,
  2: 20,
  3: 22,
  4: 24,
  5: 26,
};
const DISC_GROWTH_PER_DIGIT = 3;
const DIGIT_WIDTH = 7;
const MAGNITUDE_WIDTH = 32;
/** A weaker earthquake is a dot. */
const MIN_LABELED_MAGNITUDE = 5;
const MIN_DOT_SIZE = 7;
const DOT_SIZE_PER_MAGNITUDE = 2.2;

const createCircle = (shape: 'dot' | 'disc', size: number): MarkerBox => ({
  shape,
  width: size,
  height: size,
});

const measureMarker = (lead: MapFeature, count: number): MarkerBox => {
  const severity = getFeatureSeverity(lead);
  const digitCount = count > 1 ? String(count).length : 0;
  const height = CAPSULE_HEIGHTS[severity];
  const countWidth = digitCount * DIGIT_WIDTH;

  if (lead.magnitude === null) {
    return count === 1 || lead.layer === 'incidents'
      ? createCircle(
          'disc',
          DISC_SIZES[severity] + digitCount * DISC_GROWTH_PER_DIGIT,
        )
      : { shape: 'capsule', width: height + countWidth + 4, height };
  }
  return count === 1 && lead.magnitude < MIN_LABELED_MAGNITUDE
    ? createCircle(
        'dot',
        Math.max(
          Math.round(lead.magnitude * DOT_SIZE_PER_MAGNITUDE),
          MIN_DOT_SIZE,
        ),
      )
    : {
        shape: 'capsule',
        width:
          height + MAGNITUDE_WIDTH + Math.max(countWidth - DIGIT_WIDTH, 0) + 2,
        height,
      };
};

export const listSiteFeatures = (sites: readonly Site[]): MapFeature[] =>
  ([] as MapFeature[]).concat(...sites.map(site => site.features));

/** Returns the marker of a cluster, at the coordinates of its first site. */
export const createMarker = (sites: readonly Site[]): MapMarker => {
  const { x, y, lead } = sites[0];
  const features = listSiteFeatures(sites);
  const { shape, width, height } = measureMarker(lead, features.length);
  return { x, y, lead, features, shape, width, height };
};
