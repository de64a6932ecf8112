import { COUNTRY, DECLARE, LAUNCH, PHRASE_END, TAKE } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const MILITARY = `
  army, military, soldiers, troops, officers, junta, general+, colonel+, armed/special/security forces
  mutineers, putschists, presidential guard+, guards, coup, army/military/elite unit
`;
const REBELS = `
  rebel+, insurgents, militants, jihadists, islamists, fighters, militia+, paramilitary+, separatists
  opposition/rebel/resistance forces, gangs, armed group+/men, @actor, isis, isil, islamic state, @demonym/@country forces/troops/tanks/army
`;
const RULER = `
  president, prime minister, pm, premier, dictator, strongman, ruler, king, head of state, @leader
  supreme/civilian/elected/longtime/@demonym/@country leader, @country 's leader
`;
const REGIME = `${RULER}\ngovernment, regime`;
const CAPITAL = `
  @capital/capital ${PHRASE_END}, capital @capital/city/of, presidential palace
`;
const CROWD = `
  protesters, protestors, demonstrators, rioters, supporters, crowd+, mob+, students, activists, farmers
  loyalists, followers, miners, workers, veterans, marchers, youths, gunmen, militants, attackers, armed men, soldiers, #100/#1000 storm/people, #100/#1000 young/angry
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
        MILITARY,
        `
          seize*/${TAKE}/grab+/grabbed/assume* power, seize*/${TAKE}/assume* control/charge ./,/in/after/as/and
          seize*/${TAKE}/assume*/in control/charge of country/government/nation/state/${COUNTRY}
          ${TAKE} over country/government/${COUNTRY}/./in/after, suspend* constitution
          claim*/declare* total/full control of country, dissolve* government/parliament/institutions, seize*/storm* state tv/television/broadcaster
        `,
      ),
      defineStatement(
        3,
        MILITARY,
        `${OUST}/detain*/arrest*/seize*/capture*/remove*/holding`,
        RULER,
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
        "military/army/attempted/apparent/suspected coup/mutiny, military/army takeover, coup attempt/bid/d'etat",
      ),
      defineReference(0, 'mutinous/mutinying soldiers/troops'),
      defineStatement(1, DECLARE, 'martial law, military rule'),
      defineStatement(
        0,
        'martial law',
        'declared/imposed/announced/proclaimed',
      ),
      defineStatement(1, 'ousted/toppled/overthrown/deposed by/in', MILITARY),
      defineStatement(1, 'hands, handed, cedes', 'power to army/military'),
      defineReference(0, `. ${COUNTRY} coup/mutiny .`),
      defineStatement(
        2,
        MILITARY,
        'surround*, storm*, besiege*, attack+',
        "presidential palace/residence, president/pm 's residence/home/house",
      ),
      defineReference(
        4,
        MILITARY,
        `${OUST}/dissolve+`,
        'government, regime, parliament',
      ),
      defineReference(
        3,
        MILITARY,
        'announce+, declare+, stage+, claim+',
        'takeover, seizure of power',
      ),
    ],
    excludes: `
      accuse*, calls, extend*, coup leader+/plot+/plotter+/charges/case/trial, coup for, transfer, signing
      party, mps, club, union, former, ex, #year, supporters, critic+, opponent+, talks, university
      anti government/@leader, vice/deputy president/prime, attorney/secretary general, statue, portrait+
      's military/attempted coup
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
        3,
        `@capital/capital/${COUNTRY}`,
        'falls/fell/fallen to',
        REBELS,
      ),
      defineStatement(0, '@capital, capital', 'falls/fallen ./as/after/and'),
      defineStatement(
        2,
        RULER,
        `flee+/fled country/capital/${COUNTRY}/@capital/as/after/amid/abroad/and/palace/., flee+/fled to ${COUNTRY}/@capital/@city/exile`,
      ),
      defineStatement(
        2,
        REGIME,
        'overthrown, deposed, toppled, driven/swept from power',
      ),
      defineStatement(
        1,
        'regime, dictatorship, junta',
        'falls, fell, fallen, collapses, collapsed, crumbles',
      ),
      defineStatement(
        2,
        `${REBELS}\nprotesters, protests, uprising, revolution, revolt`,
        OUST,
        REGIME,
      ),
      defineStatement(
        2,
        `${COUNTRY}, forces`,
        'captures, captured',
        '@leader, president',
      ),
      defineStatement(
        6,
        `${OUST}/resigns/quits`,
        `flees/fled country/capital/abroad/@capital, who flees/fled`,
      ),
      defineStatement(2, RULER, 'ousted/removed from power'),
      defineStatement(
        2,
        REBELS,
        'declare*/claim* victory',
        'in/from @capital/capital/presidential',
      ),
      defineStatement(
        4,
        REBELS,
        'overrun+, storm+, seize+, capture+',
        'compound/palace/headquarters in @capital',
      ),
      defineStatement(0, 'government', 'flees, fled, surrenders'),
      defineStatement(
        2,
        REBELS,
        `seize*/${TAKE} power, ${TAKE} over ${COUNTRY}/country`,
      ),
    ],
    excludes: `
      confidence, vote, election, statue, former, ex, son, daughter, aide, ally, 's wife, suspect+
      ship, tanker, aid, responsibility, aim, near/outside/from/of @capital, near/outside capital
      provincial/regional/state/district/venture capital, poll+, stocks, shares, index, yen, markets, exporters, investors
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
        2,
        `
          storm*, invade*, overrun+, overran, breach*, occupy*, seize*, ransack*, torch*, burn+, protesters/rioters/mob enter+
          break+/broke/broken/burst+/smash*/surge*/pour*/push* into, force*/smash*/push*/fight+ way into, set+ fire to, ${TAKE} over
        `,
        GOVERNMENT_SEAT,
      ),
      defineStatement(2, 'set+', GOVERNMENT_SEAT, 'ablaze, alight, on fire'),
    ],
    requires: CROWD,
    excludes: `
      storm* out, outside/near parliament/congress/capitol/palace/senate, in front of, seats, majority
      winter/snow/ice/tropical storm, control of, seize* on, flag+, effigy
    `,
  },
  {
    type: 'parliamentStormed',
    patterns: [
      defineStatement(
        1,
        GOVERNMENT_SEAT,
        'stormed, overrun, breached, ransacked, torched, invaded, set ablaze/alight, set on fire, on fire, ablaze, in flames, burns, under siege, seized/occupied by',
      ),
    ],
    excludes: 'stormed out',
  },
  {
    type: 'coup',
    patterns: [defineReference(0, 'coup, putsch, mutiny, armed rebellion')],
    requires: `
      gunfire, shots, tanks, state tv/television, national tv/television, seize+, takeover, house arrest, curfew
      president/pm/minister/leader detained/held/arrested/ousted/missing, borders closed, dissolved
      soldiers/troops surround/block/storm/patrol, breaking, live
    `,
    excludes:
      'coup leader+/plot+/plotter+/charges/case/trial, coup for, #year, prison, jail',
  },
  {
    type: 'cityCapture',
    patterns: [
      defineStatement(
        3,
        `${REBELS}\nmercenaries, gunmen`,
        `seize+, seized, capture+, captured, overrun+, overran, seize*/${TAKE}/in/claim* control of`,
        `@city ${PHRASE_END}/city, second/largest/biggest/major/key/strategic city, provincial/regional/state capital`,
      ),
      defineStatement(0, '@city falls/fell/fallen to', REBELS),
    ],
    excludes: 'in/near/outside/from @city',
  },
];
