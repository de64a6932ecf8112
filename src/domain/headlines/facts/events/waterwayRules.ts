import { COUNTRY, DECLARE, LAUNCH, PARTY, TAKE } from '../wordClasses';
import {
  defineCombination,
  defineStatement,
  type EventRule,
} from './eventRule';
import { TERRITORY } from './sharedParts';

const WATERWAY =
  '@strait, strait+, shipping lane+, @sea waterway/shipping, key/vital/strategic waterway';

export const WATERWAY_RULES: readonly EventRule[] = [
  {
    type: 'waterwayClosure',
    patterns: [
      defineStatement(
        'Iran closes Strait of Hormuz',
        1,
        'close*, shut+, shutting, block*, blockades, blockaded, seal*, mines, mined, choke+ off',
        WATERWAY,
      ),
      defineStatement(
        'Suez Canal blocked',
        1,
        WATERWAY,
        'closed, closes, shut, shuts, blocked, sealed, blockaded, impassable',
      ),
      defineStatement(
        'Egypt halts traffic in Suez Canal',
        2,
        'halt*, suspend*, stops, bans, bars',
        'traffic, shipping, transit+, all ships/vessels',
        WATERWAY,
      ),
      defineStatement(
        'Shipping in Hormuz grinds to a halt',
        3,
        WATERWAY,
        `
          halted, suspended, traffic stops/stopped, grinds/comes/slows to halt/standstill
          at standstill, paralysed, paralyzed
        `,
      ),
      defineStatement(
        'Turkey announces closure of Bosphorus',
        1,
        `${DECLARE}/orders`,
        'closure of',
        WATERWAY,
      ),
      defineStatement(
        'Rebels seize control of Bab el-Mandeb',
        2,
        `seize*/${TAKE}/in control of`,
        WATERWAY,
      ),
      defineStatement(
        'Tanker stuck in Suez Canal',
        2,
        'aground, stuck, wedged',
        '@strait',
      ),
      defineStatement(
        'China imposes naval blockade',
        2,
        `${DECLARE}/${LAUNCH}`,
        `naval/sea/maritime blockade, blockade of/on ${COUNTRY}/@strait/@demonym`,
      ),
      defineCombination(
        'Hormuz is off limits, navy tells ships',
        'no passage/transit, not allowed to/through, off limits, ships barred/banned',
        '@strait',
      ),
      defineStatement(
        'China blockades Taiwan',
        1,
        PARTY,
        'blockades',
        TERRITORY,
      ),
    ],
    excludes: `
      fog, weather, briefly, maintenance, reopen*, close to, remain+, stay+, keep+, still, race
      swim, swimming, year, revenue, seafarers, sailors, if, with @strait, mines in/near/from, talks
    `,
  },
];
