import { COUNTRY, DECLARE, HIT, LAUNCH, LOCATION, QUAKE } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const NUCLEAR_WEAPON = `
  nuclear/atomic/atom/hydrogen/thermonuclear/h bomb+/device/weapon+/warhead+, nuke+, dirty bomb
`;
const CHEMICAL_WEAPON = `
  chemical/biological weapon+/agent+, nerve agent/gas, sarin, mustard/poison/chlorine gas, novichok
`;
const UNCONVENTIONAL_ATTACK = `
  nuclear/atomic strike/attack, chemical/sarin/chlorine/gas/anthrax attack+
  chemical weapon+ attack+, nerve agent attack+
`;
const NUCLEAR_TEST =
  'nuclear/atomic/nuke/thermonuclear test+, nuclear/hydrogen/h/atomic bomb/weapon+ test, underground nuclear explosion/blast';
const NUCLEAR_SITE = `
  nuclear/atomic/nuke plant+/reactor+/station/facility/site/complex, nuclear power plant+/station, reactor+
`;

export const NUCLEAR_RULES: readonly EventRule[] = [
  {
    type: 'nuclearTest',
    patterns: [
      defineStatement(
        4,
        `${LAUNCH}/confirm*/announce*/claim*/perform*/detect*, carry* out, set+ off`,
        NUCLEAR_TEST,
      ),
      defineStatement(
        2,
        'test/tests/tested/detonate*/explode*, set+ off',
        NUCLEAR_WEAPON,
      ),
      defineStatement(
        2,
        NUCLEAR_TEST,
        'confirmed, detected, conducted, triggers, causes, carried out',
      ),
      defineStatement(
        8,
        `${QUAKE}, seismic`,
        `${NUCLEAR_TEST}, nuclear blast/explosion`,
      ),
      defineReference(0, 'suspected/apparent/successful', NUCLEAR_TEST),
      defineStatement(
        0,
        `artificial/manmade/made ${QUAKE}`,
        'detected, near, in, recorded',
      ),
      defineReference(0, `. ${COUNTRY} nuclear test .`),
    ],
    excludes:
      'test site/ban/treaty/veterans/victims/preparations, preparations, capable, missile, moratorium',
  },
  {
    type: 'nuclearOrChemicalAttack',
    patterns: [
      defineStatement(
        1,
        'uses, used, drop+, dropped, fires, unleash*',
        `${NUCLEAR_WEAPON}\n${CHEMICAL_WEAPON}`,
      ),
      defineStatement(
        1,
        `${LAUNCH}, carry* out, hit/struck by, killed/dead/die/injured in`,
        UNCONVENTIONAL_ATTACK,
      ),
      defineStatement(
        2,
        UNCONVENTIONAL_ATTACK,
        'hits, kills, destroys, leaves, injures, sickens, reported',
      ),
      defineStatement(
        0,
        NUCLEAR_WEAPON,
        `${HIT}/explodes/detonated/detonates/dropped/destroys`,
      ),
      defineStatement(0, `@country nukes ${LOCATION}`),
      defineReference(
        0,
        'suspected/apparent/new/deadly',
        UNCONVENTIONAL_ATTACK,
      ),
      defineCombination(
        `${UNCONVENTIONAL_ATTACK}${CHEMICAL_WEAPON}`,
        'sickened, suffocate+, choking, hospitalised, hospitalized, injured, dead, kills, casualties',
      ),
    ],
    excludes:
      'tear gas, test, as pretext/leverage/cover, threat+, talks, programme, program, watchdog',
  },
  {
    type: 'nuclearAccident',
    patterns: [
      defineStatement(
        3,
        'explosion+, blast+, fire, blaze, meltdown, accident, leak, emergency',
        'at, in, rocks, hits, shakes',
        NUCLEAR_SITE,
      ),
      defineStatement(
        2,
        NUCLEAR_SITE,
        'explodes, exploded, on fire, ablaze, leaking, leaks, melt* down, in meltdown, loses cooling, catches fire',
      ),
      defineReference(0, NUCLEAR_SITE, 'explosion, blast, meltdown'),
      defineReference(
        0,
        'nuclear/partial/core meltdown, radiation/radioactive leak+/release/cloud/spike',
      ),
      defineStatement(
        3,
        'radiation, radioactivity',
        'spike+, surge+, soar*, rise+, rising, leaking, leaks, times normal, x normal',
      ),
      defineStatement(2, DECLARE, 'nuclear/atomic/radiation emergency'),
      defineStatement(1, 'cooling system+, fuel rods', 'fail*, exposed, melt*'),
      defineStatement(
        3,
        'raises, upgrades',
        'nuclear crisis/accident/disaster',
        'level',
      ),
      defineCombination(
        NUCLEAR_SITE,
        `
          explosion, explodes, blows up, meltdown, melting, overheating, ablaze, on fire, leaking, spews
          radiation leak/spike/release, out of control, state of emergency
        `,
      ),
    ],
    excludes:
      'no radiation/leak/danger/risk, small, minor, extinguished, put out, levels normal, fusion, data, chemical, therapy, cancer, solar, uv',
  },
  {
    type: 'nuclearAccident',
    patterns: [
      defineReference(
        0,
        'meltdown+, radiation, radioactive, nuclear crisis/emergency/accident',
      ),
    ],
    requires:
      'evacuate*, evacuation, explosion, blast, under way, underway, indoors, worsens, out of control',
    excludes:
      'no radiation/leak/danger/risk, market+, stocks, travel, financial, political, therapy, waste',
  },
];
