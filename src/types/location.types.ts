import type { Coordinates } from './geo.types';

export type RadiusKm = 25 | 50 | 100 | 250;

export interface CountryRef {
  kind: 'country';
  countryCode: string;
}

/** Holds its own coordinates, so a stored city survives a change of the gazetteer. */
export interface CityRef extends Coordinates {
  kind: 'city';
  name: string;
  countryCode: string;
  radiusKm: RadiusKm;
}

export type LocationRef = CountryRef | CityRef;

export type WatchAlertLevel = 'major' | 'serious' | 'off';

export type WatchedLocation = LocationRef & {
  /** Derived from the location without its radius, so it is equal on every phone. */
  id: string;
  alertLevel: WatchAlertLevel;
  createdAt: number;
};
