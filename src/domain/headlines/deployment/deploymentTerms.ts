import type { AssetType } from '../../../types/deployment.types';
import { OFF_TOPIC_TERMS } from '../category/sharedTerms';
import { createWordSet, type TermList } from '../text/termList';

export const ASSET_TERMS: Record<AssetType, TermList> = {
  carrier: `
    carrier+, aircraft carrier+, supercarrier+, strike group+, csg, hms queen/prince
    uss nimitz/eisenhower/dwight/carl/theodore/abraham
    uss george/harry/ronald/gerald/ford/lincoln/truman
  `,
  amphibious: 'amphibious, assault/landing ship+, helicopter carrier+, arg',
  warship: `
    warship+, destroyer+, frigate+, corvette+, cruiser+, minesweeper+, minehunter+, gunboat+
    cutter+, uss, hms, hmas, hmcs, armada, navies
    navy/naval/military/patrol/guard/combat/spy ship+/vessel+/boat+
    naval group/force+/flotilla/task/presence/fleet/buildup/assets
    naval/navy/maritime/sea drill+/exercise+/patrol+/deployment, joint patrol+/sail
    navy holds/conducts/begins, navy deploy*/send+/dispatch* ship+/vessel+
    missile destroyer+/cruiser+/frigate+/corvette+, pacific/northern/baltic fleet
  `,
  submarine: 'submarine+, nuclear/attack sub+, missile submarine+, ssn, ssbn',
  fighter: `
    jets, fighter jet+/aircraft/plane+/squadron+, stealth fighter+, warplane+
    f 15/16/18/22/22as/35/35as, su 27/30/34/35/57, mig 29/31, j 10/16/20, rafale+, eurofighter+
    gripen+, typhoons, raptors, hornets, growlers, air policing
  `,
  bomber:
    'bombers, stealth/strategic/capable bomber, bomber task, b 1/2/21/52, tu 22/95/160, h 6',
  aircraft: `
    aircraft+, awacs, p 8/8as, e 3, kc 46/135, c 17/130, ac 130, a 10 s, ospreys
    air drill+/exercise+
    military/patrol/spy/surveillance/transport/tanker/reconnaissance/refueling/refuelling plane+
  `,
  helicopter:
    'military/attack/army/navy/combat/naval helicopter+, gunship+, apache+, chinook+, black hawk+',
  drone: `
    reaper+, mq 4/9, global hawk+
    military/surveillance/combat/naval/reconnaissance/armed/spy drone+, deploy*/station* drones
    drone boat+/squadron/unit+, bayraktar+
  `,
  airDefense: `
    air/missile defense+/defence+, patriot+, thaad, nasams, iron dome, s 300/400/500, samp t, iris t
    surface to air, anti aircraft/drone, counter drone
  `,
  missile: `
    missile+, himars, iskander+, oreshnik, typhon, nmesis, tomahawk+, launcher+, nuclear weapons
  `,
  armor:
    'tanks, armour, armor, armoured, armored, military vehicle+, artillery, howitzer+',
  troops: `
    troop+, soldiers, marines, paratroopers, commandos, peacekeepers, forces, reinforcements
    brigade+, battalion+, battlegroup+, battle group+, regiment+, contingent, infantry, airborne
    national guard, guardsmen, mercenaries, servicemen, service members, reservists, africa corps
    meu, military personnel/advisers/advisors/instructors/trainers
    military unit+/convoy/force/presence/buildup/build
    military/joint/nato/combat/fire/scale exercise+/drill+/manoeuvres/maneuvers, war games
    hold+/launch*/begin+/start+/stage+/conduct+ drills, deploy*/send+/sent military
    military deploy*/deployment/sends/moves/begins/holds
    peacekeeping/multinational/stabilisation/stabilization/suppression/foreign/regional force
    standby/intervention/reaction force, force personnel, airmen
    terror/terrorism/bilateral/trilateral/multinational exercise+/drill+
    army deploy*/enters/moves/arrives/patrols/reinforces/called/unit+/convoy/column/personnel
    deploy*/send*/sent/in/out army, land/ground force
  `,
};

