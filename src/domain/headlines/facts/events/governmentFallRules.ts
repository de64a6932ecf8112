import { COUNTRY, PHRASE_END, TAKE } from '../wordClasses';
import { defineStatement, type EventRule } from './eventRule';
import { OUST, REGIME, RULER } from './sharedParts';

const REBELS = `
  rebel+, insurgents, militants, jihadists, islamists, fighters, militia+, paramilitary+
  separatists, opposition/rebel/resistance forces, gangs, armed group+/men, @actor, isis, isil
  islamic state, @demonym/@country forces/troops/tanks/army
`;
const CAPITAL = `@capital/capital ${PHRASE_END}, capital @capital/city/of, presidential palace`;

export const GOVERNMENT_FALL_RULES: readonly EventRule[] = [
  {
    type: 'governmentFall',
    patterns: [
      defineStatement(
        'Rebels seize Bangui',
        2,
        REBELS,
        `
          seize*/capture*/overrun+/overran/enter/enters/entered/${TAKE}/retake+/recapture*
          sweep+/swept/roll*/march*/pour*/push* into, seize*/${TAKE}/in/claim*/gain* control of
        `,
        CAPITAL,
      ),
      defineStatement(
        'Bamako falls to jihadists',
        3,
        `@capital/capital/${COUNTRY}`,
        'falls/fell/fallen to',
        REBELS,
      ),
      defineStatement(
        'Damascus has fallen',
        0,
        '@capital, capital',
        'falls/fallen ./as/after/and',
      ),
      defineStatement(
        'President flees the country',
        2,
        RULER,
        `
          flee+/fled country/capital/${COUNTRY}/@capital/as/after/amid/abroad/and/palace/.
          flee+/fled to ${COUNTRY}/@capital/@city/exile
        `,
      ),
      defineStatement(
        'Government overthrown in Chad',
        2,
        REGIME,
        'overthrown, deposed, toppled, driven/swept from power',
      ),
      defineStatement(
        'Regime collapses in Eritrea',
        1,
        'regime, dictatorship, junta',
        'falls, fell, fallen, collapses, collapsed, crumbles',
      ),
      defineStatement(
        'Uprising topples president',
        2,
        `
          ${REBELS}
          protesters, protests, uprising, revolution, revolt
        `,
        OUST,
        REGIME,
      ),
      defineStatement(
        'US captures Maduro',
        2,
        `${COUNTRY}, forces`,
        'captures, captured',
        '@leader, president',
      ),
      defineStatement(
        'Examplewood resigns and flees abroad',
        6,
        `${OUST}/resigns/quits`,
        'flees/fled country/capital/abroad/@capital, who flees/fled',
      ),
      defineStatement(
        'Examplewood driven from power by uprising',
        0,
        'driven/swept/chased from power',
      ),
      defineStatement(
        'President removed from power',
        2,
        RULER,
        'ousted/removed from power',
      ),
      defineStatement(
        'Premier resigns and escapes by helicopter',
        4,
        RULER,
        'resigns/resigned/quits and flees/fled/escapes/escaped/leaves',
      ),
      defineStatement(
        'Rebels declare Bangui liberated',
        0,
        REBELS,
        'declare* @capital/capital free/liberated',
      ),
      defineStatement(
        'Taliban declare victory in Kabul',
        2,
        REBELS,
        'declare*/claim* victory',
        'in/from @capital/capital/presidential',
      ),
      defineStatement(
        'Examplewood flees, ending 23-year rule',
        8,
        'flees, fled, quits, resigns, toppled, ousted, overthrown',
        'ending/ends #10 year/years rule/reign/dictatorship',
      ),
      defineStatement(
        'Haitian government flees',
        0,
        'government',
        'flees, fled, surrenders',
      ),
      defineStatement(
        'Rebels take power in Chad',
        2,
        REBELS,
        `seize*/${TAKE} power, ${TAKE} over ${COUNTRY}/country`,
      ),
    ],
    excludes: `
      confidence, vote, election, statue, former, ex, son, daughter, aide, ally, 's wife, suspect+
      ship, tanker, aid, responsibility, aim, near/outside/from @capital, north/south/east/west of @capital, near/outside capital
      provincial/regional/state/district/venture capital, poll+, stocks, shares, index, yen, markets
      exporters, investors
    `,
  },
  {
    type: 'governmentFall',
    patterns: [
      defineStatement(
        'Prime minister resigns after riots',
        3,
        REGIME,
        'resigns, resigned, quits, steps/stepped down, ousted, forced out, collapses, falls',
      ),
    ],
    requires:
      'uprising, revolution, revolt, unrest, riots, protests, protesters, rebels, mutiny, coup',
    excludes:
      'university, club, federation, company, union, until, demand*, call+',
  },
  {
    type: 'cityCapture',
    patterns: [
      defineStatement(
        'Rebels capture Kisangani',
        3,
        `
          ${REBELS}
          mercenaries, gunmen
        `,
        `
          seize+, seized, capture+, captured, retake+, recapture+, overrun+, overran, ${TAKE} over, seize*/${TAKE}/in/claim* control of
        `,
        `
          @city ${PHRASE_END}/city, second/largest/biggest/major/key/strategic city
          provincial/regional/state capital
        `,
      ),
      defineStatement(
        'Fighters march into Bukavu',
        1,
        'rebels, fighters, insurgents, militants, jihadists',
        'march*/sweep+/swept/pour* into',
        '@city',
      ),
      defineStatement(
        'Goma falls to rebels',
        0,
        '@city falls/fell/fallen to',
        REBELS,
      ),
      defineStatement(
        'Thousands flee as city falls',
        0,
        'city falls/fallen ./,/to/and, after overrunning/seizing/capturing @city',
      ),
    ],
    excludes: 'in/near/outside/from @city',
  },
];
