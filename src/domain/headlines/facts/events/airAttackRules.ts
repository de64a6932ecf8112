import { HIT, HUNDREDS, LAUNCH } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';
import { NON_MILITARY_TERMS } from './sharedParts';

const AIR_ATTACK =
  'drone/missile/air/aerial/rocket attack+/strike+/assault+/raid+, airstrikes, barrage, bombardment';

export const AIR_ATTACK_RULES: readonly EventRule[] = [
  {
    type: 'massAirAttack',
    patterns: [
      defineReference(
        'Massive drone attack on Kyiv',
        2,
        'massive, mass, major, huge, largest, biggest, heaviest, record, large scale',
        AIR_ATTACK,
      ),
      defineReference(
        'Kyiv under massive Russian attack',
        0,
        'massive/mass/largest/biggest',
        '@demonym attack+/strikes/assault',
      ),
      defineStatement(
        'Russia unleashes biggest assault yet',
        3,
        'launch*, unleash*, pummel+, pound+, hammers, carry* out',
        `
          massive/largest/biggest/heaviest/preemptive attack+/strike+/assault/wave
          barrage on/against, pre emptive strike+/attack, large scale strike+
          wave+ of airstrikes/missiles
        `,
      ),
      defineStatement(
        'Russia fires 600 drones',
        2,
        'launch*/fire*/unleash*, hit+/pound+/attack+/strike+/pummel+ @country/@capital with',
        HUNDREDS,
        'drones, missiles, rockets',
      ),
      defineStatement(
        'Russia downs 1,200 drones',
        3,
        'intercept*, downs, downed, shoot+/shot down',
        '#1000',
        'drones, missiles',
      ),
      defineStatement(
        'Hundreds of rockets hit Haifa',
        1,
        HUNDREDS,
        'drones, missiles, rockets',
        `${HIT}/target*/fired/launched/pound/rain`,
      ),
      defineStatement(
        'Missiles rain down on Haifa',
        0,
        'missiles/rockets/bombs rain/raining down/on',
      ),
      defineStatement(
        'Hundreds of missiles heading for Israel',
        4,
        HUNDREDS,
        'missiles',
        'heading/headed for/toward/towards, coming/raining down',
      ),
      defineStatement(
        'NATO launches airstrikes',
        1,
        'western/allied/nato/un forces/jets/warplanes, allies, nato',
        `${LAUNCH}/fire*`,
        'strikes, airstrikes, bombing, missiles',
      ),
    ],
    excludes: `
      ${NON_MILITARY_TERMS}
      ddos, show, display, satellites, orbit, barrage of criticism/questions, week, month
    `,
  },
];
