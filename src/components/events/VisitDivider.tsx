import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';

export const VisitDivider = ({ label }: { label: string }) => (
  <View style={styles.row}>
    <View style={styles.line}>
      <Divider />
    </View>
    <AppText
      variant="caption"
      weight="semiBold"
      color="accent"
      isCentered
      style={styles.label}
    >
      {label}
    </AppText>
    <View style={styles.line}>
      <Divider />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  line: { flexGrow: 1, minWidth: spacing.lg },
  label: { flexShrink: 1 },
});
