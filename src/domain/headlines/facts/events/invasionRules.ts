import {
  COMPASS,
  COUNTRY,
  HUNDREDS,
  LAUNCH,
  LOCATION,
  PARTY,
  TAKE,
} from '../wordClasses';
import { defineStatement, type EventRule } from './eventRule';
import { NON_MILITARY_TERMS, TERRITORY } from './sharedParts';

const GROUND_FORCES =
  'troops/forces/tanks/army/military/soldiers/marines/paratroopers/infantry/armour/armor/columns/divisions/units';
const INVADER = `
  ${PARTY} ${GROUND_FORCES}, ${PARTY} 's/ground/armoured/armored/armed/airborne ${GROUND_FORCES}
  tanks, infantry, ${HUNDREDS} troops/soldiers
`;
const OFFENSIVE = `
  invasion
  ground/land/amphibious offensive/assault/operation+/attack/war/incursion/campaign/landing
  full/large scale attack/assault/offensive/war/military, all out attack/assault/offensive/war
  major/surprise/lightning/border/sweeping/massive offensive/incursion, surprise cross border
  surprise/unprecedented attack/assault, war on/against/with ${COUNTRY}, combat operations
  offensive/incursion/assault/operation into/against ${COUNTRY}/@region, special military operation
  military offensive/assault/intervention, military operation+/action/campaign in/against ${COUNTRY}
  offensive/incursion in/into ${COMPASS} ${COUNTRY}, offensive/assault on ${COUNTRY}
`;
const OTHER_MOVEMENT_TERMS = `
  ${NON_MILITARY_TERMS}
  withdraw*, withdrawal, pull*, retreat*, back into, flee*, fled, nato/un troops/forces/mission
  peacekeepers, peacekeeping, deploy*, deployment, aid, help, relief, rescue, mission, parade
  stray*, briefly, warning shots, raid*, patrol*, to secure/protect/guard, manoeuvres, training
  checkpoint+
  ${LOCATION} village+/home+/house/camp/hospital/school/mosque/town/city/land/ship/tanker/airspace
`;

export const INVASION_RULES: readonly EventRule[] = [
  {
    type: 'invasion',
    patterns: [
      defineStatement(
        'Russia invades Estonia',
        1,
        `${COUNTRY}/@capital/@leader/@actor/${GROUND_FORCES}`,
        'invade*',
        TERRITORY,
      ),
      defineStatement(
        'Kuwait invaded by neighbour',
        0,
        `${COUNTRY}/${GROUND_FORCES}`,
        'invade/invades/invaded by/./,/as/from/and',
      ),
      defineStatement(
        'Turkey launches ground offensive',
        2,
        `${LAUNCH}/announce+/declares/orders/opens`,
        OFFENSIVE,
      ),
      defineStatement(
        'Invasion of Taiwan begins',
        3,
        OFFENSIVE,
        'begins, begun, starts, started, launched, under way, underway, unfolds',
      ),
      defineStatement(
        'Ethiopia declares war on Eritrea',
        1,
        'declare*',
        `
          state of war, open/at war, war after/as/following/amid/,/.
          war on/against/with ${COUNTRY}/@actor
        `,
      ),
      defineStatement(
        'Algeria goes to war',
        1,
        `${COUNTRY}/we`,
        'at war after/following, go/goes to war, in state of war, plunge* into war',
      ),
      defineStatement(
        'Peru and Chile are at war',
        0,
        `${COUNTRY} ,/and ${COUNTRY}, we`,
        'at war',
      ),
      defineStatement(
        'War breaks out in the Caucasus',
        0,
        'war',
        'breaks/broke/broken out, erupts, erupted, declared, begins, begun',
      ),
      defineStatement(
        'Georgia under full-scale attack',
        1,
        COUNTRY,
        'under full/all/massive',
        'attack, assault',
      ),
      defineStatement(
        'Allies open air campaign in Yemen',
        1,
        `${LAUNCH}/open+`,
        'air/bombing campaign/war/offensive, joint strikes/airstrikes, assault/offensive on @capital/capital',
      ),
      defineStatement(
        'France intervenes in Niger with troops',
        3,
        `${COUNTRY} intervenes`,
        'militarily, troops, airstrikes, air strikes',
      ),
      defineStatement('Egypt enters war', 1, COUNTRY, 'enters/joins war'),
    ],
    excludes: `
      ${NON_MILITARY_TERMS}
      since/before/when/after/until/day/night ${PARTY} invaded/launched/began, war of words
      price/bidding/turf/culture/gang/twitter/tech/talent war, labour, tory, party
      against illegal/crime/drugs/corruption/poverty, war on ${COUNTRY} government/'s
    `,
  },
  {
    type: 'invasion',
    patterns: [
      defineStatement(
        'Tanks push into Gaza',
        3,
        `tanks, infantry, ground ${GROUND_FORCES}`,
        'into, enter, enters, entered',
        TERRITORY,
      ),
      defineStatement(
        'Russian troops cross into Moldova',
        1,
        INVADER,
        'enter/enters/entered, cross*/pour*/roll* into, cross* border into, push*/pour*/surge* across',
        TERRITORY,
      ),
      defineStatement(
        'Thousands of Russian troops land in Crimea',
        3,
        `${HUNDREDS} @demonym troops/soldiers/paratroopers`,
        'land+/landed in/on, pour* into',
        '@region',
      ),
      defineStatement(
        'Eritrean army pours over border',
        0,
        INVADER,
        'pour*/surge*/stream* over/across border',
      ),
      defineStatement(
        'Premier orders army into Tigray',
        0,
        'order* army/troops/tanks/military into',
        TERRITORY,
      ),
      defineStatement(
        'Russian troops take over Transnistria',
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
      defineStatement(
        'Serbian forces move into Kosovo',
        3,
        INVADER,
        'into',
        TERRITORY,
      ),
      defineStatement(
        'Rwandan armour pushes deep inside Congolese territory',
        3,
        INVADER,
        'deep/miles/km inside, advance* on',
        `${TERRITORY}, @capital`,
      ),
      defineStatement(
        'Belarusian tanks roll into Vilnius',
        0,
        INVADER,
        'roll*/pour*/sweep+/swept into',
        '@city/@capital',
      ),
      defineStatement(
        'Guyana says Venezuelan troops have entered its territory',
        1,
        `${COUNTRY} says`,
        INVADER,
        'enter*/invade* territory, cross* border, cross* into territory',
      ),
      defineStatement(
        'Chinese marines land on Taiwan',
        1,
        INVADER,
        'land+ on, overrun+, overran, storm+, seize+, cross*, breach*',
        TERRITORY,
      ),
      defineStatement(
        'Belarus sends troops into Poland',
        1,
        PARTY,
        `
          send+/sent/order* troops/forces/army/tanks into/across
          send+/sent/order* troops/forces/army/tanks over/across border into
        `,
        TERRITORY,
      ),
    ],
    excludes: OTHER_MOVEMENT_TERMS,
  },
];
