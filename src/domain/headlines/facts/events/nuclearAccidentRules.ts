import { DECLARE } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const NUCLEAR_SITE = `
  nuclear/atomic/nuke plant+/reactor+/station/facility/site/complex, nuclear power plant+/station
  reactor+
`;

export const NUCLEAR_ACCIDENT_RULES: readonly EventRule[] = [
  {
    type: 'nuclearAccident',
    patterns: [
      defineStatement(
        'Fire at French nuclear plant',
        3,
        'explosion+, blast+, fire, blaze, meltdown, accident, leak, emergency',
        'at, in, rocks, hits, shakes',
        NUCLEAR_SITE,
      ),
      defineStatement(
        'Reactor loses cooling in Japan',
        2,
        NUCLEAR_SITE,
        `
          explodes, exploded, on fire, ablaze, leaking, leaks, melt* down, in meltdown
          loses cooling, catches fire
        `,
      ),
      defineReference(
        'Reactor blast in Japan',
        0,
        NUCLEAR_SITE,
        'explosion, blast, meltdown',
      ),
      defineReference(
        'Radiation leak in India',
        0,
        'nuclear/partial/core meltdown, radiation/radioactive leak+/release/cloud/spike',
      ),
      defineStatement(
        'Radiation soars near Japanese plant',
        3,
        'radiation, radioactivity',
        'spike+, surge+, soar*, rise+, rising, leaking, leaks, times normal, x normal',
      ),
      defineStatement(
        'Japan declares nuclear emergency',
        2,
        DECLARE,
        'nuclear/atomic/radiation emergency',
      ),
      defineStatement(
        'Fuel rods exposed at Japanese plant',
        1,
        'cooling system+, fuel rods',
        'fail*, exposed, melt*',
      ),
      defineCombination(
        'Nuclear plant: turbine hall blows up',
        NUCLEAR_SITE,
        `
          explosion, explodes, blows up, meltdown, melting, overheating, ablaze, on fire, leaking
          spews, radiation/radioactive leak/spike/release, loses/lost coolant/cooling, out of control, state of emergency
        `,
      ),
    ],
    excludes: `
      no radiation/leak/danger/risk, small, minor, extinguished, put out, levels normal, fusion
      data, chemical, therapy, cancer, solar, uv
    `,
  },
  {
    type: 'nuclearAccident',
    patterns: [
      defineReference(
        'Town evacuated, radiation spreads',
        0,
        'meltdown+, radiation, radioactive, nuclear crisis/emergency/accident',
      ),
    ],
    requires: `
      evacuate*, evacuation, explosion, blast, under way, underway, indoors, worsens, out of control
    `,
    excludes:
      'no radiation/leak/danger/risk, market+, stocks, travel, financial, political, therapy, waste',
  },
];
