import { HOUR_MS } from '../../../utils/time';
import {
  isIncident,
  MIN_MAJOR_DEATH_COUNT,
} from '../../events/eventPredicates';
import { hasTerm, listSharedKinds } from './extractTerms';
import { shareRareEventType, type ReportProfile } from './reportProfile';

const MIN_DAILY_INTERVAL_MS = 18 * HOUR_MS;

const hasUnsharedCity = (
  { event }: ReportProfile,
  other: ReportProfile,
): boolean =>
  event.locationPrecision === 'city' &&
  other.event.locationPrecision === 'country' &&
  !hasTerm(other.textTerms, event.locationName ?? '');

/** On a day of nationwide protests, a city can have an unrelated march. */
const areLocalAndNationalUnrest = (
  first: ReportProfile,
  second: ReportProfile,
): boolean =>
  first.event.category === 'unrest' &&
  (hasUnsharedCity(first, second) || hasUnsharedCity(second, first));

/** Countries and parties identify no story, and a generic term or a toponym only an incident. */
const shareSubject = (first: ReportProfile, second: ReportProfile): boolean => {
  const sharedKinds = listSharedKinds(first.titleTerms, second.titleTerms);
  return (
    sharedKinds.includes('specific') ||
    shareRareEventType(first, second) ||
    ((sharedKinds.includes('generic') || sharedKinds.includes('toponym')) &&
      isIncident(first.event) &&
      isIncident(second.event) &&
      first.event.category === second.event.category &&
      !areLocalAndNationalUnrest(first, second))
  );
};

const hasUnsharedNumber = (
  report: ReportProfile,
  other: ReportProfile,
): boolean => report.numbers.some(number => !other.numbers.includes(number));

const isFromNextDay = (earlier: ReportProfile, later: ReportProfile): boolean =>
  later.event.publishedAt - earlier.event.publishedAt >= MIN_DAILY_INTERVAL_MS;

/** A city at war is struck daily, so another small death count is another strike, unless the title calls it a rise. */
export const areDailyStrikes = (
  earlier: ReportProfile,
  later: ReportProfile,
): boolean =>
  later.isWarReport &&
  isFromNextDay(earlier, later) &&
  earlier.event.deathCount !== null &&
  later.event.deathCount !== null &&
  earlier.event.deathCount !== later.event.deathCount &&
  earlier.event.deathCount < MIN_MAJOR_DEATH_COUNT &&
  !hasTerm(later.titleTerms, 'rise');

/** A daily war bulletin repeats its wording and changes only its figures. */
const areSeriesInstallments = (
  earlier: ReportProfile,
  later: ReportProfile,
): boolean =>
  later.event.category === 'conflict' &&
  later.event.sourceDomain === earlier.event.sourceDomain &&
  isFromNextDay(earlier, later) &&
  hasUnsharedNumber(earlier, later) &&
  hasUnsharedNumber(later, earlier);

const areDifferentDisasters = (
  first: ReportProfile,
  second: ReportProfile,
): boolean =>
  first.disasterKinds.length > 0 &&
  second.disasterKinds.length > 0 &&
  !first.disasterKinds.some(kind => second.disasterKinds.includes(kind));

/** True if `report` has capitalized names, and `other` has neither one of them nor its first term. */
const hasOnlyUnsharedNames = (
  { event, titleTerms }: ReportProfile,
  other: ReportProfile,
): boolean => {
  const [firstTerm] = titleTerms.terms;
  const names = event.title.match(/ [A-Z]\w+/g) ?? [];
  return (
    names.length > 0 &&
    names.every(name => !other.event.title.includes(name.trim())) &&
    (titleTerms.kindsByTerm.get(firstTerm) === 'generic' ||
      !hasTerm(other.titleTerms, firstTerm))
  );
};

/** Cyber reports repeat one formula for every vendor: "Acme patches Gateway zero-day". */
const haveDifferentProductNames = (
  first: ReportProfile,
  second: ReportProfile,
): boolean =>
  first.event.category === 'cyber' &&
  hasOnlyUnsharedNames(first, second) &&
  hasOnlyUnsharedNames(second, first);

/** A retaliation has the words and the parties of the first strike, but hits the other country. */
const areAttacksOnDifferentCountries = (
  { event: first }: ReportProfile,
  { event: second }: ReportProfile,
): boolean =>
  first.countryCode !== second.countryCode &&
  [first, second].every(
    event =>
      event.category === 'conflict' &&
      event.countryCode !== null &&
      isIncident(event),
  );

const haveDifferentOperators = (
  { operatorCode: first }: ReportProfile,
  { operatorCode: second }: ReportProfile,
): boolean => first !== null && second !== null && first !== second;

/** True if two titles show different stories, however similar their words. */
export const areDistinctStories = (
  earlier: ReportProfile,
  later: ReportProfile,
): boolean =>
  !shareSubject(earlier, later) ||
  areAttacksOnDifferentCountries(earlier, later) ||
  haveDifferentOperators(earlier, later) ||
  areDailyStrikes(earlier, later) ||
  areSeriesInstallments(earlier, later) ||
  areDifferentDisasters(earlier, later) ||
  haveDifferentProductNames(earlier, later);
