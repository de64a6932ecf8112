import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { radius, spacing } from '../../theme/metrics';
import type { Theater, TheaterId } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { NumberTile, TILE_SIZE } from '../common/IconTile';
import { SkeletonBlock } from '../common/Skeleton';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { describeTheater } from './describeTheater';
import { formatPosture, formatRiskScore, getPostureHue } from './formatPosture';
import { TrendArrow } from './TrendArrow';

interface TheaterChipProps {
  theaterId: TheaterId;
  /** Null without data. */
  theater: Theater | null;
  isPinned: boolean;
  onPress(): void;
}

export const TheaterChip = ({
  theaterId,
  theater,
  isPinned,
  onPress,
}: TheaterChipProps) => {
  const { t } = useTranslation();
  const hue = getPostureHue(theater);
  const description = describeTheater(theaterId, theater, t);
  const hasTrendChange = theater?.trend === 'up' || theater?.trend === 'down';
  return (
    <Touchable
      aria-label={
        isPinned ? `${description}. ${t('theaters.pinned')}` : description
      }
      testID="theater-chip"
      onPress={onPress}
    >
      <Surface style={styles.chip}>
        <NumberTile value={formatRiskScore(theater)} hue={hue} />
        <View>
          <View style={styles.line}>
            <AppText variant="secondary" weight="semiBold">
              {t(`common.theaters.${theaterId}`)}
            </AppText>
            {isPinned && <Icon name="star" size={14} color="accent" />}
          </View>
          <View style={styles.line}>
            <AppText variant="caption" weight="medium" color={hue}>
              {formatPosture(theater, t)}
            </AppText>
            {hasTrendChange && <TrendArrow theater={theater} color={hue} />}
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
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  placeholderLines: { gap: spacing.sm },
});
