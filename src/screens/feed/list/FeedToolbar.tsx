import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../../components/common/useIsCompactLayout';
import { spacing } from '../../../theme/metrics';
import {
  CategoryFilter,
  QueryFilter,
  RegionFilter,
  SeverityFilter,
  WindowFilter,
} from './FilterControls';
import { SaveSearchButton } from './SaveSearchButton';

export const FeedToolbar = () => {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <View style={styles.row}>
        <QueryFilter />
        <SeverityFilter />
      </View>
      <CategoryFilter />
      <View style={[styles.row, isCompact && styles.wrapping]}>
        {/* Only the region's label is shortened when the row is too narrow. */}
        <RegionFilter />
        <View>
          <WindowFilter />
        </View>
        <View style={styles.saveButton}>
          <SaveSearchButton />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  saveButton: { marginLeft: 'auto' },
});
