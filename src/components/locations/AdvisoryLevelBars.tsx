import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { ADVISORY_HUES } from '../../theme/advisoryHues';
import type { AdvisoryLevel } from '../../types/advisory.types';
import { TILE_SIZE } from '../common/IconTile';

const BAR_HEIGHTS = [9, 14, 19, 24];

export const AdvisoryLevelBars = ({ level }: { level: AdvisoryLevel }) => {
  const { t } = useTranslation();
  const { colors, hues } = useAppTheme();
  const { fill } = hues[ADVISORY_HUES[level]];
  return (
    <View
      role="img"
      aria-label={t('locations.advice.level', { level })}
      style={styles.bars}
    >
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor = index < level ? fill : colors.skeleton;
        return (
          <View
            key={height}
            style={[styles.bar, { height, backgroundColor }]}
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    width: TILE_SIZE,
  },
  bar: { width: 6, borderRadius: 2 },
});
