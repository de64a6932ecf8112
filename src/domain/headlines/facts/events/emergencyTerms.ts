import { HAZARD, HUGE, HUNDREDS, MANY } from '../wordClasses';

export const DISASTER = `
  ${HAZARD}, floodwaters, deluge, torrent+, monsoon, fire, fires, firestorm, blaze, inferno, lava
  explosion+, blast+, derails, derailment, twister+, mud, mudflow, rains, waves, temblor
`;

export const DESTRUCTION = `
  destroy*, flatten*, level+, levelled, leveled, raze*, devastate*, devastation, obliterate*, wreck*
  swallow*, swamp*, engulf*, submerge*, inundate*, incinerate*, consume*, erase*, gut+, gutted, bury*
  smash*, shred+, shredded, ravage*, topple*, crumble*, collapse*, wipe* out/off, ruins, rubble, ashes
  sweep+/swept/wash* away, rip+/ripped/tear+/tore/torn apart, burns/burned/burnt down/to, lay+/laid waste
`;

export const WHOLE_SETTLEMENT = `
  entire/whole town+/village+/city/island+/district+/street+/neighbourhood+/neighborhood+/community+
  towns, cities, neighbourhoods, neighborhoods, ${HUNDREDS} homes/houses/buildings
  half/most/much/swathes/swaths of, half city/town/capital, #10 %/percent of
`;

export const PLIGHT = `
  trapped, buried, unaccounted, casualties, survivors, bodies, corpses, rubble, screams, screaming
  cling*, rooftops, morgues, cardiac arrest, hospitals overwhelmed, feared dead/lost/drowned
`;

export const LARGE_SCALE = `
  ${HUGE}, powerful, monster, gigantic, colossal, apocalyptic, catastrophe, horrific, carnage, mass
  ${HUNDREDS}, many, countless
`;

export const PASSENGER_CRAFT = `
  airliner, plane, jet, flight, aircraft, boeing, airbus, ferry, boat, ship, vessel, liner, submarine
  train, trains
`;

export const LOSS = `
  crash*, missing, vanish*, disappear*, lost, sink+, sinking, sank, sunk, capsize*, overturn*, flips
  ablaze, burning, flames, explode*, plunge*, plummet*, nosedive*, collide*, derail*, downed, mayday
`;

export const OCCUPANTS = `
  ${MANY} aboard/onboard/passengers/pilgrims/souls, ${MANY} on board, carrying/with ${HUNDREDS}
  ${MANY} people/crew/sailors aboard/onboard/on, packed, crowded, overcrowded, overloaded
`;

export const ARMED_FORCE = `
  soldiers, troops, army, military, tanks, generals, officers, junta, guards, mutineers, rebels
  insurgents, fighters, militants, militia, mercenaries, paramilitary+, gunmen, armed men/forces
`;

export const SEIZURE = `
  seize*, capture*, overrun+, overran, storm*, occupy*, surround*, besiege*, encircle*, seal* off
  take+/took/taken over/control, in control, control+, block*, blockade*
`;

export const SEAT_OF_POWER = `
  presidential palace/residence/compound/office+, presidency, parliament, state tv/television/broadcaster
  state/national radio, government headquarters/buildings/house, army/military headquarters/hq
`;

export const ATTACKERS = `
  gunmen, gunman, attackers, assailants, militants, islamists, jihadists, terrorists, bomber, shooter+
  suicide bombers, terror/terrorist attack+
`;

export const CROWDED_VENUE = `
  hotel+, mall, school, university, campus, church+, mosque+, synagogue, temple, shrine, concert
  theatre, theater, stadium, arena, festival, nightclub, market, resort, beach, museum, restaurant
  cafe, metro, subway, airport, crowd+, worshippers, tourists, shoppers, pilgrims, wedding, parade
`;

export const ASSAULT = `
  hostage+, siege, trapped, rampage, massacre*, carnage, casualties, bodies, spray*, mow+ down
  open/opens/opened fire, fire/fires/fired into, blow+/blew himself/themselves/herself, detonate*
`;
