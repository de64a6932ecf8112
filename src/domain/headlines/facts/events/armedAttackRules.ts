import { COUNTRY, LOCATION, PHRASE_END, SEVERAL } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const VICTIMS = `
  ${SEVERAL} killed/dead/wounded/injured/hurt/shot/stabbed/victims/casualties/people/others/students/children
  kill*/wound*/injure*/shoots/stabs/leaves/leave ${SEVERAL}, . mass, at random, crowd, terror
  terrorist, school, campus, university, church, mosque, synagogue, mall, market, festival, concert
  parade, rampage
  ./in deadly shooting, street, station, airport, centre, center, downtown, supermarket, bar
  nightclub
`;

export const ARMED_ATTACK_RULES: readonly EventRule[] = [
  {
    type: 'armedAttack',
    patterns: [
      defineReference(
        'Several wounded in shooting near Paris',
        0,
        'shooting+, shootout, gunfire, gun/knife/machete attack, stabbing+, gunman, shooter',
      ),
      defineStatement(
        'Five people shot in Chicago',
        1,
        SEVERAL,
        'shot, stabbed',
      ),
      defineStatement(
        'Man opens fire at festival',
        0,
        'open/opens/opened fire',
      ),
      defineStatement(
        'Mayor visits, one killed after shooting at parade',
        3,
        'killed/dead/wounded/injured/hurt in/after',
        'shooting+, stabbing+, gun/knife attack',
      ),
    ],
    requires: VICTIMS,
    excludes: `
      murder suicide, domestic, family, at home, house party, robbery, hunting, accidental
      shot down, shooting down/star+/range, ${COUNTRY} shot
    `,
  },
  {
    type: 'armedAttack',
    patterns: [
      defineStatement(
        'Loud blasts reported across Isfahan',
        1,
        'explosions, blasts, loud explosion/blast',
        'heard, reported, rock*, shake+, shook, rattle*, echo*, hit',
      ),
      defineStatement(
        'Explosion heard in Erbil',
        0,
        'explosion/blast/gunfire/bangs',
        'heard, reported, rocks, shakes, rattles',
      ),
      defineStatement(
        'Scientist assassinated in Tehran',
        0,
        `rocked/shaken by explosions/blasts, assassinated ${PHRASE_END}/by/at`,
      ),
      defineStatement(
        'Senator shot dead in Bogota',
        2,
        'mp, lawmaker, senator, governor, minister, politician',
        `
          shot dead, gunned down, shot and killed/stabbed, stabbed to death, dies after shot/stabbed
        `,
      ),
      defineStatement(
        'Residents hear loud bangs over Tabriz',
        1,
        'hear, heard, report, mystery, mysterious, unexplained',
        'explosion+, blast+, bangs',
      ),
      defineReference(
        'Sound of explosions over Dubai',
        0,
        `explosions/blasts in/over/near/across ${LOCATION}, . explosion/blast in/near ${LOCATION}`,
      ),
    ],
    excludes:
      'gas, factory, plant, fireworks, volcano, mine, chemical, arctic, warehouse',
  },
];
