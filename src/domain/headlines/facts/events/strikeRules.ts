import {
  COMPASS,
  COUNTRY,
  HIT,
  LAUNCH,
  LOCATION,
  PARTY,
  PHRASE_END,
} from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';
import { NON_MILITARY_TERMS } from './sharedParts';

const ATTACKER = `
  ${COUNTRY}/@capital, ${PARTY} allies, ${PARTY} f #10, ${PARTY} f #10 s, ${PARTY} fighter jets, ${PARTY} air force
  ${COUNTRY} 's military/army/navy
  ${PARTY} jet+/warplane+/planes/aircraft/bombers/artillery/navy/warship+/submarine/forces/military/army
`;
const TARGET = `
  ${LOCATION} ${PHRASE_END}/'s/nuclear/military/base+/airbase+/airport/targets/sites/capital
  targets/sites/bases/facilities/camps in/across/inside ${LOCATION}
  inside/deep/${COMPASS} ${COUNTRY}
  @demonym capital/territory/soil/island/city+/town+/village+/base+/airbase+/nuclear/military/air/army
  @demonym oil/border/targets/sites/consulate/embassy/port+/forces/troops/positions, #2/#10 @demonym
  #2/#10/#100 targets/sites/bases in/across/inside ${LOCATION}
`;

export const STRIKE_RULES: readonly EventRule[] = [
  {
    type: 'interstateStrike',
    requiresNewBelligerents: true,
    patterns: [
      defineStatement(
        'Pakistan bombs Kabul',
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
        'Iran fires missiles at Qatar',
        3,
        PARTY,
        `${LAUNCH}/fire*/rain+/open*/lob+, carry* out`,
        `
          strike+, airstrike+, attack+, raids, missiles, rockets, artillery, shells, barrage
          bombing, fire
        `,
        'on, at, against, in, into, onto, inside, across, toward, towards, targeting',
        `${LOCATION}/@demonym`,
      ),
      defineStatement(
        'Indian missiles hit Lahore',
        1,
        PARTY,
        'missile+, strikes, airstrike+, air strike, jets, warplanes, bombs, shells, artillery',
        `${HIT}/target*/pound*/rock*/destroy+, rain* down on, slam+ into, land+/fall+ on`,
        TARGET,
      ),
      defineStatement(
        'Iran launches drones at Israel',
        1,
        COUNTRY,
        'launches/fires/sends drones',
        'at, against, toward, towards',
        `${COUNTRY} ${PHRASE_END}`,
      ),
      defineStatement(
        'India hits Pakistan with missiles',
        6,
        ATTACKER,
        'hits/hit/targets',
        LOCATION,
        'with missile+/airstrikes/strikes/air/ballistic',
      ),
      defineStatement(
        'Israel targets envoys with air strike in Doha',
        4,
        COUNTRY,
        'targets, hits, strikes',
        'with/in air/missile strike+/attack, with/in airstrike+',
        'in, on',
        `${COUNTRY}/@capital`,
      ),
      defineStatement(
        'Turkey shoots down Greek jet',
        1,
        ATTACKER,
        'shoot+/shot down, downs, downed, sinks, torpedoes',
        `${COUNTRY}/@demonym`,
        'jet+, warplane+, fighter+, bomber+, plane+, aircraft, helicopter+, warship+',
      ),
      defineStatement(
        'India, Pakistan trade artillery fire',
        2,
        `${COUNTRY}/@demonym`,
        `${COUNTRY}/@demonym`,
        `
          trade*/exchange* strikes/airstrikes/missile/artillery/heavy/shelling/rocket
          strike/attack/bomb/shell each other, strike/fire at each
        `,
      ),
      defineStatement(
        'Iran retaliates for US strikes',
        2,
        COUNTRY,
        'retaliates',
        PARTY,
        'attack+, strike+, missile+',
      ),
      defineStatement(
        'Blasts in Tehran as Israel attacks',
        2,
        'explosions/blasts/sirens',
        `${LOCATION} as/after ${PARTY}`,
        `attack+/strike+, ${LAUNCH}, carry* out`,
      ),
    ],
    excludes: `
      ${NON_MILITARY_TERMS}
      test+, into/toward/towards sea/waters/@sea, attacks/hits ${LOCATION} over/for, posts
      water cannon+, warning shots
    `,
  },
  {
    type: 'interstateStrike',
    requiresNewBelligerents: true,
    patterns: [
      defineReference(
        'Iran hits Saudi oil fields with missiles',
        5,
        ATTACKER,
        `${HIT}/attacks/bombs/targets/pounds`,
        `${LOCATION}/@demonym`,
        'missiles, airstrike+, air/missile strike+, bombing',
      ),
      defineReference(
        'Ethiopian troops attack positions in Eritrea',
        4,
        `${PARTY} troops/forces/army/warplanes/jets/tanks/artillery/navy attack+/bomb+/shell+/strike+/bombard+/pound+/assault+`,
        `${LOCATION}/@demonym`,
      ),
      defineReference(
        'All-out fighting between Armenia and Azerbaijan',
        3,
        `
          war, all out fighting/conflict, full scale fighting/conflict
          heavy/fierce fighting erupts/breaks
        `,
        'between',
        COUNTRY,
        COUNTRY,
      ),
      defineReference(
        'US hits Syrian airfield with cruise missiles',
        5,
        ATTACKER,
        HIT,
        `${LOCATION}/@demonym`,
        'tomahawk+, cruise/ballistic missile+',
      ),
      defineStatement(
        'Israel hits Doha in unprecedented attack on Qatar',
        6,
        COUNTRY,
        'unprecedented/first/surprise attack/strike/strikes on, first direct attack/strike/strikes on',
        COUNTRY,
      ),
      defineReference(
        'Peru and Chile in open war',
        2,
        COUNTRY,
        COUNTRY,
        'in all out, in full scale, in open war/conflict',
      ),
    ],
    excludes: `
      ${NON_MILITARY_TERMS}
      test+, intercept*, claims, @actor, militant+, rebel+, gang+, isis, islamic state, jihadist+
      terrorist+, drug, boat+, drone+, pirates, compromise, agreement
    `,
  },
];
