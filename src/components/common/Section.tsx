import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  link?: { label: string; onPress(): void };
  children: ReactNode;
}

/** Content under a large heading, with an optional link beside it. */
export const Section = ({ title, link, children }: SectionProps) => (
  <View>
    <View style={styles.heading}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {link && (
        <TextButton
          {...link}
          aria-label={`${link.label}: ${title}`}
          trailingIcon="chevron-right"
        />
      )}
    </View>
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.sm, paddingTop: 2 },
});
