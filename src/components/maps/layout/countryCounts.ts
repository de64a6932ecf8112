import { isSerious } from '../../../domain/events/eventPredicates';
import { getLocationBounds } from '../../../domain/locations/locationBounds';
import { createCountryRef } from '../../../domain/locations/locationRefs';
import { isPointInBox } from '../../../domain/map/featureGeometry';
import { getFeatureSeverity } from '../../../domain/map/featureImportance';
import { getViewBox, getWorldSizePx } from '../../../domain/map/projection';
import type { Site } from '../../../domain/map/sites';
import type { MapMarker, Point, Viewport } from '../../../types/mapView.types';
import { clusterSites } from './clusterSites';
import { listSiteFeatures } from './createMarker';
import type { OccupiedArea } from './occupiedArea';
import { estimateTextWidth } from './textWidth';

export interface CountryFormatters {
  formatCountry(countryCode: string): string;
  /** "5 countries" */
  formatCountryCount(count: number): string;
}

/** The font size of a label, as a share of its height. */
export const COUNTRY_LABEL_FONT_RATIO = 0.56;

const FULL_HEIGHT_PX = 20;
const COMPACT_HEIGHT_PX = 17;

/** Below this zoom most countries are smaller than their code, so neighbors share a label. */
const MIN_SINGLE_COUNTRY_ZOOM = 2.3;
/** Below this zoom, a name that is wider than its country needs a serious story, or many stories. */
const MIN_FULL_NAME_ZOOM = 3.6;
const MIN_FULL_NAME_STORY_COUNT = 5;
const GROUP_RADIUS_PX = 52;

/** Returns a grid of offsets, shortest first. */
const createOffsets = (xs: number[], ys: number[]): Point[] =>
  [0, ...xs.flatMap(x => [-x, x])]
    .flatMap(x => [0, ...ys.flatMap(y => [-y, y])].map(y => ({ x, y })))
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/** In a large country, a name can clear a marker without leaving the country. */
const WIDE_NAME_OFFSETS_PX = createOffsets([24, 48], [10, 20, 30]);
const NAME_OFFSETS_PX = createOffsets([12, 24], [7, 14]);
const CODE_OFFSETS_PX = createOffsets([7, 14, 21], [6, 12, 18]);
const GROUP_OFFSETS_PX = createOffsets([18, 36, 60], [12, 24, 36, 50]);
const FALLBACK_OFFSETS_PX = createOffsets([10, 20, 30], [8, 16, 24, 32]);

const createLabel = (
  sites: Site[],
  name: string,
  height: number,
): MapMarker => {
  const { x, y, lead } = sites[0];
  const features = listSiteFeatures(sites);
  const fontSize = height * COUNTRY_LABEL_FONT_RATIO;
  const width =
    estimateTextWidth(`${name} ${features.length}`, fontSize) + fontSize;
  return { x, y, lead, features, shape: 'countryLabel', width, height, name };
};

const getCountryCode = ({ lead }: Site): string => lead.countryCode ?? '';

const computeCountryWidthPx = (countryCode: string, zoom: number): number => {
  const { minLon, maxLon } = getLocationBounds(createCountryRef(countryCode));
  return ((maxLon - minLon) / 360) * getWorldSizePx(zoom);
};

/**
 * Returns the labels that count the country-only incidents in view. A country has
 * its name if there is room, or else its code, or else a label with its neighbors.
 */
export const buildCountryLabels = (
  countrySites: readonly Site[],
  viewport: Viewport,
  area: OccupiedArea,
  { formatCountry, formatCountryCount }: CountryFormatters,
): MapMarker[] => {
  const positionNameLabel = (site: Site) => {
    const countryCode = getCountryCode(site);
    const label = createLabel(
      [site],
      formatCountry(countryCode),
      FULL_HEIGHT_PX,
    );
    const fitsCountry =
      label.width <= computeCountryWidthPx(countryCode, viewport.zoom);
    if (fitsCountry || viewport.zoom >= MIN_FULL_NAME_ZOOM) {
      return area.positionMarker(label, WIDE_NAME_OFFSETS_PX);
    }
    const isImportant =
      site.features.length >= MIN_FULL_NAME_STORY_COUNT ||
      isSerious({ severity: getFeatureSeverity(site.lead) });
    return isImportant ? area.positionMarker(label, NAME_OFFSETS_PX) : null;
  };

  const createCompactLabel = (sites: Site[]) =>
    createLabel(
      sites,
      sites.length > 1
        ? formatCountryCount(sites.length)
        : getCountryCode(sites[0]),
      COMPACT_HEIGHT_PX,
    );

  const positionCountryLabel = (site: Site) =>
    positionNameLabel(site) ??
    area.positionMarker(createCompactLabel([site]), CODE_OFFSETS_PX);

  const positionGroupLabel = (sites: Site[]) => {
    const label = createCompactLabel(sites);
    const offsets = sites.length > 1 ? GROUP_OFFSETS_PX : FALLBACK_OFFSETS_PX;
    return area.positionMarker(label, offsets) ?? label;
  };

  const viewBox = getViewBox(viewport);
  const labels: MapMarker[] = [];
  const remainingSites: Site[] = [];
  for (const site of countrySites.filter(point =>
    isPointInBox(point, viewBox),
  )) {
    const label =
      viewport.zoom >= MIN_SINGLE_COUNTRY_ZOOM && positionCountryLabel(site);
    if (label) {
      labels.push(label);
    } else {
      remainingSites.push(site);
    }
  }
  return labels.concat(
    clusterSites(remainingSites, viewport, GROUP_RADIUS_PX).map(
      positionGroupLabel,
    ),
  );
};
