import type { Coordinates, ResolvedLocation } from '../../../types/geo.types';
import type { ParsedText } from '../parseHeadline';
import { findMainClauseEnd } from '../text/mainClause';
import { isGovernment } from './chooseLocation';
import type { Mention } from './findMentions';
import { isLocative } from './wordContext';

const LIST_WORDS = new Set([',', 'and']);

/** "Odesa" in "strikes on Kharkiv and Odesa". */
const continuesList = (
  { start }: Mention,
  { words, mentions }: ParsedText,
): boolean =>
  LIST_WORDS.has(words[start - 1]) &&
  mentions.some(
    other =>
      other.end === start - 1 &&
      other.location.precision === 'city' &&
      !isGovernment(other),
  );

/**
 * Returns the cities of the country of `location` that a title also gives as sites: those of a
 * list, and, if `location` is the whole country, those of a later clause.
 */
export const findOtherCities = (
  title: ParsedText,
  location: ResolvedLocation,
): Coordinates[] => {
  const isSite = (mention: Mention): boolean => {
    const isInScope =
      location.precision === 'country' ||
      mention.start < findMainClauseEnd(title.words);
    // "..., Kyiv says" continues no list.
    const isListed =
      continuesList(mention, title) &&
      (title.words[mention.start - 1] === 'and' || !isGovernment(mention));
    return isInScope && (isLocative(mention) || isListed);
  };
  return title.mentions
    .filter(
      mention =>
        mention.location.precision === 'city' &&
        mention.location.countryCode === location.countryCode &&
        mention.location.name !== location.name &&
        mention.preceding !== 'origin' &&
        isSite(mention),
    )
    .map(({ location: { lat, lon } }) => ({ lat, lon }));
};
