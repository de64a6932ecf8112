import {
  DECLARE,
  DISEASE,
  HAZARD,
  HIT,
  HUGE,
  HUNDREDS,
  LOCATION,
  QUAKE,
  STORM,
} from '../wordClasses';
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
const HEALTH_EMERGENCY = `
  pandemic, global/international/world emergency, global/international/world health emergency
  global/international public health emergency, emergency of international concern, highest alert/alarm
  highest level
`;

export const CATASTROPHE_RULES: readonly EventRule[] = [
  {
    type: 'catastrophe',
    patterns: [
      defineStatement(
        3,
        '#1000/#100000',
        'dead, killed, die, died, missing, buried, trapped, injured, lives, deaths',
      ),
      defineStatement(8, 'toll, deaths', '#1000/#100000'),
      defineStatement(2, 'kill*, injure*, wound*', '#1000/#100000'),
    ],
    requires: `${HAZARD}, explosion, blast, collapse, stampede, crush, dam`,
    excludes: 'smoke, heat, study, animals, cattle, livestock, toll on',
  },
  {
    type: 'catastrophe',
    patterns: [
      defineStatement(
        1,
        'tsunami',
        `${HIT}/slam+/sweep+/smash*/devastate*/engulf*/swamp*/batter*`,
      ),
      defineStatement(
        1,
        'trigger*/unleash*/cause*, hit/struck by',
        `${HUGE}/deadly/powerful tsunami`,
      ),
    ],
    excludes:
      'tsunami of, small, minor, cm, political, debt, silver, blue, red',
  },
  {
    type: 'infrastructureDamage',
    patterns: [
      defineStatement(
        2,
        DESTROY,
        `${SETTLEMENT}, buildings, ${HUNDREDS} homes/houses/structures`,
      ),
      defineStatement(
        2,
        `${SETTLEMENT}, buildings, ${HUNDREDS} homes/houses`,
        'destroyed, flattened, levelled, leveled, razed, devastated, buried, collapse, collapsed, wiped out, swept/washed away',
      ),
      defineStatement(
        1,
        'devastate+, flatten+, ravages, obliterates',
        LOCATION,
      ),
      defineReference(
        0,
        'trail/path/scenes of destruction/devastation, widespread/catastrophic/massive/total destruction/devastation/damage',
      ),
      defineReference(1, 'catastrophic/devastating', HAZARD),
      defineStatement(
        4,
        'search*, race*, dig+, digging, hunt*, scramble*, comb*, rescuers',
        'survivors, rubble',
      ),
      defineStatement(
        2,
        'trapped, buried, pulled, reduced, reduces, piles',
        'rubble',
      ),
      defineReference(
        0,
        'bodies in/pile/piled/line/litter/recovered/pulled/strewn/wash',
      ),
      defineStatement(
        1,
        'triggers, unleashes, causes',
        'tsunami ./in/that/and/as',
      ),
      defineStatement(
        4,
        'super typhoon/cyclone, monster/catastrophic/strongest hurricane/typhoon/cyclone/storm',
        'landfall, hits, slams, strikes, batters, lashes, smashes',
      ),
      defineStatement(
        0,
        `in ruins, devastated/ravaged/flattened by, entire/whole ${SETTLEMENT}`,
      ),
      defineStatement(
        2,
        'third, half, much, most, swathes',
        `country, ${LOCATION}`,
        'under water, underwater, submerged, flooded',
      ),
      defineStatement(
        3,
        `${HIT}/rocked/battered/suffers`,
        `worst/strongest/biggest/deadliest ${HAZARD}, massive/huge/major ${QUAKE}`,
      ),
      defineStatement(
        1,
        `worst/strongest/massive/huge/major/giant ${QUAKE}`,
        `${HIT}/rocks`,
      ),
      defineStatement(6, 'landfall, hits, slams, strikes', 'as category #2'),
      defineStatement(4, 'category #2', 'landfall, hits, slams, strikes'),
      defineStatement(1, '#100000', 'affected, displaced, homeless, stranded'),
      defineStatement(
        1,
        'destroys, flattens, levels',
        `#10 %, half/most/much of`,
      ),
      defineStatement(
        1,
        'declares',
        'state of catastrophe/calamity, national disaster/catastrophe/calamity',
      ),
      defineCombination(
        `massive/huge/major/powerful/devastating ${QUAKE}/tsunami/landslide/eruption`,
        'collapse*, trapped, rubble, casualties, destruction, devastation, heavy/major/severe damage',
      ),
    ],
    requires: `${HAZARD}, fire, fires, blaze`,
    excludes: `political, election, small/minor tsunami, ${STORM}/${QUAKE} of criticism`,
  },
  {
    type: 'healthEmergency',
    patterns: [
      defineStatement(
        5,
        `${DECLARE}/label*/designate*/classify*/confirm*/calls/sounds/raises`,
        HEALTH_EMERGENCY,
      ),
      defineStatement(0, 'emergency of international concern'),
      defineStatement(
        1,
        `${DISEASE}/outbreak`,
        'global/international emergency, global/international health emergency',
      ),
      defineStatement(1, 'pandemic', 'says who, who says/declares'),
    ],
    requires: `who, world health, ${DISEASE}, virus, outbreak`,
    excludes:
      'end, ends, ended, over ./in/but, no longer, treaty, agreement, accord, inquiry, fund+, plan, era, post, next, preparedness, relief, aid, during',
  },
];
