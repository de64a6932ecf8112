import { truncateText } from '../../utils/text';
import {
  includesSearchName,
  MAX_SEARCH_NAME_LENGTH,
  normalizeSearchName,
} from './formSchemas';

/** Returns `text` as a valid name. If one of `searches` has that name, it appends the first free number. */
export const suggestSearchName = (
  text: string,
  searches: readonly { name: string }[],
): string => {
  const baseName = normalizeSearchName(text).replace(/^./, letter =>
    letter.toUpperCase(),
  );
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const name =
      truncateText(baseName, MAX_SEARCH_NAME_LENGTH - suffix.length) + suffix;
    if (!includesSearchName(searches, name)) {
      return name;
    }
  }
};
