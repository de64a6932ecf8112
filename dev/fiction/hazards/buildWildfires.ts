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

const WILDFIRES: Record<'gdacs' | 'eonet', WildfireRow[]> = {
  gdacs: [
    ['Forest fire in Australia', 'AU', -37.2, 142.4, 48200, 3],
    ['Forest fire in Australia', 'AU', -36.6, 147.3, 12900, 9],
    ['Forest fire in Australia', 'AU', -32.1, 117.2, 7400, 31],
    ['Forest fire in Australia', 'AU', -19.8, 133.5, 22600, 52],
    ['Forest fire in Australia', 'AU', -21.4, 120.9, 9100, 118],
    ['Forest fire in Chile', 'CL', -33.1, -71.4, 8600, 5],
    ['Forest fire in Chile', 'CL', -37.4, -72.5, 6100, 44],
    ['Forest fire in Argentina', 'AR', -42.2, -71.4, 5300, 20],
    ['Forest fire in Venezuela', 'VE', 7.6, -68.4, 5900, 97],
    ['Forest fire in South Sudan', 'SS', 7.4, 27.6, 14800, 11],
    ['Forest fire in South Sudan', 'SS', 6.5, 32.9, 10200, 27],
    ['Forest fire in South Sudan', 'SS', 8.3, 25.9, 6700, 64],
    ['Forest fire in Central African Republic', 'CF', 8.1, 22.3, 17300, 14],
    ['Forest fire in Central African Republic', 'CF', 6.7, 24.1, 8800, 38],
    ['Forest fire in Chad', 'TD', 9.6, 19.4, 7200, 22],
    ['Forest fire in Ethiopia', 'ET', 7.9, 34.2, 6400, 57],
    ['Forest fire in Ghana', 'GH', 9.5, -1.7, 5500, 83],
    ['Forest fire in Cambodia', 'KH', 13.7, 105.2, 5100, 141],
  ],
  eonet: [
    ['Juniper Wash Wildfire, California', 'US', 34.5, -118.6, 1850, 7],
    ['Tin Cup Wildfire, Texas', 'US', 35.6, -101.3, 2900, 29],
    ['Dry Fork Wildfire, Oklahoma', 'US', 36.5, -99.5, 640, 61],
    ['Sawgrass Bend Wildfire, Florida', 'US', 26.1, -81.1, 410, 126],
  ],
};

export const buildWildfires = (
  sourceId: keyof typeof WILDFIRES,
  now: number,
): MapFeature[] =>
  WILDFIRES[sourceId].map(
    ([name, countryCode, lat, lon, areaHectares, ageHours], index) =>
      createPointFeature(
        { lat, lon },
        {
          id: `${sourceId}:WF${index + 1}`,
          layer: 'wildfires',
          name,
          observedAt: subtractHours(now, ageHours),
          source: API_SOURCES[sourceId].name,
          url: `https://alerts.example/${sourceId}/wildfire/${index + 1}`,
          countryCode,
          details: {
            kind: 'wildfire',
            areaHectares,
            alertLevel: sourceId === 'gdacs' ? 'green' : null,
            startedAt: subtractHours(now, ageHours + BURN_DURATION_HOURS),
          },
        },
      ),
  );
