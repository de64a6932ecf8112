import type { TermList } from '../text/termList';
import { DISEASE, LOCATION, NUMBER } from './wordClasses';

/** Words that show whether a claim is news. `CUE_RULES` gives the effect of each class. */
export const CUE_TERMS = {
  negation: `
    no, not, nobody, none, never, neither, nor, zero, #0, isn't, aren't, wasn't, weren't, didn't
    doesn't, hasn't, haven't, without causing/any/deaths/loss, escape*/avoid*/cheat*
    stop* short of, narrowly, decide*/rule*/vote* against, decline*/refuse* to, hold+/held off
  `,
  denial: `
    deny*, denial, refute*, debunk*, rule* out, dismiss*/reject*/dispute* report+/claim+/talk
    false, falsely, rumour+, rumor+, no evidence/sign+/indication/plan+/proof, retract*, wrongly
    mistakenly report*, fake news/report+/video+/claim+
  `,
  refutation: `
    hoax+, untrue, fabricated, baseless, unfounded, disinformation, fake/false/denied ,/., denied/dismissed/refuted by
    false alarm, turn+/turned out to, not true, fact check*, found alive
  `,
  infinitive: 'to',
  modal: `
    could, may, might, would, will, won't, can, cannot, can't, if, unless, whether, in case of
    could/may/might/would/will/can/to leave, threaten* to/with, threat+/risk+/fear+/danger/chance of
    warn* of/against, warnings of, plan* to/for, planned, planning, plot+, plotted, plotting, prepare*
    vow*, pledge*, promise*, brace*, ready, readies, consider*, weigh*, mull*, prevent*, avert+, averting, foil+
    thwart+, want+, predict*, call* for/on, urge*, demand*, propose*, on brink/verge, imagine*
    set/likely/unlikely/poised/about/expected/going/vote*/move+/bid/aim+/seek+ to, simulate*, rehearse*
    attempt*/try* to, closer to, possibility/prospect+/event/odds/likelihood of, threatens, threatened
    to launch/hold/stage/send/address/retake/rescue/deploy/begin/start/carry/conduct/resume/impose
    to declare/use/stop/avoid/deter/decide/end
    oppose+, backs, practise*/practice* for, chance+ that
  `,
  threat: `
    warn, warns, warned, threaten, threatening, fear, expect, expects, forecast+, possible, potential
    plan+, halt*, stop, end, pause*, suspend*, protect*, ahead of, on alert, on high alert, fake
    exposed/vulnerable to
  `,
  threatNoun: `
    warning+, threat+, fears, risk+, scare, scenario+, expected, feared, loom*, imminent, postponed
    banned, averted, foiled, thwarted, simulation+, exercise+, drill+, rehearsal+, preparedness
    protesters/demonstrators to, called off, in/during drill+/exercise+
    in/during naval/military/joint drill+/exercise+
    slowed, calmly
  `,
  reactionVerb: `
    condemns, denounces, decry+, mourn+, honour+, honor+, remember+, commemorate+, recall+, recount+
    identify+, criticize+, criticise+, praise+, hail+, defends, justify+, apologise+, apologize+
    marks, visits, pardon*, sue, sues, settlement over, lift+, lifted, pay+ tribute
    police/troops/army/forces/authorities rescue+/free+
  `,
  reaction: `
    condemn, denounce, slam+, mourning, funeral+, tribute+, vigil, bury, buries, grief, grieve*, condolences, appeal*
    defend, defending, reject*, react*, respond*, in response to, discuss*, arrest*, detain*, charge*
    sentence*, jail*, convict*, indict*, plead*, court, sued, suing, extradite*, investigate*, sanction*
    rebuild*, visit, talks, curfew+, ban, bans, patch*, fixes, guilty, families/family demand/seek
    families of, relatives, justice, resign*, blame*, dismiss*, berate*, summon*, expel+, meet
    meets, meeting, approve*, agree*, agreement, impose*, restrict+, tighten*, toughen*, seek*, order+
    unveil*, welcome*, thank*, resume*, deploy*, send*, withdraw*, cancel+, postpone+, prosecutors
    prison term+, fined, settles, dismantle*, concern*, worry*, insurance, insurers, reopen*, restore*
    reunite*, poll+, popularity, midterms, stocks, shares, bond+, dollar, euro, oil price+/rises/falls
    tourism, impact/cost/effect+/evidence/cause+/death/killing/role/memories of, role in, ceasefire
    truce, police/government accused, complaint+, analyze*, analyse*, leverage*, run up to, seize* on
    security measures/laws, exploit* unrest/riots/protests, raise* tensions, calls in, describe*
    outcry, outrage*, backlash, sack*, quits, introduce*, compensate*, admit+, confess*, widow, sorry
    #year, last year 's, hit+ out at
    gets/get/handed #2/#10 years, calls/pressure to quit/resign, guidelines
    hand+ over/back, repatriate*, mass grave+, return+, remains of, scientists
    reviews, closes/drops/reopens case, cleared, damages claim, pay+ damages, settlement with
    report finds, count+ cost
    's deadly/fatal, #2/#10 years of
  `,
  aftermathNoun: `
    trial, retrial, verdict, probe+, investigation, investigators, inquiry, inquest, lawsuit, suspect+
    survivor+, victim+, aftermath, recovery, compensation, clean up, cleanup, anniversary, memorial
    mastermind, plotter+, condemned, freed, spark*/draw* scrutiny, raise* questions/fears/concerns
    turning point, defining moment, wake up call, losing steam
    cost, costs, report blames/shows, caused by
  `,
  analysisVerb: `
    reveal+, highlight+, underscore+, underline+, reflect+, mirror+, revive+, overshadow+
    lay+ bare, cast+ shadow, put+ spotlight, prompt+/renew+/fuel+ calls/debate/questions, could've
  `,
  history: `
    laid to rest, mourned, remembered, honoured, honored, identified, named as, exhume*, acquitted
    dig/digs/digging/dug up, found guilty, convicted of/for/over, sentenced/jailed for/over
    year+/decade+/months/century ago, on this day, world war, wwii, ww2
    last spring/autumn
    released/freed ./after/in/by/from, rescued after week/weeks/days/months
    recovered from @region/@country rubble
  `,
  retrospect: 'year+/decade+/months on/later',
  elapsedTime: `
    year+/decade+/month+/week+/day+ after/since, before, where, restart*
  `,
  circumstance:
    'amid, despite, due to, because of, citing, over, against, about',
  sequel: 'after, following',
  preposition: `
    of, for, on, from, into, behind, 's huge/massive/major/nationwide, for/behind ${LOCATION}/@demonym
  `,
  relative: 'that, which, who, that/which left',
  harmlessness: `
    no/without casualties/injuries/damage/tsunami/victims, no major/serious/immediate/reported
    no reports of, no #1 hurt/injured, nobody hurt/injured, all safe/rescued/survive/survived
    all ${NUMBER}/passengers/crew/aboard safe/rescued/survive/survived/evacuated, unhurt, safely
    all ${NUMBER} passengers/crew/people/aboard safe/rescued/survive/survived/evacuated
    everyone/passengers survive+/survived, minor damage/injuries, little damage
    tsunami warning/alert/threat lifted/cancelled/canceled/passes/passed
    kill*/injure* nobody/none, kill*/injure* no #1
  `,
  period: `
    since, so far in, to date, this/last/per/every/each year, in total, cumulative, yearly, annually
    monthly, on average, per/every/each day, in month/decade/year, last/this month, in/since #year
    year+/months into, in/within/over/past #2/#10 weeks/months/years
    excess deaths, this/last summer/winter/season, times in, deadliest/worst/bloodiest year/month
    first half/quarter, in/between january/february/april/june/july/august/september/october
    in/between november/december, people year, worldwide, despite ceasefire agreement
    during ceasefire/truce/war, #2/#10/#100/#1000 days/weeks/months/years of war/conflict/fighting
    bear/shark/dog/elephant/snake attacks
  `,
  superlative: `
    first, second, third, deadliest, bloodiest, worst, largest, biggest, strongest, heaviest, most
  `,
  epidemic: `${DISEASE}, epidemic, pandemic, from/of ${DISEASE}`,
  question: `
    why, how, . what/where/when/did/does/do/should, what if/happens/happened, . who ${NUMBER}/victims/behind
  `,
  questionMark: '?',
  genre:
    '. analysis/opinion/editorial/commentary/explainer/comment/viewpoint/archive, week in pictures/photos, view on, from archive, recap',
  commentary: `
    analysis, opinion, editorial, commentary, explainer, explained, explains, podcast, interview, essay
    review, column, newsletter, letters, debate, what to know, what it means, what we know, here 's
    lessons, in pictures/photos/maps/charts/numbers, timeline, story of, history of, human cost, expert+
    analyst+, my, your, tips, guide, webinar, haunt*, lifeline, legacy
    life on/in/under/near/during/after, dilemma, study, must, should, increasingly, we, our, i, i'm
    i've, means for, bear+ brunt, divided over, ways to, warning signs, . the/inside/meet/from/yes
    she, daily/troop/combat losses, lost #1000/#100000 troops/soldiers
  `,
} satisfies Record<string, TermList>;

export type CueClass = keyof typeof CUE_TERMS;
