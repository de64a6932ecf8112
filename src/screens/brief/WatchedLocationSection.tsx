import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { useIsCompactLayout } from '../../components/common/useIsCompactLayout';
import { getAdvisoryChangeBadge } from '../../components/locations/describeWatchSummary';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  advisesAgainstTravel,
  isRaisedAdvisory,
} from '../../domain/advisories/advisoryPredicates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { selectCountryAdvisories } from '../../store/selectors/advisorySelectors';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { ADVISORY_HUES } from '../../theme/advisoryHues';
import type {
  AdvisoryChange,
  TravelAdvisory,
} from '../../types/advisory.types';
import type { WatchedSection } from '../../types/brief.types';
import { LocationHeading } from './LocationHeading';
import { PagedStoryList } from '../common/PagedStoryList';

const useAdvisoryByline = (advisory: TravelAdvisory): string => {
  const { formatAdvisoryByline } = useFormatters();
  return formatAdvisoryByline(advisory, useAppSelector(selectNow));
};

const AdvisoryChangeRow = ({ change }: { change: AdvisoryChange }) => {
  const { formatAdvisoryChange, formatPreviousAdvisory } = useFormatters();
  const { openUrl } = useLinks();
  const byline = useAdvisoryByline(change);
  return (
    <ListRow
      role="link"
      symbol={{ icon: 'passport', hue: ADVISORY_HUES[change.level] }}
      title={formatAdvisoryChange(change)}
      subtitle={`${formatPreviousAdvisory(change)}\n${byline}`}
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={() => openUrl(change.url)}
    />
  );
};

const AdvisoryBadge = ({ advisory }: { advisory: TravelAdvisory }) => {
  const { formatAdvisory } = useFormatters();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.advisory, isCompact && styles.compactAdvisory]}>
      <Badge
        label={formatAdvisory(advisory)}
        hue={ADVISORY_HUES[advisory.level]}
      />
      <AppText variant="caption" color="secondaryText">
        {useAdvisoryByline(advisory)}
      </AppText>
    </View>
  );
};

const SectionStatus = ({ location, advisoryChanges }: WatchedSection) => {
  const { t } = useTranslation();
  const advisory = useAppSelector(state =>
    selectCountryAdvisories(state, location.countryCode).find(
      advisesAgainstTravel,
    ),
  );
  const change = advisoryChanges.find(isRaisedAdvisory) ?? advisoryChanges[0];
  if (change) {
    return <Badge {...getAdvisoryChangeBadge(change, t)} />;
  }
  return advisory && <AdvisoryBadge advisory={advisory} />;
};

export const WatchedLocationSection = memo((section: WatchedSection) => {
  const { t } = useTranslation();
  const { location, stories, advisoryChanges } = section;
  return (
    <View>
      <LocationHeading
        location={location}
        caption={stories.length === 0 ? t('brief.noReports') : undefined}
      >
        <SectionStatus {...section} />
      </LocationHeading>
      {stories.length + advisoryChanges.length > 0 && (
        <PagedStoryList stories={stories}>
          {advisoryChanges.map(change => (
            <AdvisoryChangeRow key={change.id} change={change} />
          ))}
        </PagedStoryList>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  advisory: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  compactAdvisory: { alignItems: 'flex-start', width: '100%' },
});
