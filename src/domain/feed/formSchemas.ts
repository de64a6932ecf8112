import { object, string } from 'yup';
import { collapseWhitespace } from '../../utils/text';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_SEARCH_NAME_LENGTH = 40;

/** Counts code points, since `length` counts an emoji or a rare Chinese character twice. */
export const countCharacters = (text: string): number =>
  Array.from(text).length;

export const normalizeSearchName = (name: string): string =>
  collapseWhitespace(name).normalize('NFC');

/** Expects normalized names. */
export const includesSearchName = (
  searches: readonly { name: string }[],
  name: string,
): boolean =>
  searches.some(search => search.name.toLowerCase() === name.toLowerCase());

export const createNoteSchema = (messages: { tooLong: string }) =>
  object({
    note: string()
      .defined()
      .test(
        'maxLength',
        messages.tooLong,
        note => countCharacters(note) <= MAX_NOTE_LENGTH,
      ),
  });

export const createSearchNameSchema = (
  otherSearches: readonly { name: string }[],
  messages: Record<'required' | 'tooLong' | 'duplicate', string>,
) =>
  object({
    name: string()
      .transform(normalizeSearchName)
      .required(messages.required)
      .test(
        'maxLength',
        messages.tooLong,
        name => countCharacters(name) <= MAX_SEARCH_NAME_LENGTH,
      )
      .test(
        'unique',
        messages.duplicate,
        name => !includesSearchName(otherSearches, name),
      ),
  });
