import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile, TILE_SIZE } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface ExpandRowProps {
  label: string;
  isExpanded: boolean;
  /** Makes the row a muted item of its own, instead of a link below other rows. */
  symbol?: IconSymbol;
  /** Aligns `label` with the headlines above it. */
  isIndented?: boolean;
  onPress(): void;
}

/** A row that shows or hides further rows. */
export const ExpandRow = ({
  label,
  isExpanded,
  symbol,
  isIndented,
  onPress,
}: ExpandRowProps) => {
  const color = symbol ? 'secondaryText' : 'accent';
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isIndented && styles.indented]}
    >
      {symbol && <IconTile {...symbol} />}
      <AppText
        variant="secondary"
        weight={symbol ? 'regular' : 'semiBold'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  indented: { paddingLeft: spacing.lg + TILE_SIZE + spacing.md },
  label: { flex: 1, marginRight: -spacing.sm },
});
