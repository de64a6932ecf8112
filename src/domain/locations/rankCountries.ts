import type { Severity } from '../../types/event.types';
import type { Story } from '../../types/story.types';

/** Steep, so that a few deadly incidents outweigh many routine stories from a well-reported country. */
const SEVERITY_WEIGHTS: Record<Severity, number> = {
  1: 1,
  2: 3,
  3: 10,
  4: 100,
  5: 250,
};

const sumWeights = (stories: readonly Story[]): number =>
  stories.reduce((sum, { severity }) => sum + SEVERITY_WEIGHTS[severity], 0);

/** Returns the country codes, the most affected first. */
export const rankCountries = (
  storiesByCountry: ReadonlyMap<string, readonly Story[]>,
): string[] =>
  Array.from(storiesByCountry, ([countryCode, stories]) => ({
    countryCode,
    weight: sumWeights(stories),
    latestAt: stories[0].lead.publishedAt,
  }))
    .sort((a, b) => b.weight - a.weight || b.latestAt - a.latestAt)
    .map(({ countryCode }) => countryCode);
