import { StyleSheet, View } from 'react-native';
import type { Hue } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { LocationRef } from '../../types/location.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { LocationTile } from './LocationTile';

interface LocationSummaryProps {
  location: LocationRef;
  title: string;
  badge: { label: string; hue: Hue } | null;
  description: string;
  /** A smaller line below the description. */
  caption?: string;
  onPress(): void;
}

/** A row that says what has happened in a location. */
export const LocationSummary = ({
  location,
  title,
  badge,
  description,
  caption,
  onPress,
}: LocationSummaryProps) => (
  <Touchable onPress={onPress} style={styles.row}>
    <LocationTile location={location} />
    <View style={styles.text}>
      <View style={styles.titleLine}>
        <AppText variant="headline" style={styles.title}>
          {title}
        </AppText>
        {badge && <Badge {...badge} />}
      </View>
      <AppText
        variant="secondary"
        color={caption === undefined ? 'secondaryText' : 'text'}
        numberOfLines={2}
      >
        {description}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.md,
  },
  text: { flex: 1, gap: 3, marginTop: -2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
