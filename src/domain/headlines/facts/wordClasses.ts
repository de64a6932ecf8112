// Each is one word of a term, with its alternatives.

export const HUNDREDS = '#100/#1000/#100000';
export const MANY = `#10/${HUNDREDS}/many`;
export const SEVERAL = `#2/${MANY}/several/multiple`;
export const NUMBER = `#1/#2/#10/${HUNDREDS}`;

/** "Georgia" stays a word where it could be the US state. */
export const COUNTRY = '@country/georgia';
export const LOCATION = `${COUNTRY}/@capital/@region/@city`;
export const PARTY = `${COUNTRY}/@demonym/@capital/@leader/@actor`;

/** What follows a complete object: "attacks Peru with", but not "attacks Peru decision". */
export const PHRASE_END =
  './,/and/as/after/amid/with/in/from/near/following/overnight/again/despite';

export const LAUNCH =
  'launch*/begin+/began/begun/start*/mount*/unleash*/stage*/conduct*/commence*/initiate*';
export const TAKE = 'take+/took/taken/taking';
export const DECLARE = 'declare*/announce*/impose*/proclaim*';
export const HIT = 'hit+/strike+/struck';
export const HUGE =
  'massive/huge/major/giant/enormous/catastrophic/devastating/unprecedented/biggest/largest/worst';
export const COMPASS =
  'north/south/east/west/northern/southern/eastern/western/central/northeast/northeastern/northwest/northwestern/neighbouring/neighboring';

export const QUAKE = 'earthquake+/quake+/tremor+';
export const STORM =
  'hurricane/typhoon/cyclone/superstorm/storm+/tornado/tornadoes';
export const HAZARD = `${QUAKE}/${STORM}/tsunami/flood+/flooding/landslide+/mudslide+/avalanche/wildfire+/bushfire+/eruption/volcano/glacier`;
export const DISEASE =
  'ebola/cholera/measles/mpox/monkeypox/dengue/malaria/diphtheria/covid/coronavirus/flu/marburg/zika/polio/meningitis';
export const ANIMALS =
  'animals/bears/birds/cattle/chickens/cows/dogs/elephants/fish/livestock/pigs/sheep/whales/wolves';
