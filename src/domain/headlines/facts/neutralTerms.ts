import type { TermList } from '../text/termList';
import { ANIMALS, DISEASE, NUMBER } from './wordClasses';

/** Figurative and unrelated senses. Each hides the shorter claim terms and cues inside it. */
export const NEUTRAL_TERMS: TermList = `
  death penalty/sentence+/row/threat+, sentence* to death, dead end/sea/heat, war dead, brain dead
  kill switch/chain/zone/list, kill* bill/deal/plan/proposal/hopes/jobs/off/talks/time, die hard
  dies/died/dead aged/age, toll road+/booth+/plaza/on/of, take+/taking toll, play* dead
  human/economic/emotional/environmental/heavy/deadly/mental/psychological toll
  save*/risk*/change*/rebuild*/upend*/disrupt* lives, our/daily lives, lives at risk
  deadly force/weapon+/route/threat+/risk+/impact/legacy/game/cost/disease/virus/trade/journey+
  execute+ code/commands/arbitrary/remote/malicious, under fire, cease fire, fire point, anti riot
  ${DISEASE}/flood/quake/riot/war/drought/storm hit/stricken/ravaged/torn, hit+ back/out
  ${DISEASE} centre/center/clinic/hospital/treatment/team/worker+/vaccination
  hit+ record/high/low, maritime strike, strike unit/group, air assault, strike*/struck deal
  protest leader+/route/photos/note, no fly, no man 's
  family/total/reports/sound+/series/group/crew/mother/father of, say/says/said/confirm+/reports that
  . who, who declares/says/calls/labels/confirms/raises/chief/announces, lead+/led/point+/up/close/falls/fell/fallen to
  to burst/collapse/sink/capsize/crash/explode, to @country/@capital/@city/@region/@demonym
  to/over/about #2/#10/#100/#1000/#100000, in/on/since/last may
  in which, and die
  in january/february/april/june/july/august/september/october/november/december #1/#2/#10
  cost of living, displaced families/people/children/@demonym, rally* behind
  return*/hand*/exchange*/swap+/receive*/repatriate* bodies
  to level, attempt*/try* to seize/overthrow/topple/oust
  ${ANIMALS} killed/dead/die/died, kill* ${ANIMALS}, kill* ${NUMBER}/many ${ANIMALS}
  . the who, still/including/remain missing, missing #100000
  kill/kills more
  dies ,/., death toll/count as
  push* back on/against
`;
