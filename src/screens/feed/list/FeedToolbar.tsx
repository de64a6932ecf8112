import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import {
  QueryFilter,
  RegionFilter,
  ToggleFilters,
  WindowFilter,
} from './FilterControls';
import { SaveSearchButton } from './SaveSearchButton';
import { useFeedFilter } from './useFeedFilter';

const MIN_WIDTH_FOR_LONG_LABELS = 375;
const MAX_FONT_SCALE_FOR_ONE_ROW = 1.15;

export const FeedToolbar = () => {
  const { width, fontScale } = useWindowDimensions();
  const [regionId] = useFeedFilter('regionId');
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_LABELS;
  const canWrap = fontScale > MAX_FONT_SCALE_FOR_ONE_ROW;
  return (
    <>
      <View style={styles.search}>
        <QueryFilter />
      </View>
      <ToggleFilters />
      <View style={[styles.menus, canWrap && styles.wrapping]}>
        {/* Only the region's label is shortened when the row is too narrow. */}
        <RegionFilter />
        <View>
          <WindowFilter isCompact={isNarrow || regionId !== null} />
        </View>
        <View style={styles.saveButton}>
          <SaveSearchButton isCompact={isNarrow} />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  menus: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  saveButton: { marginLeft: 'auto' },
});
