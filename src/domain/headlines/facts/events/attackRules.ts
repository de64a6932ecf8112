import {
  COUNTRY,
  HIT,
  HUGE,
  MANY,
  PHRASE_END,
  SEVERAL,
  TAKE,
} from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const HEAD_OF_STATE =
  'president/pm/premier/chancellor/king/emir/dictator/pope/@leader';
const LEADER = `
  ${HEAD_OF_STATE}, prime/defence/defense/foreign/interior minister, crown prince, head of state
  supreme/opposition/former/ex/ousted/@demonym/@country/@actor leader, @country 's leader, ambassador
  presidential candidate/hopeful, opposition politician/figure, army/military/@actor chief
  top general, top @demonym general
  presidential election/frontrunner, leader of @actor
  vice president
`;
const OTHER_VICTIM_TERMS = `
  ${HEAD_OF_STATE}/minister/leader 's, shot down/back, shot to fame/power, take+ shot,  flu/covid/booster shot
  aide+, adviser, bodyguard+, guard+, supporter+, critic+, ally, son, nephew, brother, club, gang, cartel
  company, union, university, files, kill* bill/deal/plan/@leader, award+, pray+, medal
  #1/${SEVERAL}/people/those/@demonym/soldier+/officer+/pilot+/general/civilian+ killed/shot/stabbed
  man/woman/boy/girl/teen/teenager/child/children/priest/worker+/journalist+/activist killed/shot/stabbed
`;
const ATTACKERS =
  'gunmen/gunman/militants/attackers/terrorists/jihadists/insurgents/bombers/shooter+/assailants/extremists/rebels';
const VENUE = `
  hotel+, mall, shopping centre/center, school, university, college, campus, church, mosque, synagogue
  temple, concert, theatre, theater, stadium, festival, airport, nightclub, hospital, market, resort
  parliament, embassy, crowd+, worshippers, tourists, parade, train, restaurant, cafe
  trains, metro, subway, beach, wedding, shrine, rally
`;
const VICTIMS = `
  ${SEVERAL} killed/dead/wounded/injured/hurt/shot/stabbed/victims/casualties/people/others/students/children
  kill*/wound*/injure*/shoots/stabs/leaves/leave ${SEVERAL}, mass, at random, crowd, terror, terrorist
  school, campus, university, church, mosque, synagogue, mall, market, festival, concert, parade, rampage
`;

