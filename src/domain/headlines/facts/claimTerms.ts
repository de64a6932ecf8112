import type { TermList } from '../text/termList';
import type { Scale, Wording } from './facts.types';
import { DISEASE, QUAKE } from './wordClasses';

export interface ClaimRule {
  type: Scale | 'incident';
  /** Where the quantity stands: "kills 12", "12 dead" or "killed 12", "toll in floods rises to 12". */
  quantityPosition?: 'after' | 'eitherSide' | 'laterInClause' | 'adjacent';
  /** The wording of a term with a quantity. */
  quantified?: Wording;
  /** The wording of a term without one. If absent, such a term claims nothing. */
  unquantified?: Wording;
  terms: TermList;
}

export const CLAIM_RULES: readonly ClaimRule[] = [
  {
    type: 'deaths',
    quantityPosition: 'after',
    quantified: 'count',
    unquantified: 'count',
    terms: `
      kill, kills, that kill/kills, gun/guns down, shoot/shoots dead, behead+, slay+
      fatally shoot/shoots/stab/stabs, claim*/take+ lives/life of
    `,
  },
  {
    type: 'deaths',
    quantityPosition: 'after',
    quantified: 'count',
    unquantified: 'reference',
    terms: 'killing',
  },
  {
    type: 'deaths',
    quantityPosition: 'after',
    quantified: 'count',
    terms: `
      forces/troops/soldiers/fighters/militants/gunmen/@actor execute+
      eliminate+, neutralise+, neutralize+, slaughter+, massacre+
      tragedy/disaster/accident/crash/fire/blast/stampede/violence/floods/storm claim+
    `,
  },
  {
    type: 'deaths',
    quantityPosition: 'eitherSide',
    quantified: 'count',
    terms: 'found dead, suffocate+, suffocated',
  },
  {
    type: 'deaths',
    quantityPosition: 'eitherSide',
    quantified: 'count',
    unquantified: 'reference',
    terms: `
      killed, dead, die, dies, died, drown, drowns, drowned, slain, massacred, slaughtered, beheaded
      perish*, gunned down, martyred, lynched, executed, electrocuted, assassinated, gassed, may/might dead/died/killed/drowned
      die/dies/died/succumb+ of/from/to wounds/injuries
      feared/presumed/believed dead/killed/drowned, feared/believed/thought/known/said/reported/confirmed to died/drowned/killed
      lose/loses/lost lives/life, fatally shot/stabbed
      trampled/crushed/burned/burnt/burn/hacked/stabbed/beaten/shot/frozen/freeze to death
      burned/burnt alive, deaths/fatalities feared/reported/confirmed
    `,
  },
  {
    type: 'deaths',
    quantityPosition: 'laterInClause',
    quantified: 'count',
    unquantified: 'reference',
    terms: `
      death toll/count, body count, number of dead/deaths/killed
      deaths/fatalities rise/climb/jump/soar/top/reach/pass/exceed/hit/near/surpass
    `,
  },
  {
    type: 'deaths',
    quantityPosition: 'laterInClause',
    quantified: 'count',
    terms: 'toll',
  },
  {
    type: 'deaths',
    quantityPosition: 'eitherSide',
    quantified: 'reference',
    terms:
      'death, deaths, fatalities, bodies, bodies of, corpses, body bags, lives, murdered',
  },
  {
    type: 'deaths',
    unquantified: 'reference',
    terms: `
      deadly, fatal, to death, no survivors, loss of life, claim* lives, wave/night/day/series of deadly
      casualties feared/reported/confirmed, rescuers recover/find/pull bodies
      mass/many/multiple/several/heavy casualties/deaths/fatalities, mass casualty
      no sign+ of survivors, strewn/littered with bodies/corpses/dead, full of bodies
      first/second/third ${DISEASE} death, toll could/may/expected/likely
    `,
  },
  {
    type: 'deaths',
    unquantified: 'statement',
    terms: 'turn/turns/turned deadly',
  },
  {
    type: 'endangered',
    quantityPosition: 'eitherSide',
    quantified: 'count',
    unquantified: 'reference',
    terms: `
      missing, unaccounted, not accounted for, trapped, abducted, kidnapped, swept/washed away
      buried under/alive/by, buried in collapse/landslide/mudslide/avalanche/rubble/mud
      feared trapped/buried/missing/lost/abducted/kidnapped
    `,
  },
  {
    type: 'endangered',
    quantityPosition: 'after',
    quantified: 'count',
    unquantified: 'reference',
    terms: `
      traps, trapping, abduct+, abducting, kidnap+, kidnapping, burying, sweep+/sweeping away
      landslide+/mudslide+/avalanche/collapse/${QUAKE} bury/buries
    `,
  },
  {
    type: 'injured',
    quantityPosition: 'eitherSide',
    quantified: 'count',
    unquantified: 'reference',
    terms: 'injured, wounded, hurt, hospitalised, hospitalized',
  },
  {
    type: 'injured',
    quantityPosition: 'after',
    quantified: 'count',
    unquantified: 'statement',
    terms: 'injure+, injuring, wound+, wounding',
  },
  {
    type: 'affected',
    quantityPosition: 'eitherSide',
    quantified: 'count',
    unquantified: 'reference',
    terms:
      'left homeless, marooned, without/lose/lost power/electricity/water/heat/heating',
  },
  {
    type: 'magnitude',
    quantityPosition: 'adjacent',
    quantified: 'statement',
    unquantified: 'reference',
    terms: `magnitude, magnitude of, ${QUAKE}, ${QUAKE} measuring`,
  },
  {
    type: 'incident',
    unquantified: 'statement',
    terms: `
      hits, pounds, pummels, bombards, destroys, damages, explodes, erupt, erupts, intercepts, downs
      batters, lashes, engulfs, jolts, shakes, inundates, submerges, derails, capsizes, recaptures
      retakes, open/opens fire, shoots down, break/breaks out, catches fire, makes landfall
      take/takes to streets, hackers steal/stole/breach/breached/exploit/hijack/leak/compromise
      exploited in, data stolen, protesters/demonstrators rampage/clash/block/march/rally/gather
      protests sweep/spread/enter/escalate, spark*/fuel/fuels/launch* protests/riots
      #100/#1000 arrested/detained
    `,
  },
  {
    type: 'incident',
    unquantified: 'reference',
    terms: `
      attack*, strike, strikes, struck, airstrike+, hit, shell*, bomb*, bombings, bombarded
      bombardment, pound, pounded, raid*, ambush*, assault*, clash*, fighting, battles, firefight
      gunfire, shooting+, shot, shoots, opened/opening fire, fires, fired, firing, intercept
      intercepted, downed, target*, blast+, explosion+, explode, exploded, seize*, capture*, recapture
      recaptured, retake, advance+, offensive, incursion, violate*, scramble*, sabotage, abduction
      hijack*, damage, damaged, damaging, destroy, destroyed, destroying, stabbing, ram, rams, rammed
      barrage, blown/blow/blows up, push* back, overrun+, overran, infiltrate*, spotted, killings
      missile test+/launch, test fire*, airspace violation+, enter* airspace, missiles/drones slam
      slam+ into, halt*/suspend* production/operations, siege, hostage, displace*, flee, flees, repel+, repelled, exchange*/trade* fire, heavy losses, sirens

      protest*, protesters, demonstrators, demonstrations, demonstrate*, march*, rally*, riot*, loot*
      erupted, storm*, tear gas/gassed, block*, blockade*, walk out, walkout, streets, gather*, disperse*
      scuffles, unrest, disorder, hurl*, torch*, set/sets fire/alight, set/sets fire to, rise/rises up, rampage
      demolish*, face off, turn* violent

      cyberattack+, hack*, hackers, breach*, exploit*, steal*, stole, stolen, theft, leak*, expose*
      compromised, infect*, backdoor*, malware, ransomware, spyware, zero day+, disrupt*, defaced
      disruption+, offline, outage+, heist, detect*, blackout+, power cut+

      flood*, floodwaters, landslide+, mudslide+, avalanche, wildfire+, bushfire+, eruption, tornado
      tsunami, tsunami warning+/alert+, landfall, batter, battered, lash, lashed, crash*, collapse*
      capsize, capsized, derail, derailed, derailment, sink, sinks, sank, evacuate*, evacuation+, rescued, strand*
      ablaze, fire, blaze, burn*, flames, submerge, submerged, inundate, inundated, sweep+, rock*
      jolt, shake, blanket*, spew+, choke+, outbreak, spreads, declare* emergency, raze*, flatten*
      devastate*, cripple*, cases surge/soar/spike, record*/report*/confirm* first/new
      ${DISEASE}/nipah/human case
    `,
  },
];
