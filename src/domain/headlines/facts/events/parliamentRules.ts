import { TAKE } from '../wordClasses';
import { defineStatement, type EventRule } from './eventRule';

const CROWD = `
  protesters, protestors, demonstrators, rioters, supporters, crowd+, mob+, students, activists
  farmers, loyalists, followers, miners, workers, veterans, marchers, youths, gunmen, militants
  attackers, armed men, soldiers, #100/#1000 storm/people, #100/#1000 young/angry
`;
const GOVERNMENT_SEAT = `
  parliament, congress, capitol, senate, legislature, national/legislative assembly/council, palace
  presidency, supreme court, government headquarters/hq/house/building+/complex, green zone
  presidential residence/office+/compound, president/minister/pm 's residence/house/home/office
`;

export const PARLIAMENT_RULES: readonly EventRule[] = [
  {
    type: 'parliamentStormed',
    patterns: [
      defineStatement(
        'Protesters storm parliament',
        2,
        `
          storm*, invade*, overrun+, overran, breach*, occupy*, seize*, ransack*, torch*, burn+
          protesters/rioters/mob enter+, break+/broke/broken/burst+/smash*/surge*/pour*/push* into
          force*/smash*/push*/fight+ way into, set+ fire to, ${TAKE} over
        `,
        GOVERNMENT_SEAT,
      ),
      defineStatement(
        'Rioters set parliament ablaze',
        2,
        'set+',
        GOVERNMENT_SEAT,
        'ablaze, alight, on fire',
      ),
    ],
    requires: CROWD,
    excludes: `
      storm* out, outside/near parliament/congress/capitol/palace/senate, in front of, seats
      majority, winter/snow/ice/tropical storm, control of, seize* on, flag+, effigy
    `,
  },
  {
    type: 'parliamentStormed',
    patterns: [
      defineStatement(
        'Parliament stormed in Nepal',
        1,
        GOVERNMENT_SEAT,
        `
          stormed, overrun, breached, ransacked, torched, invaded, set ablaze/alight, set on fire
          on fire, ablaze, in flames, burns, under siege, seized/occupied by
        `,
      ),
    ],
    excludes: 'stormed out',
  },
];
