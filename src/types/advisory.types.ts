/** The ISO 3166-1 alpha-2 code of the government that issues the advice. */
export type AdvisoryIssuerCode = 'US' | 'CA';

/** From normal precautions (1) to advice against all travel (4). */
export type AdvisoryLevel = 1 | 2 | 3 | 4;

/** A government's advice to its own citizens. It is never part of a score. */
export interface TravelAdvisory {
  issuerCode: AdvisoryIssuerCode;
  countryCode: string;
  /** The English name of a separately rated part of the country, such as "Gaza". */
  areaName: string | null;
  level: AdvisoryLevel;
  /** True if the issuer states that parts of the country have a higher risk. */
  hasRegionalAdvisory: boolean;
  /** The issuer's date, which changes with any edit and can be months old. */
  issuedAt: number;
  url: string;
}

/** An advisory whose level differs from that of the previous download. */
export interface AdvisoryChange extends TravelAdvisory {
  id: string;
  previousLevel: AdvisoryLevel;
  /** When the new level was first fetched. */
  fetchedAt: number;
}

export interface AdvisoryCache {
  items: TravelAdvisory[];
  /** Entries that a response omitted. They only supply the previous level if they return. */
  omittedItems: TravelAdvisory[];
  /** Newest first. */
  changes: AdvisoryChange[];
}
