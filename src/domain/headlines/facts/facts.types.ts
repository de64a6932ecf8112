import type { HighSeverityEventType } from '../../../types/severity.types';

/** An `armedAttack` is on several people in public. It has a category, but needs deaths to be serious. */
export type EventType = HighSeverityEventType | 'armedAttack';

/** `endangered` people are missing, trapped or abducted. `affected` people lost their homes or utilities. */
export type Scale =
  'deaths' | 'endangered' | 'injured' | 'affected' | 'magnitude';

/** A `background` event happened, but is not the news or did no harm: "Schools shut after coup". */
export type Status =
  | 'occurred'
  | 'background'
  | 'denied'
  | 'threatened'
  | 'past'
  | 'cumulative'
  | 'discussed';

/** One assertion of a headline. */
export interface Fact {
  type: EventType | Scale | 'incident' | 'topic';
  /** The number of people, or the magnitude. 0 if the headline gives none. */
  quantity: number;
  status: Status;
}

/** From the most to the least assertive: "kills 30", "ferry sinks", "deadly attack". */
export type Wording = 'count' | 'statement' | 'reference';

/** A fact before its status is known. */
export interface Claim extends Omit<Fact, 'status'> {
  wording: Wording;
  /** The index of the first symbol of each of its parts, ascending. */
  starts: number[];
  end: number;
}
