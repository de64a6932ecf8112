import { DECLARE, DISEASE, HAZARD, HIT, HUGE } from '../wordClasses';
import { defineStatement, type EventRule } from './eventRule';

const HEALTH_EMERGENCY = `
  pandemic, global/international/world emergency, global/international/world health emergency
  global/international public health emergency, emergency of international concern, pheic
  highest alert/alarm, highest level
`;

export const CATASTROPHE_RULES: readonly EventRule[] = [
  {
    type: 'catastrophe',
    patterns: [
      defineStatement(
        'Thousands dead in earthquake',
        1,
        '#1000/#100000',
        'dead, killed, feared dead/killed/buried, may dead/died, die, died, missing, buried, trapped, injured, lives, deaths',
      ),
      defineStatement(
        'Cyclone toll passes 2,000',
        8,
        'toll, deaths',
        'to/at/past/above/over/beyond/top+/pass+/surpass+/exceed+/near+/reach+/hit+/cross+ #1000/#100000',
      ),
      defineStatement(
        'Floods kill 1,500',
        0,
        'kill*/injure*/wound*, kill* over/about, kill* up to',
        '#1000/#100000',
      ),
    ],
    requires: `${HAZARD}, explosion, blast, collapse, stampede, crush, dam`,
    excludes: `smoke, heat, study, animals, cattle, livestock, toll on, ${DISEASE}`,
  },
  {
    type: 'catastrophe',
    patterns: [
      defineStatement(
        'Tsunami hits Sumatra',
        1,
        'tsunami',
        `${HIT}/slam+/sweep+/smash*/devastate*/engulf*/swamp*/batter*`,
      ),
      defineStatement(
        'Quake triggers huge tsunami',
        1,
        'trigger*/unleash*/cause*, hit/struck by',
        `${HUGE}/deadly/powerful tsunami`,
      ),
    ],
    excludes:
      'tsunami of, small, minor, cm, political, debt, silver, blue, red',
  },
  {
    type: 'healthEmergency',
    patterns: [
      defineStatement(
        'WHO declares pandemic',
        5,
        `${DECLARE}/label*/designate*/classify*/confirm*/calls/sounds/raises`,
        HEALTH_EMERGENCY,
      ),
      defineStatement(
        'Mpox is an emergency of international concern',
        0,
        'emergency of international concern',
      ),
      defineStatement(
        'Ebola now a global emergency',
        1,
        `${DISEASE}/outbreak`,
        'global/international emergency, global/international health emergency',
      ),
      defineStatement(
        'Bird flu is a pandemic, WHO says',
        1,
        'pandemic',
        'says who, who says/declares',
      ),
    ],
    requires: `who, world health, ${DISEASE}, virus, outbreak`,
    excludes: `
      end, ends, ended, over ./in/but, no longer, treaty, agreement, accord, inquiry, fund+, plan
      era, post, next, preparedness, relief, aid, during
    `,
  },
];
