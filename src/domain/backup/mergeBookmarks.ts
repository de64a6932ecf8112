import type { NoteConflict } from '../../types/backup.types';
import type { Bookmark } from '../../types/user.types';
import { countCharacters, MAX_NOTE_LENGTH } from '../feed/formSchemas';

const NOTE_SEPARATOR = '\n\n';

/** Returns the note to keep of two that are too long to be joined. */
export type ConflictResolver = (conflict: NoteConflict) => string;

// Counting code points is slow, and `length` is its upper bound.
const isNoteTooLong = (note: string): boolean =>
  note.length > MAX_NOTE_LENGTH && countCharacters(note) > MAX_NOTE_LENGTH;

/** Compares whole paragraphs, since "not safe" must not absorb "safe". */
const includesNote = (note: string, part: string): boolean =>
  part === '' ||
  (NOTE_SEPARATOR + note + NOTE_SEPARATOR).includes(
    NOTE_SEPARATOR + part + NOTE_SEPARATOR,
  );

export const joinNotes = (first: string, second: string): string => {
  if (includesNote(first, second)) {
    return first;
  }
  return includesNote(second, first) ? second : first + NOTE_SEPARATOR + second;
};

export const mergeBookmarks = (
  currentBookmarks: Bookmark[],
  incomingBookmarks: Bookmark[],
  resolveConflict: ConflictResolver,
) => {
  const bookmarksByEventId = new Map(
    currentBookmarks.map(bookmark => [bookmark.eventId, bookmark]),
  );
  const rejectedRecords: Bookmark[] = [];
  const noteConflicts: NoteConflict[] = [];
  let addedCount = 0;

  const mergeNote = (
    currentBookmark: Bookmark,
    incomingNote: string,
  ): string => {
    const joinedNote = joinNotes(currentBookmark.note, incomingNote);
    if (joinedNote === currentBookmark.note || !isNoteTooLong(joinedNote)) {
      return joinedNote;
    }
    const conflict = { currentBookmark, incomingNote };
    noteConflicts.push(conflict);
    return resolveConflict(conflict);
  };

  for (const incoming of incomingBookmarks) {
    if (isNoteTooLong(incoming.note)) {
      rejectedRecords.push(incoming);
      continue;
    }
    const current = bookmarksByEventId.get(incoming.eventId);
    const merged = current
      ? {
          ...current,
          note: mergeNote(current, incoming.note),
          updatedAt: Math.max(current.updatedAt, incoming.updatedAt),
        }
      : incoming;
    if (merged.note !== current?.note) {
      bookmarksByEventId.set(merged.eventId, merged);
      addedCount++;
    }
  }

  return {
    records: Array.from(bookmarksByEventId.values()),
    addedCount,
    rejectedRecords,
    noteConflicts,
  };
};
