import { COUNTRY, DECLARE, LAUNCH, TAKE } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const MILITARY = `
  army, military, soldiers, troops, officers, junta, general+, colonel+, armed/special/security forces
  mutineers, putschists, presidential guard+, guards, coup, army/military/elite unit
`;
const REBELS = `
  rebel+, insurgents, militants, jihadists, islamists, fighters, militia+, paramilitary+, separatists
  opposition forces, @actor, isis, isil, islamic state, @demonym/@country forces/troops/tanks/army
`;
const RULER = `
  president, prime minister, pm, premier, dictator, strongman, ruler, king, head of state, @leader
  supreme/civilian/elected/longtime/@demonym/@country leader, @country 's leader
`;
const REGIME = `${RULER}, government, regime`;
const CAPITAL = `
  @capital, capital, presidential palace, second/largest/biggest/major/key/strategic city
`;
const CROWD = `
  protesters, protestors, demonstrators, rioters, supporters, crowd+, mob+, students, activists, farmers
  loyalists, followers, youths, gunmen, militants, attackers, armed men, soldiers, #100/#1000
`;
const GOVERNMENT_SEAT = `
  parliament, congress, capitol, senate, legislature, national/legislative assembly/council, palace
  presidency, supreme court, government headquarters/hq/house/building+/complex, green zone
  presidential residence/office+/compound, president/minister/pm 's residence/house/home/office
`;
const OUST = 'oust*/topple*/overthrow+/overthrew/overthrown/depose*/unseat*';

export const GOVERNMENT_RULES: readonly EventRule[] = [
  {
    type: 'coup',
    patterns: [
      defineStatement(
        3,
        `${MILITARY}, soldiers/officers/army/military say/says`,
        `
          seize*/${TAKE}/grab+/grabbed/assume* power, seize*/${TAKE}/assume* control/charge ./in/after/as/and
          seize*/${TAKE}/assume*/in control/charge of country/government/nation/state/${COUNTRY}
          ${TAKE} over country/government/${COUNTRY}/./in/after, suspend* constitution
          dissolve* government/parliament/institutions, seize*/storm* state tv/television/broadcaster
        `,
      ),
      defineStatement(
        2,
        `${MILITARY}, soldiers/officers/army/military say/says`,
        `${OUST}/detain*/arrest*/seize*/capture*/remove*/hold/holding`,
        REGIME,
      ),
      defineStatement(3, MILITARY, 'remove*/oust*/force*', 'from power'),
      defineStatement(
        3,
        REGIME,
        'ousted/toppled/overthrown/deposed/detained/arrested/held/seized',
        'by/in',
        MILITARY,
      ),
      defineStatement(
        2,
        `${LAUNCH}/announce*/declare*/attempt+, carry* out`,
        'coup, putsch, mutiny, armed rebellion/uprising/revolt',
      ),
      defineStatement(
        3,
        'coup, putsch, mutiny',
        'under way, underway, in progress, unfolding, unfolds, erupts, breaks out, taking place',
      ),
      defineStatement(
        0,
        'soldiers/troops/guards/army',
        'mutiny/mutinies/mutinied/revolt, rise up',
      ),
      defineReference(0, `coup/putsch/mutiny in ${COUNTRY}/@capital`),
      defineReference(
        0,
        "military/army/attempted/apparent/suspected coup/takeover/mutiny, coup attempt/bid/d'etat",
      ),
      defineReference(0, 'mutinous/mutinying soldiers/troops'),
      defineStatement(1, DECLARE, 'martial law, military rule'),
      defineStatement(
        0,
        'martial law',
        'declared/imposed/announced/proclaimed',
      ),
    ],
    excludes: `
      accuse*, calls, extend*, coup leader+/plot+/plotter+/charges/case/trial, coup for, transfer, signing
      party, mps, club, union, former, ex, #year, supporters, critic+, opponent+
    `,
  },
  {
    type: 'governmentFall',
    patterns: [
      defineStatement(
        2,
        REBELS,
        `
          seize*/capture*/overrun+/overran/enter/enters/entered/${TAKE}/retake+/recapture*
          sweep+/swept/roll*/march*/pour*/push* into, seize*/${TAKE}/in/claim*/gain* control of
        `,
        CAPITAL,
      ),
      defineStatement(
        0,
        `${CAPITAL}, ${COUNTRY}/@city`,
        'falls/fell/fallen to',
        REBELS,
      ),
      defineStatement(0, '@capital, capital', 'falls/fallen ./as/after/and'),
      defineStatement(
        2,
        RULER,
        `flee+/fled country/capital/${COUNTRY}/@capital/as/after/amid/to/abroad/and/palace/.`,
      ),
      defineStatement(
        2,
        REGIME,
        'overthrown, deposed, toppled, driven/swept from power',
      ),
      defineStatement(
        1,
        'regime, dictatorship',
        'falls, fell, fallen, collapses, collapsed, crumbles',
      ),
      defineStatement(
        2,
        `${REBELS}, protesters, protests, uprising, revolution, revolt`,
        OUST,
        REGIME,
      ),
      defineStatement(
        2,
        `${COUNTRY}, forces`,
        'captures, captured',
        '@leader, president',
      ),
    ],
    excludes: `
      confidence, vote, election, statue, former, ex, son, daughter, aide, ally, 's wife, suspect+
      ship, tanker, aid, responsibility, aim, near/outside/from/of @capital, near/outside capital
    `,
  },
  {
    type: 'governmentFall',
    patterns: [
      defineStatement(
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
    type: 'parliamentStormed',
    patterns: [
      defineStatement(
        6,
        CROWD,
        `
          storm*, invade*, overrun+, overran, breach*, occupy*, seize*, ransack*, torch*, burn+, enter+
          break+/broke/broken/burst+/smash* into, force* way into, set+ fire to, ${TAKE} over
        `,
        GOVERNMENT_SEAT,
      ),
      defineStatement(
        1,
        GOVERNMENT_SEAT,
        'stormed, overrun, breached, ransacked, torched, invaded, set ablaze/alight, set on fire, seized/occupied by',
      ),
      defineStatement(
        2,
        CROWD,
        'set+',
        GOVERNMENT_SEAT,
        'ablaze, alight, on fire',
      ),
    ],
    excludes: `
      storm* out, outside/near parliament/congress/capitol/palace/senate, in front of, election win, seats
    `,
  },
];
