import { greatest } from 'd3-array';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import {
  describeWeek,
  getWatchBadge,
} from '../../components/locations/describeWatchSummary';
import { LocationSummary } from '../../components/locations/LocationSummary';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isSerious } from '../../domain/events/eventPredicates';
import { listStoryLocationNames } from '../../domain/locations/locationNames';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';
import { selectCountryCoverage } from '../../store/selectors/coverageSelectors';
import { selectLeadStory } from '../../store/selectors/overviewSelectors';
import type { WatchSummary } from '../../types/location.types';
import { hasEqualFields } from '../../utils/collections';
import { hasEqualItems } from '../../utils/hasEqualItems';

const MAX_NAME_COUNT = 3;

const areEqualSummaries = (a: WatchSummary, b: WatchSummary): boolean =>
  hasEqualItems(a.newStories, b.newStories) &&
  hasEqualFields(a, { ...b, newStories: a.newStories });

export const WatchSummaryRow = memo(
  ({ summary }: { summary: WatchSummary }) => {
    const { location, newStories, newSeriousCount, advisoryChange } = summary;
    const { t, language } = useTranslation();
    const { formatEventTitle, formatAdvisoryChange } = useFormatters();
    const { formatLocationLabel } = useLocationFormatters();
    const openLocation = useOpenLocation();
    const leadStoryId = useAppSelector(state => selectLeadStory(state)?.id);
    const coverage = useAppSelector(
      state => selectCountryCoverage(state, location.countryCode),
      shallowEqual,
    );

    const buildDescription = (): string => {
      const topStory = greatest(newStories, story => story.severity);
      if (!topStory) {
        return advisoryChange
          ? formatAdvisoryChange(advisoryChange)
          : describeWeek(summary, coverage, t);
      }
      // Overview shows the headlines of the lead story and of serious stories elsewhere.
      if (newSeriousCount === 0 && topStory.id !== leadStoryId) {
        return formatEventTitle(topStory.lead);
      }
      const names = listStoryLocationNames(
        [...newStories.filter(isSerious), ...newStories],
        language,
        MAX_NAME_COUNT,
      );
      return [
        t('watchlist.status.newStories', { count: newStories.length }),
        names.join(t('common.listSeparator')),
      ]
        .filter(Boolean)
        .join(' · ');
    };

    return (
      <LocationSummary
        location={location}
        title={formatLocationLabel(location)}
        badge={getWatchBadge(summary, coverage, t)}
        description={buildDescription()}
        onPress={() => openLocation(location)}
      />
    );
  },
  (previous, next) => areEqualSummaries(previous.summary, next.summary),
);
