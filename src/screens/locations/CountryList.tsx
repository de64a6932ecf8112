import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { GroupLabel } from '../../components/common/GroupLabel';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import {
  LocationSearchField,
  NoLocationMessage,
} from '../../components/locations/LocationSearchField';
import { EVENT_RETENTION_MS } from '../../config/events';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  buildCountryRows,
  type CountryListRow,
} from '../../domain/locations/buildCountryRows';
import { getLocationId } from '../../domain/locations/locationRefs';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWindowCoverage } from '../../store/selectors/coverageSelectors';
import { selectRankedCountryCodes } from '../../store/selectors/locationSelectors';
import { selectIsLoading } from '../../store/selectors/runtimeSelectors';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { PullToRefresh } from '../common/PullToRefresh';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { LocationWeekCard } from './LocationWeekCard';

// By default FlashList follows a row that a new ranking or query has moved.
const POSITION_ANCHORING = { disabled: true };

const ListRowContent = ({ row }: { row: CountryListRow }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return row.kind === 'heading' ? (
    <View style={styles.heading}>
      <GroupLabel
        title={t(`locations.list.${row.group}.title`)}
        detail={t(`locations.list.${row.group}.detail`)}
      />
    </View>
  ) : (
    <View style={styles.card}>
      <LocationWeekCard location={row} />
    </View>
  );
};

const ListNotice = () => {
  const styles = useThemedStyles(createStyles);
  const coverage = useAppSelector(
    state => selectWindowCoverage(state, EVENT_RETENTION_MS),
    shallowEqual,
  );
  return (
    <View style={coverage.isProvisional && styles.card}>
      <CoverageNotice coverage={coverage} />
    </View>
  );
};

const renderRow = ({ item }: { item: CountryListRow }) => (
  <ListRowContent row={item} />
);
const getRowKey = (row: CountryListRow) =>
  row.kind === 'heading' ? row.group : getLocationId(row);
const getRowType = (row: CountryListRow) => row.kind;

/** Every country, the most affected first. A search also finds cities. */
export const CountryList = () => {
  const styles = useThemedStyles(createStyles);
  const { language } = useTranslation();
  const rankedCodes = useAppSelector(selectRankedCountryCodes, shallowEqual);
  const isAwaitingNews =
    useAppSelector(selectIsLoading) && rankedCodes.length === 0;
  const listRef = useRef<FlashListRef<CountryListRow>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => buildCountryRows(rankedCodes, deferredQuery, language),
    [rankedCodes, deferredQuery, language],
  );

  const handleChangeText = (text: string) => {
    setQuery(text);
    listRef.current?.scrollToTop();
  };

  return (
    <View style={styles.container}>
      <View style={styles.toolbar}>
        <LocationSearchField value={query} onChangeText={handleChangeText} />
      </View>
      {isAwaitingNews && query === '' ? (
        <View style={styles.skeleton}>
          <EventListSkeleton rowCount={6} />
        </View>
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListHeaderComponent={deferredQuery === '' ? ListNotice : null}
          ListEmptyComponent={NoLocationMessage}
          refreshControl={<PullToRefresh />}
          maintainVisibleContentPosition={POSITION_ANCHORING}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    // Covers the top bar's border, so that both are one surface.
    toolbar: {
      marginTop: -1,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    skeleton: { flex: 1, overflow: 'hidden', padding: spacing.lg },
    content: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    heading: { paddingTop: spacing.lg },
    card: { paddingTop: spacing.sm },
  });
