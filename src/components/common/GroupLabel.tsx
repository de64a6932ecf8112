import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

interface GroupLabelProps {
  title: string;
  detail?: string;
}

/** A small uppercase heading, with an optional detail at its right. */
export const GroupLabel = ({ title, detail }: GroupLabelProps) => (
  <View style={styles.label}>
    <AppText variant="label" color="secondaryText" role="heading">
      {title}
    </AppText>
    {detail !== undefined && (
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    )}
  </View>
);

export const LabeledGroup = ({
  children,
  ...labelProps
}: GroupLabelProps & { children: ReactNode }) => (
  <View style={styles.group}>
    <GroupLabel {...labelProps} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  group: { gap: spacing.sm, paddingBottom: spacing.sm },
});
