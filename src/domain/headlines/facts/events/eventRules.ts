import type { TermList } from '../../text/termList';
import { ACCIDENT_RULES } from './accidentRules';
import { AIR_ATTACK_RULES } from './airAttackRules';
import { ARMED_ATTACK_RULES } from './armedAttackRules';
import { ASSASSINATION_RULES } from './assassinationRules';
import { ATTACK_DAMAGE_RULES } from './attackDamageRules';
import { CATASTROPHE_RULES } from './catastropheRules';
import { COUP_RULES } from './coupRules';
import { CYBER_RULES } from './cyberRules';
import { EMERGENCY_RULES } from './emergencyRules';
import type { EventRule } from './eventRule';
import { GOVERNMENT_FALL_RULES } from './governmentFallRules';
import { HAZARD_DAMAGE_RULES } from './hazardDamageRules';
import { INVASION_RULES } from './invasionRules';
import { MASS_ATTACK_RULES } from './massAttackRules';
import { MASSACRE_RULES } from './massacreRules';
import { NUCLEAR_ACCIDENT_RULES } from './nuclearAccidentRules';
import { NUCLEAR_WEAPON_RULES } from './nuclearWeaponRules';
import { OUTAGE_RULES } from './outageRules';
import { PARLIAMENT_RULES } from './parliamentRules';
import { STRIKE_RULES } from './strikeRules';
import { TRANSPORT_RULES } from './transportRules';
import { WATERWAY_RULES } from './waterwayRules';

/** The first rule that matches gives the category. */
export const EVENT_RULES: readonly EventRule[] = [
  ...NUCLEAR_WEAPON_RULES,
  ...NUCLEAR_ACCIDENT_RULES,
  ...INVASION_RULES,
  ...WATERWAY_RULES,
  ...STRIKE_RULES,
  ...AIR_ATTACK_RULES,
  ...COUP_RULES,
  ...GOVERNMENT_FALL_RULES,
  ...PARLIAMENT_RULES,
  ...ASSASSINATION_RULES,
  ...MASSACRE_RULES,
  ...MASS_ATTACK_RULES,
  ...ARMED_ATTACK_RULES,
  ...CATASTROPHE_RULES,
  ...HAZARD_DAMAGE_RULES,
  ...TRANSPORT_RULES,
  ...ACCIDENT_RULES,
  ...OUTAGE_RULES,
  ...CYBER_RULES,
  ...ATTACK_DAMAGE_RULES,
  ...EMERGENCY_RULES,
];

/** Excludes every event type. */
export const FICTION_TERMS: TermList = `
  drill+, exercise+, war game+, wargame+, simulate*, simulation+, mock, rehearsal+, scenario+, prank
  joke+, satire, movie+, film, documentary, drama, novel, video game+, reenactment, declassified
  conspiracy theory, archaeologists, medieval, ancient dna, dig uncovers, excavation, . til
`;
