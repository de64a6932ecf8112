import { bisector } from 'd3-array';
import { isPointInBox } from '../../../domain/map/featureGeometry';
import { isStoryFeature } from '../../../domain/map/featureKinds';
import {
  getViewBox,
  PATH_EXTENT,
  toScreenPoint,
} from '../../../domain/map/projection';
import { getSiteKey } from '../../../domain/map/sites';
import type { MapMarker, Point, Viewport } from '../../../types/mapView.types';
import {
  measureLines,
  splitLines,
  type LabelCandidate,
} from './labelCandidate';

type Toponym = Point & { name: string; minZoom: number };

/** In path units. */
type CityRow = [minZoom: number, x: number, y: number, name: string];

const MIN_CITY_ZOOM = 3.8;
const CITY_HEIGHT_PX = 20;
const SCREEN_AREA_PER_CITY_PX = 100 * 100;
/** Clears the halo of a marker. */
const MARKER_GAP_PX = 6;
const SEA_OFFSETS = [0, 14, -14].map(y => ({ x: 0, y }));

const loadSeas = (): Toponym[] =>
  require('../../../assets/geo/mapLabels.json').seas;

/** From north to south. */
const loadCityRows = (): CityRow[] =>
  require('../../../assets/geo/mapCities.json').cities;

const cityBisector = bisector((row: CityRow) => row[2]);

const toCity = (row: CityRow): Toponym => ({
  minZoom: row[0],
  x: row[1] / PATH_EXTENT,
  y: row[2] / PATH_EXTENT,
  name: row[3],
});

/** Otherwise a name would attribute the whole count to one location. */
const isMostlyAtLeadSite = ({ lead, features }: MapMarker): boolean => {
  const leadKey = getSiteKey(lead);
  return (
    features.filter(feature => getSiteKey(feature) === leadKey).length >
    features.length / 2
  );
};

/** Names the city, region or sea of each story marker, beside the marker. */
export const listSiteCandidates = (
  viewport: Viewport,
  markers: readonly MapMarker[],
  formatAreaName: (name: string) => string,
): LabelCandidate[] =>
  (viewport.zoom < MIN_CITY_ZOOM ? [] : markers).flatMap(marker => {
    const report = isStoryFeature(marker.lead) ? marker.lead.report : null;
    if (
      !report?.locationName ||
      report.locationPrecision === 'country' ||
      report.locationPrecision === 'exact' ||
      !isMostlyAtLeadSite(marker)
    ) {
      return [];
    }
    const text = formatAreaName(report.locationName);
    const size = measureLines([text]);
    const x = (marker.width + size.width) / 2 + 1;
    const y = (marker.height + size.height) / 2 + MARKER_GAP_PX;
    return {
      kind: 'site',
      text,
      size,
      origin: toScreenPoint(marker, viewport),
      offsets: [
        { x: 0, y },
        { x, y: 0 },
        { x: -x, y: 0 },
        { x: 0, y: -y },
      ],
    };
  });

export const listSeaCandidates = (
  viewport: Viewport,
  formatAreaName: (name: string) => string,
): LabelCandidate[] => {
  const viewBox = getViewBox(viewport);
  return loadSeas()
    .filter(sea => sea.minZoom <= viewport.zoom && isPointInBox(sea, viewBox))
    .map(sea => {
      const lines = splitLines(formatAreaName(sea.name));
      return {
        kind: 'sea',
        text: lines.join('\n'),
        size: measureLines(lines),
        origin: toScreenPoint(sea, viewport),
        offsets: SEA_OFFSETS,
      };
    });
};

export const listCityCandidates = (viewport: Viewport): LabelCandidate[] => {
  if (viewport.zoom < MIN_CITY_ZOOM) {
    return [];
  }
  const rows = loadCityRows();
  const viewBox = getViewBox(viewport);
  return rows
    .slice(
      cityBisector.left(rows, viewBox.minY * PATH_EXTENT),
      cityBisector.right(rows, viewBox.maxY * PATH_EXTENT),
    )
    .filter(row => row[0] <= viewport.zoom)
    .map(toCity)
    .filter(city => isPointInBox(city, viewBox))
    .sort((a, b) => a.minZoom - b.minZoom)
    .slice(0, (viewport.width * viewport.height) / SCREEN_AREA_PER_CITY_PX)
    .map(city => {
      const { width } = measureLines([city.name]);
      return {
        kind: 'city',
        text: city.name,
        size: { width, height: CITY_HEIGHT_PX },
        origin: toScreenPoint(city, viewport),
        offsets: [{ x: width / 2, y: 0 }],
      };
    });
};
