import type { AdvisoryChange } from './advisory.types';
import type { Coordinates } from './geo.types';
import type { Story } from './story.types';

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

/** The week of one watched location, and what is new in it since the previous visit. */
export interface WatchSummary {
  location: WatchedLocation;
  storyCount: number;
  seriousCount: number;
  /** Newest first. */
  newStories: Story[];
  newSeriousCount: number;
  /** For a city, the new serious stories that name only its country. */
  newCountryOnlySeriousCount: number;
  isDeveloping: boolean;
  hasOutage: boolean;
  advisoryChange: AdvisoryChange | undefined;
  hasWar: boolean;
  hasFewPublishers: boolean;
  hasDisabledLocalFeed: boolean;
}
