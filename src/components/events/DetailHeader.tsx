import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';

interface DetailHeaderProps {
  badges: ReactNode;
  title: string;
  byline: string;
  summary?: string;
}

export const DetailHeader = ({
  badges,
  title,
  byline,
  summary = '',
}: DetailHeaderProps) => (
  <View style={styles.header}>
    <View style={styles.badges}>{badges}</View>
    <AppText variant="title" role="heading" selectable>
      {title}
    </AppText>
    <AppText variant="secondary" color="secondaryText">
      {byline}
    </AppText>
    {summary !== '' && (
      <AppText selectable style={styles.summary}>
        {summary}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  summary: { paddingTop: spacing.xs },
});
