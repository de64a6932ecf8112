/** Rare events that are serious whether or not a headline gives a death count. */
export const HIGH_SEVERITY_EVENT_TYPES = [
  'invasion',
  'interstateStrike',
  'massAirAttack',
  'coup',
  'governmentFall',
  'cityCapture',
  'assassination',
  'nuclearOrChemicalAttack',
  'nuclearAccident',
  'waterwayClosure',
  'massacre',
  'catastrophe',
  'massAttack',
  'assassinationAttempt',
  'nuclearTest',
  'airDisaster',
  'shipwreck',
  'damFailure',
  'stampede',
  'massEmergency',
  'blackout',
  'internetShutdown',
  'cyberDisruption',
  'infrastructureDamage',
  'parliamentStormed',
  'healthEmergency',
] as const;

/** Each has a sentence at the translation key `severity.reasons.<reason>`. */
export const SEVERITY_REASONS = [
  ...HIGH_SEVERITY_EVENT_TYPES,
  'massCasualties',
  'deaths',
  'livesAtRisk',
  'manyAffected',
  'strongEarthquake',
  'incident',
  'denied',
  'threatened',
  'past',
  'development',
  'cumulative',
  'commentary',
  'uncategorized',
  'unsupportedLanguage',
  // GDELT's tone of the whole article.
  'articleTone',
  // Hazards: USGS and GDACS.
  'magnitude',
  'alertLevel',
] as const;

export type HighSeverityEventType = (typeof HIGH_SEVERITY_EVENT_TYPES)[number];

/** The fact that decided a severity. */
export type SeverityReason = (typeof SEVERITY_REASONS)[number];
