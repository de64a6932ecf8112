import type { EventCategory, Severity, WorldEvent } from './event.types';

/** The reports of one incident or announcement. */
export interface Story {
  /** The `storyId` of its reports. */
  id: string;
  /** The report that a row shows: the first, or the latest escalation. */
  lead: WorldEvent;
  firstReport: WorldEvent;
  /** Every report, newest first. */
  reports: WorldEvent[];
  /** The highest of any report, which is that of `lead`. */
  severity: Severity;
  /** The highest of any report. Null if none gives one. */
  deathCount: number | null;
}

/** An unusual number of recent reports of one category about one country. */
export interface Surge {
  countryCode: string;
  category: EventCategory;
  /** The story that most of the publishers report. */
  storyId: string;
  /** The most severe report of that story within the surge. */
  eventId: string;
  publisherCount: number;
}
