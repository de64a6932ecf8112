import { createAlertRecords } from '../../../src/api/hazards/alertRecords';
import { splitHazardRecords } from '../../../src/api/hazards/hazardRecords';
import { getCountryName } from '../../../src/domain/geo/countries';
import type { AlertHazard } from '../../../src/types/hazard.types';
import { subtractHours } from '../subtractHours';

type AlertRow = [
  countryCodes: string,
  lat: number,
  lon: number,
  ageHours: number,
  fields: Partial<AlertHazard>,
];

const BURN_DURATION_HOURS = 60;

// prettier-ignore
const ALERTS: AlertRow[] = [
  ['MZ', -19.8, 35.1, 9, { kind: 'cyclone', alertLevel: 'red', name: 'TAMARA', peakWindKmh: 165 }],
  ['ID', -6.9, 110.4, 47, { kind: 'flood', alertLevel: 'orange' }],
  ['FJ', -17.2, 178.6, 88, { kind: 'cyclone', alertLevel: 'orange', name: 'OSKAR', peakWindKmh: 130 }],
  ['BO BR', -14.8, -64.9, 131, { kind: 'flood', alertLevel: 'orange' }],
  ['AU', -37.2, 142.4, 3, { burnedHectares: 48200 }],
  ['AU', -36.6, 147.3, 9, { burnedHectares: 12900 }],
  ['AU', -32.1, 117.2, 31, { burnedHectares: 7400 }],
  ['AU', -19.8, 133.5, 52, { burnedHectares: 22600 }],
  ['AU', -21.4, 120.9, 118, { burnedHectares: 9100 }],
  ['CL', -33.1, -71.4, 5, { burnedHectares: 8600 }],
  ['CL', -37.4, -72.5, 44, { burnedHectares: 6100 }],
  ['AR', -42.2, -71.4, 20, { burnedHectares: 5300 }],
  ['VE', 7.6, -68.4, 97, { burnedHectares: 5900 }],
  ['SS', 7.4, 27.6, 11, { burnedHectares: 14800 }],
  ['SS', 6.5, 32.9, 27, { burnedHectares: 10200 }],
  ['SS', 8.3, 25.9, 64, { burnedHectares: 6700 }],
  ['CF', 8.1, 22.3, 14, { burnedHectares: 17300 }],
  ['CF', 6.7, 24.1, 38, { burnedHectares: 8800 }],
  ['TD', 9.6, 19.4, 22, { burnedHectares: 7200 }],
  ['ET', 7.9, 34.2, 57, { burnedHectares: 6400 }],
  ['GH', 9.5, -1.7, 83, { burnedHectares: 5500 }],
  ['KH', 13.7, 105.2, 141, { burnedHectares: 5100 }],
];

/** A row without a kind is a green fire. */
export const buildDisasterAlerts = (now: number) =>
  splitHazardRecords(
    ALERTS.map(([countryCodes, lat, lon, ageHours, fields], index) => {
      const observedAt = subtractHours(now, ageHours);
      const startedAt = subtractHours(
        observedAt,
        fields.kind ? 0 : BURN_DURATION_HOURS,
      );
      return createAlertRecords({
        id: `gdacs:AL${index + 1}`,
        url: `https://alerts.example/report/${index + 1}`,
        coordinates: { lat, lon },
        publishedAt: startedAt,
        observedAt,
        hazard: {
          kind: 'wildfire',
          startedAt,
          lastActiveAt: observedAt,
          alertLevel: 'green',
          name: null,
          areas: countryCodes.split(' ').map(countryCode => ({
            name: getCountryName(countryCode, 'en'),
            countryCode,
          })),
          peakWindKmh: null,
          burnedHectares: null,
          ...fields,
        },
      });
    }),
  );