export const MOVEMENT_TERMS = {
  movement: `
    send, sends, sending, sent, dispatch*, redeploy*, move*, relocate*, reposition*, shift+, rotate*
    bring+, surge*, rush*, airlift*, divert+, deployment+, arrive*, arrival+, land, lands, landed
    touch* down, dock*, anchor*, berth*, moor+, surfaces, pull* into, sail*, steam*, transit*
    pass/passes/passed through, en route, head/heads/heading/headed to/for/toward/towards, bound for
    on way, return* to, returns home to
    fly/flies/flew/flown/flying near/over/to/off/into/mission+/sorties, visit*, port call/visit
    call/calls at/in, join/joins/joined, welcome+, hosts, gather*, converge*, assemble+, redirect*
    reroute*, pour+, flood*/stream* into, stop+ in/at, appear+ at/in/off

    patrol*, operate*, underway, exercise*, drill+, train, trains, training in, manoeuvres
    maneuvers, war games, air policing, take+ part, take+ quarters, set/sets up, guard, guards
    spotted, detect+/detected, tracks/tracked, now/are/present/based/back/remain+ in, back on
    confirm*/acknowledge* troop+/soldiers/presence
    boost*/bolster*/increase*/expand*/strengthen* military/naval/troop presence, buildup, build up
    guarding, on combat/alert duty, places, bolsters, launch* mission/patrols, escort+/escorted
    boost*/increase*/double*/raise* troop+/forces, circle+, spots, parked at, militarise+
    militarize+, shadows, shadowed, shadowing, beef* up, take+ up position+
    begin+/start+ nato mission, unload*, offload*, ties/tied up
    seen/sighted/photographed at/in/off/near, images/imagery show+, install*, encircle+, surround+
    begin+/start+ patrolling/training, stopover, port stop, pour* into, now protecting/defending
    flies in, flown in
  `,
  /** A movement that is combat if ground forces make it on a town in a war zone. */
  advance:
    'reach*, enter*, cross*/roll*/push* into, move* deeper, approach*, nears',
  /** A movement that stays in the sender's country unless it names a destination. */
  stationing: `
    deploy*, stations, stationed, stationing, positioned, masses, massing, amass*, reinforce*
    mobilise+, mobilize+, call/calls/called in/out army/troops, builds/building up, called in/out
    troops/forces/tanks mass
  `,
  /** Before the movement, it makes the headline a plan, a denial, a reaction or an attack. */
  framing: `
    to hold/host/be/base/get/conduct/stage/begin/start/take/launch/make/carry, will, would, could
    may, might, should, if, not, no, won't, possible, expected, plan+, planning, consider*, mull*
    weigh*, eye+, prepare*, ready, readies, propose*, offer*, pledge*, vow*, promise*, threaten*
    urge*, ask*, want*, seek*, need*, call/calls for/on, approve*, authorise*, authorize*, deny*
    refuse*, reject*, block*, rule* out, delay*, cancel+, halt+, suspend+, postpone+, end, ends
    order*, agree*, discuss*, debate*, vote*, request*, oppose*, against, backs, allow+, attack
    strikes, raid*, capture*, intercept*, scramble*, ambush*, cut, cuts, reduce*, sign+, deal
    agreement, talks on, condemn*, slam+, denounce*, bar, bars, ban, bans, what
  `,
  /** Sales, deliveries, withdrawals and losses, anywhere before the purpose. */
  exclusion: `
    buy+, sale+, sell+, purchase*, contract+, deliver*, delivery, receive*, donate*, unveil*
    showcase*, trial+, test*, built, production, invest*, shipyard+
    's first/second/third/fourth/fifth/newest, enter* service/active, join* fleet/navy, airshow
    air show, repair+, refit, ammo, ammunition, private jets, rehearse*, withdraw*, withdrawal
    withdrew, pull*, home, visit* troops/soldiers, army chief, kill*, dead, die*, bodies, wound*
    injure*, hit, hits, attacked, struck, shot, crash*, violate*, strike on, security forces
    riot police, under fire/attack, veteran, mail/cost/budget/flag/gas/lng/bulk/car/mobile carrier+
    missile+ land+/landed/reach*/fly/flies/flew/enter*/detected/spotted, missing, passenger+
    airline+, boeing, airbus, submarine cable+, parade, flypast
    missile/drone/air/artillery attack+/strike+/barrage, attacks on, shelling, losses, casualties
    blow/blows/blew up, detain*, arrest*, demolish*, charity, emergency landing, wreck, museum
    funeral, marathon, firefighting/tourist/civilian/private/light aircraft/submarine, flights to
    suicide bombers, seize*, rebel forces/troops, ${OFF_TOPIC_TERMS}
    water/fuel/oil/gas/oxygen/storage/think tanks, fire brigade+, birthday, ceremony, display team
  `,
  /** What follows is the reason for the movement: "sends troops to rescue wounded hostages". */
  purpose: `
    to deter/counter/protect/defend/prevent/fight/help/stop/curb/quell/secure/support/hunt/rescue
  `,
  /** Hides the shorter terms inside it. */
  neutral: `
    patrol ship+/vessel+/boat+/vehicle+/plane+/aircraft, landing ship+/craft
    land force+/mine+/based, train/power/police/fuel station+
    attack helicopter+/submarine+/sub+/aircraft/jet+/drone+
    national/coast/revolutionary/border guard+, ready group
    violence/riot/gang/unrest/flood/quake hit, reach* deal/agreement/truce/ceasefire
    send+/sent message/warning/signal, enter* second/third/fourth/fifth/new
  `,
} satisfies Record<string, TermList>;

/** After a name, these make it a destination: "Haiti mission". */
export const MISSION_WORDS = createWordSet(
  'deployment mission patrol patrols drill drills exercise exercises visit transit stop policing rotation',
);

/** Before a name, these make it a destination: "to help Niger", "sails for Guam". */
export const SUPPORT_WORDS = createWordSet(`
  assist bolster bolsters for guard guarding guards help join reinforce
  reinforces secure support
`);

/** After the subject, these make it the destination. */
export const HOST_WORDS = createWordSet('host hosts welcome welcomes');

/** These locate a deployment in the sender's own country. */
export const DOMESTIC_WORDS = createWordSet(`
  border borders frontier capital cities nationwide provinces region soil
  streets territory north south east west northeast northwest island islands
`);

/** Assets that a country commonly deploys on its own territory. */
export const GROUND_ASSETS: ReadonlySet<AssetType> = new Set([
  'troops',
  'armor',
  'airDefense',
  'missile',
]);

/** Ship prefixes and organizations, which name an operator and no location. */
export const OPERATOR_CODES_BY_WORD: ReadonlyMap<string, string> = new Map([
  ['uss', 'US'],
  ['usns', 'US'],
  ['hms', 'GB'],
  ['hmas', 'AU'],
  ['hmcs', 'CA'],
  ['nato', 'NATO'],
  ['un', 'UN'],
]);
