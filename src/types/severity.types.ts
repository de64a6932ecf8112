/** Rare events that are serious whether or not a headline gives a death count. */
export type HighSeverityEventType =
  | 'invasion'
  | 'interstateStrike'
  | 'massAirAttack'
  | 'coup'
  | 'governmentFall'
  | 'assassination'
  | 'nuclearOrChemicalAttack'
  | 'nuclearAccident'
  | 'waterwayClosure'
  | 'massacre'
  | 'catastrophe'
  | 'massAttack'
  | 'assassinationAttempt'
  | 'nuclearTest'
  | 'airDisaster'
  | 'shipwreck'
  | 'damFailure'
  | 'blackout'
  | 'internetShutdown'
  | 'cyberDisruption'
  | 'infrastructureDamage'
  | 'parliamentStormed'
  | 'healthEmergency';

/** The fact that decided a severity. Each has a sentence at the translation key `severity.reasons.<reason>`. */
export type SeverityReason =
  | HighSeverityEventType
  | 'massCasualties'
  | 'deaths'
  | 'livesAtRisk'
  | 'manyAffected'
  | 'strongEarthquake'
  | 'incident'
  | 'denied'
  | 'threatened'
  | 'past'
  | 'development'
  | 'cumulative'
  | 'commentary'
  | 'uncategorized'
  | 'unsupportedLanguage'
  // GDELT's tone of the whole article.
  | 'articleTone'
  // Hazards: USGS, GDACS, and the other providers' measurements.
  | 'magnitude'
  | 'alertLevel'
  | 'measurement';
