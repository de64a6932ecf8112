import type { Viewport } from '../../types/mapView.types';
import { getViewBox, PATH_EXTENT } from './projection';

type OutlineRow = [
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
  path: string,
  countryCode: string | null,
];

interface LandPath {
  /** Which repetition of the world the path belongs to. 0 is the original. */
  worldIndex: number;
  path: string;
}

const MIN_MEDIUM_DETAIL_ZOOM = 1.8;
const MIN_HIGH_DETAIL_ZOOM = 4;

// `require` defers each file to its first use.
const loadOutlines = (zoom: number): { polygons: OutlineRow[] } => {
  if (zoom >= MIN_HIGH_DETAIL_ZOOM) {
    return require('../../assets/geo/outlinesHigh.json');
  }
  return zoom >= MIN_MEDIUM_DETAIL_ZOOM
    ? require('../../assets/geo/outlinesMedium.json')
    : require('../../assets/geo/outlinesLow.json');
};

/** Returns SVG path data for all land in view, or for one country, at the detail that the zoom needs. */
export const getLandPaths = (
  viewport: Viewport,
  countryCode?: string,
): LandPath[] => {
  const { polygons } = loadOutlines(viewport.zoom);
  const rows = countryCode
    ? polygons.filter(row => row[5] === countryCode)
    : polygons;
  const view = getViewBox(viewport);
  const minY = view.minY * PATH_EXTENT;
  const maxY = view.maxY * PATH_EXTENT;
  const landPaths: LandPath[] = [];
  // Russia and Fiji extend past the east edge of their world into the next.
  const firstIndex = Math.floor(view.minX) - 1;

  for (let worldIndex = firstIndex; worldIndex < view.maxX; worldIndex++) {
    const minX = (view.minX - worldIndex) * PATH_EXTENT;
    const maxX = (view.maxX - worldIndex) * PATH_EXTENT;
    const path = rows
      .filter(
        row => row[0] < maxX && row[1] < maxY && row[2] > minX && row[3] > minY,
      )
      .map(row => row[4])
      .join('');
    if (path !== '') {
      landPaths.push({ worldIndex, path });
    }
  }
  return landPaths;
};
