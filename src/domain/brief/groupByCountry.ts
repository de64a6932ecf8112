import type { Story } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { isSerious } from '../events/eventPredicates';

export interface CountryGroup {
  /** Null for the stories that name no country. */
  countryCode: string | null;
  /** By severity, and then in the input order. */
  stories: Story[];
  seriousCount: number;
}

/** Orders the countries by serious stories, highest severity and story count. The group without a country is last. */
export const groupByCountry = (stories: readonly Story[]): CountryGroup[] =>
  Array.from(
    groupBy(stories, ({ lead }) => lead.countryCode),
    ([countryCode, group]) => ({
      countryCode,
      stories: group.sort((a, b) => b.severity - a.severity),
      seriousCount: group.filter(isSerious).length,
    }),
  ).sort(
    (a, b) =>
      Number(a.countryCode === null) - Number(b.countryCode === null) ||
      b.seriousCount - a.seriousCount ||
      b.stories[0].severity - a.stories[0].severity ||
      b.stories.length - a.stories.length,
  );
