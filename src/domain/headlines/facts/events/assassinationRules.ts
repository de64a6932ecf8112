import { SEVERAL } from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const HEAD_OF_STATE =
  'president/pm/premier/chancellor/king/emir/dictator/pope/@leader';
const LEADER = `
  ${HEAD_OF_STATE}, prime/defence/defense/foreign/interior minister, crown prince, head of state
  supreme/opposition/former/ex/ousted/@demonym/@country/@actor leader, @country 's leader
  ambassador, presidential candidate/hopeful, opposition politician/figure
  army/military/@actor chief, top general, top @demonym general, presidential election/frontrunner
  leader of @actor, vice president
`;
const OTHER_VICTIM_TERMS = `
  ${HEAD_OF_STATE}/minister/leader 's, shot down/back, shot to fame/power, take+ shot
   flu/covid/booster shot, aide+, adviser, bodyguard+, guard+, supporter+, critic+, ally, son
  nephew, brother, club, gang, cartel, company, union, university, files
  kill* bill/deal/plan/@leader, award+, pray+, medal
  #1/${SEVERAL}/people/those/@demonym/soldier+/officer+/pilot+/general/civilian+ killed/shot/stabbed
  man/woman/boy/girl/teen/teenager/child/children/priest/worker+/journalist+/activist killed/shot/stabbed
`;

export const ASSASSINATION_RULES: readonly EventRule[] = [
  {
    type: 'assassination',
    patterns: [
      defineStatement(
        'President shot dead in Quito',
        3,
        LEADER,
        `
          assassinated, shot dead, shot and killed, gunned down, fatally shot/stabbed, beheaded
          stabbed/shot to death
          dies/died/dead after/in/of/from shot/shooting/stabbed/attack/assassination/gunshot/bomb/bombing/wounds
        `,
      ),
      defineReference(
        'Prime minister killed in bombing',
        3,
        LEADER,
        'killed/murdered/slain in/by/at/during/after/as/.',
      ),
      defineStatement(
        'Gunman kills opposition leader',
        1,
        'assassinate+, kill+, gun+ down, shoot+ dead',
        LEADER,
      ),
    ],
    excludes: OTHER_VICTIM_TERMS,
  },
  // No word stands between the office and the verb, so no other victim can be meant.
  {
    type: 'assassination',
    patterns: [
      defineStatement(
        'Kremlin critic and former PM shot dead',
        0,
        `${HEAD_OF_STATE}, prime minister, opposition leader`,
        'assassinated, shot dead, shot and killed, gunned down',
      ),
    ],
    excludes:
      'club, company, union, university, of president/pm/prime/opposition',
  },
  {
    type: 'assassinationAttempt',
    patterns: [
      defineStatement(
        'Prime minister shot at rally',
        2,
        LEADER,
        `
          shot in/at/by/during/while/and/outside/several/multiple/twice/#2/,/., stabbed, poisoned
          wounded/injured/hurt in shooting/attack/blast/bombing, critically/seriously/gravely wounded
        `,
      ),
      defineStatement(
        'Governor survives assassination attempt',
        2,
        'survive+, survived, escape+, unhurt/unharmed/wounded/injured/shot/safe in/after',
        'assassination, attempt on life',
      ),
      defineStatement(
        'President in surgery after being shot',
        4,
        LEADER,
        'life, condition, surgery, hospital, hospitalised, hospitalized',
        'after shot/stabbed/shooting/assassination',
      ),
      defineStatement(
        'Attacker stabs president',
        2,
        'shoots, stabs, wounds, man/gunman/shots fires/fired at, open+ fire on',
        LEADER,
      ),
      defineStatement(
        'President survives ambush',
        2,
        LEADER,
        'survives, escapes',
        'attack, bombing, blast, ambush, shooting',
      ),
    ],
    excludes: OTHER_VICTIM_TERMS,
  },
];
