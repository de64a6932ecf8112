export interface Coordinates {
  lat: number;
  lon: number;
}

/** `minLon` is greater than `maxLon` when the bounds cross the antimeridian. */
export interface Bounds {
  minLat: number;
  minLon: number;
  maxLat: number;
  maxLon: number;
}

/** GeoJSON axis order. */
export type Position = [lon: number, lat: number];

/** `exact` is a provider's measurement. The others are the label point of a toponym. */
export type LocationPrecision = 'exact' | 'city' | 'region' | 'sea' | 'country';

export interface ResolvedLocation extends Coordinates {
  /** English name of the toponym, without its country: "Odesa", "Red Sea". */
  name: string;
  /** ISO 3166-1 alpha-2. Null for a sea or a region that spans countries. */
  countryCode: string | null;
  precision: LocationPrecision;
}
