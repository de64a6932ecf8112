import {
  COMPASS,
  COUNTRY,
  DECLARE,
  HUNDREDS,
  LAUNCH,
  LOCATION,
  PARTY,
  TAKE,
} from '../wordClasses';
import { defineStatement, type EventRule } from './eventRule';

const GROUND_FORCES =
  'troops/forces/tanks/army/military/soldiers/marines/paratroopers/infantry/armour/armor/columns/divisions/units';
const INVADER = `
  ${PARTY} ${GROUND_FORCES}, ${PARTY} 's/ground/armoured/armored/armed/airborne ${GROUND_FORCES}
  tanks, infantry, ${HUNDREDS} troops/soldiers
`;
const TERRITORY = `
  ${COUNTRY}/@region, ${COMPASS} ${COUNTRY}/@region, @demonym territory/soil/region/island+/border
`;
const OFFENSIVE = `
  invasion, ground/land/amphibious offensive/assault/operation+/attack/war/incursion/campaign/landing
  full/large scale attack/assault/offensive/war/military, all out attack/assault/offensive/war
  major/surprise/lightning/border/sweeping/massive offensive/incursion, surprise cross border
  surprise/unprecedented attack/assault, war on/against/with ${COUNTRY}, combat operations
  offensive/incursion/assault/operation into/against ${COUNTRY}/@region, special military operation
  military offensive/assault/intervention, military operation+/action/campaign in/against ${COUNTRY}
  offensive/incursion in/into ${COMPASS} ${COUNTRY}, offensive/assault on ${COUNTRY}
`;
const WATERWAY = `
  @strait, strait+, shipping lane+, @sea waterway/shipping, key/vital/strategic waterway
`;

export const NON_MILITARY_TERMS = `
  tariff+, sanction*, trade war/talks, deal, duties, remarks, comments, cyber, cyberattack+, hackers
  union+, workers, tourists, holiday+, fans, species, migrant+, privacy, pitch, cup, match, final
  charm, diplomatic, probe, inquiry, investigation, verbal, scathing
`;
const OTHER_MOVEMENT_TERMS = `${NON_MILITARY_TERMS}
  withdraw*, withdrawal, pull*, retreat*, back into, flee*, fled, nato/un troops/forces/mission
  peacekeepers, peacekeeping, deploy*, deployment, aid, help, relief, rescue, mission, parade, stray*
  briefly, warning shots, raid*, patrol*, to secure/protect/guard, manoeuvres, training, checkpoint+
  ${LOCATION} village+/home+/house/camp/hospital/school/mosque/town/city/land/ship/tanker/airspace
`;

export const WAR_RULES: readonly EventRule[] = [
  {
    type: 'invasion',
    patterns: [
      defineStatement(
        1,
        `${COUNTRY}/@capital/@leader/@actor/${GROUND_FORCES}`,
        'invade*',
        TERRITORY,
      ),
      defineStatement(
        0,
        `${COUNTRY}/${GROUND_FORCES}`,
        'invade/invades/invaded by/./,/as/from/and',
      ),
      defineStatement(
        2,
        `${LAUNCH}/announce+/declares/orders/opens`,
        OFFENSIVE,
      ),
      defineStatement(
        3,
        OFFENSIVE,
        'begins, begun, starts, started, launched, under way, underway, unfolds',
      ),
      defineStatement(
        1,
        'declare*',
        `state of war, open/at war, war after/as/following/amid/,/., war on/against/with ${COUNTRY}/@actor`,
      ),
      defineStatement(
        1,
        `${COUNTRY}/we`,
        'at war after/following, go/goes to war, in state of war, plunge* into war',
      ),
      defineStatement(0, `${COUNTRY} ,/and ${COUNTRY}, we`, 'at war'),
      defineStatement(
        0,
        'war',
        'breaks/broke/broken out, erupts, erupted, declared, begins, begun',
      ),
      defineStatement(
        1,
        `${COUNTRY}`,
        'under full/all/massive',
        'attack, assault',
      ),
      defineStatement(1, COUNTRY, 'enters/joins war'),
      defineStatement(1, 'first/second day/night of', 'invasion'),
    ],
    excludes: `${NON_MILITARY_TERMS} since/before/when/after/until/day/night ${PARTY} invaded/launched/began
      war of words, price/bidding/turf/culture/gang/twitter/tech/talent war, labour, tory, party
      against illegal/crime/drugs/corruption/poverty
    `,
  },
  {
    type: 'invasion',
    patterns: [
      defineStatement(
        3,
        `tanks, infantry, ground ${GROUND_FORCES}`,
        'into, enter, enters, entered',
        TERRITORY,
      ),
      defineStatement(
        1,
        INVADER,
        'enter/enters/entered, cross*/pour*/roll* into, cross* border into',
        TERRITORY,
      ),
      defineStatement(
        1,
        INVADER,
        `${TAKE} over, seize*/${TAKE} control of, occupy+`,
        TERRITORY,
      ),
    ],
    excludes: OTHER_MOVEMENT_TERMS,
  },
  {
    type: 'invasion',
    requiresNewBelligerents: true,
    patterns: [
      defineStatement(3, INVADER, 'into', TERRITORY),
      defineStatement(
        1,
        INVADER,
        'land+ on, overrun+, overran, storm+, seize+, cross*, breach*',
        TERRITORY,
      ),
      defineStatement(
        1,
        PARTY,
        'send+/sent/order* troops/forces/army into/across',
        TERRITORY,
      ),
    ],
    excludes: OTHER_MOVEMENT_TERMS,
  },
  {
    type: 'waterwayClosure',
    patterns: [
      defineStatement(
        1,
        'close*, shut+, shutting, block*, blockades, seal*, mines, mined, choke+ off',
        WATERWAY,
      ),
      defineStatement(
        1,
        WATERWAY,
        'closed, closes, shut, shuts, blocked, sealed, blockaded, impassable',
      ),
      defineStatement(
        2,
        'halt*, suspend*, stops, bans, bars',
        'traffic, shipping, transit+, all ships/vessels',
        WATERWAY,
      ),
      defineStatement(
        3,
        WATERWAY,
        `
          halted, suspended, traffic stops/stopped, grinds/comes/slows to halt/standstill, at standstill
          paralysed, paralyzed
        `,
      ),
      defineStatement(1, `${DECLARE}/orders`, 'closure of', WATERWAY),
      defineStatement(2, `seize*/${TAKE}/in control of`, WATERWAY),
      defineStatement(2, 'aground, stuck, wedged', '@strait'),
      defineStatement(
        2,
        `${DECLARE}/${LAUNCH}`,
        `naval/sea/maritime blockade, blockade of/on ${COUNTRY}/@strait/@demonym`,
      ),
      defineStatement(1, PARTY, 'blockades', TERRITORY),
    ],
    excludes: `
      fog, weather, briefly, maintenance, reopen*, close to, remain+, stay+, keep+, still, race, swim
      swimming, year, revenue, seafarers, sailors, if, with @strait, mines in/near/from, talks
    `,
  },
];
