import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import type { ColorName } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** A string is set as a caption. */
  subtitle?: ReactNode;
  symbol?: IconSymbol;
  /** Defaults to the tile of `symbol`. */
  leading?: ReactNode;
  /** Beside the text, or below it in a compact layout. */
  badge?: ReactNode;
  /** Defaults to a chevron if the row can be pressed and has no badge. */
  trailing?: ReactNode;
  onPress?(): void;
}

export const ListRow = ({
  title,
  titleColor,
  subtitle,
  symbol,
  leading = symbol && <IconTile {...symbol} />,
  badge,
  onPress,
  trailing = onPress && !badge && <Icon name="chevron-right" />,
  ...accessibilityProps
}: ListRowProps) => {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="headline" weight="medium" color={titleColor}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        {isCompact && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isCompact && badge}
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  stackedBadge: { alignItems: 'flex-start', paddingTop: spacing.xs },
});
