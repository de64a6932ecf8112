import { buildSearchText } from '../../src/domain/locations/searchText';
import type { Language } from '../../src/types/user.types';

export const TRANSLATED_LANGUAGES = ['es', 'fr', 'de', 'zh'] as const;

export type TranslatedLanguage = Exclude<Language, 'en'>;

export interface SearchNames {
  englishNames: string[];
  /** Null for a location without translations. */
  translatedNames: Record<TranslatedLanguage, string[]> | null;
  /** Names that match only as a whole. */
  otherNames: string[];
}

export const mapLanguages = <Value>(
  getValue: (language: TranslatedLanguage, index: number) => Value,
) =>
  Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language, index) => [
      language,
      getValue(language, index),
    ]),
  ) as Record<TranslatedLanguage, Value>;

/** Adds both spellings of "Saint", and "Muenchen" for "München". */
const listVariants = (name: string): string[] => [
  name,
  name.replace(/^St\.? /, 'Saint '),
  name.replace(/^(Saint|Sankt)[ -]/, 'St '),
  name.replace(/[äöü]/gi, '$&e'),
];

const buildNameText = (names: string[]): string =>
  buildSearchText(names.flatMap(listVariants), { hasWordKeys: true });

/** `locations` must have the translated ones first, since their columns end with the last of them. */
export const buildSearchColumns = (locations: readonly SearchNames[]) => ({
  en: locations.map(({ englishNames }) => buildNameText(englishNames)),
  ...mapLanguages(language =>
    locations.flatMap(({ translatedNames }) =>
      translatedNames ? buildNameText(translatedNames[language]) : [],
    ),
  ),
  other: locations.map(({ englishNames, translatedNames, otherNames }) =>
    buildSearchText(
      [...Object.values(translatedNames ?? {}).flat(), ...otherNames].filter(
        name => !englishNames.includes(name),
      ),
      { hasWordKeys: false },
    ),
  ),
});
