import { createCountryFeature } from '../../../src/api/hazards/createCountryFeature';
import { API_SOURCES } from '../../../src/config/sources';
import type { MapFeature } from '../../../src/types/map.types';
import { subtractHours } from '../subtractHours';

type ScanOriginRow = [countryCode: string, networkCount: number];

const SCAN_ORIGINS: ScanOriginRow[] = [
  ['US', 8],
  ['NL', 5],
  ['BG', 3],
  ['DE', 2],
  ['SG', 1],
  ['BR', 1],
];

export const buildScanOrigins = (now: number): MapFeature[] =>
  SCAN_ORIGINS.flatMap(
    ([countryCode, networkCount]) =>
      createCountryFeature(API_SOURCES.dshield, countryCode, {
        layer: 'cyber',
        observedAt: subtractHours(now, 1),
        url: 'https://scans.example/block-list',
        details: { kind: 'scanOrigin', networkCount },
      }) ?? [],
  );
