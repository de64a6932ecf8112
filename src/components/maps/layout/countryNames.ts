import { isPointInBox } from '../../../domain/map/featureGeometry';
import { expandBox } from '../../../domain/map/geometry';
import {
  clampNumber,
  getViewBox,
  getWorldSizePx,
  toScreenPoint,
} from '../../../domain/map/projection';
import type { MapMarker, Point, Viewport } from '../../../types/mapView.types';
import {
  LABEL_GAP_PX,
  measureLines,
  splitLines,
  type LabelCandidate,
} from './labelCandidate';

/** An ellipse inside a country, half as high as it is wide. */
type CountryArea = Point & { countryCode: string; width: number };

/** Spaced capitals of size 10 are as wide as text of this size. */
const COUNTRY_FONT_SIZE = 12.4;
/** A country's name may be this much wider than its area. */
const MAX_OVERFLOW_RATIO = 1.45;
const MIN_AREA_WIDTH_PX = 20;
/** From this zoom on, a country is named however small it is. */
const SMALL_COUNTRY_ZOOM = 5.5;
const VERTICAL_OFFSETS = [0, 14, -14, 28, -28, 42, -42].map(y => ({ x: 0, y }));
/** Keeps the center of a name inside the ellipse, whose edge is at 0.5. */
const MAX_OFFSET_RATIO = 0.42;
const EDGE_MARGIN_PX = 8;

/** Widest first. */
const loadCountryAreas = (): CountryArea[] =>
  require('../../../assets/geo/mapLabels.json').countries;

/** Omits the countries that a marker already names. */
export const listCountryCandidates = (
  viewport: Viewport,
  markers: readonly MapMarker[],
  formatCountry: (countryCode: string) => string,
): LabelCandidate[] => {
  const viewBox = getViewBox(viewport);
  const worldSizePx = getWorldSizePx(viewport.zoom);
  const mustFit = viewport.zoom < SMALL_COUNTRY_ZOOM;
  const namedCodes = new Set(
    markers
      .filter(marker => marker.shape === 'countryLabel')
      .map(marker => marker.lead.countryCode),
  );
  return loadCountryAreas()
    .filter(
      area =>
        (!mustFit || area.width * worldSizePx >= MIN_AREA_WIDTH_PX) &&
        isPointInBox(area, expandBox(viewBox, area.width / 2)) &&
        !namedCodes.has(area.countryCode),
    )
    .flatMap(area => {
      const areaWidthPx = area.width * worldSizePx;
      const lines = splitLines(formatCountry(area.countryCode));
      const size = measureLines(lines, COUNTRY_FONT_SIZE);
      if (
        mustFit &&
        size.width - LABEL_GAP_PX > areaWidthPx * MAX_OVERFLOW_RATIO
      ) {
        return [];
      }
      const center = toScreenPoint(area, viewport);
      const insetX = size.width / 2 + EDGE_MARGIN_PX;
      const insetY = size.height / 2 + EDGE_MARGIN_PX;
      const x = clampNumber(center.x, insetX, viewport.width - insetX);
      const y = clampNumber(center.y, insetY, viewport.height - insetY);
      const offsets = VERTICAL_OFFSETS.filter(
        offset =>
          Math.hypot(x - center.x, 2 * (y + offset.y - center.y)) <=
          MAX_OFFSET_RATIO * areaWidthPx,
      );
      const text = lines.join('\n');
      return { kind: 'country', text, size, origin: { x, y }, offsets };
    });
};
