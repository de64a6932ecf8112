import {
  ARMED_FORCE,
  ASSAULT,
  ATTACKERS,
  CROWDED_VENUE,
  DESTRUCTION,
  DISASTER,
  LARGE_SCALE,
  LOSS,
  OCCUPANTS,
  PASSENGER_CRAFT,
  PLIGHT,
  SEAT_OF_POWER,
  SEIZURE,
  WHOLE_SETTLEMENT,
} from './emergencyTerms';
import {
  defineCombination,
  defineReference,
  type EventRule,
} from './eventRule';

/** For wording that no verb pattern foresees: a word from each of three broad classes. */
export const EMERGENCY_RULES: readonly EventRule[] = [
  {
    type: 'coup',
    patterns: [
      defineReference(
        'Armed men seal off state radio',
        5,
        ARMED_FORCE,
        SEIZURE,
        SEAT_OF_POWER,
      ),
    ],
  },
  {
    type: 'massAttack',
    patterns: [
      defineCombination(
        'Guests trapped as gunmen roam hotel',
        ATTACKERS,
        CROWDED_VENUE,
        ASSAULT,
      ),
    ],
  },
  {
    type: 'infrastructureDamage',
    patterns: [
      defineCombination(
        'Whole town lies in ashes as wildfire moves on',
        DISASTER,
        DESTRUCTION,
        WHOLE_SETTLEMENT,
      ),
    ],
  },
  {
    type: 'massEmergency',
    patterns: [
      defineCombination(
        'Huge mudslide: Screams heard all night',
        DISASTER,
        LARGE_SCALE,
        PLIGHT,
      ),
      defineCombination(
        'Packed train plunges into gorge',
        PASSENGER_CRAFT,
        LOSS,
        OCCUPANTS,
      ),
    ],
  },
];
