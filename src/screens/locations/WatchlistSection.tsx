import { Fragment, useState } from 'react';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { TextButton } from '../../components/common/TextButton';
import { ExpandRow } from '../../components/events/ExpandRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWatchlist } from '../../store/selectors/watchlistSelectors';
import { selectWatchSummaries } from '../../store/selectors/watchlistSummarySelectors';
import type { WatchSummary } from '../../types/location.types';
import { BatchedRows } from './BatchedRows';
import { WatchSummaryRow } from './WatchSummaryRow';

const ALWAYS_VISIBLE_ROW_COUNT = 8;

const isUrgent = (summary: WatchSummary): boolean =>
  summary.newSeriousCount > 0 ||
  summary.newCountryOnlySeriousCount > 0 ||
  summary.isDeveloping ||
  summary.hasOutage ||
  summary.advisoryChange !== undefined;

/** A long watchlist is collapsed, but an urgent row is never hidden. */
const WatchSummaryList = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaries = useAppSelector(selectWatchSummaries);
  const [isExpanded, setIsExpanded] = useState(false);
  const mainSummaries = summaries.filter(
    (summary, index) => index < ALWAYS_VISIBLE_ROW_COUNT || isUrgent(summary),
  );
  const otherCount = summaries.length - mainSummaries.length;

  return (
    <RowGroup>
      <BatchedRows>
        {(isExpanded ? summaries : mainSummaries).map((summary, index) => (
          <Fragment key={summary.location.id}>
            {index > 0 && <Divider />}
            <WatchSummaryRow summary={summary} />
          </Fragment>
        ))}
      </BatchedRows>
      {otherCount > 0 && (
        <ExpandRow
          label={
            isExpanded
              ? t('locations.showFewer')
              : t('watchlist.moreLocations', { count: otherCount })
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <TextButton
        icon="plus"
        label={t('watchlist.addLocation')}
        onPress={() => navigation.navigate('AddLocation')}
      />
    </RowGroup>
  );
};

/** Overview's row for each watched location, or one invitation if there is none. */
export const WatchlistSection = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEmpty = useAppSelector(state => selectWatchlist(state).length === 0);

  if (isEmpty) {
    return (
      <Section title={t('watchlist.title')}>
        <RowGroup>
          <ListRow
            title={t('watchlist.invitation.title')}
            subtitle={t('watchlist.invitation.message')}
            symbol={{ icon: 'map-marker-plus', hue: 'blue' }}
            onPress={() => navigation.navigate('AddLocation')}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('watchlist.title')}
      link={{
        label: t('watchlist.edit'),
        onPress: () => navigation.navigate('Watchlist'),
      }}
    >
      <WatchSummaryList />
    </Section>
  );
};
