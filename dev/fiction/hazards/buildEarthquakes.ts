import { createPointFeature } from '../../../src/api/hazards/createPointFeature';
import type { Severity } from '../../../src/types/event.types';
import type { MapFeature } from '../../../src/types/map.types';
import type { HazardRecord } from '../../../src/types/source.types';
import { createRandom } from '../createRandom';
import { subtractHours } from '../subtractHours';

type Toponym = [name: string, countryCode: string, lat: number, lon: number];

interface Earthquake {
  toponym: Toponym;
  magnitude: number;
  ageHours: number;
  distanceKm: number;
  direction: string;
  depthKm: number;
  /** Defaults to 1, the severity of every earthquake below M5.5. */
  severity?: Severity;
}

const KM_PER_DEGREE = 111;
const MIN_FEED_MAGNITUDE = 4.5;
const BACKGROUND_COUNT = 114;
const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

const HUALIEN: Toponym = ['Hualien, Taiwan', 'TW', 23.98, 121.6];

const SEISMIC_TOPONYMS: Toponym[] = [
  ['Adak, Alaska', 'US', 51.88, -176.66],
  ['Sand Point, Alaska', 'US', 55.34, -160.5],
  ['Homer, Alaska', 'US', 59.64, -151.55],
  ['Ferndale, California', 'US', 40.58, -124.26],
  ['Ridgecrest, California', 'US', 35.62, -117.67],
  ['Pahala, Hawaii', 'US', 19.2, -155.48],
  ['Acapulco, Mexico', 'MX', 16.86, -99.88],
  ['Acajutla, El Salvador', 'SV', 13.59, -89.83],
  ['Ponce, Puerto Rico', 'PR', 18.01, -66.61],
  ['Ica, Peru', 'PE', -14.07, -75.73],
  ['Calama, Chile', 'CL', -22.46, -68.93],
  ['Coquimbo, Chile', 'CL', -29.95, -71.34],
  ['Grindavík, Iceland', 'IS', 63.84, -22.43],
  ['Norcia, Italy', 'IT', 42.79, 13.09],
  ['Ierapetra, Greece', 'GR', 35.01, 25.74],
  ['Malatya, Turkey', 'TR', 38.35, 38.31],
  ['Jurm, Afghanistan', 'AF', 36.86, 70.83],
  ['Aksu, China', 'CN', 41.17, 80.26],
  ['Padang, Indonesia', 'ID', -0.95, 100.35],
  ['Ternate, Indonesia', 'ID', 0.79, 127.38],
  ['Maumere, Indonesia', 'ID', -8.62, 122.21],
  ['Mati, Philippines', 'PH', 6.95, 126.22],
  ['Miyako, Japan', 'JP', 39.64, 141.95],
  ['Choshi, Japan', 'JP', 35.73, 140.83],
  ['Severo-Kurilsk, Russia', 'RU', 50.68, 156.12],
  ['Kokopo, Papua New Guinea', 'PG', -4.34, 152.27],
  ['Port Vila, Vanuatu', 'VU', -17.73, 168.32],
  ['Neiafu, Tonga', 'TO', -18.65, -173.98],
  ['Gisborne, New Zealand', 'NZ', -38.66, 178.02],
];

// prettier-ignore
const NOTABLE_EARTHQUAKES: Earthquake[] = [
  { toponym: HUALIEN, magnitude: 6.4, ageHours: 0.7, distanceKm: 48, direction: 'E', depthKm: 22, severity: 4 },
  { toponym: HUALIEN, magnitude: 4.9, ageHours: 0.5, distanceKm: 41, direction: 'SE', depthKm: 18 },
  { toponym: HUALIEN, magnitude: 4.2, ageHours: 0.3, distanceKm: 55, direction: 'NE', depthKm: 25 },
  { toponym: ['Maragheh, Iran', 'IR', 37.39, 46.24], magnitude: 5.3, ageHours: 3.4, distanceKm: 21, direction: 'S', depthKm: 10 },
  { toponym: ['Arequipa, Peru', 'PE', -16.41, -71.54], magnitude: 5.9, ageHours: 53, distanceKm: 74, direction: 'SW', depthKm: 46, severity: 2 },
  { toponym: ['Palu, Indonesia', 'ID', -0.9, 119.87], magnitude: 6.1, ageHours: 112, distanceKm: 33, direction: 'N', depthKm: 12, severity: 3 },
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
  const [, , lat, lon] = toponym;
  const bearingRadians = (DIRECTIONS.indexOf(direction) * Math.PI) / 4;
  const distanceDegrees = distanceKm / KM_PER_DEGREE;
  const lonScale = Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + distanceDegrees * Math.cos(bearingRadians),
    lon: lon + (distanceDegrees * Math.sin(bearingRadians)) / lonScale,
  };
};

export const buildEarthquakes = (now: number) => {
  const features: MapFeature[] = [];
  const hazards: HazardRecord[] = [];
  const earthquakes = [
    ...NOTABLE_EARTHQUAKES,
    ...generateBackgroundEarthquakes(),
  ];
  earthquakes.forEach((earthquake, index) => {
    const { magnitude, distanceKm, direction, depthKm } = earthquake;
    const [toponymName, countryCode] = earthquake.toponym;
    const { lat, lon } = computeEpicenter(earthquake);
    const id = `usgs:fx${7000 + index}`;
    const url = `https://quakes.example/event/fx${7000 + index}`;
    const title = `M ${magnitude.toFixed(1)} earthquake, ${distanceKm} km ${direction} of ${toponymName}`;
    const observedAt = subtractHours(now, earthquake.ageHours);
    const isInFeed = magnitude >= MIN_FEED_MAGNITUDE;
    features.push(
      createPointFeature(
        { lat, lon },
        {
          id,
          layer: 'earthquakes',
          name: title,
          magnitude,
          observedAt,
          source: 'USGS',
          url,
          countryCode,
          eventId: isInFeed ? id : null,
          details: { kind: 'earthquake', depthKm },
        },
      ),
    );
    if (isInFeed) {
      hazards.push({
        id,
        url,
        title,
        summary: `Depth ${depthKm} km.`,
        publishedAt: observedAt,
        severity: earthquake.severity ?? 1,
        lat,
        lon,
        locationName: toponymName.split(',')[0],
        countryCode,
        layer: 'earthquakes',
      });
    }
  });
  return { features, hazards };
};
