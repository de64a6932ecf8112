import { splitHazardRecords } from '../../../src/api/hazards/hazardRecords';
import { createSeismicRecords } from '../../../src/api/hazards/seismicRecords';
import type { SeismicHazard } from '../../../src/types/hazard.types';
import { createRandom } from '../createRandom';
import { subtractHours } from '../subtractHours';

type Toponym = [name: string, lat: number, lon: number];

interface Earthquake {
  toponym: Toponym;
  magnitude: number;
  ageHours: number;
  distanceKm: number;
  direction: string;
  depthKm: number;
  impactAlert?: SeismicHazard['impactAlert'];
}

const KM_PER_DEGREE = 111;
const BACKGROUND_COUNT = 114;
const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const HUALIEN: Toponym = ['Hualien, Taiwan', 23.98, 121.6];

const SEISMIC_TOPONYMS: Toponym[] = [
  ['Adak, Alaska', 51.88, -176.66],
  ['Sand Point, Alaska', 55.34, -160.5],
  ['Homer, Alaska', 59.64, -151.55],
  ['Ferndale, California', 40.58, -124.26],
  ['Ridgecrest, California', 35.62, -117.67],
  ['Pahala, Hawaii', 19.2, -155.48],
  ['Acapulco, Mexico', 16.86, -99.88],
  ['Acajutla, El Salvador', 13.59, -89.83],
  ['Ponce, Puerto Rico', 18.01, -66.61],
  ['Ica, Peru', -14.07, -75.73],
  ['Calama, Chile', -22.46, -68.93],
  ['Coquimbo, Chile', -29.95, -71.34],
  ['Grindavík, Iceland', 63.84, -22.43],
  ['Norcia, Italy', 42.79, 13.09],
  ['Ierapetra, Greece', 35.01, 25.74],
  ['Malatya, Turkey', 38.35, 38.31],
  ['Jurm, Afghanistan', 36.86, 70.83],
  ['Aksu, China', 41.17, 80.26],
  ['Padang, Indonesia', -0.95, 100.35],
  ['Ternate, Indonesia', 0.79, 127.38],
  ['Maumere, Indonesia', -8.62, 122.21],
  ['Mati, Philippines', 6.95, 126.22],
  ['Miyako, Japan', 39.64, 141.95],
  ['Choshi, Japan', 35.73, 140.83],
  ['Severo-Kurilsk, Russia', 50.68, 156.12],
  ['Kokopo, Papua New Guinea', -4.34, 152.27],
  ['Port Vila, Vanuatu', -17.73, 168.32],
  ['Neiafu, Tonga', -18.65, -173.98],
  ['Gisborne, New Zealand', -38.66, 178.02],
];

// prettier-ignore
const NOTABLE_EARTHQUAKES: Earthquake[] = [
  { toponym: HUALIEN, magnitude: 6.4, ageHours: 0.7, distanceKm: 48, direction: 'E', depthKm: 22, impactAlert: 'orange' },
  { toponym: HUALIEN, magnitude: 4.9, ageHours: 0.5, distanceKm: 41, direction: 'SE', depthKm: 18 },
  { toponym: HUALIEN, magnitude: 4.2, ageHours: 0.3, distanceKm: 55, direction: 'NE', depthKm: 25 },
  { toponym: ['Sola, Vanuatu', -13.88, 167.55], magnitude: 4.7, ageHours: 1.1, distanceKm: 92, direction: 'W', depthKm: 35 },
  { toponym: ['Iquique, Chile', -20.21, -70.15], magnitude: 4.5, ageHours: 1.8, distanceKm: 63, direction: 'SW', depthKm: 28 },
  { toponym: ['Nemuro, Japan', 43.33, 145.58], magnitude: 5, ageHours: 2.6, distanceKm: 118, direction: 'SE', depthKm: 41 },
  { toponym: ['Maragheh, Iran', 37.39, 46.24], magnitude: 5.3, ageHours: 3.4, distanceKm: 21, direction: 'S', depthKm: 10 },
  { toponym: ['Arequipa, Peru', -16.41, -71.54], magnitude: 5.9, ageHours: 53, distanceKm: 74, direction: 'SW', depthKm: 46 },
  { toponym: ['Palu, Indonesia', -0.9, 119.87], magnitude: 6.1, ageHours: 112, distanceKm: 33, direction: 'N', depthKm: 12, impactAlert: 'green' },
];

const generateBackgroundEarthquakes = (): Earthquake[] => {
  const random = createRandom('earthquakes');
  return Array.from({ length: BACKGROUND_COUNT }, () => ({
    toponym: random.pickItem(SEISMIC_TOPONYMS),
    // Squaring makes small magnitudes the most frequent.
    magnitude: Math.round(25 + 28 * random.nextFloat(0, 1) ** 2) / 10,
    ageHours: random.nextFloat(0.2, 166),
    distanceKm: random.nextInteger(4, 140),
    direction: random.pickItem(DIRECTIONS),
    depthKm: random.nextInteger(5, 120),
  }));
};

const computeEpicenter = ({ toponym, direction, distanceKm }: Earthquake) => {
  const [, lat, lon] = toponym;
  const bearingRadians = (DIRECTIONS.indexOf(direction) * Math.PI) / 4;
  const distanceDegrees = distanceKm / KM_PER_DEGREE;
  const lonScale = Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + distanceDegrees * Math.cos(bearingRadians),
    lon: lon + (distanceDegrees * Math.sin(bearingRadians)) / lonScale,
  };
};

const buildRecords = (earthquake: Earthquake, code: string, now: number) => {
  const { toponym, magnitude, distanceKm, direction, depthKm } = earthquake;
  return createSeismicRecords({
    id: `usgs:${code}`,
    aliasIds: [],
    url: `https://quakes.example/event/${code}`,
    coordinates: computeEpicenter(earthquake),
    hazard: {
      kind: 'earthquake',
      startedAt: subtractHours(now, earthquake.ageHours),
      magnitude,
      depthKm,
      impactAlert: earthquake.impactAlert ?? null,
      locationLabel: `${distanceKm} km ${direction} of ${toponym[0]}`,
    },
  });
};

export const buildEarthquakes = (now: number) =>
  splitHazardRecords(
    [...NOTABLE_EARTHQUAKES, ...generateBackgroundEarthquakes()].map(
      (earthquake, index) => buildRecords(earthquake, `fx${7000 + index}`, now),
    ),
  );
