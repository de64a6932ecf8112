import { COUNTRY, DECLARE, LAUNCH, TAKE } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { OUST, REGIME, RULER } from './sharedParts';

const MILITARY = `
  army, military, soldiers, troops, officers, junta, general+, colonel+
  armed/special/security forces, mutineers, putschists, presidential guard+, guards, coup
  army/military/elite unit
`;

export const COUP_RULES: readonly EventRule[] = [
  {
    type: 'coup',
    patterns: [
      defineStatement(
        'Army seizes power in Togo',
        3,
        MILITARY,
        `
          seize*/${TAKE}/grab+/grabbed/assume* power
          seize*/${TAKE}/assume* control/charge ./,/in/after/as/and, in charge ./,/after/as
          seize*/${TAKE}/assume*/in control/charge of country/government/nation/state/${COUNTRY}
          ${TAKE} over country/government/${COUNTRY}/./in/after, suspend* constitution
          claim*/declare* total/full control of country
          dissolve* government/parliament/institutions
          seize*/storm* state tv/television/broadcaster
        `,
      ),
      defineStatement(
        'Soldiers detain president',
        3,
        MILITARY,
        `${OUST}/detain*/arrest*/seize*/capture*/remove*/holding`,
        RULER,
      ),
      defineStatement(
        'Army removes veteran ruler from power',
        3,
        MILITARY,
        'remove*/oust*/force*',
        'from power',
      ),
      defineStatement(
        'President held by soldiers',
        3,
        REGIME,
        'ousted/toppled/overthrown/deposed/detained/arrested/held/seized',
        'by/in',
        MILITARY,
      ),
      defineStatement(
        'Officers stage coup in Benin',
        2,
        `${LAUNCH}/announce*/declare*/attempt+, carry* out`,
        'coup, putsch, mutiny, armed rebellion/uprising/revolt',
      ),
      defineStatement(
        'Coup under way in Benin',
        3,
        'coup, putsch, mutiny',
        'under way, underway, in progress, unfolding, unfolds, erupts, breaks out, taking place, happening',
      ),
      defineStatement(
        'Troops mutiny in Chad',
        0,
        'soldiers/troops/guards/army',
        'mutiny/mutinies/mutinied/revolt, rise up',
      ),
      defineReference(
        'Coup in Togo',
        0,
        `coup/putsch/mutiny in ${COUNTRY}/@capital`,
      ),
      defineReference(
        'Attempted coup shakes Togo',
        0,
        `
          military/army/attempted/apparent/suspected coup/mutiny, military/army takeover
          coup attempt/bid/d'etat
        `,
      ),
      defineStatement(
        'Gunfire in Lome amid apparent coup',
        0,
        'amid/in apparent/suspected/reported',
        'coup, putsch, mutiny',
      ),
      defineReference(
        'Mutinous soldiers close airport',
        0,
        'mutinous/mutinying soldiers/troops',
      ),
      defineStatement(
        'Tunisia declares martial law',
        1,
        DECLARE,
        'martial law, military rule',
      ),
      defineStatement(
        'Martial law imposed in Tunisia',
        0,
        'martial law',
        'declared/imposed/announced/proclaimed',
      ),
      defineStatement(
        'Examplewood deposed by army',
        1,
        'ousted/toppled/overthrown/deposed by/in',
        MILITARY,
      ),
      defineStatement(
        'Examplewood hands power to the military',
        1,
        'hands, handed, cedes',
        'power to army/military',
      ),
      defineReference(
        'Togo coup: Borders shut',
        0,
        `. ${COUNTRY} coup/mutiny .`,
      ),
      defineStatement(
        'Troops surround presidential palace',
        2,
        MILITARY,
        'surround*, storm*, besiege*, attack+',
        "presidential palace/residence, president/pm 's residence/home/house",
      ),
      defineReference(
        'Military dissolves government',
        4,
        MILITARY,
        `${OUST}/dissolve+`,
        'government, regime, parliament',
      ),
      defineReference(
        'Soldiers announce takeover',
        3,
        MILITARY,
        'announce+, declare+, stage+, claim+',
        'takeover, seizure of power',
      ),
      defineStatement(
        'Army shuts borders after seizing power',
        4,
        MILITARY,
        'after seizing/taking power, after ousting/toppling/detaining president',
      ),
      defineStatement(
        'Soldiers say president removed',
        3,
        MILITARY,
        'say, says, announce+, claim+, declare+',
        RULER,
        'removed, deposed, ousted, overthrown, detained, toppled',
      ),
      defineStatement(
        'Officers claim full control of Togo',
        1,
        MILITARY,
        `claim*/declare*/${TAKE}/seize*/assume*/in total/full/complete control of country/state/${COUNTRY}`,
      ),
      defineStatement(
        'Power handed to army chief',
        0,
        'power handed/transferred to army/military/commander/junta',
      ),
      defineStatement(
        'Examplewood held by soldiers after gunfire',
        4,
        'held/detained/seized/arrested by',
        MILITARY,
        'after/amid',
        'gunfire, mutiny',
      ),
      defineCombination(
        'Soldiers at state broadcaster, jets overhead',
        `
          soldiers/troops/tanks at/inside/outside/surround/enter/occupy state tv/television/broadcaster/radio
          tanks surround/outside parliament
        `,
      ),
      defineStatement(
        'Soldiers appear on state TV',
        1,
        'soldiers/officers/mutineers/troops appear*',
        'state/national tv/television',
      ),
      defineStatement(
        'Officers annul election',
        1,
        MILITARY,
        'annul+/annulled/void+ election+/vote/results, dissolve* civilian/transitional/cabinet',
      ),
      defineStatement(
        'Military council takes over',
        0,
        'military council/junta takes/assumes over/power/charge, military council to run/rule',
      ),
    ],
    excludes: `
      accuse*, calls, extend*, coup leader+/plot+/plotter+/charges/case/trial, coup for, transfer
      signing, party, mps, club, union, former, ex, #year, supporters, critic+, opponent+, talks
      university, anti government/@leader, vice/deputy president/prime, attorney/secretary general
      statue, portrait+, 's military/attempted coup
    `,
  },
  {
    type: 'coup',
    patterns: [
      defineReference(
        'Gunfire and a coup grip Lome',
        0,
        'coup, putsch, mutiny, armed rebellion',
      ),
    ],
    requires: `
      gunfire, shots, tanks, state tv/television, national tv/television, seize+, takeover
      house arrest, curfew, president/pm/minister/leader detained/held/arrested/ousted/missing
      borders closed, dissolved, soldiers/troops surround/block/storm/patrol, breaking, live
    `,
    excludes:
      'coup leader+/plot+/plotter+/charges/case/trial, coup for, #year, prison, jail',
  },
];
