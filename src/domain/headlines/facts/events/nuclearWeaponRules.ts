import { COUNTRY, HIT, LAUNCH, QUAKE } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const NUCLEAR_WEAPON =
  'nuclear/atomic/atom/hydrogen/thermonuclear/h bomb+/device/weapon+/warhead+, nuke+, dirty bomb';
const CHEMICAL_WEAPON = `
  chemical/biological weapon+/agent+, nerve agent/gas, sarin, mustard/poison/chlorine gas, novichok
`;
const UNCONVENTIONAL_ATTACK = `
  nuclear/atomic strike/attack, chemical/sarin/chlorine/gas/anthrax attack+
  chemical weapon+ attack+, nerve agent attack+
`;
const NUCLEAR_TEST = `
  nuclear/atomic/nuke/thermonuclear test+, nuclear/hydrogen/h/atomic bomb/weapon+ test
  underground nuclear explosion/blast, hydrogen/atomic bomb blast
`;

export const NUCLEAR_WEAPON_RULES: readonly EventRule[] = [
  {
    type: 'nuclearTest',
    patterns: [
      defineStatement(
        'Iran conducts nuclear test',
        4,
        `${LAUNCH}/confirm*/announce*/claim*/perform*/detect*, carry* out, set+ off`,
        NUCLEAR_TEST,
      ),
      defineStatement(
        'Iran detonates atomic bomb',
        2,
        'test/tests/tested/detonate*/explode*, set+ off',
        NUCLEAR_WEAPON,
      ),
      defineStatement(
        'Nuclear test detected in North Korea',
        2,
        NUCLEAR_TEST,
        'confirmed, detected, conducted, triggers, causes, carried out',
      ),
      defineStatement(
        'Tremor points to nuclear blast',
        8,
        `${QUAKE}, seismic`,
        `
          ${NUCLEAR_TEST}
          nuclear blast/explosion
        `,
      ),
      defineReference(
        'Suspected nuclear test in North Korea',
        0,
        'suspected/apparent/successful, world with',
        NUCLEAR_TEST,
      ),
      defineStatement(
        'Artificial quake detected in North Korea',
        0,
        `artificial/manmade/made ${QUAKE}`,
        'detected, near, in, recorded',
      ),
      defineReference(
        'North Korea nuclear test: Ground shakes in China',
        0,
        `. ${COUNTRY} nuclear test .`,
      ),
    ],
    excludes: `
      test site/ban/treaty/veterans/victims/preparations, preparations, capable, missile, test moratorium
    `,
  },
  {
    type: 'nuclearOrChemicalAttack',
    patterns: [
      defineStatement(
        'Army uses chemical weapons in Sudan',
        1,
        'uses, used, drop+, dropped, fires, unleash*',
        `
          ${NUCLEAR_WEAPON}
          ${CHEMICAL_WEAPON}
        `,
      ),
      defineStatement(
        'Russia launches nuclear strike',
        1,
        `${LAUNCH}, carry* out, hit/struck by, killed/dead/die/injured in`,
        UNCONVENTIONAL_ATTACK,
      ),
      defineStatement(
        'Sarin attack hits Syrian town',
        2,
        UNCONVENTIONAL_ATTACK,
        'hits, kills, destroys, leaves, injures, sickens, reported',
      ),
      defineStatement(
        'Dirty bomb explodes in Cairo',
        0,
        NUCLEAR_WEAPON,
        `${HIT}/explodes/detonated/detonates/dropped/destroys`,
      ),
      defineReference(
        'Suspected chemical attack in Idlib',
        0,
        'suspected/apparent/new/deadly',
        UNCONVENTIONAL_ATTACK,
      ),
      defineCombination(
        'Villagers hospitalised, sarin found',
        `
          ${UNCONVENTIONAL_ATTACK}
          ${CHEMICAL_WEAPON}
        `,
        `
          sickened, suffocate+, choking, hospitalised, hospitalized, injured, dead, kills
          casualties
        `,
      ),
    ],
    excludes:
      'tear gas, test, as pretext/leverage/cover, threat+, talks, programme, program, watchdog',
  },
];
