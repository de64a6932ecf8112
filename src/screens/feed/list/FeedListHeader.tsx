import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { getLocationId } from '../../../domain/locations/locationRefs';
import { findQueryLocations } from '../../../domain/search/suggestLocations';
import { spacing } from '../../../theme/metrics';
import { LocationRow } from '../../locations/LocationRow';
import { RegionFilter, WindowFilter } from './FilterControls';
import { SaveSearchButton } from './SaveSearchButton';
import { useFeedFilter } from './useFeedFilter';

/** Links to the page of the country or city that the query names. */
const QueryLocations = () => {
  const [query] = useFeedFilter('query');
  const locations = findQueryLocations(query);
  if (locations.length === 0) {
    return null;
  }
  return (
    <View style={styles.locations}>
      <RowGroup>
        {locations.map(location => (
          <LocationRow
            key={getLocationId(location)}
            location={location}
            hasWatchButton
          />
        ))}
      </RowGroup>
    </View>
  );
};

/** The filters that scroll away with the list. */
export const FeedListHeader = () => (
  <View style={styles.header}>
    <View style={styles.filters}>
      <RegionFilter />
      <WindowFilter />
      <View style={styles.saveButton}>
        <SaveSearchButton />
      </View>
    </View>
    <QueryLocations />
  </View>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  // Wrapping keeps each label whole on a narrow phone and with large text.
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  saveButton: { marginLeft: 'auto' },
  locations: { paddingVertical: spacing.xs },
});
