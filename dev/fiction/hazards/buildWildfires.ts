import { createPointFeature } from '../../../src/api/hazards/createPointFeature';
import { API_SOURCES } from '../../../src/config/sources';
import type { MapFeature } from '../../../src/types/map.types';
import { subtractHours } from '../subtractHours';

type WildfireRow = [
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  areaHectares: number,
  ageHours: number,
];

const BURN_DURATION_HOURS = 60;

const WILDFIRES: WildfireRow[] = [
  ['Juniper Wash Wildfire, California', 'US', 34.5, -118.6, 1850, 7],
  ['Tin Cup Wildfire, Texas', 'US', 35.6, -101.3, 2900, 29],
  ['Dry Fork Wildfire, Oklahoma', 'US', 36.5, -99.5, 640, 61],
  ['Sawgrass Bend Wildfire, Florida', 'US', 26.1, -81.1, 410, 126],
];

export const buildWildfires = (now: number): MapFeature[] =>
  WILDFIRES.map(
    ([name, countryCode, lat, lon, areaHectares, ageHours], index) =>
      createPointFeature(
        { lat, lon },
        {
          id: `eonet:WF${index + 1}`,
          layer: 'wildfires',
          name,
          observedAt: subtractHours(now, ageHours),
          source: API_SOURCES.eonet.name,
          url: `https://alerts.example/eonet/wildfire/${index + 1}`,
          countryCode,
          details: {
            kind: 'wildfire',
            areaHectares,
            alertLevel: null,
            startedAt: subtractHours(now, ageHours + BURN_DURATION_HOURS),
          },
        },
      ),
  );
