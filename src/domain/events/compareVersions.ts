import type { WorldEvent } from '../../types/event.types';
import { DAY_MS } from '../../utils/time';
import { areDailyStrikes } from '../stories/matching/areDistinctStories';
import {
  computeSimilarity,
  listSharedKinds,
} from '../stories/matching/extractTerms';
import {
  getTitleTerms,
  getReportProfile,
} from '../stories/matching/reportProfile';
import { canJoinStory, haveDistantLocations } from '../stories/storyLimits';
import { isIncident } from './eventPredicates';

const LIVE_TITLE_PATTERN =
  /^[^:]{0,40}\b(live|latest|updates|live blog)( ?:| [-–—|] )/i;
const LIVE_URL_PATTERN = /\/live(-?blog|-updates|-news)?\//i;

const MIN_REWORDING_SIMILARITY = 0.45;
const MAX_REWRITE_DELAY_MS = DAY_MS;

export const isLiveBlog = ({
  title,
  url,
}: Pick<WorldEvent, 'title' | 'url'>): boolean =>
  LIVE_TITLE_PATTERN.test(title) || LIVE_URL_PATTERN.test(url);

const isRewording = (stored: WorldEvent, event: WorldEvent): boolean =>
  computeSimilarity(getTitleTerms(stored), getTitleTerms(event)) >=
  MIN_REWORDING_SIMILARITY;

const isWithinRewriteDelay = (stored: WorldEvent, event: WorldEvent): boolean =>
  event.fetchedAt - stored.fetchedAt <= MAX_REWRITE_DELAY_MS;

/** A shared city or generic term identifies the subject only while the article is new. */
const shareSubjectTerm = (stored: WorldEvent, event: WorldEvent): boolean =>
  listSharedKinds(getTitleTerms(stored), getTitleTerms(event)).some(
    kind =>
      kind === 'specific' ||
      (kind !== 'country' && isWithinRewriteDelay(stored, event)),
  );

/** A correction can change the kind of an incident, and keeps its date and country. */
const isCorrectedIncident = (stored: WorldEvent, event: WorldEvent): boolean =>
  isIncident(stored) &&
  isWithinRewriteDelay(stored, event) &&
  event.publishedAt === stored.publishedAt &&
  event.countryCode !== null &&
  event.countryCode === stored.countryCode;

const haveConflictingAnalyses = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const categories = [first.category, second.category];
  const countryCodes = [first.countryCode, second.countryCode];
  return (
    (categories[0] !== categories[1] && !categories.includes('breaking')) ||
    (countryCodes[0] !== countryCodes[1] && !countryCodes.includes(null)) ||
    haveDistantLocations(first, second)
  );
};

/** A live blog keeps its date, so the limits of a story apply to the time of the fetch. */
const continuesLiveBlogIncident = (
  stored: WorldEvent,
  event: WorldEvent,
): boolean => {
  const redated = { ...event, publishedAt: event.fetchedAt };
  return (
    isRewording(stored, event) &&
    isIncident(stored) === isIncident(event) &&
    !haveConflictingAnalyses(stored, event) &&
    !areDailyStrikes(getReportProfile(stored), getReportProfile(redated)) &&
    canJoinStory(redated, [stored])
  );
};

const involvesLiveBlog = (stored: WorldEvent, event: WorldEvent): boolean =>
  isLiveBlog(stored) || isLiveBlog(event);

/** Compares two headlines that have one URL or guid. */
export const reportsSameSubject = (
  stored: WorldEvent,
  event: WorldEvent,
): boolean =>
  involvesLiveBlog(stored, event)
    ? continuesLiveBlogIncident(stored, event)
    : shareSubjectTerm(stored, event) &&
      !haveConflictingAnalyses(stored, event);

/** True if `event`, which has replaced `stored` at its URL, is a version of it. A correction can change the subject. */
export const isRetitledArticle = (
  stored: WorldEvent,
  event: WorldEvent,
): boolean =>
  reportsSameSubject(stored, event) ||
  (!involvesLiveBlog(stored, event) &&
    (isRewording(stored, event) ||
      isCorrectedIncident(stored, event) ||
      (event.summary !== '' && event.summary === stored.summary) ||
      (event.category === 'breaking' && stored.category === 'breaking')));
