import { COUNTRY, HIT } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { DISABLE, POWER_FAILURE, UTILITY } from './sharedParts';

const CYBERATTACK =
  'cyberattack+, cyber, ransomware, hackers, hack, malware, wiper';
const ESSENTIAL_SERVICE = `
  hospitals, health service/system, pipeline, power grid, grid, airports, ports, railway+, trains
  banks, flights, water supply/system+, fuel/gas/petrol stations, government services/systems
  emergency services, mobile/phone network/operator, payment system+, surgeries, nationwide
  worldwide, #10/#100 countries, rail/transport/banking/telecom/telecoms/electricity network/system
  air traffic, airline+
`;

export const CYBER_RULES: readonly EventRule[] = [
  {
    type: 'cyberDisruption',
    patterns: [
      defineStatement(
        'Ransomware shuts down pipeline',
        3,
        `
          ${DISABLE}
          grounds
        `,
        `
          ${ESSENTIAL_SERVICE}
          ${UTILITY}
        `,
      ),
      defineStatement(
        'Trains halted by cyberattack',
        2,
        ESSENTIAL_SERVICE,
        `
          crippled, paralysed, paralyzed, halted, grounded, shut, shuts, cancelled, canceled
          knocked, turn* away, divert*
        `,
      ),
      defineStatement(
        'Cyberattack hits hospitals',
        2,
        `${HIT}/disrupt*`,
        'hospitals, power grid, #10/#100 countries, surgeries',
      ),
      defineStatement(
        'Hospitals hit by ransomware',
        2,
        'hospitals, power grid',
        'hit/struck/disrupted by/in',
      ),
      defineStatement(
        'Cyberattack paralyses Albania',
        0,
        'cripples/paralyses/paralyzes',
        `${COUNTRY} ./as/and`,
      ),
      defineStatement(
        'Costa Rica declares emergency over ransomware',
        2,
        'declares',
        'emergency',
      ),
      defineStatement(
        'Hackers cause blackout',
        1,
        'cause*, trigger*',
        POWER_FAILURE,
      ),
      defineStatement(
        'Carmaker halts production after cyberattack',
        1,
        'halt*, shut+ down, suspends',
        'production, operations',
      ),
      defineStatement(
        'Cyberattack disrupts major airports',
        5,
        'disrupt*, chaos',
        'airports, flights, railway+, nationwide, surgeries, ambulances',
      ),
      defineCombination(
        'Airports in chaos from cyberattack',
        ESSENTIAL_SERVICE,
        `
          ${DISABLE}
          forces, chaos, standstill, offline, outage+
        `,
      ),
      defineReference(
        'Global cyberattack spreads',
        0,
        'global/worldwide/nationwide cyberattack, global/worldwide/nationwide cyber/ransomware attack',
      ),
    ],
    requires: CYBERATTACK,
    excludes: 'police, botnet, takedown, website+, gang, forum',
  },
];
