import type { ResolvedLocation } from '../../types/geo.types';
import { COUNTRIES } from '../geo/countries';
import { addPhrase, createPhraseIndex, findPhrases } from './phraseIndex';
import { tokenize } from './tokenize';

const index = createPhraseIndex<ResolvedLocation>();
COUNTRIES.forEach(({ lat, lon, names, aliases }, countryCode) => {
  for (const name of [names.en, ...aliases]) {
    addPhrase(index, tokenize(name).words.join(' '), {
      name: names.en,
      lat,
      lon,
      countryCode,
      precision: 'country',
    });
  }
});

/** Returns the location that `text` names, or null if it names none. */
export const locateText = (text: string): ResolvedLocation | null =>
  findPhrases(index, tokenize(text).words).pop()?.value ?? null;
