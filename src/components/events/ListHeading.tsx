import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { GroupLabel } from '../common/GroupLabel';

/** A group label that is aligned with the event cards below it. */
export const ListHeading = (props: ComponentProps<typeof GroupLabel>) => (
  <View style={styles.heading}>
    <GroupLabel {...props} />
  </View>
);

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
