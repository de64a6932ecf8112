import type { WorldEvent } from '../../../types/event.types';
import { appendToGroup } from '../../../utils/collections';
import { haveDistantLocations, MAX_STORY_SPAN_MS } from '../storyLimits';
import { areDistinctStories } from './areDistinctStories';
import { computeSimilarity } from './extractTerms';
import { getParsedTitle, getReportProfile } from './reportProfile';
import { scoreMatch } from './scoreMatch';

// These two limits keep the cost of a report constant, however many are alike.
const MAX_CANDIDATES_PER_KEY = 100;
const MAX_SCORED_COUNT = 8;

const MIN_TITLE_SIMILARITY = 0.1;

interface Match {
  report: WorldEvent;
  score: number;
}

/** The report's country, and its category for the reports that have no country. */
const listStorageKeys = ({ countryCode, category }: WorldEvent): string[] =>
  countryCode === null
    ? [`unlocated ${category}`]
    : [countryCode, `located ${category}`];

/** `breaking` is not a topic, so it relates a report without a country to no report with one. */
const listLookupKeys = (event: WorldEvent): string[] => {
  const { countryCode, category } = event;
  const keys = countryCode === null ? [] : [countryCode];
  if (category !== 'breaking' || countryCode === null) {
    keys.push(`unlocated ${category}`);
  }
  if (countryCode === null) {
    return category === 'breaking' ? keys : [...keys, `located ${category}`];
  }
  getParsedTitle(event).mentions.forEach(({ location }) => {
    if (location.countryCode && !keys.includes(location.countryCode)) {
      keys.push(location.countryCode);
    }
  });
  return keys;
};

/** Inserts a match into `matches`, which is best first and keeps its length within `MAX_SCORED_COUNT`. */
const insertMatch = (
  matches: Match[],
  report: WorldEvent,
  score: number,
): void => {
  let index = matches.length;
  while (index > 0 && matches[index - 1].score < score) {
    index--;
  }
  if (index < MAX_SCORED_COUNT) {
    matches.splice(index, 0, { report, score });
    matches.length = Math.min(matches.length, MAX_SCORED_COUNT);
  }
};

/** Indexes news reports, which must be added oldest first. */
export const createReportIndex = () => {
  const reportsByKey = new Map<string, WorldEvent[]>();

  const addReport = (report: WorldEvent): void =>
    listStorageKeys(report).forEach(key =>
      appendToGroup(reportsByKey, key, report),
    );

  const findSimilarTitles = (event: WorldEvent): Match[] => {
    const { terms } = getParsedTitle(event);
    const minTime = event.publishedAt - MAX_STORY_SPAN_MS;
    const matches: Match[] = [];
    listLookupKeys(event).forEach(key =>
      reportsByKey
        .get(key)
        ?.slice(-MAX_CANDIDATES_PER_KEY)
        .reverse()
        .forEach(report => {
          if (
            report.publishedAt < minTime ||
            haveDistantLocations(event, report)
          ) {
            return;
          }
          const similarity = computeSimilarity(
            terms,
            getParsedTitle(report).terms,
          );
          if (similarity >= MIN_TITLE_SIMILARITY) {
            insertMatch(matches, report, similarity);
          }
        }),
    );
    return matches;
  };

  /** Returns the indexed reports that tell the story of `event`, the likeliest first. */
  const findMatches = (event: WorldEvent): WorldEvent[] => {
    if (reportsByKey.size === 0) {
      return [];
    }
    const matches: Match[] = [];
    findSimilarTitles(event).forEach(({ report }) => {
      const earlier = getReportProfile(report);
      const later = getReportProfile(event);
      const score = areDistinctStories(earlier, later)
        ? 0
        : scoreMatch(earlier, later);
      if (score > 0) {
        insertMatch(matches, report, score);
      }
    });
    return matches.map(({ report }) => report);
  };

  return { addReport, findMatches };
};
