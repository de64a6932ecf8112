import type { HazardRecord } from '../../../src/types/source.types';
import { subtractHours } from '../subtractHours';

type Alert = Omit<
  HazardRecord,
  'id' | 'url' | 'publishedAt' | 'locationName' | 'layer'
> & {
  ageHours: number;
};

const ALERTS: Alert[] = [
  {
    title: 'Red alert: Tropical cyclone in Mozambique',
    summary: 'Winds of up to 165 km/h. About 1.2 million people are exposed.',
    ageHours: 9,
    severity: 5,
    lat: -19.8,
    lon: 35.1,
    countryCode: 'MZ',
  },
  {
    title: 'Orange alert: Flood in Indonesia',
    summary: 'About 41,000 people have been displaced.',
    ageHours: 47,
    severity: 4,
    lat: -6.9,
    lon: 110.4,
    countryCode: 'ID',
  },
  {
    title: 'Orange alert: Tropical cyclone in Fiji',
    summary: 'Winds of up to 130 km/h. About 180,000 people are exposed.',
    ageHours: 88,
    severity: 4,
    lat: -17.2,
    lon: 178.6,
    countryCode: 'FJ',
  },
  {
    title: 'Orange alert: Flood in Bolivia',
    summary: 'About 16,000 people have been displaced.',
    ageHours: 131,
    severity: 4,
    lat: -14.8,
    lon: -64.9,
    countryCode: 'BO',
  },
];

export const buildDisasterAlerts = (now: number): HazardRecord[] =>
  ALERTS.map(({ ageHours, ...alert }, index) => ({
    ...alert,
    id: `gdacs:AL${index + 1}`,
    url: `https://alerts.example/report/${index + 1}`,
    publishedAt: subtractHours(now, ageHours),
    locationName: null,
    layer: null,
  }));
