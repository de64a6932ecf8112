import { COUNTRY, HIT, HUGE, LOCATION } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const NATIONWIDE = `nationwide, countrywide, islandwide, national, total, widespread, mass, ${HUGE}, island/nation/country wide`;
const POWER_FAILURE =
  'blackout+, power/electricity outage+/cut+/failure+, grid failure/collapse';
const WHOLE_COUNTRY = `
  nationwide, countrywide, islandwide, #100000, whole/entire country/nation/island/${COUNTRY}
  across/throughout country/nation/${COUNTRY}, most/much/half/all/whole of country/${COUNTRY}
`;
const UTILITY = 'power/electricity/heat/heating/water';
const DISABLE = `
  knock* out/offline, cripple*, paralyse*, paralyze*, shut+/shutting down, shuts, disable*, halt*
  take+/took/taken down/offline/out, bring+/brought down
`;
const NETWORK =
  'internet, mobile/phone network+/service+/data, telecoms, telecommunications';
const CYBERATTACK =
  'cyberattack+, cyber, ransomware, hackers, hack, malware, wiper';
const ESSENTIAL_SERVICE = `
  hospitals, health service/system, pipeline, power grid, grid, airports, ports, railway+, trains, banks
  flights, water supply/system+, fuel/gas/petrol stations, government services/systems, emergency services
  mobile/phone network/operator, payment system+, surgeries, nationwide, worldwide, #10/#100 countries
  rail/transport/banking/telecom/telecoms/electricity network/system, air traffic, airline+
`;
const ATTACK = `
  attack+, strike+, airstrike+, drone+, missile+, shelling, barrage, bombing, explosion+, blast+, sabotage
`;

export const INFRASTRUCTURE_RULES: readonly EventRule[] = [
  {
    type: 'internetShutdown',
    patterns: [
      defineStatement(
        2,
        'shut+/shutting down/off, shuts, cut+, cutting, sever+, severed, switch*/turn* off, suspend+, blocks, black* out, kills',
        NETWORK,
      ),
      defineStatement(
        4,
        NETWORK,
        'shut down/off, cut, severed, down, offline, blocked, suspended, blacked out, goes/went dark, switched/turned off, collapses',
      ),
      defineReference(
        0,
        'internet/communications/telecoms/telecom blackout/shutdown',
      ),
      defineReference(1, NATIONWIDE, 'internet outage'),
      defineStatement(
        1,
        COUNTRY,
        'offline, goes/went dark, disappear*/drop+/dropped/cut off/from internet, cut off from internet',
      ),
      defineStatement(
        1,
        'pull* plug on, loses, lost, without, disconnect* from',
        'internet',
      ),
      defineCombination(
        'internet',
        'outage, shutdown, blackout, disrupted, restricted, blocked, down, lost',
        WHOLE_COUNTRY,
      ),
    ],
    excludes:
      'price+, cost+, tariff+, fees, bills, jobs, explorer, archive, cafe+, restore*, speeds, company, stocks, scam',
  },
  {
    type: 'blackout',
    patterns: [
      defineReference(1, NATIONWIDE, POWER_FAILURE),
      defineStatement(
        2,
        POWER_FAILURE,
        `${HIT}/affect*/plunge*/leave+/cripple*/paralyse*/paralyze*/sweep+/darken*/across`,
        `${COUNTRY}/@capital/#100000/country/nation`,
      ),
      defineStatement(
        4,
        'plunge*, throw+, thrown, leave+, left',
        'into/in darkness/blackout',
      ),
      defineStatement(
        1,
        'grid, power/electricity/electrical system/network',
        'collapses, collapsed, fails, failed, goes/went down',
      ),
      defineStatement(
        3,
        `#100000, most/much/half/all/swathes/swaths of, entire/whole country/island/nation/city, leave+/leaving city/cities/${LOCATION}`,
        `without/lose/loses/lost ${UTILITY}, in dark/darkness, blacked out`,
      ),
      defineStatement(
        0,
        `${COUNTRY}/@capital/cities/country/nation/island`,
        'without/loses/lose/lost power/electricity, left without power/electricity',
      ),
      defineStatement(
        3,
        POWER_FAILURE,
        '#2/#10 provinces/states/countries/regions',
      ),
      defineStatement(
        3,
        'chaos, reel+, paralysed, paralyzed, standstill, halted, stranded',
        `after/amid ${HUGE}/nationwide`,
        POWER_FAILURE,
      ),
      defineCombination(
        `${POWER_FAILURE}, power/electricity fails/out/lost/cut, grid shuts/down/breakdown, lights go/went out`,
        WHOLE_COUNTRY,
      ),
    ],
    excludes: `
      restore*, returns, media/news/tv/internet/communications/information blackout, in dark about/over/on
      election, party, purchasing, access, lack, live/living without
    `,
  },
  {
    type: 'cyberDisruption',
    patterns: [
      defineStatement(
        3,
        `${DISABLE}\ngrounds`,
        `${ESSENTIAL_SERVICE}\n${UTILITY}`,
      ),
      defineStatement(
        2,
        ESSENTIAL_SERVICE,
        'crippled, paralysed, paralyzed, halted, grounded, shut, shuts, cancelled, canceled, knocked, turn* away, divert*',
      ),
      defineStatement(
        2,
        `${HIT}/disrupt*`,
        'hospitals, power grid, #10/#100 countries, surgeries',
      ),
      defineStatement(2, 'hospitals, power grid', 'hit/struck/disrupted by/in'),
      defineStatement(0, 'cripples/paralyses/paralyzes', `${COUNTRY} ./as/and`),
      defineStatement(2, 'declares', 'emergency'),
      defineStatement(1, 'cause*, trigger*', POWER_FAILURE),
      defineStatement(
        1,
        'halt*, shut+ down, suspends',
        'production, operations',
      ),
      defineStatement(
        5,
        'disrupt*, chaos',
        'airports, flights, railway+, nationwide',
      ),
      defineCombination(
        ESSENTIAL_SERVICE,
        `${DISABLE} forces, chaos, standstill, offline, outage+`,
      ),
    ],
    requires: CYBERATTACK,
    excludes: 'police, botnet, takedown, website+, gang, forum',
  },
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(
        1,
        'knock* out, cut+, cutting, cut+ off, disrupt*',
        UTILITY,
      ),
      defineStatement(3, 'leave+, leaving, left, #1000', `without ${UTILITY}`),
      defineStatement(2, 'cause*, trigger*, spark*, force*', POWER_FAILURE),
      defineStatement(
        4,
        `${DISABLE}\nsuspends`,
        'oil/gas/lng output/production/exports, refinery, pipeline, power plant+/station+/grid',
      ),
      defineStatement(
        1,
        'refinery, terminal, port, plant',
        'halts/suspends/stops operations/production/output',
      ),
      defineStatement(
        3,
        `${HIT}/damage*/destroy*, blow+ up`,
        'bridges, @strait',
      ),
      defineStatement(
        3,
        'damage*/destroy*, blow+ up',
        'key/major/main/vital',
        'bridge',
      ),
      defineStatement(
        3,
        'bridge+',
        'hit, damaged, destroyed, shut, closed, blown up',
      ),
      defineStatement(0, 'critically/severely/heavily/badly/seriously damage*'),
    ],
    requires: ATTACK,
    excludes:
      'workers, union+, general strike, in/near/off @strait, hunger strike',
  },
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(2, 'bridge', 'collapses, collapsed'),
      defineReference(0, 'bridge collapse'),
    ],
  },
];
