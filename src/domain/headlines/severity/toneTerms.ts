import { createWordSet, type TermList } from '../text/termList';

/** A term has one class: that of the last list that contains it. */
export const TONE_TERMS = {
  incident: `
    attack*, strike, strikes, struck, airstrike+, hit, hits, shell*, bomb*, bombings, bombard*
    pound*, raid*, ambush*, assault*, clash*, fighting, battles, firefight, gunfire, shooting, shot
    shoots, open* fire, fires, fired, intercept*, downs, downed, target*, blast+, explosion+
    explode*, seize*, capture*, recapture*, retake+, advance+, offensive, incursion, violate*
    scramble*, sabotage, abduct*, kidnap+, kidnapped, hijack*, wound*, injure*, hurt, damage*
    destroy*, ablaze, fire, blaze, burn*, torch*, sank, protest*, protesters, demonstrators
    demonstrations, march*, rally*, riot*, loot*, erupt*, storm*, tear gas, block*, walk out
    streets, gather*, cyberattack+, hack*, hackers, breach*, exploit*, steal*, stole, stolen, theft
    leak*, expose*, compromised, infect*, backdoor*, malware, ransomware, zero day+, disrupt*
    earthquake+, quake+, flood*, landslide+, mudslide+, avalanche, wildfire+, eruption, tornado
    landfall, batter*, lash*, crash*, collapse*, capsize*, derail*, evacuate*, evacuation+, flee
    flees, missing, trapped, rescued, outbreak, declare* emergency, flames, defaced, strand*
    submerge*, inundate*, sweep+, rock*, jolt*, shake+, ram, rams, rammed, abduction, stabbing
    spotted, blanket*, disperse*, blockade*, scuffles, unrest, offline, outage+, heist
    missile test+/launch, test fire*, detect*, spreads, set fire/alight, sets fire, firing, hurl*
    barrage, blown/blow/blows up, spew+, choke+, demonstrate*, demolish*, push* back, overrun+
    overran, infiltrate*, floodwaters, airspace violation+, enter* airspace, spyware, disorder
    rise/rises up, cases surge/soar/spike, record*/report*/confirm* first/new
    ebola/mpox/cholera/marburg/nipah/polio/human case, missiles/drones slam
    feared trapped/buried/missing, sink
  `,
  /** Serious damage to infrastructure or to a nation's services. */
  damage: `
    without power/electricity/water/heat/heating, power outage+/cut+
    cut/cuts/knock* power/electricity, knock* out, cripple*, devastate*, internet shutdown/blackout
    raze*, sinks, bridge collapses, blackout, trail of destruction, heavy losses
    critically/severely/heavily damage*, flatten*, blackouts
    halt*/suspend* operations/production/output/shipments, disrupt* surgeries/treatment+, lose power
    shut/shuts down internet, grid collapse+, production halt, destroy*/damage* hundreds/thousands
  `,
  escalation: `
    invades, launch*/begin+ invasion
    launch*/begin+ ground/major offensive/invasion/operation/assault, seize* power, stage* coup
    mass/massive missile/air/aerial attack/strike/assault, declares war, mass attack/strike
    mass drone attack/strike, seize*/capture* capital, military takeover
    major/largest/biggest/record drone/missile/air attack/strike/assault, oust* president
    coup ousts/topples, massive russian/ukrainian/israeli/iranian attack/strike+
    massive attack/strike, taken power, declare* martial law
  `,
  /** The count follows. In the present tense, the verb is the news whatever its subject: "Row over land kills 12". */
  presentKilling: 'kill, kills',
  /** The count follows: "killing 12". */
  killing: `
    killing, gun/guns down, behead+, eliminates, eliminated, neutralises, neutralizes, massacre
    massacres
  `,
  /** The count precedes, as in "12 dead", or follows, as in "killed 12". */
  death: `
    killed, dead, die, dies, died, death, deaths, fatalities, drown, drowns, drowned, slain
    massacred, beheaded, perish*, gunned down, feared dead/killed/drowned, martyred
  `,
  /** Reports deaths only with a count: "claims 14 lives", but not "takes its toll". */
  toll: 'toll, bodies, lives',
  deadly: `
    deadly, fatal, killings, hit/struck/rocked/shaken/gripped by deadly, no survivors, to death
    casualties feared
  `,
  /** A reaction to an incident or its aftermath. It counts only before the incident. */
  reaction: `
    condemn*, denounce*, decry*, slam+, mourn*, funeral+, tribute+, vigil, honour*, honor*
    remember*, bury, buries, grief, grieve*, condolences, urge*, call/calls/called for/on, vow*
    pledge*, promise*, appeal*, deny*, defend*, reject*, apologise*, apologize*, hail*, praise*
    react*, respond*, discuss*, arrest*, detain*, charge*, sentence*, jail*, convict*, indict*
    plead*, trial, court, sue*, extradite*, probe*, investigate*, investigation, inquiry, inquest
    sanction*, recount*, recall*, rebuild*, recovery, aftermath, compensation, visit*, talks
    curfew+, ban, bans, patch*, fixes, criticize*, criticise*, identify*, guilty, survivors
    families of, relatives, justice, resign*, blame*, reveal+, dismiss*, berate*, summon*, expel+
    meet, meets, meeting, approve*, agree*, agreement, propose*, impose*, restrict+, tighten*
    toughen*, seek*, order+, unveil*, welcome*, thank*, resume*, deploy*, send*, withdraw*, cancel+
    postpone*, lawsuit, prosecutors, prison term+, fined, settles, dismantle*, concern*, worry*
    clean up, cleanup, insurance, insurers, reopen*, restore*, reunite*, poll+, popularity, midterms
    stocks, shares, bond+, dollar, euro, oil price+/rises/falls, tourism, in response to
    impact/cost/effect+/evidence of, ceasefire, truce, police/government accused, anniversary
    year+/decade+ after/ago/on/later, 's/by/of/for/on/over/from/into/behind deadly/fatal
    suspect+ in, complaint+, death of, analyze*, analyse*, leverage*, gain+ popularity/support
    verdict, run up to, security measures/laws, seize* on, exploit* unrest/riots/protests
    raise* tensions, calls in
  `,
  /** Something that has not happened. It counts only before the incident. */
  hypothetical: `
    warn*, warnings, threat+, threaten*, fear, fears, risk+, could, may, might, would, will, if
    plan*, planned, planning, plot+, prepare*, brace*, ready, expect*, forecast+, possible
    potential, consider*, weigh*, mull*, prevent*, avert*, foil*, thwart*, halt*, stop, end, pause*
    suspend*, protect*, ahead of, to strike/attack/hit/kill/protest/march/target/deploy/invade, can
    predict*, attempt* to, fake, false, want+, in case of, set/likely/poised to, on alert
    on high alert, to send/address/retake/rescue, could/may/might/would/will/can kill/leave
  `,
  /** In `unrest`, a `reaction`. Elsewhere the speaker is often the source of the report. */
  speech: 'says, calls, accuses, tells, claims',
  /** Shows that an incident is past, even after its toll. */
  aftermath: `
    laid to rest, mourned, remembered, honoured, honored, exhume*, dig/digs/digging/dug up
    found guilty, acquitted, convicted of/for/over, sentenced/jailed for/over
  `,
  /** Shows that no incident is reported, even after its term, unless the title has a toll. */
  nonIncident: `
    expected, feared, loom*, postponed, banned, condemned, freed, hoax+, simulate*, simulation+
    exercise+, drill+, calmly, losing steam, slowed, negative, spark*/draw* scrutiny
    raise* questions/fears/concerns, turning point, defining moment, wake up call, reveal
    protesters/demonstrators to, protests/strikes/marches planned
    protesters/demonstrators blame/vow/accuse/plan/hope, in brief
  `,
  /** Ends the scope of a reaction, a hypothetical or the background. */
  newClause: ':, ;',
  /** Introduces a simultaneous incident or a result, which after a reaction is the news only if it has deaths. */
  simultaneous: 'as, leave, leaves',
  /** Introduces an earlier incident, whose deaths are not the news. */
  background: 'after, following',
  /** Introduces the circumstances of the news, which are never an incident of their own. */
  circumstance: 'amid, despite, due to, because of, citing',
  /** Introduces the cause of a protest, unless a number follows. */
  grievance: 'over, against, about',
  tally: `
    since, so far, this/last/a/per year, has/have lost, in total, cumulative, surpass*, yearly
    annual, monthly, on average, in a month/decade, last/this month
    in 2023/2024/2025/2026/2027/2028/2029/2030, daily/troop/combat losses, year+/months into
    in two/three/four/five/six/nine weeks/months, excess deaths, this/last summer/winter/season
    times in
  `,
  /** "The deadliest attack since 2022" is one incident, not a tally. */
  record:
    'first, second, third, deadliest, worst, largest, biggest, strongest, heaviest',
  commentary: `
    analysis, opinion, editorial, commentary, explainer, explained, podcast, interview, essay
    review, column, newsletter, letters, debate, fact check, why, what to know, what it means
    here 's, lessons, in pictures/photos/maps/charts/numbers, timeline, the story, human cost
    expert+, analyst+, my, your, tips, guide, webinar, reflect+, highlight+, mirror+, haunt*
    life on/in/under, lifeline, legacy, dilemma, ?, study, must, should, increasingly, she, her, we
    our, means for, bear+ brunt, divided over, i am/was/have/had/saw/thought/don't/can't/didn't, i'm
    i've, who is/are/was/were, ways to, life near/during, what life, warning signs
  `,
  epidemic: `
    ebola, cholera, measles, mpox, dengue, malaria, diphtheria, covid, flu, epidemic, pandemic
  `,
  /** Hides the shorter terms inside it. */
  neutral: `
    death penalty/sentence+/row/threat+, sentenced to death, dead end, dead sea
    kill switch/chain/zone/list, under fire, cease fire
    ebola/cholera/flood/quake/riot/war/drought hit, hit+ back/out
    save*/risk*/change*/rebuild* lives, their/our/daily lives, lives at risk, anti riot
    nuclear/maritime strike, strike unit/group, air assault, protest leader+/route/photos/note
    storm hit, hit+ record/high/low, fire point, war dead, of death
  `,
} satisfies Record<string, TermList>;

export type ToneClass = keyof typeof TONE_TERMS;

/** A headline, or its part after a colon, that opens with one of these is a question or a feature. */
export const COMMENTARY_OPENERS = createWordSet(`
  how what where when which is are can does do did should inside meet from yes
`);

/** These open a feature, but at the start of a title also the news of some publishers. */
export const ARTICLES = createWordSet('the a an');

/** Incidents that can kill a thousand people at once. */
export const CATASTROPHE_WORDS = createWordSet(`
  earthquake earthquakes quake quakes tsunami cyclone typhoon hurricane flood
  floods flooding landslide massacre attack assault
`);
