import type { ResolvedLocation } from '../../../types/geo.types';
import type { AssetType } from '../../../types/theater.types';
import { createWordSet, type TermList } from '../text/termList';

export const ASSET_TERMS: Record<AssetType, TermList> = {
  carrier: `
    carrier+, aircraft carrier+, supercarrier+, carrier strike group+
    uss nimitz/eisenhower/dwight/carl/theodore/abraham/george/harry/ronald/gerald, hms queen/prince
  `,
  amphibious: 'amphibious, assault/landing ship+, helicopter carrier+',
  warship: `
    warship+, destroyer+, frigate+, corvette+, cruiser+, minesweeper+, minehunter+, uss, hms, armada
    navy/naval/military/patrol/guard ship+/vessel+/boat+, naval group/force+/flotilla/task
    naval drill+/exercise+/presence/fleet, navy holds/conducts/begins/patrols, cutter+
  `,
  submarine: 'submarine+',
  fighter: `
    jets, fighter jet+/aircraft/plane+, stealth fighter+, warplane+, f 15/16/18/22/35
    su 27/30/34/35/57, mig 29/31, j 10/16/20, rafale+, eurofighter+, gripen+, typhoons
    fighter squadron+
  `,
  bomber: 'bombers, stealth/strategic bomber, b 1/2/21/52, tu 22/95/160, h 6',
  aircraft: `aircraft+, awacs, p 8, kc 46/135, c 17/130, a 10
    military/patrol/spy/surveillance/transport/tanker/reconnaissance plane+`,
  helicopter: 'helicopter+, gunship+, apaches, chinook+',
  drone: `
    reaper+, mq 4/9, global hawk+, military/surveillance/combat/naval/reconnaissance drone+
    deploy*/station* drones, armed drone+, drone boat+/squadron/unit+
  `,
  airDefence: `air/missile defense+/defence+, patriot+, thaad, nasams, iron dome, s 300/400, samp t, surface to air, anti aircraft/drone`,
  missile: `
    missile+, himars, iskander+, oreshnik, typhon, nmesis, tomahawk+, launcher+, nuclear weapons
  `,
  armour:
    'tanks, armour, armor, armoured, armored, military vehicle+, artillery, howitzer+',
  troops: `
    troops, soldiers, marines, paratroopers, commandos, peacekeepers, forces, reinforcements
    brigade+, battalion+, battlegroup+, national guard, military personnel/advisers/unit+/contingent
    mercenaries, troop, army, servicemen, service members, reservists, contingent, regiment+
    military convoy/force/presence/exercise+/drill+, deploy*/send+/sent military
    military deploy*/sends/moves/begins/holds
    peacekeeping/multinational/stabilisation/stabilization/foreign force
  `,
};

export const MOVEMENT_TERMS = {
  movement: `
    deploy*, redeploy*, send, sends, sending, sent, dispatch*, arrive*, reach*, enter*, station*
    position*, move*, mass, masses, massing, amass*, land, lands, landed, dock*, sail*, transit*
    head/heads/heading/headed to/for/toward/towards, en route, return* to, rotate*, bring+, surge*
    rush*, patrol*, operate*, visit*, port call/visit, exercise*, drill+, train, trains, reinforce*
    cross* into, spotted, detect+, tracks, manoeuvres, maneuvers, war games
    fly/flies/flew near/over, set/sets up, now in, air policing, order* second/third/more/additional
    confirm*/acknowledge* troop+/soldiers
    boost*/bolster*/increase*/expand* military/naval/troop presence, are in, present/based in
    back in/on, take+ up positions, take+ part, pour*/roll* into, gather*, converge*
    deployment+, arrival+, airlift*, flown, fly/flies/flew to, steam*, anchor*, welcome+, hosts
  `,
  /** Before the movement, it makes the headline a plan, a denial or an attack. */
  framing: `
    to deploy/send/station/dispatch/move/hold/host/arrive/visit/join/be/base/get/train/conduct/stage/patrol/sail/reinforce
    will, would, could, may, might, should, if, not, no, won't, possible, expected, plan+, planning
    consider*, mull*, weigh*, prepare*, ready, readies, propose*, offer*, pledge*, vow*, promise*
    threaten*, urge*, ask*, want*, seek*, need*, call/calls for/on, approve*, authorise*, authorize*
    deny*, refuse*, reject*, block*, rule* out, delay*, cancel+
    to begin/start/take/boost/bolster/increase/expand/return/enter/land
    order*, announce* deployment, agree*, discuss*, debate*, vote*, request*, oppose*, end, ends, against
    attack, strikes, fires, fired, raid*, capture*, intercept*, scramble*
  `,
  /** Sales, deliveries, withdrawals and losses, anywhere in the clause. */
  exclusion: `
    buy+, sale+, sell+, purchase*, contract+, deliver*, delivery, receive*, unveil*, showcase*
    trial+, built, build+, production, invest*, 's first/second/third/fourth/fifth/newest
    ammo, ammunition, private jets, rehearse*, withdraw*, withdrawal, withdrew, leave+, leaving
    depart*, departure, pull*, home, visit* troops/soldiers, kill*, dead, die*, wound*, injure*, hit
    hits, attacked, struck, shot, crash*
    enter* service/active, violate*, security forces, riot police, strike on
    shipyard+
    test*
  `,
  /** Hides the shorter terms inside it. */
  neutral: `
    patrol ship+/vessel+/boat+/vehicle+/plane+/aircraft, landing ship+/craft, land forces/mine+
    train/power/police station+, attack helicopter+/submarine+/aircraft/jet+/drone+
  `,
} satisfies Record<string, TermList>;

/** After a name, these make it a destination: "Haiti mission". */
export const MISSION_WORDS = createWordSet('deployment mission patrol patrols');

/** Before a name, these make it a destination: "to help Niger". */
export const SUPPORT_WORDS = createWordSet(
  'assist bolster guard help join reinforce secure support',
);

/** These locate a deployment in the sender's own country. */
export const DOMESTIC_WORDS = createWordSet(
  'border borders capital cities nationwide provinces soil streets territory',
);

const createArea = (
  name: string,
  lat: number,
  lon: number,
): ResolvedLocation => ({
  name,
  lat,
  lon,
  countryCode: null,
  precision: 'region',
});

/** Operating areas that are too large to locate an incident, keyed by term. */
export const OPERATING_AREAS: Record<string, ResolvedLocation> = {
  'middle east, mideast': createArea('Middle East', 26, 52),
  gulf: createArea('Gulf', 27, 51.5),
  caribbean: createArea('Caribbean', 15, -73),
  'baltic+': createArea('Baltic', 57, 22),
  'eastern flank/europe': createArea('Eastern Europe', 51, 23),
  'arctic, high north': createArea('Arctic', 75, 15),
  'indo/western pacific': createArea('Western Pacific', 15, 140),
  'indian ocean': createArea('Indian Ocean', -5, 75),
  atlantic: createArea('Atlantic', 45, -30),
  pacific: createArea('Pacific', 15, -170),
  europe: createArea('Europe', 50, 10),
};
