import type { TermList } from '../../text/termList';
import type { EventType, Wording } from '../facts.types';

/** A term of each of `parts`, in order and in one clause, with at most `maxGap` symbols between two. */
export interface EventPattern {
  wording: Wording;
  maxGap: number;
  parts: TermList[];
}

export interface EventRule {
  type: EventType | 'deaths';
  /** One is enough. */
  patterns: EventPattern[];
  /** The title must also have one of these terms. */
  requires?: TermList;
  /** The title must have none of these terms. */
  excludes?: TermList;
}

/** Defines a pattern with a finite verb: "ferry sinks". */
export const defineStatement = (
  maxGap: number,
  ...parts: TermList[]
): EventPattern => ({ wording: 'statement', maxGap, parts });

/** Defines a pattern that only names the event, and so yields to more cues: "ferry disaster". */
export const defineReference = (
  maxGap: number,
  ...parts: TermList[]
): EventPattern => ({ wording: 'reference', maxGap, parts });
