import { COUNTRIES } from '../../domain/geo/countries';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { foldText } from '../../utils/text';

/** Names that providers use and headlines do not. */
const PROVIDER_NAMES = {
  'Kingdom of Denmark': 'DK',
  'Kyrgyz Republic': 'KG',
  'Mainland China': 'CN',
  'French Saint Martin': 'MF',
};

/** Ignores case, accents, punctuation, "the", "and", and a second name in parentheses. */
const toNameKey = (name: string): string =>
  foldText(name)
    .replace(/\bst\b/g, 'saint')
    .replace(/\(.*\)|\b(?:the|and)\b|[^a-z]/g, '');

const getCodesByNameKey = createLazyGetter(() => {
  const entries = Array.from(COUNTRIES).flatMap(([code, { names, aliases }]) =>
    [names.en, ...aliases].map(name => [name, code]),
  );
  return new Map(
    [...entries, ...Object.entries(PROVIDER_NAMES)].map(([name, code]) => [
      toNameKey(name),
      code,
    ]),
  );
});

/** Returns the code of the country whose whole English name is `name`, or null. */
export const findCountryCode = (name: string): string | null =>
  getCodesByNameKey().get(toNameKey(name)) ?? null;
