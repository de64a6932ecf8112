import {
  COMPASS,
  COUNTRY,
  HIT,
  HUNDREDS,
  LAUNCH,
  LOCATION,
  PARTY,
  PHRASE_END,
} from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { NON_MILITARY_TERMS } from './warRules';

const ATTACKER = `
  ${COUNTRY}/@capital, ${PARTY} allies, ${PARTY} f #10 s, ${PARTY} fighter jets, ${PARTY} air force, ${COUNTRY} 's military/army/navy
  ${PARTY} jet+/warplane+/planes/aircraft/bombers/artillery/navy/warship+/submarine/forces/military/army
`;
const TARGET = `
  ${LOCATION} ${PHRASE_END}/'s/nuclear/military/base+/airbase+/airport/targets/sites/capital
  targets/sites/bases/facilities/camps in/across/inside ${LOCATION}, inside/deep/${COMPASS} ${COUNTRY}
  @demonym capital/territory/soil/island/city+/town+/village+/base+/airbase+/nuclear/military/air/army
  @demonym oil/border/targets/sites/consulate/embassy/port+/forces/troops/positions, #2/#10 @demonym
  #2/#10/#100 targets/sites/bases in/across/inside ${LOCATION}
`;
const AIR_ATTACK = `
  drone/missile/air/aerial/rocket attack+/strike+/assault+/raid+, airstrikes, barrage, bombardment
`;

export const STRIKE_RULES: readonly EventRule[] = [
  {
    type: 'interstateStrike',
    requiresNewBelligerents: true,
    patterns: [
      defineStatement(
        0,
        ATTACKER,
        `
          bomb*/bombard*/shell*/attack+/attacked/strike+/struck/pound+/pounded/hit/pummels
          begin+/began/begun/start* bombing/shelling/striking/attacking, strikes/struck back at
          hits/hit targets/sites in/across/inside, hits military/nuclear targets/sites in/across
        `,
        TARGET,
      ),
      defineStatement(
        3,
        PARTY,
        `${LAUNCH}/fire*/rain+/open*/lob+, carry* out`,
        'strike+, airstrike+, attack+, raids, missiles, rockets, artillery, shells, barrage, bombing, fire',
        'on, at, against, in, into, onto, inside, across, toward, towards, targeting',
        `${LOCATION}/@demonym`,
      ),
      defineStatement(
        1,
        PARTY,
        'missile+, strikes, airstrike+, air strike, jets, warplanes, bombs, shells, artillery',
        `${HIT}/target*/pound*/rock*/destroy+, rain* down on, slam+ into, land+/fall+ on`,
        TARGET,
      ),
      defineStatement(
        2,
        ATTACKER,
        'hits/hit/targets',
        LOCATION,
        'with missile+/airstrikes/strikes/air/ballistic',
      ),
      defineStatement(
        4,
        COUNTRY,
        'targets, hits, strikes',
        'with/in air/missile strike+/attack, with/in airstrike+',
        'in, on',
        `${COUNTRY}/@capital`,
      ),
      defineStatement(
        1,
        ATTACKER,
        'shoot+/shot down, downs, downed, sinks, torpedoes',
        `${COUNTRY}/@demonym`,
        'jet+, warplane+, fighter+, bomber+, plane+, aircraft, helicopter+, warship+',
      ),
      defineStatement(
        2,
        `${COUNTRY}/@demonym`,
        `${COUNTRY}/@demonym`,
        `
          trade*/exchange* strikes/airstrikes/missile/artillery/heavy/shelling/rocket
          strike/attack/bomb/shell each other, strike/fire at each
        `,
      ),
      defineStatement(
        2,
        COUNTRY,
        'retaliates',
        PARTY,
        'attack+, strike+, missile+',
      ),
      defineStatement(
        2,
        `explosions/blasts/sirens`,
        `${LOCATION} as/after ${PARTY}`,
        `attack+/strike+, ${LAUNCH}, carry* out`,
      ),
    ],
    excludes: `${NON_MILITARY_TERMS} test+, into/toward/towards sea/waters/@sea, attacks/hits ${LOCATION} over/for, posts, water cannon+, warning shots`,
  },
  {
    type: 'massAirAttack',
    patterns: [
      defineReference(
        2,
        'massive, mass, major, huge, largest, biggest, heaviest, record, large scale',
        AIR_ATTACK,
      ),
      defineReference(
        0,
        'massive/mass/largest/biggest',
        '@demonym attack+/strikes/assault',
      ),
      defineStatement(
        3,
        'launch*, unleash*, pummel+, pound+, hammers, carry* out',
        `
          massive/largest/biggest/heaviest/preemptive attack+/strike+/assault/wave, barrage on/against
          pre emptive strike+/attack, large scale strike+, wave+ of airstrikes/missiles
        `,
      ),
      defineStatement(
        2,
        'launch*/fire*/unleash*, hit+/pound+/attack+/strike+/pummel+ @country/@capital with',
        HUNDREDS,
        'drones, missiles, rockets',
      ),
      defineStatement(
        3,
        'intercept*, downs, downed, shoot+/shot down',
        '#1000',
        'drones, missiles',
      ),
      defineStatement(
        1,
        HUNDREDS,
        'drones, missiles, rockets',
        `${HIT}/target*/fired/launched/pound/rain`,
      ),
      defineStatement(
        1,
        'western/allied/nato/un forces/jets/warplanes, allies, nato',
        `${LAUNCH}/fire*`,
        'strikes, airstrikes, bombing, missiles',
      ),
    ],
    excludes: `${NON_MILITARY_TERMS} ddos, show, display, satellites, orbit, barrage of criticism/questions, week, month`,
  },
  {
    type: 'interstateStrike',
    requiresNewBelligerents: true,
    patterns: [
      defineReference(
        5,
        ATTACKER,
        `${HIT}/attacks/bombs/targets/pounds`,
        `${LOCATION}/@demonym`,
        'missiles, airstrike+, air/missile strike+, bombing',
      ),
      defineReference(
        4,
        `${PARTY} troops/forces/army/warplanes/jets/tanks/artillery/navy attack+/bomb+/shell+/strike+/bombard+/pound+/assault+`,
        `${LOCATION}/@demonym`,
      ),
      defineReference(
        3,
        'war, all out fighting/conflict, full scale fighting/conflict, heavy/fierce fighting erupts/breaks',
        'between',
        COUNTRY,
        COUNTRY,
      ),
      defineReference(
        2,
        COUNTRY,
        COUNTRY,
        'in all out, in full scale, in open war/conflict',
      ),
    ],
    excludes: `${NON_MILITARY_TERMS} test+, intercept*, claims, @actor, militant+, rebel+, gang+, isis
      islamic state, jihadist+, terrorist+, drug, boat+, drone+, pirates, compromise, agreement
    `,
  },
];
