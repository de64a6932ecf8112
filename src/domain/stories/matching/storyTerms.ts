import { createWordSet, type TermList } from '../../headlines/text/termList';

export const STOP_WORDS: TermList = `
  a, an, the, 's, and, or, but, of, in, on, at, to, for, from, by, with, as, into, over, near, off
  out, up, after, amid, across, against, about, during, following, ahead, despite, is, are, was
  were, be, been, has, have, had, will, would, could, may, can, it, its, this, that, his, her, their
  he, she, they, we, not, no, than, more, least, some, around, nearly, say, says, said, report*
  reportedly, official+, authorities, source+, media, live, latest, news, update+, watch, video
  breaking, exclusive, happened, briefing, people, other+, new, photos, replay, updated, why, how
  what, who, now, again, just, still, while, since, under, between, before, including, urgent, ld
  suspected, alleged, allegedly, major, massive, fresh, mass, renewed, another, once, mostly, many
  several, nationwide, country, day, days, week, weeks, weekend, hours, monday, tuesday, wednesday
  thursday, friday, saturday, sunday, make, makes, made, get, gets, go, goes, take, takes, leave
  leaves, leaving, announce*, continue*, tells, all, due, k, tens, hundreds, thousands, al, el
`;

/** Words that publishers use interchangeably, keyed by the term that replaces them. */
export const SYNONYMS: Record<string, TermList> = {
  kill: 'kill*, dead, die, dies, died, death+, deadly, toll, fatal, fatalities',
  injure: 'injure*, injuries, wound*, hurt',
  attack: `
    attack*, strike, strikes, struck, airstrike+, hit, hits, bombing+, bombard*, pound*, assault*
    barrage, target*
  `,
  protest: `
    protest*, protester+, demonstration+, demonstrator+, rally*, march*, demonstrate*, protestor+
    marchers
  `,
  riot: `
    riot*, rioter+, unrest, disorder, violence, violent
  `,
  clash: `
    clash*, fighting, battle+, scuffle+
  `,
  blast: `
    blast+, explosion+, explode*, bomb
  `,
  fire: 'fire, fires, blaze+, ablaze, inferno',
  quake: 'quake+, earthquake+, tremor+, temblor',
  flood: 'flood*, floodwaters, deluge+, inundate*, submerge*',
  sink: 'sink*, sank, sunk, capsize*, shipwreck',
  crash: 'crash*, collision, collide*',
  ship: 'ship+, vessel+, boat+',
  plane: 'plane+, aircraft, jet+, warplane+',
  troops: 'troop+, soldier+, servicemen',
  army: 'army, military, forces',
  rebel: 'rebel+, militant+, insurgent+, jihadist+',
  shooting: `
    shooting+, gunman, gunmen, gunfire, shooter, shot
  `,
  truce: 'truce, ceasefire',
  talks: 'talks, negotiation+, meet*, discuss*',
  deal: 'deal, agreement, accord, pact',
  hack: 'hack*, hacker+, cyberattack+, cyber, breach*',
  flaw: 'flaw+, vulnerability+, bug+',
  steal: 'steal*, stole, stolen, theft, heist',
  arrest: 'arrest*, detain*',
  sentence: 'sentence*, jail*, prison',
  abduct: 'abduct*, abduction, kidnap+, kidnapped, kidnapping',
  release: 'release*, free, frees, freed',
  capture: 'capture*, seize*, retake+, recapture*',
  intercept: 'intercept*, downs, downed',
  deploy: 'deploy*, deployment, send*, sent',
  withdraw: 'withdraw*, withdrawal, pull*',
  close: `
    close*, closure, shut, shuts, halt*, suspend*, lockdown, lock*
  `,
  resume: `
    resume*, resumption, restore*, reopen*, restart*
  `,
  resign: 'resign*, resignation, quit+',
  vow: 'vow*, promise*, pledge*',
  urge: 'urge*, call*',
  condemn: 'condemn*, denounce*, slam+',
  probe: 'probe*, investigate*, investigation, inquiry',
  confirm: 'confirm*, records, disclose*',
  begin: `
    begin+, began, start*, launch*, kicks, beginning, begun
  `,
  warn: 'warn*, warnings, alert+',
  accuse: 'accuse*, blame*',
  exceed: 'exceed*, surpass*, tops, top, pass, passes',
  evacuate: 'evacuate*, evacuation+, evacuee+',
  flee: 'flee, flees, fled, fleeing, displace*',
  blackout: 'blackout+, outage+',
  storm: 'storm+, typhoon, cyclone, hurricane',
  ban: 'ban, bans, banned, banning, prohibit*, restrict*, restrictions',
  strengthen:
    'strengthen*, tighten*, toughen*, tougher, bolster*, boost*, reinforce*, increase*, heightened',
  prepare: 'prepare*, brace*, readies, plan+, planned, planning',
  agree: 'agree*, approve*, accept*',
  reject: 'reject*, deny*, dismiss*, refuse*',
  delay: 'delay*, postpone*, holdup',
  demolish: 'demolish*, demolition+, raze*, bulldoze*',
  exchange: 'exchange*, swap+, swapped',
  collapse: 'collapse*, caves',
  rise: 'rise, rises, rising, rose, climb*, soar*, surge*',
  police: 'police, policemen, officer+',
  lawmaker: 'lawmaker+, mp+, legislator+',
  factory: 'factory+, plant+',
  drill: 'drill+, exercise+, manoeuvres, maneuvers',
  patch: 'patch*, fix*',
  spill: 'spill+, slick+',
  government: 'government, govt',
  region: 'region, oblast, province',
};

/** Terms of `SYNONYMS` and stems that unrelated reports share. */
export const GENERIC_TERMS = createWordSet(`
  kill injure attack protest army war region dron missil hack flaw exploit zero
  critica patch ransomw malwar data million steal riot clash police troops talks peac
  government pm prim preside ministe leader securit stat city capital urge warn vow
  accuse confirm claim prepare begin year civilia residen group crisi
`);

/** Two disaster reports that name different kinds are different stories, even with one death count and country. */
export const DISASTER_KINDS: Record<string, TermList> = {
  earthquake: 'quake+, earthquake+, tremor+, aftershock+, tsunami',
  weather: `
    flood*, floodwaters, rain+, rainfall, storm+, typhoon, cyclone, hurricane, tornado, tornadoes
    landslide+, mudslide+, snow, snowstorm, blizzard, avalanche+
  `,
  fire: 'fire+, blaze+, wildfire+, bushfire+, blast, explosion+, explode*',
  eruption: 'volcano, volcanic, eruption+, lava',
  vessel: 'boat+, ferry, ship, shipwreck, vessel, capsize*',
  road: 'bus, minibus, coach, truck, lorry, pileup, traffic',
  rail: 'train+, derail*, derailment',
  aircraft: 'plane+, helicopter, aircraft, jet, airliner',
  collapse: 'collapse*',
  crowd: 'stampede+, crush',
  epidemic: 'outbreak+, epidemic, virus, ebola, cholera, measles, mpox, dengue',
};
