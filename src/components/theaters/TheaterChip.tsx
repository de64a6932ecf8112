import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import type { Theater, TheaterId } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { NumberTile, TILE_SIZE } from '../common/IconTile';
import { SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { UNKNOWN_FIGURE } from '../common/unknownFigure';
import { describeTheater, formatPosture } from './describeTheater';
import { TrendArrow } from './TrendArrow';

interface TheaterChipProps {
  theaterId: TheaterId;
  /** Null without data. */
  theater: Theater | null;
  onPress(): void;
}

export const TheaterChip = ({
  theaterId,
  theater,
  onPress,
}: TheaterChipProps) => {
  const { t } = useTranslation();
  const hue = theater ? POSTURE_HUES[theater.posture] : 'slate';
  return (
    <Touchable
      aria-label={describeTheater(t, theaterId, theater)}
      testID="theater-chip"
      onPress={onPress}
    >
      <Surface style={styles.chip}>
        <NumberTile
          value={theater ? String(theater.riskScore) : UNKNOWN_FIGURE.value}
          hue={hue}
        />
        <View>
          <AppText variant="secondary" weight="semiBold">
            {t(`common.theaters.${theaterId}`)}
          </AppText>
          <View style={styles.posture}>
            <AppText variant="caption" weight="medium" color={hue}>
              {formatPosture(t, theater)}
            </AppText>
            {theater && <TrendArrow theater={theater} size={14} />}
          </View>
        </View>
      </Surface>
    </Touchable>
  );
};

export const TheaterChipPlaceholder = () => (
  <Surface style={styles.chip}>
    <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} />
    <View style={styles.placeholderLines}>
      <SkeletonBlock width={80} height={10} />
      <SkeletonBlock width={48} height={10} />
    </View>
  </Surface>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 148,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.card - 2,
  },
  posture: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  placeholderLines: { gap: spacing.sm },
});
