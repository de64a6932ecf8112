import { COMPASS, COUNTRY } from '../wordClasses';

export const TERRITORY = `${COUNTRY}/@region, ${COMPASS} ${COUNTRY}/@region, @demonym territory/soil/region/island+/border`;
export const NON_MILITARY_TERMS = `
  tariff+, sanction*, trade war/talks, deal, duties, remarks, comments, cyber, cyberattack+, hackers
  union+, workers, tourists, holiday+, fans, species, migrant+, privacy, pitch, cup, match, final
  charm, diplomatic, probe, inquiry, investigation, verbal, scathing
`;
export const RULER = `
  president, prime minister, pm, premier, dictator, strongman, ruler, king, head of state, @leader
  supreme/civilian/elected/longtime/@demonym/@country leader, @country 's leader
`;
export const REGIME = `
  ${RULER}
  government, regime
`;
export const OUST =
  'oust*/topple*/overthrow+/overthrew/overthrown/depose*/unseat*';
export const CASUALTIES =
  'kill*, dead, die, deadly, casualties, feared, rescuers, bodies';
export const POWER_FAILURE =
  'blackout+, power/electricity outage+/cut+/failure+, grid failure/collapse';
export const UTILITY = 'power/electricity/heat/heating/water';
export const DISABLE = `
  knock* out/offline, cripple*, paralyse*, paralyze*, shut+/shutting down, shuts, disable*, halt*
  take+/took/taken down/offline/out, bring+/brought down, put+ out of action
`;
