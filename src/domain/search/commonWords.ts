import { foldText } from '../../utils/text';

/** Names of locations, in any of the app's languages, that are also English nouns. */
const COMMON_WORDS = [
  'acre',
  'boulder',
  'buffalo',
  'car',
  'grenade',
  'island',
  'reunion',
  'tyre',
];

export const isAbbreviation = (text: string): boolean =>
  /^[A-Z]{2,4}$/.test(text);

/** False for "CAR", the Central African Republic. */
export const isCommonWord = (text: string): boolean =>
  COMMON_WORDS.includes(foldText(text)) && !isAbbreviation(text);
