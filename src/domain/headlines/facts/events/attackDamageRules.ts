import { HIT } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';
import { DISABLE, POWER_FAILURE, UTILITY } from './sharedParts';

const ATTACK = `
  attack+, strike+, airstrike+, drone+, missile+, shelling, barrage, bombing, explosion+, blast+
  sabotage
`;

export const ATTACK_DAMAGE_RULES: readonly EventRule[] = [
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(
        'Missiles knock out heating',
        1,
        'knock* out, cut+, cutting, cut+ off, disrupt*',
        UTILITY,
      ),
      defineStatement(
        'Shelling leaves town without water',
        3,
        'leave+, leaving, left, #1000',
        `without ${UTILITY}`,
      ),
      defineStatement(
        'Drone attack causes blackouts',
        2,
        'cause*, trigger*, spark*, force*',
        POWER_FAILURE,
      ),
      defineStatement(
        'Strikes halt oil exports',
        4,
        `
          ${DISABLE}
          suspends
        `,
        'oil/gas/lng output/production/exports, refinery, pipeline, power plant+/station+/grid',
      ),
      defineStatement(
        'Refinery halts operations after drone attack',
        1,
        'refinery, terminal, port, plant',
        'halts/suspends/stops operations/production/output',
      ),
      defineStatement(
        'Missiles hit two bridges',
        3,
        `${HIT}/damage*/destroy*, blow+ up`,
        'bridges, @strait',
      ),
      defineStatement(
        'Strike destroys key bridge',
        3,
        'damage*/destroy*, blow+ up',
        'key/major/main/vital',
        'bridge',
      ),
      defineStatement(
        'Bridge closed after explosion',
        3,
        'bridge+',
        'hit, damaged, destroyed, shut, closed, blown up, burning, ablaze, on fire',
      ),
      defineStatement(
        'Drones knock out half of oil output',
        4,
        'knock* out, halt*, wipe* out',
        'half, third, quarter, #10 %',
        'output, production, exports, capacity, supply',
      ),
      defineStatement(
        'Blasts rupture gas pipelines',
        4,
        'rupture+, sever+, blow+ up, destroy+',
        'pipeline+',
      ),
      defineStatement(
        'Port badly damaged by drones',
        0,
        'critically/severely/heavily/badly/seriously damage*',
      ),
    ],
    requires: ATTACK,
    excludes:
      'workers, union+, general strike, in/near/off @strait, hunger strike',
  },
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(
        'Bridge collapses in Italy',
        2,
        'bridge, footbridge, overpass, flyover',
        'collapses, collapsed, snaps, gives way',
      ),
      defineReference('Bridge collapse in India', 0, 'bridge collapse'),
      defineStatement(
        'Many feared trapped in building collapse',
        3,
        'many',
        'trapped, buried',
        'collapse, collapsed, rubble',
      ),
    ],
  },
];
