import type { Box, Point, Viewport } from '../../types/mapView.types';
import { createBox, intersectsBox } from './geometry';
import { getWorldSizePx, toScreenPoint } from './projection';

/** An ellipse inside a country, half as high as it is wide. */
interface LabelArea extends Point {
  countryCode: string;
  width: number;
}

interface CountryLabel {
  countryCode: string;
  /** One or two lines. */
  text: string;
  /** In screen pixels. */
  box: Box;
}

export const LABEL_LINE_HEIGHT_PX = 13;

// Text cannot be measured before it renders, so its width is estimated.
const LATIN_GLYPH_WIDTH_PX = 7.4;
const CJK_GLYPH_WIDTH_PX = 11;
const CJK_PATTERN = /[\u3000-\u9fff]/;
const MAX_LINE_LENGTH = 10;
/** A name may be this much wider than its label area. */
const MAX_OVERFLOW_RATIO = 1.45;
/** From this zoom on, a country is named even if it is narrower than its name. */
const SMALL_COUNTRY_ZOOM = 5;
const MARKER_SIZE_PX = 32;
const VERTICAL_OFFSETS_PX = [0, 14, -14, 28, -28, 42, -42];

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

const isOnScreen = (box: Box, { width, height }: Viewport): boolean =>
  box.minX >= 0 && box.minY >= 0 && box.maxX <= width && box.maxY <= height;

/** Names the countries in view, largest first, where the text covers no other name and no marker. */
export const layOutCountryLabels = (
  viewport: Viewport,
  markers: readonly Point[],
  getName: (countryCode: string) => string,
): CountryLabel[] => {
  const areas: LabelArea[] =
    require('../../assets/geo/countryLabels.json').labels;
  const occupiedBoxes = markers.map(marker =>
    createBox(toScreenPoint(marker, viewport), MARKER_SIZE_PX),
  );
  const isAvailable = (box: Box) =>
    isOnScreen(box, viewport) &&
    !occupiedBoxes.some(other => intersectsBox(box, other));

  return areas.flatMap(area => {
    const { x, y } = toScreenPoint(area, viewport);
    if (!isOnScreen(createBox({ x, y }, 0), viewport)) {
      return [];
    }
    const lines = splitLines(getName(area.countryCode));
    const width = Math.max(...lines.map(estimateWidthPx));
    const height = lines.length * LABEL_LINE_HEIGHT_PX;
    const areaWidthPx = area.width * getWorldSizePx(viewport.zoom);
    if (
      width > areaWidthPx * MAX_OVERFLOW_RATIO &&
      viewport.zoom < SMALL_COUNTRY_ZOOM
    ) {
      return [];
    }
    const box = VERTICAL_OFFSETS_PX.filter(
      offset => Math.abs(offset) <= areaWidthPx / 4,
    )
      .map(offset => createBox({ x, y: y + offset }, width, height))
      .find(isAvailable);
    if (!box) {
      return [];
    }
    occupiedBoxes.push(box);
    return { countryCode: area.countryCode, text: lines.join('\n'), box };
  });
};
