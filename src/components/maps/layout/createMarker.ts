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
  3: 20,
  4: 24,
  5: 26,
};
const DISC_GROWTH_PER_DIGIT = 3;
const DIGIT_WIDTH = 7;
const ICON_GAP = 4;
/** For a magnitude, or an outage's percentage. */
const FIGURE_WIDTH = 34;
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
  const { layer, magnitude } = lead;
  const severity = getFeatureSeverity(lead);
  const isCluster = count > 1;
  const digitCount = isCluster ? String(count).length : 0;
  const height = CAPSULE_HEIGHTS[severity];

  if (magnitude !== null && magnitude < MIN_LABELED_MAGNITUDE && !isCluster) {
    const size = Math.round(magnitude * DOT_SIZE_PER_MAGNITUDE);
    return createCircle('dot', Math.max(size, MIN_DOT_SIZE));
  }
  if (magnitude !== null || (layer === 'outages' && !isCluster)) {
    const extraDigitCount = Math.max(digitCount - 1, 0);
    return {
      shape: 'capsule',
      width: height + FIGURE_WIDTH + extraDigitCount * DIGIT_WIDTH,
      height,
    };
  }
  return isCluster && layer !== 'incidents'
    ? {
        shape: 'capsule',
        width: height + ICON_GAP + digitCount * DIGIT_WIDTH,
        height,
      }
    : createCircle(
        'disc',
        DISC_SIZES[severity] + digitCount * DISC_GROWTH_PER_DIGIT,
      );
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
