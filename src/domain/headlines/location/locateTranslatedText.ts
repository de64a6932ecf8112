import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES } from '../../geo/countries';
import { createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { createWordSet } from '../text/termList';
import { isCapitalized, tokenize, toPhrase } from '../text/tokenize';
import { getCountryLocation } from './toponymIndex';

/** "L'Ukraine", "d'Iran". */
const ELISION_PATTERN = /\b(?:[dl]|qu)['’]/gi;

const CHINESE_PATTERN = /[\u4e00-\u9fff]/;

const SITE_WORDS = createWordSet('en au aux in im');

const removeElisions = (text: string): string =>
  text.replace(ELISION_PATTERN, '');

const getLatinNameIndex = createLazyGetter(() =>
  createPhraseIndex(
    [...COUNTRIES].flatMap(
      ([countryCode, { names, aliases, translatedAliases }]) =>
        [
          names.en,
          names.es,
          names.fr,
          names.de,
          ...aliases,
          ...translatedAliases,
        ].map(name => [toPhrase(removeElisions(name)), countryCode] as const),
    ),
  ),
);

const findLatinCountryCode = (text: string): string | undefined => {
  const { texts, words } = tokenize(removeElisions(text));
  const names = findPhrases(getLatinNameIndex(), words).filter(({ start }) =>
    isCapitalized(texts[start]),
  );
  const site = names.find(({ start }) => SITE_WORDS.has(words[start - 1]));
  return (site ?? names[0])?.value;
};

/** Chinese has no spaces. Of names at one offset, the longest is meant: 印度尼西亚, not 印度. */
const findChineseCountryCode = (text: string): string | undefined =>
  [...COUNTRIES]
    .filter(([, { names }]) => text.includes(names.zh))
    .sort(
      ([, { names: first }], [, { names: second }]) =>
        text.indexOf(first.zh) - text.indexOf(second.zh) ||
        second.zh.length - first.zh.length,
    )[0]?.[0];

/** Returns the country that `text` names in one of the app's languages: the first after "in", or else the first. */
export const locateTranslatedText = (text: string): ResolvedLocation | null => {
  const countryCode = CHINESE_PATTERN.test(text)
    ? findChineseCountryCode(text)
    : findLatinCountryCode(text);
  return countryCode ? getCountryLocation(countryCode) : null;
};
