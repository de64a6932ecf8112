import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { CategoryFilter, QueryFilter, SeverityFilter } from './FilterControls';
import { SearchSuggestions } from './SearchSuggestions';

/** The search field, with suggestions below it until the keyboard closes. */
const SearchBar = () => {
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsEditing(false),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View style={styles.searchRow}>
        <QueryFilter onEdit={() => setIsEditing(true)} />
        <SeverityFilter />
      </View>
      {isEditing && <SearchSuggestions />}
    </>
  );
};

/** The filters that stay above the list. */
export const FeedToolbar = () => (
  <View style={styles.toolbar}>
    <SearchBar />
    <CategoryFilter />
  </View>
);

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs },
  searchRow: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
