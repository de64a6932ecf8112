import type { WorldEvent } from '../../types/event.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { foldText } from '../../utils/text';

/** Folding costs more than matching, so each event is folded once. */
export const getSearchText = memoizeByObject(({ title, summary }: WorldEvent) =>
  foldText(`${title} ${summary}`),
);

const parseSearchTerms = (query: string): string[] =>
  foldText(query).split(/\s+/).filter(Boolean);

/** Returns the events whose title or summary contains each word of `query` as literal text. */
export const searchEvents = (
  events: WorldEvent[],
  query: string,
): WorldEvent[] =>
  parseSearchTerms(query).reduce(
    (matches, term) =>
      matches.filter(event => getSearchText(event).includes(term)),
    events,
  );
