import type { TermList } from '../text/termList';

export const STOP_WORDS: TermList = `
  a, an, the, 's, and, or, but, of, in, on, at, to, for, from, by, with, as, into, over, near, off
  out, up, after, amid, across, against, about, during, following, ahead, despite, is, are, was
  were, be, been, has, have, had, will, would, could, may, can, it, its, this, that, his, her, their
  he, she, they, we, not, no, than, more, least, some, around, nearly, say, says, said, report*
  reportedly, official+, authorities, source+, media, live, latest, news, update+, watch, video
  breaking, exclusive, happened, briefing, people, other+, new, photos, replay, updated, why, how
  what, who, now, again, just, still, while, since, under, between, before, including, urgent, ld
  suspected, alleged, allegedly, major, massive, fresh
`;

/** Words that publishers use interchangeably, keyed by the term that replaces them. */
export const SYNONYMS: Record<string, TermList> = {
  kill: 'kill*, dead, die, dies, died, death+, deadly, toll, fatal, fatalities',
  injure: 'injure*, injuries, wound*, hurt',
  attack: `
    attack*, strike, strikes, struck, airstrike+, hit, hits, bombing+, bombard*, pound*, assault*
    barrage, target*
  `,
  protest:
    'protest*, protester+, demonstration+, demonstrator+, rally*, march*',
  riot: 'riot*, rioter+, unrest, disorder',
  clash: 'clash*, fighting, battle+',
  blast: 'blast+, explosion+, explode*',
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
  shooting: 'shooting+, gunman, gunmen, gunfire, shooter',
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
  close: 'close*, closure, shut, shuts, halt*, suspend*',
  resume: 'resume*, resumption, restore*, reopen*',
  resign: 'resign*, resignation, quit+',
  vow: 'vow*, promise*, pledge*',
  urge: 'urge*, call*',
  condemn: 'condemn*, denounce*, slam+',
  probe: 'probe*, investigate*, investigation, inquiry',
  confirm: 'confirm*, records, disclose*',
  begin: 'begin+, began, start*, launch*, kicks',
  warn: 'warn*, warnings, alert+',
  accuse: 'accuse*, blame*',
  exceed: 'exceed*, surpass*, tops, top, pass, passes',
  evacuate: 'evacuate*, evacuation+, evacuee+',
  flee: 'flee, flees, fled, fleeing, displace*',
  blackout: 'blackout+, outage+',
  storm: 'storm+, typhoon, cyclone, hurricane',
  government: 'government, govt',
  region: 'region, oblast, province',
};

/** Terms of `SYNONYMS` and stems that unrelated incidents share. */
export const GENERIC_TERMS = new Set([
  'kill',
  'injure',
  'attack',
  'protest',
  'army',
  'war',
  'region',
  'dron',
  'missil',
  'hack',
  'flaw',
]);
