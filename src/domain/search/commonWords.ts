import { foldText } from '../../utils/text';

/** Names of locations that are also English words, or the start of a frequent one. */
const COMMON_WORDS = new Set(['acre', 'car', 'grenade', 'island', 'tyre']);

export const isAbbreviation = (text: string): boolean =>
  /^[A-Z]{2,4}$/.test(text);

/** False for "CAR", the Central African Republic. */
export const isCommonWord = (text: string): boolean =>
  COMMON_WORDS.has(foldText(text)) && !isAbbreviation(text);
