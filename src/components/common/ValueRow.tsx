import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

/** A label and its value, which moves to a line of its own when it is long. */
export const ValueRow = ({
  label,
  value,
}: {
  label: string;
  value: string;
}) => (
  <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
    <AppText color="secondaryText">{label}</AppText>
    <AppText weight="medium" selectable style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});
