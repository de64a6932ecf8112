import {
  COMPASS,
  COUNTRY,
  DECLARE,
  HIT,
  HUNDREDS,
  LAUNCH,
  LOCATION,
  PARTY,
  TAKE,
} from '../wordClasses';
import { defineReference, defineStatement, type EventRule } from './eventRule';

const GROUND_FORCES =
  'troops/forces/tanks/army/military/soldiers/marines/paratroopers/armour/armor/columns';
const AIR_FORCES =
  'jets/warplanes/planes/aircraft/bombers/artillery/navy/warships/forces/military/army';
const TERRITORY = `${COUNTRY}/@region, ${COMPASS} ${COUNTRY}/@region, @demonym territory/soil/region`;
const ATTACKER = `${COUNTRY}/@capital, ${PARTY} ${AIR_FORCES}, ${PARTY} says/said/confirms it, ${PARTY} allies`;
const TARGET = `
  ${LOCATION}, ${COMPASS} ${COUNTRY}, targets/sites/bases/facilities in/across/inside ${LOCATION}
  @demonym capital/territory/soil/island/city/cities/base+/airbase+/nuclear/military/air/army/oil/border
  #2/#10 @demonym, inside/deep ${COUNTRY}
`;
const OFFENSIVE = `
  invasion, ground/land offensive/assault/operation+/attack/war/incursion/campaign
  full/large scale attack/assault/offensive/war/military, all out attack/assault/offensive/war
  major/surprise/lightning/border offensive/incursion, surprise attack/assault
  war on/against/with ${COUNTRY}, offensive/incursion/assault into/against ${COUNTRY}
  military offensive/assault/intervention, military operation+/action/campaign in/against ${COUNTRY}
`;
const AIR_ATTACK = `
  drone/missile/air/aerial/rocket attack+/strike+/assault+/raid+, airstrikes, barrage, bombardment
`;
const NON_MILITARY_TERMS = `
  tariff+, sanction*, trade war/deal/talks, deal, duties, remarks, comments, cyber, cyberattack+, hackers
  union+, workers, tourists, fans, species, migrant+, privacy, pitch, cup, match, final, charm
  diplomatic, probe, inquiry, investigation, verbal, scathing
`;
const WATERWAY =
  '@strait, strait, canal, shipping lane+, @sea waterway/shipping, key/vital waterway';

