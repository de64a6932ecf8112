import type { TFunction } from 'i18next';
import { isRaisedAdvisory } from '../../domain/advisories/advisoryPredicates';
import type { Hue } from '../../theme/colors';
import type { AdvisoryChange } from '../../types/advisory.types';
import type { Coverage } from '../../types/coverage.types';
import type { WatchSummary } from '../../types/location.types';

interface WatchBadge {
  label: string;
  hue: Hue;
}

export const getAdvisoryChangeBadge = (
  change: AdvisoryChange,
  t: TFunction,
): WatchBadge =>
  isRaisedAdvisory(change)
    ? { label: t('watchlist.badges.adviceRaised'), hue: 'amber' }
    : { label: t('watchlist.badges.adviceLowered'), hue: 'blue' };

/** Returns the one badge of a row: the most urgent that applies. None of them stands for safety. */
export const getWatchBadge = (
  summary: WatchSummary,
  { isCurrent }: Coverage,
  t: TFunction,
): WatchBadge | null => {
  const { newSeriousCount, newStories, advisoryChange } = summary;
  if (newSeriousCount > 0) {
    const label = t('locations.seriousCount', { count: newSeriousCount });
    return { label, hue: 'red' };
  }
  if (summary.newCountryOnlySeriousCount > 0) {
    return { label: t('watchlist.badges.seriousInCountry'), hue: 'orange' };
  }
  if (summary.isDeveloping) {
    return { label: t('locations.developing'), hue: 'amber' };
  }
  if (advisoryChange) {
    return getAdvisoryChangeBadge(advisoryChange, t);
  }
  if (summary.hasOutage) {
    return { label: t('locations.outage.title'), hue: 'pink' };
  }
  if (newStories.length > 0) {
    const label = t('watchlist.badges.new', { count: newStories.length });
    return { label, hue: 'blue' };
  }
  if (summary.hasWar) {
    return {
      label: t(`locations.ongoingWar.${summary.location.kind}`),
      hue: 'slate',
    };
  }
  return summary.hasFewPublishers && isCurrent
    ? { label: t('watchlist.badges.fewSources'), hue: 'slate' }
    : null;
};

/** Describes a location without new stories. Only a covered week supports "No reports in 7 days". */
export const describeWeek = (
  {
    storyCount,
    seriousCount,
    newCountryOnlySeriousCount,
    hasDisabledLocalFeed,
  }: WatchSummary,
  { cause, isProvisional, isCurrent }: Coverage,
  t: TFunction,
): string => {
  if (newCountryOnlySeriousCount > 0) {
    return t('watchlist.status.countryOnly', {
      count: newCountryOnlySeriousCount,
    });
  }
  if (storyCount > 0) {
    return [
      !isCurrent && cause !== 'loading' && t('watchlist.status.notUpdated'),
      t('locations.storiesThisWeek', { count: storyCount }),
      seriousCount > 0 && t('locations.seriousCount', { count: seriousCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }
  if (cause === 'loading') {
    return t('watchlist.status.loading');
  }
  if (isProvisional) {
    return t('watchlist.status.noReportsYet');
  }
  return hasDisabledLocalFeed
    ? t('watchlist.status.addLocalSource')
    : t('watchlist.status.noReports');
};
