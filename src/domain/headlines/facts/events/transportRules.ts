import { LOCATION, MANY } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { CASUALTIES } from './sharedParts';

const AIRLINER = `
  airliner, jetliner, plane, airplane, aeroplane, jet, aircraft, flight, boeing, airbus, dreamliner
  planes, airliners, passenger jets, a320/a321/a330/a350/a380, atr, air/airlines/airways #100, helicopter carrying/with
`;
const PASSENGER_SHIP = `
  ferry, liner, warship, flagship, submarine, frigate, destroyer, cruiser, corvette
  passenger/cruise/migrant/refugee/tourist/navy/naval/landing/patrol/military/overloaded/overcrowded ship/boat/vessel
  ship/boat/vessel carrying/with ${MANY}/migrants/refugees/passengers/tourists/pilgrims/over/about/up
`;
const MANY_ABOARD = `${MANY} aboard/onboard/passengers/people/migrants/pilgrims/sailors, ${MANY} on board, carrying ${MANY}`;

export const TRANSPORT_RULES: readonly EventRule[] = [
  {
    type: 'airDisaster',
    patterns: [
      defineStatement(
        'Jet with 180 aboard crashes',
        7,
        AIRLINER,
        `
          crashes, crashed, goes/went/gone down/missing, vanishes, vanished, disappears, disappeared
          missing with/over/off/after/en/in/., plunges/plunged into, shot/brought down, downed
          collides, breaks/broke apart/up, explodes, loses/lost contact, drops off radar
          burst+ into flames, engulfed in flames, slams into, crash/belly lands/landing, come/comes/came down, collide
          crash into, ditches, nosedives, plummets, falls/fell from sky
        `,
      ),
      defineStatement(
        'AB123 disappears en route to Cairo',
        4,
        'disappears, vanishes',
        'from/off radar, en route',
      ),
      defineStatement(
        'Controllers lose contact with airliner',
        3,
        'lose+/lost contact with, contact lost with',
        AIRLINER,
      ),
      defineStatement(
        'Rebels shoot down passenger plane',
        2,
        'shoot+/shot down, downs',
        'airliner, passenger/civilian plane/jet/aircraft',
      ),
      defineReference(
        'Nepal plane crash: Jet in gorge',
        0,
        `. ${LOCATION} plane/air/jet crash ., . plane/jet crash in/near/at/off`,
      ),
      defineCombination(
        'Missing plane had 120 passengers',
        AIRLINER,
        'crash, missing, downed, lost',
        MANY_ABOARD,
      ),
      defineCombination(
        'Rescuers reach plane crash',
        'plane/jet/air/airliner crash',
        'rescuers, rescue, search under/underway/launched',
      ),
      defineCombination(
        'Missile brings down airliner',
        'airliner, jetliner, passenger plane/jet/aircraft',
        'crash+, bring+/shoot+ down, hit by missile, missing',
      ),
    ],
    excludes: `
      small/light/private/fighter/training/trainer/vintage/model/stunt/spy/ultralight/engine plane/jet/aircraft
      fighter, warplane, f, su, mig, drone+, unmanned, pilot+ eject*, stock+, shares, website, app
      system+, luggage, bag+, car, highway, test flight, rocket, jet ski, turbulence
      wreckage/debris of/from, black box
    `,
  },
  {
    type: 'shipwreck',
    patterns: [
      defineStatement(
        'Ferry sinks off Java',
        8,
        PASSENGER_SHIP,
        `
          sinks, sank, sunk, sinking with/off/,/near/after/., capsizes, capsized, overturns
          keels/rolls over, torpedoed, goes/going/went down/missing, missing with, vanishes, disappears
        `,
      ),
      defineStatement(
        'Drone sinks warship',
        2,
        'sink, sinks, sank, sunk, torpedoes',
        PASSENGER_SHIP,
      ),
      defineStatement(
        'Navy hunts for missing submarine',
        2,
        'search*, hunt*',
        'missing/lost submarine',
      ),
      defineStatement(
        'Navy loses contact with submarine',
        2,
        'lose+/lost contact with',
        'submarine, ferry',
      ),
      defineReference(
        'Greece boat disaster: Divers reach hull',
        0,
        `. ${LOCATION} shipwreck ., . ${LOCATION} ferry/boat disaster/sinking .`,
      ),
      defineCombination(
        'Many missing in shipwreck',
        `
          shipwreck, ferry/boat/ship disaster/sinking/tragedy/capsize
          capsized/sunken ferry/boat/ship
        `,
        `${CASUALTIES}, missing`,
      ),
      defineCombination(
        'Fire engulfs ship carrying 250',
        'ferry, boat, ship, vessel, liner',
        'sinks, sinking, capsize*, overturns, overturned, upturned, ablaze, engulfs, on/catches fire, missing',
        MANY_ABOARD,
      ),
      defineStatement(
        'Cargo ship sinks after drone strike',
        5,
        'ship/tanker/vessel/freighter sinks/sunk',
        'after, in, by, following',
        'attack, strike, missile, torpedo, mine',
      ),
    ],
    excludes: `
      stock+, shares, profit+, wreck, empty, decommissioned, retired, reef, toy, narco, drug
      treasure
    `,
  },
];
