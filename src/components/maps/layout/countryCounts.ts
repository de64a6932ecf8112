import { least } from 'd3-array';
import { getBoxCenter } from '../../../domain/map/geometry';
import { toScreenPoint, toWorldPoint } from '../../../domain/map/projection';
import type { Site } from '../../../domain/map/sites';
import type { MapMarker, Point, Viewport } from '../../../types/mapView.types';
import { clusterSites } from './clusterSites';
import { listSiteFeatures } from './createMarker';
import type { OccupiedArea } from './occupiedArea';
import { estimateTextWidth } from './textWidth';

export const COUNTRY_LABEL_FONT_SIZE = 11;

const HEIGHT_PX = 22;
const PADDING_PX = 16;
const GAP_PX = 2;
/** Clears a marker that lies on the country's label point. */
const MARKER_CLEARANCE_PX = 19;
const VERTICAL_OFFSETS_PX = [0, -15, 15, -31, 31];
/** Below this zoom a country is much smaller than its name, so its label has its code and includes its neighbors. */
const MIN_NAME_ZOOM = 2.3;
const NEIGHBOR_RADIUS_PX = 44;
/** A label without room joins another that is at most this far away. */
const MAX_MERGE_DISTANCE_PX = 90;

interface Label {
  /** One site for each country, most important first. */
  sites: Site[];
  centerPx: Point;
}

const listOffsets = (width: number): Point[] => {
  const sideOffset = width / 2 + MARKER_CLEARANCE_PX;
  return [
    ...VERTICAL_OFFSETS_PX.map(y => ({ x: 0, y })),
    ...VERTICAL_OFFSETS_PX.flatMap(y =>
      [width / 2, -width / 2, sideOffset, -sideOffset].map(x => ({ x, y })),
    ),
  ];
};

const computeDistance = (a: Point, b: Point) =>
  Math.hypot(a.x - b.x, a.y - b.y);

/** Returns the labels of the countries in view. They avoid markers and each other, and no incident is left out. */
export const buildCountryLabels = (
  countrySites: readonly Site[],
  viewport: Viewport,
  area: OccupiedArea,
  formatCountry: (countryCode: string) => string,
): MapMarker[] => {
  const showsNames = viewport.zoom >= MIN_NAME_ZOOM;

  const createLabelMarker = ({ sites, centerPx }: Label): MapMarker => {
    const { lead } = sites[0];
    const features = listSiteFeatures(sites);
    const countryCode = lead.countryCode ?? '';
    const country = showsNames ? formatCountry(countryCode) : countryCode;
    const name = sites.length > 1 ? `${country} +${sites.length - 1}` : country;
    const text = `${name} ${features.length}`;
    const { x, y } = toWorldPoint(centerPx, viewport);
    return {
      x,
      y,
      lead,
      features,
      shape: 'countryLabel',
      width: estimateTextWidth(text, COUNTRY_LABEL_FONT_SIZE) + PADDING_PX,
      height: HEIGHT_PX,
      name,
    };
  };

  const labels: Label[] = [];

  const addLabel = (sites: Site[]) => {
    const origin = toScreenPoint(sites[0], viewport);
    const marker = createLabelMarker({ sites, centerPx: origin });
    const size = { width: marker.width + GAP_PX, height: HEIGHT_PX + GAP_PX };
    const box = area.reserveBox(origin, size, listOffsets(size.width));
    if (box) {
      labels.push({ sites, centerPx: getBoxCenter(box) });
      return;
    }
    const getDistance = (label: Label) =>
      computeDistance(label.centerPx, origin);
    const neighbor = least(labels, getDistance);
    if (neighbor && getDistance(neighbor) <= MAX_MERGE_DISTANCE_PX) {
      neighbor.sites.push(...sites);
    } else {
      labels.push({ sites, centerPx: origin });
      area.addMarker(marker);
    }
  };

  clusterSites(
    countrySites,
    viewport,
    showsNames ? HEIGHT_PX / 2 : NEIGHBOR_RADIUS_PX,
  ).forEach(addLabel);
  return labels.map(createLabelMarker);
};
