import type { TFunction } from 'i18next';
import { sortByDeathCount } from '../../domain/brief/composeBrief';
import { groupByCountry } from '../../domain/brief/groupByCountry';
import {
  isMinorEarthquake,
  isSerious,
} from '../../domain/events/eventPredicates';
import type { Formatters } from '../../i18n/formatters';
import type { Brief, WatchedSection } from '../../types/brief.types';
import type { LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import { formatSharedList, formatSharedStory } from '../common/shareText';

const MAX_WATCHED_STORY_COUNT = 3;
const MAX_OTHER_SERIOUS_COUNT = 5;
const MAX_COUNTRY_COUNT = 8;

interface ShareFormatters extends Formatters {
  formatLocationLabel(location: LocationRef): string;
}

const listStories = (
  stories: readonly Story[],
  maxCount: number,
  t: TFunction,
  formatters: Formatters,
): string[] => [
  ...stories
    .slice(0, maxCount)
    .map(story => formatSharedStory(story, t, formatters)),
  ...(stories.length > maxCount
    ? [t('common.moreStories', { count: stories.length - maxCount })]
    : []),
];

const formatWatchedSection = (
  { location, stories, advisoryChanges }: WatchedSection,
  t: TFunction,
  formatters: ShareFormatters,
) => {
  const changes = advisoryChanges.map(change =>
    [
      formatters.formatAdvisoryChange(change),
      `${formatters.formatPreviousAdvisory(change)} · ${formatters.formatAdvisoryByline(change, change.fetchedAt)}`,
      change.url,
    ].join('\n  '),
  );
  return formatSharedList(formatters.formatLocationLabel(location), [
    ...(stories.length > 0
      ? listStories(stories, MAX_WATCHED_STORY_COUNT, t, formatters)
      : [t('brief.noReports')]),
    ...changes,
  ]);
};

/** "Other stories by country: Ukraine (12), France (9)." */
const formatCountryCounts = (
  stories: readonly Story[],
  t: TFunction,
  { formatCountry }: Formatters,
): string | null => {
  const countries = groupByCountry(stories)
    .sort((a, b) => b.stories.length - a.stories.length)
    .flatMap(({ countryCode, stories: { length } }) =>
      countryCode && length > 1
        ? `${formatCountry(countryCode)} (${length})`
        : [],
    )
    .slice(0, MAX_COUNTRY_COUNT)
    .join(t('common.listSeparator'));
  return countries && t('brief.share.otherCountries', { countries });
};

/** Returns the paragraphs of the shared brief that list its stories. */
export const formatSharedStories = (
  { watchedSections, topStories, otherStories, seriousStories }: Brief,
  t: TFunction,
  formatters: ShareFormatters,
): (string | null)[] => {
  const otherStorySet = new Set(otherStories);
  return [
    ...watchedSections.map(section =>
      formatWatchedSection(section, t, formatters),
    ),
    formatSharedList(
      t(watchedSections.length > 0 ? 'brief.elsewhere' : 'brief.topStories'),
      listStories(topStories, topStories.length, t, formatters),
    ),
    formatSharedList(
      t('brief.share.otherSerious'),
      listStories(
        sortByDeathCount(
          seriousStories.filter(story => otherStorySet.has(story)),
        ),
        MAX_OTHER_SERIOUS_COUNT,
        t,
        formatters,
      ),
    ),
    formatCountryCounts(
      otherStories.filter(
        ({ lead }) => !isSerious(lead) && !isMinorEarthquake(lead),
      ),
      t,
      formatters,
    ),
  ];
};
