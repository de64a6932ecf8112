import type { TheaterDefinition } from '../types/theater.types';

/** Bounds are half-open, `min <= value < max`, and none crosses the antimeridian. */
export const THEATERS: readonly TheaterDefinition[] = [
  {
    id: 'eastern-europe',
    bounds: { minLat: 40, minLon: 19, maxLat: 60, maxLon: 57 },
  },
  {
    id: 'baltic',
    bounds: { minLat: 54, minLon: 9, maxLat: 66, maxLon: 31 },
  },
  {
    id: 'levant',
    bounds: { minLat: 29, minLon: 32, maxLat: 38, maxLon: 42.5 },
  },
  {
    id: 'persian-gulf',
    bounds: { minLat: 22, minLon: 42.5, maxLat: 40, maxLon: 61.7 },
  },
  {
    id: 'red-sea-horn',
    bounds: { minLat: -2, minLon: 37.3, maxLat: 22, maxLon: 55 },
  },
  {
    id: 'sudan',
    bounds: { minLat: 4.5, minLon: 21.8, maxLat: 22, maxLon: 37.3 },
  },
  {
    id: 'sahel',
    bounds: { minLat: 4.5, minLon: -18, maxLat: 25, maxLon: 21.8 },
  },
  {
    id: 'central-africa',
    bounds: { minLat: -14, minLon: 8, maxLat: 4.5, maxLon: 35 },
  },
  {
    id: 'south-asia',
    bounds: { minLat: 5, minLon: 61.7, maxLat: 38.5, maxLon: 92.2 },
  },
  {
    id: 'southeast-asia',
    bounds: { minLat: 5.5, minLon: 92.2, maxLat: 28.6, maxLon: 108 },
  },
  {
    id: 'south-china-sea',
    bounds: { minLat: 2, minLon: 108, maxLat: 21.5, maxLon: 127 },
  },
  {
    id: 'taiwan-strait',
    bounds: { minLat: 21.5, minLon: 116, maxLat: 28, maxLon: 129 },
  },
  {
    id: 'korean-peninsula',
    bounds: { minLat: 34, minLon: 124, maxLat: 43.1, maxLon: 131 },
  },
  {
    id: 'caribbean',
    bounds: { minLat: -5, minLon: -90, maxLat: 24, maxLon: -59 },
  },
];
