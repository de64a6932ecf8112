import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import type { Theater } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Sparkline } from '../common/Sparkline';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { describeTheater } from './describeTheater';
import { TrendArrow } from './TrendArrow';

const MIN_SIDE_BY_SIDE_WIDTH = 375;
/** Keeps a single report from filling the height of the sparkline. */
const MIN_ACTIVITY_RANGE = 12;

interface TheaterCardProps {
  theater: Theater;
  pinButton: ReactNode;
  onPress(): void;
}

export const TheaterCard = ({
  theater,
  pinButton,
  onPress,
}: TheaterCardProps) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const hue = POSTURE_HUES[theater.posture];
  return (
    <Surface edgeHue={hue} style={styles.card}>
      <Touchable
        aria-label={describeTheater(t, theater)}
        testID="theater-row"
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.text}>
          <AppText variant="headline">
            {t(`common.theaters.${theater.id}`)}
          </AppText>
          <View style={styles.details}>
            <Badge label={t(`common.postures.${theater.posture}`)} hue={hue} />
            <AppText variant="caption" color="secondaryText">
              {t('theaters.eventCount', { count: theater.eventCount7d })}
            </AppText>
          </View>
        </View>
        <View style={isNarrow ? styles.stackedFigures : styles.figures}>
          <Sparkline
            values={theater.activity}
            hue={theater.scoreChange === null ? 'slate' : hue}
            width={52}
            height={isNarrow ? 16 : 28}
            minRange={MIN_ACTIVITY_RANGE}
          />
          <View style={styles.score}>
            <AppText
              variant="title"
              weight="bold"
              color={hue}
              isNumeric
              maxFontSizeMultiplier={1.3}
            >
              {theater.riskScore}
            </AppText>
            <TrendArrow theater={theater} size={18} />
          </View>
        </View>
      </Touchable>
      {pinButton}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: 68,
  },
});
