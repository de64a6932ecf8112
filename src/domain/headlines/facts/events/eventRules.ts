import type { TermList } from '../../text/termList';
import { ACCIDENT_RULES } from './accidentRules';
import { ATTACK_RULES } from './attackRules';
import { CATASTROPHE_RULES } from './catastropheRules';
import type { EventRule } from './eventRule';
import { GOVERNMENT_RULES } from './governmentRules';
import { INFRASTRUCTURE_RULES } from './infrastructureRules';
import { NUCLEAR_RULES } from './nuclearRules';
import { STRIKE_RULES } from './strikeRules';
import { WAR_RULES } from './warRules';

export const EVENT_RULES: readonly EventRule[] = [
  ...NUCLEAR_RULES,
  ...WAR_RULES,
  ...STRIKE_RULES,
  ...GOVERNMENT_RULES,
  ...ATTACK_RULES,
  ...CATASTROPHE_RULES,
  ...ACCIDENT_RULES,
  ...INFRASTRUCTURE_RULES,
];

/** Excludes every event type. */
export const FICTION_TERMS: TermList = `
  drill+, exercise+, war game+, wargame+, simulate*, simulation+, mock, rehearsal+, scenario+, prank
  joke+, satire, movie+, film, documentary, drama, novel, book, video game+, museum, exhibition
  reenactment, conspiracy, declassified, archaeologists, ancient, century, medieval
`;