export const ATTACK_RULES: readonly EventRule[] = [
  {
    type: 'assassination',
    patterns: [
      defineStatement(
        3,
        LEADER,
        `
          assassinated, shot dead, shot and killed, gunned down, fatally shot/stabbed, beheaded
          stabbed/shot to death
          dies/died/dead after/in/of/from shot/shooting/stabbed/attack/assassination/gunshot/bomb/bombing
        `,
      ),
      defineReference(
        3,
        LEADER,
        'killed/murdered/slain in/by/at/during/after/as/.',
      ),
      defineStatement(1, 'assassinate+, kill+, gun+ down, shoot+ dead', LEADER),
    ],
    excludes: OTHER_VICTIM_TERMS,
  },
  {
    type: 'assassinationAttempt',
    patterns: [
      defineStatement(
        2,
        LEADER,
        'shot in/at/by/during/while/and/outside/,/., stabbed, poisoned, wounded/injured/hurt in shooting/attack/blast/bombing',
      ),
      defineStatement(
        2,
        'survive+, survived, escape+, unhurt/unharmed/wounded/injured/shot/safe in/after',
        'assassination, attempt on life',
      ),
      defineStatement(
        4,
        LEADER,
        'life, condition, surgery, hospital, hospitalised, hospitalized',
        'after shot/stabbed/shooting/assassination',
      ),
      defineStatement(
        2,
        'shoots, stabs, wounds, man/gunman/shots fires/fired at, open+ fire on',
        LEADER,
      ),
      defineStatement(
        2,
        LEADER,
        'survives, escapes',
        'attack, bombing, blast, ambush, shooting',
      ),
    ],
    excludes: OTHER_VICTIM_TERMS,
  },
  {
    type: 'massacre',
    patterns: [
      defineStatement(
        1,
        'massacre*, slaughter*',
        'people, teenagers, students, prisoners, villagers, civilians, worshippers, residents, children, families, protesters',
      ),
      defineStatement(
        1,
        'villagers, civilians, worshippers, residents, children, families, protesters',
        'massacred, slaughtered',
      ),
      defineReference(
        2,
        'massacre, mass killing+, bloodbath',
        'reported, confirmed, under way, underway, unfolding',
      ),
      defineReference(
        0,
        `. massacre/bloodbath/carnage in/at, new/fresh massacre`,
      ),
      defineStatement(
        3,
        'strike+, airstrike+, attack+, assault, bombing+, raid+, militia, gunmen, militants, fighters, @actor',
        'kill+/killing/massacre+/slaughter+ #1000, kill+/killing/massacre+/slaughter+ up to #1000',
      ),
      defineStatement(4, '#1000', 'killed, dead', 'massacre'),
      defineReference(0, 'massacre . #1000'),
      defineStatement(
        1,
        'show+, commit+, carry* out, report+ of, witnesses describe',
        'mass killings/executions, massacre+',
      ),
    ],
  },
  {
    type: 'deaths',
    patterns: [
      defineStatement(
        2,
        'deadly',
        'hits, hit, rocks, erupt+, sweep+, batter+, engulfs, rip+/tear+ through, break+ out',
      ),
    ],
    excludes: 'virus, disease, outbreak, heat, heatwave',
  },
  {
    type: 'massAttack',
    patterns: [
      defineStatement(
        2,
        ATTACKERS,
        'storm*, besiege*, seize*, attack, open* fire',
        VENUE,
      ),
      defineStatement(2, VENUE, 'under siege/attack by, stormed by', ATTACKERS),
      defineStatement(2, `${TAKE}/hold+/holding/seize*`, MANY, 'hostage+'),
      defineStatement(
        2,
        'car, truck, lorry, van, vehicle, driver, suv',
        'plough*/plow*/ram/rams/rammed/drives/driven/drove/slams into/through, rams, mows down',
        'crowd+, christmas market, parade, festival',
      ),
      defineStatement(
        2,
        'suicide bomb+/bomber+/bombing+/blast+/attack+, car/truck bomb+',
        `${HIT}/target+/rock+, rip+/tear+ through`,
        VENUE,
      ),
      defineReference(
        1,
        'coordinated, simultaneous',
        'terror/terrorist/gun/bomb/suicide attacks, bombings, blasts',
      ),
      defineStatement(
        2,
        `${HUGE}/powerful explosion+/blast+/bomb`,
        `rock+/shake+/flatten+/devastate+, rip+/tear+ through`,
        '@capital, capital',
      ),
      defineStatement(
        3,
        'heavy/fierce fighting/gunfire/clashes, battle for control',
        `erupt+/rock+/of, break+ out`,
        '@capital, capital',
      ),
      defineStatement(3, 'airliner, passenger plane/jet, flight', 'hijacked'),
      defineStatement(
        1,
        VENUE,
        'rocked/hit by',
        'explosions, blasts, bombs, bombings, suicide',
      ),
      defineStatement(
        2,
        `${HUGE}/powerful/twin bomb+/blasts/explosions/bombings`,
        `${HIT}/rock+/target+/explode+, rip+/tear+ through`,
      ),
      defineStatement(
        0,
        'hostages taken/held at/in/inside/,/., take+/taking hostages',
      ),
      defineStatement(1, ATTACKERS, 'infiltrate*', COUNTRY),
      defineStatement(
        3,
        'bomb+, blasts, explosions',
        'explode+, go/goes off, rock+, rip+/tear+ through',
        VENUE,
      ),
      defineStatement(
        2,
        'armed group/men/gang',
        'storm*, seize*, besiege*',
        VENUE,
      ),
      defineStatement(
        2,
        'car, truck, lorry, van, vehicle, driver',
        'hits, rams, mows, ploughs, plows, strikes',
        'pedestrians',
        'terror, terrorist, attack, deliberately',
      ),
      defineReference(
        0,
        'hostage crisis/siege at/in, terror/terrorist siege, active shooter at/in',
      ),
    ],
  },
  {
    type: 'armedAttack',
    patterns: [
      defineReference(
        0,
        'shooting+, shootout, gunfire, gun/knife/machete attack, stabbing+, gunman, shooter',
      ),
      defineStatement(1, SEVERAL, 'shot, stabbed'),
      defineStatement(0, 'open/opens/opened fire'),
      defineStatement(
        3,
        'killed/dead/wounded/injured/hurt in/after',
        'shooting+, stabbing+, gun/knife attack',
      ),
    ],
    requires: VICTIMS,
    excludes: `
      murder suicide, domestic, family, at home, house party, robbery, hunting, accidental, shot down
      shooting down/star+/range, ${COUNTRY} shot
    `,
  },
  {
    type: 'armedAttack',
    patterns: [
      defineStatement(
        1,
        'explosions, blasts, loud explosion/blast',
        'heard, reported, rock*, shake+, shook, rattle*, echo*, hit',
      ),
      defineStatement(0, 'explosion/blast/gunfire', 'heard'),
      defineStatement(
        0,
        `rocked/shaken by explosions/blasts, assassinated ${PHRASE_END}/by/at`,
      ),
      defineStatement(
        2,
        'mp, lawmaker, senator, governor, minister, politician',
        'shot dead, gunned down, shot and killed/stabbed, stabbed to death, dies after shot/stabbed',
      ),
    ],
    excludes:
      'gas, factory, plant, fireworks, volcano, mine, chemical, arctic, warehouse',
  },
  {
    type: 'massAttack',
    patterns: [
      defineStatement(1, 'many, #10/#100/#1000', 'injured, wounded, hurt'),
      defineStatement(0, 'injure*/wound* many/#10/#100/#1000'),
    ],
    requires: `suicide, car/truck bomb+, bombing+, explosions, blasts, explode, terror, terrorist, ${ATTACKERS}`,
    excludes: 'gas, factory, plant, fireworks, drone+, missile+',
  },
];
