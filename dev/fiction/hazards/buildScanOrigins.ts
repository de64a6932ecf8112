import type { MapFeature } from '../../../src/types/map.types';
import { subtractHours } from '../subtractHours';

type ScanOriginRow = [
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  networkCount: number,
];

const SCAN_ORIGINS: ScanOriginRow[] = [
  ['United States', 'US', 39.5, -97.5, 8],
  ['Netherlands', 'NL', 52.4, 5.6, 5],
  ['Bulgaria', 'BG', 42.5, 25.2, 3],
  ['Germany', 'DE', 51.0, 9.7, 2],
  ['Singapore', 'SG', 1.4, 103.8, 1],
  ['Brazil', 'BR', -12.1, -49.6, 1],
];

export const buildScanOrigins = (now: number): MapFeature[] =>
  SCAN_ORIGINS.map(([name, countryCode, lat, lon, networkCount]) => ({
    id: `dshield:${countryCode}`,
    layer: 'cyber',
    geometryType: 'point',
    coordinates: [[lon, lat]],
    name,
    magnitude: null,
    observedAt: subtractHours(now, 1),
    source: 'DShield',
    url: 'https://scans.example/block-list',
    countryCode,
    eventId: null,
    details: { kind: 'scanOrigin', networkCount },
  }));
