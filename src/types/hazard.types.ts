/** An earthquake, or an event that the USGS classifies as a nuclear explosion. */
export interface SeismicHazard {
  kind: 'earthquake' | 'nuclearExplosion';
  startedAt: number;
  /** Null only for a nuclear explosion that has not been measured. */
  magnitude: number | null;
  depthKm: number | null;
  /** The USGS's estimate of fatalities and economic loss. */
  impactAlert: 'green' | 'yellow' | 'orange' | 'red' | null;
  /** English text such as "48 km E of Hualien, Taiwan". Can be empty. */
  locationLabel: string;
}

export interface AlertArea {
  /** The provider's English name of a country or a sea area. */
  name: string;
  countryCode: string | null;
}

/** An event for which GDACS has estimated the impact. */
export interface AlertHazard {
  kind: 'cyclone' | 'flood' | 'eruption' | 'wildfire';
  /** The real start. It can precede the feed event's `publishedAt` by months. */
  startedAt: number;
  lastActiveAt: number;
  alertLevel: 'green' | 'orange' | 'red';
  /** The name of a storm or a volcano. */
  name: string | null;
  areas: AlertArea[];
  peakWindKmh: number | null;
  burnedHectares: number | null;
}

/** The facts from which a hazard's title and summary are composed in each language. */
export type HazardDetails = SeismicHazard | AlertHazard;
