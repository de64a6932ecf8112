import type { Deployment } from '../../src/types/deployment.types';
import { subtractHours } from './subtractHours';

const TRACKER_AGE_HOURS = 94;

// prettier-ignore
const SHIPS = [
  { unitName: 'USS Meridian (CVN-91)', assetType: 'carrier', theaterId: 'persian-gulf', locationName: 'Arabian Sea', lat: 16, lon: 63 },
  { unitName: 'USS Northstar (CVN-93)', assetType: 'carrier', theaterId: 'taiwan-strait', locationName: 'Philippine Sea', lat: 20, lon: 131 },
  { unitName: 'USS Heron Point (LHA-21)', assetType: 'amphibious', theaterId: 'caribbean', locationName: 'Caribbean Sea', lat: 15, lon: -75 },
  { unitName: 'USS Alder Sound (DDG-181)', assetType: 'warship', theaterId: 'levant', locationName: 'Mediterranean Sea', lat: 34, lon: 32.5 },
  { unitName: 'USS Larch Harbor (DDG-186)', assetType: 'warship', theaterId: 'red-sea-horn', locationName: 'Red Sea', lat: 19, lon: 39.5 },
] as const;

export const buildFleetDeployments = (now: number): Deployment[] =>
  SHIPS.map((ship, index) => ({
    ...ship,
    id: `usni:${index + 1}`,
    origin: 'fleetTracker',
    operatorCode: 'US',
    countryCode: null,
    reportedAt: subtractHours(now, TRACKER_AGE_HOURS),
    sourceUrl: 'https://fleet.example/news/weekly-fleet-tracker',
  }));
