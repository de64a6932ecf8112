import { memo, useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { GroupLabel } from '../../components/common/GroupLabel';
import { StatusMessage } from '../../components/common/StatusMessage';
import { TextButton } from '../../components/common/TextButton';
import { SearchField } from '../../components/events/SearchField';
import { NoLocationMessage } from '../../components/locations/LocationSearchField';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { findLocations } from '../../domain/locations/findLocations';
import { getLocationId } from '../../domain/locations/locationRefs';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWatchlist } from '../../store/selectors/watchlistSelectors';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { LocationRef } from '../../types/location.types';
import { LocationRow } from '../locations/LocationRow';
import { useBackButton } from '../../hooks/useBackButton';

const MAX_RESULT_COUNT = 10;

interface MapSearchProps {
  onSelect(location: LocationRef): void;
  onClose(): void;
}

/** Offers the watchlist until the reader types. */
const SearchResults = memo(
  ({
    query,
    onSelect,
  }: Pick<MapSearchProps, 'onSelect'> & { query: string }) => {
    const { t, language } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const watchlist = useAppSelector(selectWatchlist);
    const locations: readonly LocationRef[] = query
      ? findLocations(query, language).slice(0, MAX_RESULT_COUNT)
      : watchlist;
    return (
      <FlatList
        data={locations}
        keyExtractor={getLocationId}
        renderItem={({ item }) => (
          <LocationRow location={item} onPress={() => onSelect(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          !query && locations.length > 0 ? (
            <View style={styles.heading}>
              <GroupLabel title={t('map.search.watchlist')} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          query ? (
            <NoLocationMessage />
          ) : (
            <StatusMessage
              icon="map-search-outline"
              title={t('map.search.title')}
              message={t('map.search.hint')}
            />
          )
        }
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    );
  },
);

/** Covers the map while the reader looks for a country or city. */
export const MapSearch = ({ onSelect, onClose }: MapSearchProps) => {
  const { t, language } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  useBackButton(onClose);

  const selectTopMatch = () => {
    const [location] = findLocations(text, language);
    if (location) {
      onSelect(location);
    }
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.panel]}
    >
      <View style={styles.toolbar}>
        <SearchField
          autoFocus
          label={t('map.search.placeholder')}
          placeholder={t('map.search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectTopMatch}
        />
        <TextButton label={t('common.cancel')} onPress={onClose} />
      </View>
      <SearchResults query={query} onSelect={onSelect} />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.surface },
    toolbar: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  });
