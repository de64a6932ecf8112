import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { isSerious } from '../../domain/events/eventPredicates';
import { radius } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import { Icon } from '../common/Icon';
import { IconTile, TILE_SIZE } from '../common/IconTile';

/** The category's icon on its tint, or on the solid color of the severity if that is serious. */
export const CategoryTile = memo(
  ({ category, severity }: Pick<WorldEvent, 'category' | 'severity'>) => {
    const { colors } = useAppTheme();
    const symbol = CATEGORY_SYMBOLS[category];
    if (!isSerious({ severity })) {
      return <IconTile {...symbol} />;
    }
    const backgroundColor = severity === 5 ? colors.danger : colors.warning;
    return (
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon name={symbol.icon} color="onDanger" />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
