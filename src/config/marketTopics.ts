import type { ChokepointId } from '../types/shipping.types';
import type { InstrumentId } from './instruments';

// A term is a phrase in lower case, which also matches with a plural "s".

export interface CommodityTopic {
  terms: string[];
  /** Phrases that contain a term and are about something else. */
  unrelatedTerms?: string[];
  /** The gazetteer names of the seas and ports that its exports pass. */
  routeNames: string[];
  /** Omits large economies such as the US and China, whose news is mostly unrelated. */
  producerCodes: string[];
  /** For a metal, an incident in a producing country counts only at a mine, port or other facility. */
  requiresFacility?: boolean;
}

interface ChokepointTopic {
  terms: string[];
  /** The gazetteer names of the chokepoint and its approaches. */
  seaNames: string[];
  /** A conflict story in one of these countries belongs to the chokepoint if it is about ships. */
  coastalCountryCodes: string[];
  /** The same for the ports of a country whose ships are also attacked on other seas. */
  portNames?: string[];
}

// prettier-ignore
export const SHIPPING_TERMS = [
  'ship', 'shipping', 'tanker', 'vessel', 'freighter', 'bulk carrier', 'seafarer', 'pirate', 'piracy', 'naval blockade',
];

/** In a producing country, an attack on one of these is an attack on a route. */
export const EXPORT_FACILITY_TERMS = ['tanker', 'ship', 'port', 'pipeline'];

// prettier-ignore
export const CHOKEPOINT_TOPICS: Record<ChokepointId, ChokepointTopic> = {
  chokepoint6: { terms: ['hormuz'], seaNames: ['Strait of Hormuz', 'Persian Gulf', 'Gulf of Oman'], coastalCountryCodes: ['IR', 'OM', 'AE', 'QA', 'BH', 'KW'] },
  chokepoint4: { terms: ['mandeb', 'mandab', 'red sea'], seaNames: ['Bab el-Mandeb', 'Red Sea', 'Gulf of Aden'], coastalCountryCodes: ['YE', 'DJ', 'ER', 'SO'] },
  chokepoint1: { terms: ['suez', 'red sea'], seaNames: ['Suez Canal', 'Gulf of Suez', 'Red Sea'], coastalCountryCodes: ['EG'] },
  chokepoint3: { terms: ['bosporus', 'bosphorus', 'black sea'], seaNames: ['Bosporus', 'Dardanelles', 'Black Sea', 'Sea of Azov'], coastalCountryCodes: ['TR', 'RO', 'BG'], portNames: ['Odesa', 'Chornomorsk', 'Sevastopol', 'Novorossiysk'] },
  chokepoint5: { terms: ['malacca strait', 'strait of malacca', 'singapore strait'], seaNames: ['Strait of Malacca'], coastalCountryCodes: ['MY', 'SG'] },
  chokepoint11: { terms: ['taiwan strait'], seaNames: ['Taiwan Strait'], coastalCountryCodes: ['TW'] },
};

const GULF_EXPORT_ROUTE_NAMES = [
  ...CHOKEPOINT_TOPICS.chokepoint6.seaNames,
  ...CHOKEPOINT_TOPICS.chokepoint4.seaNames,
  ...CHOKEPOINT_TOPICS.chokepoint1.seaNames,
];

// prettier-ignore
const OIL: CommodityTopic = {
  terms: ['oil', 'oilfield', 'crude', 'opec', 'refinery', 'refineries', 'aramco', 'hormuz'],
  unrelatedTerms: ['palm oil', 'olive oil', 'cooking oil', 'crude bomb'],
  routeNames: GULF_EXPORT_ROUTE_NAMES,
  producerCodes: ['SA', 'RU', 'IR', 'IQ', 'AE', 'KW', 'QA', 'OM', 'KZ', 'LY', 'VE'],
};

const GRAIN: CommodityTopic = {
  terms: ['wheat', 'corn', 'maize', 'grain'],
  routeNames: [...CHOKEPOINT_TOPICS.chokepoint3.seaNames, 'Odesa'],
  producerCodes: ['UA', 'RU', 'AR'],
};

const PLATINUM_GROUP: CommodityTopic = {
  terms: ['platinum', 'palladium'],
  routeNames: [],
  producerCodes: ['ZA', 'RU', 'ZW'],
  requiresFacility: true,
};

// prettier-ignore
export const COMMODITY_TOPICS: Partial<Record<InstrumentId, CommodityTopic>> = {
  brentOil: OIL,
  wtiOil: OIL,
  naturalGas: {
    terms: ['natural gas', 'gas field', 'gas pipeline', 'gas plant', 'gas facility', 'gas export', 'gas supply', 'gas supplies', 'lng', 'gazprom', 'nord stream', 'hormuz'],
    routeNames: GULF_EXPORT_ROUTE_NAMES,
    producerCodes: ['RU', 'QA', 'IR', 'DZ', 'TM'],
  },
  gold: {
    terms: ['gold', 'bullion'],
    unrelatedTerms: ['gold medal', 'gold coast', 'wins gold', 'win gold', 'olympic gold', 'gold standard'],
    routeNames: [],
    producerCodes: ['RU', 'GH', 'ML', 'BF', 'UZ', 'PE'], requiresFacility: true,
  },
  silver: { terms: ['silver mine', 'silver price', 'silver export'], routeNames: [], producerCodes: ['MX', 'PE', 'BO', 'CL'], requiresFacility: true },
  copper: { terms: ['copper'], routeNames: [], producerCodes: ['CL', 'PE', 'CD', 'ZM'], requiresFacility: true },
  platinum: PLATINUM_GROUP,
  palladium: PLATINUM_GROUP,
  wheat: GRAIN,
  corn: GRAIN,
};
