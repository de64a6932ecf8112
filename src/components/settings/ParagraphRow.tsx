import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface ParagraphRowProps {
  title: string;
  message: string;
  symbol?: IconSymbol;
  /** Text buttons below the message. */
  links?: ReactNode;
}

export const ParagraphRow = ({
  title,
  message,
  symbol,
  links,
}: ParagraphRowProps) => (
  <View style={styles.row}>
    {symbol && <IconTile {...symbol} />}
    <View style={styles.content}>
      <View accessible style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {message}
        </AppText>
      </View>
      {links && <View style={styles.links}>{links}</View>}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  text: { gap: 2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    // The touch targets extend into the row's padding.
    marginBottom: -spacing.md,
  },
});
