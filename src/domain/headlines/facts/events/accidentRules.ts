import { LOCATION, MANY } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const AIRLINER = `
  airliner, jetliner, plane, airplane, aeroplane, jet, aircraft, flight, boeing, airbus, dreamliner
  planes, airliners, passenger jets, a320/a321/a330/a350/a380, atr, helicopter carrying/with
`;
const PASSENGER_SHIP = `
  ferry, liner, warship, flagship, submarine, frigate, destroyer, cruiser, corvette
  passenger/cruise/migrant/refugee/tourist/navy/naval/overloaded/overcrowded ship/boat/vessel
  ship/boat/vessel carrying/with ${MANY}/migrants/refugees/passengers/tourists/pilgrims/over/about/up
`;
const DAM = 'dam+, reservoir, levee+, dyke, dike';
const CASUALTIES =
  'kill*, dead, die, deadly, casualties, feared, rescuers, bodies';
const MANY_ABOARD = `
  ${MANY} aboard/onboard/passengers/people/migrants/pilgrims, ${MANY} on board, carrying ${MANY}
`;

export const ACCIDENT_RULES: readonly EventRule[] = [
  {
    type: 'airDisaster',
    patterns: [
      defineStatement(
        7,
        AIRLINER,
        `
          crashes, crashed, goes/went/gone down/missing, vanishes, vanished, disappears, disappeared
          missing with/over/off/after/en/in/., plunges/plunged into, shot/brought down, downed, collides
          breaks/broke apart/up, explodes, loses/lost contact, drops off radar
          burst+ into flames, engulfed in flames, slams into, crash lands, comes/came down, collide, crash into, ditches
          falls/fell from sky
        `,
      ),
      defineStatement(
        3,
        'lose+/lost contact with, contact lost with',
        AIRLINER,
      ),
      defineStatement(
        2,
        'shoot+/shot down, downs',
        'airliner, passenger/civilian plane/jet/aircraft',
      ),
      defineReference(1, 'airliner/plane/jet/air crash with/carrying', MANY),
      defineReference(0, 'airliner crash, passenger plane/jet crash'),
      defineReference(
        0,
        `. ${LOCATION} plane/air/jet crash ., . plane/jet crash in/near/at/off`,
      ),
      defineCombination(AIRLINER, 'crash, missing, downed, lost', MANY_ABOARD),
      defineCombination(
        'plane/jet/air/airliner crash',
        'rescuers, rescue, search under/underway/launched',
      ),
      defineCombination(
        'airliner, jetliner, passenger plane/jet/aircraft',
        'crash+, bring+/shoot+ down, hit by missile, missing',
      ),
    ],
    excludes: `
      small/light/private/fighter/training/trainer/vintage/model/stunt/spy/ultralight/engine plane/jet/aircraft
      fighter, warplane, f, su, mig, drone+, unmanned, pilot+ eject*, stock+, shares, website, app, system+
      luggage, bag+, car, highway, test flight, rocket, jet ski, turbulence, wreckage, debris, black box
    `,
  },
  {
    type: 'shipwreck',
    patterns: [
      defineStatement(
        8,
        PASSENGER_SHIP,
        'sinks, sank, sunk, sinking with/off/,/near/after/., capsizes, capsized, overturns, keels over, torpedoed, goes/went down/missing, missing with, vanishes, disappears',
      ),
      defineStatement(2, 'sink, sinks, sank, sunk, torpedoes', PASSENGER_SHIP),
      defineStatement(2, 'lose+/lost contact with', 'submarine, ferry'),
      defineReference(
        0,
        `. ${LOCATION} shipwreck ., . ${LOCATION} ferry/boat disaster/sinking .`,
      ),
      defineCombination(
        'shipwreck, ferry/boat/ship disaster/sinking/tragedy/capsize, capsized/sunken ferry/boat/ship',
        `${CASUALTIES}, missing`,
      ),
      defineCombination(
        'ferry, boat, ship, vessel, liner',
        'sinks, sinking, capsize*, overturns, ablaze, engulfs, on/catches fire, missing',
        MANY_ABOARD,
      ),
    ],
    excludes:
      'stock+, shares, profit+, wreck, empty, decommissioned, retired, reef, toy, narco, drug, treasure',
  },
  {
    type: 'damFailure',
    patterns: [
      defineStatement(
        3,
        DAM,
        `
          burst+, collapses, collapsed, breaks, broke, fails, failed, breached, breaches, ruptures, ruptured
          give+/gave way, destroyed, blown up, washed/swept away
        `,
      ),
      defineStatement(
        3,
        'blow+/blew/blowing up, destroy+, destroyed, breach, breaches, burst+',
        'dam+',
      ),
      defineReference(0, 'dam collapse/breach/failure/break, dams collapse'),
      defineStatement(
        1,
        'smash*/break+/tear+/rip+ through, sweep+/wash* away, overwhelm+',
        'dam+',
      ),
      defineCombination(
        'dam+',
        'collapse, breach, burst+, destruction, blast, failure',
        'flood*, floodwaters, evacuate*, evacuation+, flee, missing, swept',
      ),
    ],
    excludes: 'talks, deal, negotiations, record+, ground, beaver+, fail* to',
  },
  {
    type: 'stampede',
    patterns: [
      defineReference(
        0,
        `. ${LOCATION} stampede/crush ., . stampede at/during`,
      ),
      defineCombination(
        'stampede, crowd crush/surge, in/deadly crush',
        `${CASUALTIES}, ${MANY} injured/hurt, injure+ ${MANY}`,
      ),
    ],
  },
];
