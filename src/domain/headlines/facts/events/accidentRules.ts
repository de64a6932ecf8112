import { LOCATION, MANY } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';
import { CASUALTIES } from './sharedParts';

const DAM = 'dam+, reservoir, levee+, dyke, dike';

export const ACCIDENT_RULES: readonly EventRule[] = [
  {
    type: 'damFailure',
    patterns: [
      defineStatement(
        'Dam bursts in Brazil',
        3,
        DAM,
        `
          burst+, collapses, collapsed, breaks, broke, fails, failed, breached, breaches, ruptures
          ruptured, crumbles, give+/gave way, destroyed, blown up, washed/swept away
        `,
      ),
      defineStatement(
        'Troops blow up dam',
        3,
        'blow+/blew/blowing up, destroy+, destroyed, breach, breaches, burst+',
        'dam+',
      ),
      defineReference(
        'Dam collapse in Laos',
        0,
        'dam collapse/breach/failure/break, dams collapse',
      ),
      defineStatement(
        'Torrent smashes through dam',
        1,
        'smash*/break+/tear+/rip+ through, sweep+/wash* away, overwhelm+',
        'dam+',
      ),
      defineCombination(
        'Villages flooded by breach in dam',
        'dam+',
        'collapse, breach, burst+, destruction, blast, failure',
        'flood*, floodwaters, evacuate*, evacuation+, flee, missing, swept',
      ),
      defineStatement(
        'Villagers flee after dam collapse',
        4,
        'flee+, evacuate*, flooded, missing, swept',
        'after dam',
        'collapse, breach, failure, break, blast',
      ),
    ],
    excludes: 'talks, deal, negotiations, record+, ground, beaver+, fail* to',
  },
  {
    type: 'stampede',
    patterns: [
      defineReference(
        'Stampede at Indian festival',
        0,
        `. ${LOCATION} stampede/crush ., . stampede at/during`,
      ),
      defineCombination(
        'Dozens hurt in stampede',
        'stampede, crowd crush/surge, in/deadly crush',
        `${CASUALTIES}, ${MANY} injured/hurt, injure+ ${MANY}`,
      ),
    ],
  },
];
