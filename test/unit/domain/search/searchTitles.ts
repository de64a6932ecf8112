import { searchEvents } from '../../../../src/domain/search/searchEvents';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildEvent } from '../../../builders';

/** Searches events that have `titles` and, unless `overrides` sets one, no location. */
export const searchTitles = (
  query: string,
  titles: string[],
  overrides: Partial<WorldEvent> = {},
): string[] =>
  searchEvents(
    titles.map(title =>
      buildEvent({
        title,
        summary: '',
        countryCode: null,
        locationName: null,
        ...overrides,
      }),
    ),
    query,
  ).map(({ title }) => title);

export const isMatch = (
  query: string,
  title: string,
  overrides?: Partial<WorldEvent>,
): boolean => searchTitles(query, [title], overrides).length === 1;