export const WAR_RULES: readonly EventRule[] = [
  {
    type: 'invasion',
    patterns: [
      defineStatement(1, `${PARTY}/${GROUND_FORCES}`, 'invade*', TERRITORY),
      defineStatement(0, TERRITORY, 'invaded by/./as'),
      defineStatement(2, `${LAUNCH}/announce+/declares/orders`, OFFENSIVE),
      defineStatement(
        3,
        OFFENSIVE,
        'begins, begun, starts, started, launched, under way, underway',
      ),
      defineStatement(
        1,
        `${PARTY} ${GROUND_FORCES}, ${PARTY} ground ${GROUND_FORCES}, tanks`,
        `
          cross*/roll*/pour*/push*/sweep+/storm*/advance* into, enter/enters/entered, land+ on
          cross* border into
        `,
        TERRITORY,
      ),
      defineStatement(
        1,
        `${PARTY} ${GROUND_FORCES}, tanks`,
        'cross/crosses/crossed/breach*',
        'border',
      ),
      defineStatement(
        1,
        'send+/sent/order*',
        'troops/tanks/forces into',
        TERRITORY,
      ),
      defineStatement(
        1,
        'declare*',
        `state of war, war after/as/following/amid/., war on/against/with ${COUNTRY}/@actor, at war`,
      ),
      defineStatement(
        1,
        `${COUNTRY}/we`,
        'at war after/following, go/goes to war, in state of war',
      ),
      defineStatement(0, `${COUNTRY} and ${COUNTRY}, we`, 'at war'),
      defineStatement(0, 'war', 'breaks/broke/broken out, erupts, erupted'),
    ],
    excludes: `${NON_MILITARY_TERMS}, since/before/when/after/until ${PARTY} invaded/launched/began, war of words`,
  },
  {
    type: 'interstateStrike',
    patterns: [
      defineStatement(
        0,
        ATTACKER,
        `
          bomb*/bombard*/shell*/attack+/attacked/strike+/struck/pound+/pounded
          begin+/began/begun/start* bombing/shelling/striking/attacking, strikes/struck back at
        `,
        TARGET,
      ),
      defineStatement(
        3,
        `${PARTY}, ${PARTY} says/said/confirms it`,
        `${LAUNCH}/fire*/rain+/open*, carry* out`,
        'strike+, airstrike+, attack+, raids, missiles, rockets, artillery, shells, barrage, bombing, fire',
        'on, at, against, in, into, onto, inside, across, toward, towards, targeting',
        `${LOCATION}/@demonym`,
      ),
      defineStatement(
        1,
        PARTY,
        'missiles, strikes, airstrike+, air/missile strike, jets, warplanes',
        `${HIT}/target*/pound*/rock*, rain* down on, slam into`,
        TARGET,
      ),
      defineStatement(
        2,
        ATTACKER,
        'hits/hit/targets',
        LOCATION,
        'with missile+/airstrikes/strikes/air/ballistic',
      ),
      defineStatement(
        1,
        ATTACKER,
        'shoot+/shot down, downs, downed, sinks, torpedoes',
        `${COUNTRY}/@demonym`,
        'jet+, warplane+, fighter+, bomber+, plane+, aircraft, helicopter+, warship+',
      ),
      defineStatement(
        1,
        COUNTRY,
        COUNTRY,
        'trade*/exchange* strikes/airstrikes/missile/artillery/heavy, strike/attack/bomb each other, strike at each',
      ),
      defineStatement(
        2,
        COUNTRY,
        'retaliates',
        PARTY,
        'attack+, strike+, missile+',
      ),
    ],
    excludes: `${NON_MILITARY_TERMS}, test+, into/toward/towards sea/waters/@sea, ${LOCATION} over/for`,
  },
  {
    type: 'massAirAttack',
    patterns: [
      defineReference(
        2,
        'massive, mass, major, huge, largest, biggest, heaviest, record, large scale',
        AIR_ATTACK,
      ),
      defineReference(
        0,
        'massive/mass/largest/biggest',
        '@demonym attack+/strikes/assault',
      ),
      defineStatement(
        3,
        'launch*, unleash*, pummel+, pound+, hammers',
        'massive/largest/biggest/heaviest attack+/strike+/assault/wave',
      ),
      defineStatement(
        2,
        'launch*/fire*/unleash*, hit+/pound+/attack+/strike+/pummel+ @country/@capital with',
        `${HUNDREDS}`,
        'drones, missiles, rockets',
      ),
      defineStatement(
        3,
        'intercept*, downs, downed, shoot+/shot down',
        '#1000',
        'drones, missiles',
      ),
      defineStatement(
        1,
        HUNDREDS,
        'drones, missiles, rockets',
        `${HIT}/target*/fired/launched/pound/rain`,
      ),
    ],
    excludes: `${NON_MILITARY_TERMS}, ddos, barrage of criticism/questions, week, month`,
  },
  {
    type: 'waterwayClosure',
    patterns: [
      defineStatement(
        1,
        'close*, shut+, shutting, block/blocks/blocked, blockades, seal* off, mined',
        WATERWAY,
      ),
      defineStatement(
        1,
        WATERWAY,
        'closed, closes, shut, shuts, blocked, sealed, blockaded',
      ),
      defineStatement(
        2,
        'halt*, suspend*, stops',
        'traffic, shipping, transit+',
        WATERWAY,
      ),
      defineStatement(
        2,
        WATERWAY,
        'traffic/shipping/transit+ halted/suspended/stops/stopped',
      ),
      defineStatement(1, `${DECLARE}/orders`, 'closure of', WATERWAY),
      defineStatement(2, `seize*/${TAKE}/in control of`, WATERWAY),
      defineStatement(2, 'aground, stuck, wedged, blocking', '@strait'),
      defineStatement(
        2,
        `${DECLARE}/${LAUNCH}`,
        `naval/sea/maritime blockade, blockade of/on ${COUNTRY}/@strait/@demonym`,
      ),
      defineStatement(0, ATTACKER, 'blockades', TERRITORY),
    ],
    excludes: `
      fog, weather, briefly, maintenance, reopen*, close to, closely, remain+, stay+, keep+, still, with @strait
      race, swim, seafarers, sailors, if
    `,
  },
];
