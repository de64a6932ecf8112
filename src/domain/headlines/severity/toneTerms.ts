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
    flees, missing, trapped, rescued, outbreak, confirms, declare* emergency, flames, defaced
    strand*, submerge*, inundate*, sweep+, rock*, jolt*, shake+, ram, rams, rammed, abduction
    stabbing, spotted, blanket*, disperse*, blockade*, scuffles, unrest, offline, outage+, heist
    missile test+/launch, test fire*, detect*, reports first, records first, spreads
    set fire/alight, sets fire, firing, hurl*, barrage, blown/blow/blows up, spew+, choke+
  `,
  /** Serious damage to infrastructure or to a nation's services. */
  damage: `
    without power/electricity/water/heat/heating, power outage+/cut+
    cut/cuts/knock* power/electricity, knock* out, cripple*, devastate*, internet shutdown/blackout
    raze*, sinks, bridge collapses, hundreds/thousands of homes, blackout, trail of destruction
    heavy losses, critically/severely/heavily damage*, flatten*, blackouts
    halt*/suspend* operations/production/output/shipments, disrupt* surgeries/treatment+, lose power
    shut/shuts down internet, grid collapse+, production halt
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
  /** The count follows: "kills 12". */
  killing:
    'kill, kills, killing, toll,  gun/guns down, behead+, eliminates, eliminated, neutralises, neutralizes, massacre, massacres',
  /** The count precedes, as in "12 dead", or follows, as in "killed 12". */
  death: `
    killed, dead, die, dies, died, death, deaths, fatalities, bodies, drown, drowns, drowned, slain
    massacred, beheaded, perish*, gunned down, feared dead/killed/drowned, martyred, lives
  `,
  deadly: 'deadly, fatal, killings',
  /** A reaction to an incident or its aftermath. It counts only before the incident. */
  reaction: `
    condemn*, denounce*, decry*, slam+, mourn*, funeral+, tribute+, vigil, honour*, honor*
    remember*, bury, buries, grief, grieve*, condolences, urge*, call/calls/called for/on, vow*
    pledge*, promise*, appeal*, deny*, defend*, reject*, apologise*, apologize*, hail*, praise*
    react*, respond*, discuss*, arrest*, detain*, charge*, sentence*, jail*, convict*, indict*
    plead*, trial, court, sue*, extradite*, probe*, investigate*, investigation, inquiry, inquest
    sanction*, recount*, recall*, rebuild*, recovery, aftermath, compensation, visit*, talks
    curfew+, ban, bans, patch*, fixes, criticize*, criticise*, identify*, guilty, survivors
    families of, relatives, justice, resign*, blame*, laid to rest, reveal+
  `,
  /** Something that has not happened. It counts only before the incident. */
  hypothetical: `
    warn*, warnings, threat+, threaten*, fear, fears, risk+, could, may, might, would, will, if
    plan*, planned, planning, plot+, prepare*, brace*, ready, expect*, forecast+, possible
    potential, consider*, weigh*, mull*, prevent*, avert*, foil*, thwart*, halt*, stop, end, pause*
    suspend*, protect*, ahead of, to strike/attack/hit/kill/protest/march/target/deploy/invade, can
    predict*, attempt* to, fake, false, want+
  `,
  /** Ends the scope of a reaction, a hypothetical or the background. */
  newClause: 'as, :, ;',
  /** Introduces an earlier incident, whose deaths are not the news. */
  background: 'after, amid, following, despite',
  /** Introduces the cause of a protest. */
  grievance: 'over, against',
  tally: `
    since, so far, this/last/a/per year, has/have lost, in total, cumulative, surpass*, yearly
    annual, monthly, on average, in a month/decade, last/this month
    in 2023/2024/2025/2026/2027/2028/2029/2030, daily/troop/combat losses, year+/months into
    in two/three/four/five/six/nine weeks/months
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
    i've, who is/are/was/were
  `,
  epidemic: `
    ebola, cholera, measles, mpox, dengue, malaria, diphtheria, covid, flu, epidemic, pandemic
  `,
  /** Hides the shorter terms inside it. */
  neutral: `
    death penalty/sentence+/row/threat+, sentenced to death, dead end, dead sea
    kill switch/chain/zone/list, under fire, cease fire
    ebola/cholera/flood/quake/riot/war/drought hit, hit+ back/out
    save*/risk*/change*/rebuild* lives, their/our/daily lives, lives at risk
  `,
} satisfies Record<string, TermList>;

/** A headline, or its part after a colon, that opens with one of these is a question or a feature. */
export const COMMENTARY_OPENERS = createWordSet(`
  how what where when which is are can does do did should inside meet the a
  an from
`);
