import { createWordSet, type TermList } from '../text/termList';

const ATTACK_VERBS: TermList = `
  hits, hitting, strike, strikes, striking, attack, attacks, attacking, targets, targeting, bombs
  shells, pound, pounds, batters, pummels, hammers, invade+, raids, kill, kills, killing, seizes
  captures, enter, enters, storms, violate*, breaches, hacks
`;

/** Classes of the single word before a name. */
export const PRECEDING_TERMS = {
  /** Skipped, to reach the word that governs the name. */
  modifier: `
    the, a, an, 's, north, south, east, west, northern, southern, eastern, western, central
    northeast, northwest, southeast, southwest, northeastern, northwestern, southeastern
    southwestern, occupied, annexed, held, controlled, besieged, disputed, restive, remote, rural
    coastal, downtown, greater, neighbouring, neighboring, major, key, capital, city, town, port
    village, island, coast, part+, torn, several, more, two, three, four, five, of, far, upstate
    center, centre, heart, outskirts
  `,
  site: `
    in, near, across, off, inside, outside, around, throughout, through, at, along
  `,
  target: `
    ${ATTACK_VERBS}, hit, struck, attacked, target, targeted, bomb, bombed, batter, rock*, shake+
    jolt*, lash*, sweep+, ravage*, devastate*, grip+, slam, engulf*, reach*, threaten+, pelt+
    invasion, siege, retake+, recapture*, seize, capture, wound*, injure*, flee+, fleeing, evacuate*
    approach*, blanket*, airstrike+, assault+, raid, bombing+, offensive, war, cyberattack+, nears
    invaded, overrun+, overran, infiltrate*, storm, stormed, shell, shelled, bombard*, pounded
    raided, plunge+, cripple+, paralyse+, paralyze+, flatten+, swamp+, inundate+, occupy+
  `,
  destination: `
    to, into, toward, towards, visit*, defend*, protect*, patrol*, transit*, patrolling, encircle+
    surround+
  `,
  /** Takes the class of a `target` or `origin` word before it. */
  topic: 'on, against, over',
  origin: 'from, by, with, pro, anti, blame*, accuse*, behind, vs',
} satisfies Record<string, TermList>;

/** Classes of the single word after a name. */
export const FOLLOWING_TERMS = {
  /** Skipped, to reach the word that the name governs. */
  modifier: `
    's, reportedly, again, has, have, is, was, new, latest, deadly, massive, mass, overnight, air
    ballistic, cruise, glide, state, cyber, spy, fighter, may, could, will, still, long, range
  `,
  /** "Iran-backed", "Russian-made", "in China's policy". */
  affiliation: `
    backed, based, linked, made, led, aligned, sponsored, brokered, occupied, flagged, bound, allied
    funded, installed, style, affiliated, nexus, speaking, supplied, built, owned, born, friendly
    embassy, consulate, ambassador, envoy+, national, nationals, citizen+, tourist+, man, men, woman
    journalist+, diplomat+, operative+, agent+, suspect+, pilgrims, sailor+, peacekeeper+, hiker+
    climber+, migrant+, refugee+, volunteer+, couple, engineer+, attitude, position, stance, policy
    strategy, rhetoric, narrative, behavior, behaviour, favor, favour
    american, driver, teen, student
  `,
  aggression: `
    ${ATTACK_VERBS}, airstrike+, drone+, uav+, missile+, rocket+, bomb, shelling, bombing+
    bombardment, invasion, raid, aggression, offensive, assault, barrage, occupation, blockade
    hacker+, spies, sabotage, threat+, launch*, fires, fired, carries, sends, sent, deploys
    threatens, steps, intensifies, projectile+, apt, hybrid, incursion+, gunfire, espionage, hacking
    hacktivists, wiper, malware, spyware
  `,
  /** Units that often operate abroad. */
  military: `
    forces, troops, soldier+, mercenaries, settler+, unit, base+, jet+, warplane+, bomber+, aircraft
    warship+, submarine+, military
    radar, airbase+
  `,
  /** "Near the Russian border" is outside Russia. */
  border: 'border, frontier',
  speech: `
    say+, said, warn+, condemn+, urge+, call+, vow+, slams, hails, denies, claims, sanctions
    pledges, offers, backs, welcomes, rejects, demands, tells, announces, seeks, summons, intelligence, request, to, withdraws
  `,
  /** The name is the event's location or its victim: "Kharkiv hit", "Kenya floods", "Poland intercepts". */
  scene: `
    hit, struck, attacked, targeted, bombed, shelled, rocked, hacked, under, braces, reels, mourns
    suffers, faces, reports, confirms, declares, intercepts, downs, shoots, scrambles, evacuates
    accuses, protest+, protesters, riot+, unrest, clashes, fighting, violence, war, conflict
    ceasefire, truce, peace, crisis, flood+, flooding, quake, earthquake, wildfire+, landslide
    blast, explosion, shooting, crash, airspace, skies, airport, coast, waters, front, frontline
    civilians, children, families, residents, capital, city, town, village+, port, harbour, harbor
    hospital, school, market, church, mosque, oil, refinery+, depot, plant, factory, hills, suburb+
    neighbourhood, neighborhood, gang+, rebels, militants, reel, mourn, blames, arrests, detains
    evacuation+, outbreak, storm, fire, blaze, ferry, mine, coup, curfew, blackout, grid, bridge
    gunman, workers, students, police, thwarts, foils, repels
  `,
  region:
    'oblast+, region+, province+, governorate, prefecture, krai, district, county',
} satisfies Record<string, TermList>;

/** Names that match only in capitals, because they are also common words. */
export const ACRONYMS = createWordSet(
  'us car la ca bc ice pla bla nug png gru',
);

/** The word after one of these names a storm or a ship. */
export const NAME_PREFIXES = createWordSet(
  'hurricane typhoon cyclone uss hms carrier',
);

/** Capitals that stand for a government, unless the context marks them as the event's location. */
export const METONYMS = createWordSet(`
  Ankara Beijing Islamabad Kyiv Manila Moscow Pyongyang Seoul Taipei Tehran
  Tokyo Washington
`);

/** Country names that are also part of other proper names. */
export const PERSONAL_NAMES = createWordSet(
  'jordan chad georgia jersey reunion',
);

/** Words beside a personal name that show it to be the country, in addition to the classes above. */
export const NON_NAME_TERMS: TermList = `
  and, or, as, after, amid, for, with, that, why, how, army, military, police, government, king
  president, pm, minister, official+, authorities, opposition, security, election+, close*, open*
  arrest*, ban+, expel+, host*, join*, sign*, agree*, foil*, suspend*, recall*
`;

/** Tokens that cannot continue the name of a product. */
export const PHRASE_BOUNDARIES = createWordSet(`
  , : ; 's a the on in at to for of by with after as since this last that which
  who where was were is are has have had it
`);

/** Beside these, "Georgia" is the country. */
export const SOVEREIGN_STATE_WORDS = createWordSet(`
  russia russian moscow putin kremlin eu nato armenia azerbaijan ukraine caucasus
  parliament pm minister opposition ruling
`);

/** After "Mexico, Texas", these show that the state does not qualify the name. */
export const LIST_OR_SPEECH_WORDS = createWordSet(`
  or says say warns urges sign agree senator governor lawmaker lawmakers
  congressman confirms denies claims accuses hold discuss trade
`);
