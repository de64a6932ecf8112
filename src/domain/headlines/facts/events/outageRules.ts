import { COUNTRY, HIT, HUGE, LOCATION } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { POWER_FAILURE, UTILITY } from './sharedParts';

const NATIONWIDE = `
  nationwide, countrywide, islandwide, national, total, widespread, mass, ${HUGE}
  island/nation/country wide
`;
const WHOLE_COUNTRY = `
  nationwide, countrywide, islandwide, #100000, whole/entire country/nation/island/${COUNTRY}
  across/throughout country/nation/${COUNTRY}, most/much/half/all/whole of country/${COUNTRY}
`;
const NETWORK =
  'internet, mobile/phone network+/service+/data, telecoms, telecommunications';

export const OUTAGE_RULES: readonly EventRule[] = [
  {
    type: 'internetShutdown',
    patterns: [
      defineStatement(
        'Iran shuts down internet',
        2,
        `
          shut+/shutting down/off, shuts, cut+, cutting, sever+, severed, switch*/turn* off
          suspend+, blocks, black* out, kills
        `,
        NETWORK,
      ),
      defineStatement(
        'Internet cut in Syria',
        4,
        NETWORK,
        `
          shut down/off, cut, severed, down, offline, blocked, suspended, blacked out
          goes/went dark, switched/turned off, collapses
        `,
      ),
      defineReference(
        'Internet blackout in Myanmar',
        0,
        'internet/communications/telecoms/telecom blackout/shutdown',
      ),
      defineReference(
        'Nationwide internet outage in Iraq',
        1,
        NATIONWIDE,
        'internet outage',
      ),
      defineStatement(
        'Sudan goes offline',
        1,
        COUNTRY,
        `
          offline, goes/went dark, disappear*/drop+/dropped/cut off/from internet
          cut off from internet
        `,
      ),
      defineStatement(
        'Libya pulls the plug on the internet',
        1,
        'pull* plug on, loses, lost, without, disconnect* from',
        'internet',
      ),
      defineCombination(
        'Internet restricted across Uganda',
        'internet',
        'outage, shutdown, blackout, disrupted, restricted, blocked, down, lost',
        WHOLE_COUNTRY,
      ),
    ],
    excludes: `
      price+, cost+, tariff+, fees, bills, jobs, explorer, archive, cafe+, restore*, speeds, company
      stocks, scam
    `,
  },
  {
    type: 'blackout',
    patterns: [
      defineReference(
        'Nationwide blackout in Cuba',
        1,
        NATIONWIDE,
        POWER_FAILURE,
      ),
      defineStatement(
        'Power cut hits Spain',
        2,
        POWER_FAILURE,
        `${HIT}/affect*/plunge*/leave+/cripple*/paralyse*/paralyze*/sweep+/darken*/across`,
        `${COUNTRY}/@capital/#100000/country/nation`,
      ),
      defineStatement(
        'Fault plunges Venezuela into darkness',
        4,
        'plunge*, throw+, thrown, leave+, left',
        'into/in darkness/blackout',
      ),
      defineStatement(
        'Grid collapses in Cuba',
        1,
        'grid, power/electricity/electrical system/network',
        'collapses, collapsed, fails, failed, goes/went down',
      ),
      defineStatement(
        'Millions without power in Chile',
        3,
        `
          #100000, most/much/half/all/swathes/swaths of, entire/whole country/island/nation/city
          leave+/leaving city/cities/${LOCATION}
        `,
        `without/lose/loses/lost ${UTILITY}, in dark/darkness, blacked out`,
      ),
      defineStatement(
        'Lebanon loses power',
        0,
        `${COUNTRY}/@capital/cities/country/nation/island`,
        'without/loses/lose/lost power/electricity, left without power/electricity',
      ),
      defineStatement(
        'Power outage in 40 provinces',
        3,
        POWER_FAILURE,
        '#2/#10 provinces/states/countries/regions',
      ),
      defineStatement(
        'Chaos after huge blackout',
        3,
        'chaos, reel+, paralysed, paralyzed, standstill, halted, stranded',
        `after/amid ${HUGE}/nationwide`,
        POWER_FAILURE,
      ),
      defineCombination(
        'Power fails across Brazil',
        `
          ${POWER_FAILURE}, power/electricity fails/out/lost/cut, grid shuts/down/breakdown
          lights out, lights go/went out
        `,
        WHOLE_COUNTRY,
      ),
    ],
    excludes: `
      restore*, returns, media/news/tv/internet/communications/information blackout
      in dark about/over/on, election, party, purchasing, access, lack, live/living without
    `,
  },
];
