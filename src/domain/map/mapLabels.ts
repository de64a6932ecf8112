import type { Box, Point, Viewport } from '../../types/mapView.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { isPointInBox } from './featureGeometry';
import { createBox, intersectsBox } from './geometry';
import {
  clampNumber,
  getViewBox,
  getWorldSizePx,
  PATH_EXTENT,
  toScreenPoint,
} from './projection';

/** An ellipse inside a country, half as high as it is wide. */
type CountryArea = Point & { countryCode: string; width: number };
type City = Point & { name: string };

interface MapLabel {
  /** One or two lines. */
  text: string;
  /** In screen pixels. A city is at the middle of the left edge. */
  box: Box;
}

export const LABEL_LINE_HEIGHT_PX = 13;

// Text cannot be measured before it renders, so its width is estimated.
const LATIN_GLYPH_WIDTH_PX = 7.4;
const CJK_GLYPH_WIDTH_PX = 11;
const CJK_PATTERN = /[\u3000-\u9fff]/;
const MAX_LINE_LENGTH = 10;

/** A country's name may be this much wider than its area. */
const MAX_OVERFLOW_RATIO = 1.45;
const MIN_AREA_WIDTH_PX = 20;
/** From this zoom on, a country is named however small it is. */
const SMALL_COUNTRY_ZOOM = 5.5;
const VERTICAL_OFFSETS_PX = [0, 14, -14, 28, -28, 42, -42];
/** Keeps the center of a name inside the ellipse, whose edge is at 0.5. */
const MAX_OFFSET_RATIO = 0.42;
const EDGE_MARGIN_PX = 12;
const LABEL_GAP_PX = 10;

const MIN_CITY_ZOOM = 4.2;
const SCREEN_AREA_PER_CITY_PX = 110 * 110;
const CITY_BOX_HEIGHT_PX = 24;
const MARKER_SIZE_PX = 36;

/** Breaks a long name at the space nearest to its middle. */
const splitLines = (name: string): string[] => {
  const middle = name.length / 2;
  const [spaceIndex] = [
    name.lastIndexOf(' ', middle),
    name.indexOf(' ', middle),
  ]
    .filter(index => index > 0)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return name.length > MAX_LINE_LENGTH && spaceIndex !== undefined
    ? [name.slice(0, spaceIndex), name.slice(spaceIndex + 1)]
    : [name];
};

const estimateWidthPx = (line: string): number =>
  line.length *
  (CJK_PATTERN.test(line) ? CJK_GLYPH_WIDTH_PX : LATIN_GLYPH_WIDTH_PX);

/** Returns the positions inside a country's area that its name can take, in order of preference. */
const listCountryCandidates = (
  area: CountryArea,
  viewport: Viewport,
  getName: (countryCode: string) => string,
): MapLabel[] => {
  const areaWidthPx = area.width * getWorldSizePx(viewport.zoom);
  const mustFit = viewport.zoom < SMALL_COUNTRY_ZOOM;
  if (mustFit && areaWidthPx < MIN_AREA_WIDTH_PX) {
    return [];
  }
  const lines = splitLines(getName(area.countryCode));
  const width = Math.max(...lines.map(estimateWidthPx));
  const height = lines.length * LABEL_LINE_HEIGHT_PX;
  if (mustFit && width > areaWidthPx * MAX_OVERFLOW_RATIO) {
    return [];
  }
  const center = toScreenPoint(area, viewport);
  const insetX = width / 2 + EDGE_MARGIN_PX;
  const insetY = height / 2 + EDGE_MARGIN_PX;
  const x = clampNumber(center.x, insetX, viewport.width - insetX);
  const nearestY = clampNumber(center.y, insetY, viewport.height - insetY);
  return VERTICAL_OFFSETS_PX.map(offset => nearestY + offset)
    .filter(
      y =>
        Math.hypot(x - center.x, 2 * (y - center.y)) <=
        MAX_OFFSET_RATIO * areaWidthPx,
    )
    .map(y => ({
      text: lines.join('\n'),
      box: createBox({ x, y }, width + LABEL_GAP_PX, height),
    }));
};

const createCityLabel = (city: City, viewport: Viewport): MapLabel => {
  const { x, y } = toScreenPoint(city, viewport);
  const width = estimateWidthPx(city.name) + LABEL_GAP_PX;
  return {
    text: city.name,
    box: createBox({ x: x + width / 2, y }, width, CITY_BOX_HEIGHT_PX),
  };
};

const loadCities = createLazyGetter((): City[] => {
  const file: {
    cities: [number, number, number, string][];
  } = require('../../assets/geo/mapCities.json');
  return file.cities.map(([, x, y, name]) => ({
    name,
    x: x / PATH_EXTENT,
    y: y / PATH_EXTENT,
  }));
});

/** Names countries and then cities, largest first, where the text covers no other name and no marker. */
export const layOutLabels = (
  viewport: Viewport,
  markers: readonly Point[],
  getCountryName: (countryCode: string) => string,
) => {
  const data: {
    countries: CountryArea[];
  } = require('../../assets/geo/mapLabels.json');
  const occupiedBoxes = markers.map(marker =>
    createBox(toScreenPoint(marker, viewport), MARKER_SIZE_PX),
  );
  const reserveFirstFree = (candidates: MapLabel[]): MapLabel[] => {
    const label = candidates.find(
      ({ box }) =>
        box.minY >= 0 &&
        box.maxX <= viewport.width &&
        box.maxY <= viewport.height &&
        !occupiedBoxes.some(other => intersectsBox(box, other)),
    );
    if (!label) {
      return [];
    }
    occupiedBoxes.push(label.box);
    return [label];
  };

  const viewBox = getViewBox(viewport);
  const nearbyCountries = data.countries.filter(area =>
    isPointInBox(
      area,
      getViewBox(viewport, (area.width / 2) * getWorldSizePx(viewport.zoom)),
    ),
  );
  const nearbyCities = (viewport.zoom < MIN_CITY_ZOOM ? [] : loadCities())
    .filter(city => isPointInBox(city, viewBox))
    .slice(0, (viewport.width * viewport.height) / SCREEN_AREA_PER_CITY_PX);

  return {
    countries: nearbyCountries.flatMap(area =>
      reserveFirstFree(listCountryCandidates(area, viewport, getCountryName)),
    ),
    cities: nearbyCities.flatMap(city =>
      reserveFirstFree([createCityLabel(city, viewport)]),
    ),
  };
};
