import type { Point, Size } from '../../../types/mapView.types';
import { estimateTextWidth } from './textWidth';

/** In screen pixels. */
export interface LabelCandidate {
  /** `site` is the name of a marker's location. */
  kind: 'country' | 'sea' | 'city' | 'site';
  /** One or two lines. */
  text: string;
  size: Size;
  origin: Point;
  /** The centers that the text can take relative to `origin`, in order of preference. */
  offsets: Point[];
}

export const LABEL_LINE_HEIGHT_PX = 13;
/** Room beside each name. A city's includes its dot. */
export const LABEL_GAP_PX = 10;
const FONT_SIZE = 11;
const MAX_LINE_LENGTH = 10;

/** Breaks a long name at the space nearest to its middle. */
export const splitLines = (name: string): string[] => {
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

export const measureLines = (lines: string[], fontSize = FONT_SIZE): Size => ({
  width:
    Math.max(...lines.map(line => estimateTextWidth(line, fontSize))) +
    LABEL_GAP_PX,
  height: lines.length * LABEL_LINE_HEIGHT_PX,
});
