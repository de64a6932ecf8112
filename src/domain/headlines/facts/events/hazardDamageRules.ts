import { HAZARD, HIT, HUNDREDS, LOCATION, QUAKE, STORM } from '../wordClasses';
import {
  defineCombination,
  defineReference,
  defineStatement,
  type EventRule,
} from './eventRule';

const SETTLEMENT =
  'town+/village+/city/cities/neighbourhood+/neighborhood+/community+/island+';
const DESTROY = `
  destroy*, flatten*, level+, levelled, leveled, raze*, devastate+, devastated, obliterate*, bury*
  wipe* out, sweep+/swept/wash* away, topple*
`;

export const HAZARD_DAMAGE_RULES: readonly EventRule[] = [
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(
        'Wildfire destroys 300 homes',
        2,
        DESTROY,
        `${SETTLEMENT}, buildings, ${HUNDREDS} homes/houses/structures`,
      ),
      defineStatement(
        'Village buried by landslide',
        2,
        `${SETTLEMENT}, buildings, ${HUNDREDS} homes/houses`,
        `
          destroyed, flattened, levelled, leveled, razed, devastated, buried, collapse, collapsed
          wiped out, swept/washed away
        `,
      ),
      defineStatement(
        'Hurricane devastates Jamaica',
        1,
        'devastate+, flatten+, ravages, obliterates',
        LOCATION,
      ),
      defineReference(
        'Cyclone leaves trail of destruction',
        0,
        `
          trail/path/scenes of destruction/devastation
          widespread/catastrophic/massive/total destruction/devastation/damage
        `,
      ),
      defineReference(
        'Catastrophic floods in Libya',
        1,
        'catastrophic/devastating',
        HAZARD,
      ),
      defineStatement(
        'Quake: Rescuers comb rubble',
        4,
        'search*, race*, dig+, digging, hunt*, scramble*, comb*, rescuers',
        'survivors, rubble',
      ),
      defineStatement(
        'Quake leaves families trapped in rubble',
        2,
        'trapped, buried, pulled, reduced, reduces, piles',
        'rubble',
      ),
      defineReference(
        'Earthquake: Bodies line streets',
        0,
        'bodies in/pile/piled/line/litter/recovered/pulled/strewn/wash',
      ),
      defineCombination(
        'Residents trapped as fire engulfs tower block',
        'residents/people/families/many trapped',
        'tower, block, high rise, storey, story, buildings',
      ),
      defineStatement(
        'Eruption triggers tsunami',
        1,
        'triggers, unleashes, causes',
        'tsunami ./in/that/and/as',
      ),
      defineStatement(
        'Super typhoon makes landfall',
        4,
        'super typhoon/cyclone, monster/catastrophic/strongest hurricane/typhoon/cyclone/storm',
        'landfall, hits, slams, strikes, batters, lashes, smashes',
      ),
      defineStatement(
        'Cyclone leaves Vanuatu in ruins',
        0,
        `in ruins, devastated/ravaged/flattened by, entire/whole ${SETTLEMENT}`,
      ),
      defineStatement(
        'Floods put half of Bangladesh under water',
        2,
        'third, half, much, most, swathes',
        `country, ${LOCATION}`,
        'under water, underwater, submerged, flooded',
      ),
      defineStatement(
        'Nepal hit by worst earthquake in decades',
        3,
        `${HIT}/rocked/battered/suffers`,
        `worst/strongest/biggest/deadliest ${HAZARD}, massive/huge/major ${QUAKE}`,
      ),
      defineStatement(
        'Massive quake strikes Chile',
        1,
        `worst/strongest/massive/huge/major/giant ${QUAKE}`,
        `${HIT}/rocks`,
      ),
      defineStatement(
        'Hurricane hits Cuba as Category 5',
        6,
        'landfall, hits, slams, strikes',
        'as category #2',
      ),
      defineStatement(
        'Category 4 cyclone makes landfall',
        4,
        'category #2',
        'landfall, hits, slams, strikes',
      ),
      defineStatement(
        'Floods leave 2 million displaced',
        1,
        '#100000',
        'affected, displaced, homeless, stranded',
      ),
      defineStatement(
        'Cyclone destroys 90% of Beira',
        1,
        'destroys, flattens, levels',
        '#10 %/percent, half/most/much of',
      ),
      defineStatement(
        'Malawi declares national disaster after floods',
        1,
        'declares',
        'state of catastrophe/calamity, national disaster/catastrophe/calamity',
      ),
      defineCombination(
        'Powerful quake in Peru, people trapped',
        `massive/huge/major/powerful/devastating ${QUAKE}/tsunami/landslide/eruption`,
        `
          collapse*, trapped, rubble, casualties, destruction, devastation
          heavy/major/severe damage
        `,
      ),
    ],
    requires: `${HAZARD}, fire, fires, blaze, inferno, underwater, under water, monsoon, shockwave`,
    excludes: `political, election, study, small/minor tsunami, ${STORM}/${QUAKE} of criticism`,
  },
];
