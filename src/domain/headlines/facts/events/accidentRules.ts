import { MANY } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const AIRLINER = `
  airliner, jetliner, plane, airplane, aeroplane, jet, aircraft, flight, boeing, airbus, dreamliner
`;
const PASSENGER_SHIP = `
  ferry, liner, warship, flagship, submarine, frigate, destroyer, cruiser, corvette
  passenger/cruise/migrant/refugee/tourist/navy/naval/overloaded/overcrowded ship/boat/vessel
  ship/boat/vessel carrying/with ${MANY}/migrants/refugees/passengers/tourists/pilgrims/over/about/up
`;
const DAM = 'dam+, reservoir, levee+, dyke, dike';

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
        6,
        PASSENGER_SHIP,
        'sinks, sank, sunk, sinking with/off, capsizes, capsized, overturns, keels over, torpedoed, goes/went down/missing, missing with, vanishes, disappears',
      ),
      defineStatement(2, 'sink, sinks, sank, sunk, torpedoes', PASSENGER_SHIP),
      defineStatement(2, 'lose+/lost contact with', 'submarine, ferry'),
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
    ],
    excludes: 'talks, deal, negotiations, record+, ground, beaver+, fail* to',
  },
];
