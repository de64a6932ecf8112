import type { ResolvedLocation } from '../../types/geo.types';
import { chooseLocation } from './location/chooseLocation';
import { findMentions } from './location/findMentions';
import { tokenize } from './text/tokenize';

/** Returns the location that `text` names, or null if it names none with confidence. */
export const locateText = (text: string): ResolvedLocation | null => {
  const tokens = tokenize(text);
  return chooseLocation(findMentions(tokens), tokens.words);
};
