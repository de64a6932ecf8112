import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES } from '../../geo/countries';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { isCapitalized, tokenize, toPhrase } from '../text/tokenize';
import { getCountryLocation } from './toponymIndex';

/** "L'Ukraine", "d'Iran". */
const ELISION_PATTERN = /\b(?:[dl]|qu)['’]/gi;

const removeElisions = (text: string): string =>
  text.replace(ELISION_PATTERN, '');

const getLatinNameIndex = createLazyGetter(() => {
  const index = createPhraseIndex<string>();
  COUNTRIES.forEach(({ names }, countryCode) =>
    [names.en, names.es, names.fr, names.de].forEach(name =>
      addPhrase(index, toPhrase(removeElisions(name)), countryCode),
    ),
  );
  return index;
});

const findLatinCountryCode = (text: string): string | undefined => {
  const { texts, words } = tokenize(removeElisions(text));
  return findPhrases(getLatinNameIndex(), words).find(({ start }) =>
    isCapitalized(texts[start]),
  )?.value;
};

/** Returns the first country that `text` names in one of the app's languages. */
export const locateTranslatedText = (text: string): ResolvedLocation | null => {
  const countryCode = findLatinCountryCode(text);
  return countryCode ? getCountryLocation(countryCode) : null;
};
