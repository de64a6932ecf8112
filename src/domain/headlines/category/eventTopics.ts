import type { EventType, Fact } from '../facts/facts.types';
import type { Topic } from './findEvidence';

/**
 * The topics that an event type can have. The first applies unless the terms of
 * the headline give another of them. Damage alone implies no topic.
 */
export const EVENT_TOPICS: Partial<Record<Fact['type'], Topic[]>> = {
  invasion: ['conflict'],
  interstateStrike: ['conflict'],
  massAirAttack: ['conflict'],
  coup: ['conflict'],
  governmentFall: ['conflict', 'unrest'],
  assassination: ['conflict', 'disaster'],
  assassinationAttempt: ['conflict'],
  nuclearOrChemicalAttack: ['conflict'],
  nuclearTest: ['conflict'],
  nuclearAccident: ['disaster', 'conflict'],
  waterwayClosure: ['conflict', 'disaster', 'unrest'],
  massacre: ['conflict', 'unrest'],
  massAttack: ['conflict', 'disaster'],
  armedAttack: ['conflict', 'unrest'],
  catastrophe: ['disaster', 'conflict'],
  airDisaster: ['disaster', 'conflict'],
  shipwreck: ['disaster', 'conflict'],
  stampede: ['disaster'],
  massEmergency: ['disaster', 'conflict'],
  cityCapture: ['conflict'],
  damFailure: ['disaster', 'conflict'],
  blackout: ['disaster', 'conflict', 'cyber', 'unrest'],
  healthEmergency: ['disaster'],
  internetShutdown: ['cyber', 'unrest', 'conflict', 'disaster'],
  cyberDisruption: ['cyber'],
  parliamentStormed: ['unrest', 'conflict'],
} satisfies Record<Exclude<EventType, 'infrastructureDamage'>, Topic[]>;
