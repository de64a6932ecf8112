import {
  computeZoom,
  getWorldSizePx,
  PATH_EXTENT,
} from '../../src/domain/map/projection';
import { readJson } from './files';
import { projectRing } from './rings';
import { readSettlements } from './selectSettlements';

/** A city is named from the zoom at which it is this far from every city of higher priority. */
const MIN_SEPARATION_PX = 64;
/** A city that would first be named at a higher zoom is omitted. */
const MAX_LABEL_ZOOM = 7.3;
/** In path units: about 60 km at the equator. */
const MIN_DISTANCE =
  (MIN_SEPARATION_PX * PATH_EXTENT) / getWorldSizePx(MAX_LABEL_ZOOM);
/** However isolated, a city with a priority of 1 million is not named below zoom 3.6, and one of 1,000 not below 5.4. */
const computeZoomFloor = (priority: number) => 7.2 - 0.6 * Math.log10(priority);

// By GeoNames feature code. Some villages (PPL) carry the population of their district.
const POPULATION_WEIGHTS: Partial<Record<string, number>> = {
  PPLC: 10,
  PPLG: 2,
  PPLA: 2,
  PPLA2: 1,
  PPLA3: 0.6,
  PPL: 0.3,
};
/** GeoNames lists no population for many administrative seats. */
const MIN_POPULATION = 500;

/** The spellings of English-language news, by GeoNames' name. */
const PREFERRED_NAMES = readJson<Partial<Record<string, string>>>(
  'data/cityNames.json',
);

const readCities = () =>
  readSettlements()
    .map(({ names: [name], lat, lon, population, featureCode }) => {
      const [[x, y]] = projectRing([[lon, lat]]);
      return {
        name: PREFERRED_NAMES[name] ?? name,
        x,
        y,
        priority:
          Math.max(population, MIN_POPULATION) *
          (POPULATION_WEIGHTS[featureCode] ?? 0),
      };
    })
    .filter(({ priority }) => priority > 0)
    .sort((a, b) => b.priority - a.priority);

type CityRow = [minZoom: number, x: number, y: number, name: string];

/**
 * Returns cities from north to south, in path units. Their density is even,
 * so a sparsely populated region gets the names of its small towns.
 */
export const buildCityLabels = (): CityRow[] => {
  const rows: CityRow[] = [];
  for (const { name, x, y, priority } of readCities()) {
    const computeDistance = (row: CityRow) =>
      Math.sqrt((row[1] - x) ** 2 + (row[2] - y) ** 2);
    if (rows.every(row => computeDistance(row) >= MIN_DISTANCE)) {
      const distance = Math.min(...rows.map(computeDistance));
      const minZoom = Math.max(
        computeZoom(distance / PATH_EXTENT, MIN_SEPARATION_PX),
        computeZoomFloor(priority),
      );
      rows.push([Number(minZoom.toFixed(1)), x, y, name]);
    }
  }
  return rows.sort((a, b) => a[2] - b[2]);
};
