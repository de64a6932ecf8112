import type { TermList } from '../../text/termList';
import type { EventType, Wording } from '../facts.types';

/** Matches a title that has a term of each of `parts`. */
export interface EventPattern {
  /** An invented headline that the pattern matches, which a test checks. */
  example: string;
  wording: Wording;
  parts: TermList[];
  /** If set, the terms must be in order and in one clause, with at most this many symbols between two. */
  maxGap?: number;
}

export interface EventRule {
  type: EventType | 'deaths';
  /** One is enough. */
  patterns: EventPattern[];
  /** The title must also have one of these terms. */
  requires?: TermList;
  /** The title must have none of these terms. */
  excludes?: TermList;
  /** A match must name two countries that are not already at war. */
  requiresNewBelligerents?: boolean;
}

/** Defines a pattern with a finite verb: "ferry sinks". */
export const defineStatement = (
  example: string,
  maxGap: number,
  ...parts: TermList[]
): EventPattern => ({ example, wording: 'statement', maxGap, parts });

/** Defines a pattern that only names the event, and so yields to more cues: "ferry disaster". */
export const defineReference = (
  example: string,
  maxGap: number,
  ...parts: TermList[]
): EventPattern => ({ example, wording: 'reference', maxGap, parts });

/** Defines a pattern whose terms can stand anywhere in the title. It yields to the same cues as a reference. */
export const defineCombination = (
  example: string,
  ...parts: TermList[]
): EventPattern => ({ example, wording: 'reference', parts });
