import type { HazardDetails } from '../../types/hazard.types';
import type { EventMatcher } from './eventMatchers';
import { isShortWord } from './textMatchers';

/** Folded words for each kind in the app's other languages. A hazard's stored title is English, but its row is translated. */
const HAZARD_NAMES: Record<HazardDetails['kind'], string[]> = {
  earthquake: ['terremotos', 'sismos', 'seismes', 'erdbeben', '地震'],
  nuclearExplosion: ['nucleaire', 'kernexplosion', '核爆炸'],
  cyclone: ['ciclones', 'wirbelsturm', '热带气旋'],
  flood: ['inundaciones', 'inondations', 'hochwasser', '洪水'],
  eruption: ['erupciones', 'vulkanausbruch', '火山喷发'],
  wildfire: [
    'incendios',
    'forestales',
    'feux',
    'foret',
    'waldbrande',
    '森林火灾',
  ],
};

/** Matches the hazards whose translated name is `word`, or starts with it unless it is short. */
export const createHazardMatcher = (word: string): EventMatcher => {
  const isMatchingName = (name: string) =>
    isShortWord(word) ? name === word : name.startsWith(word);
  return ({ hazard }) =>
    hazard !== undefined && HAZARD_NAMES[hazard.kind].some(isMatchingName);
};
