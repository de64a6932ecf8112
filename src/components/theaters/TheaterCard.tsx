import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import type { Theater, TheaterId } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Sparkline } from '../common/Sparkline';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { describeTheater, formatPosture } from './describeTheater';
import { TrendArrow } from './TrendArrow';

/** In a narrower window, the longest badge and count do not fit beside the sparkline and the score. */
const MIN_SIDE_BY_SIDE_WIDTH = 390;
/** Keeps a single report from filling the height of the sparkline. */
const MIN_ACTIVITY_RANGE = 12;

const Score = ({ theater }: { theater: Theater }) => (
  <View style={styles.score}>
    <AppText
      variant="title"
      weight="bold"
      color={POSTURE_HUES[theater.posture]}
      isNumeric
      maxFontSizeMultiplier={1.3}
    >
      {theater.riskScore}
    </AppText>
    <TrendArrow theater={theater} size={18} />
  </View>
);

interface TheaterCardProps {
  theaterId: TheaterId;
  /** Null without data. */
  theater: Theater | null;
  pinButton: ReactNode;
  onPress(): void;
}

export const TheaterCard = ({
  theaterId,
  theater,
  pinButton,
  onPress,
}: TheaterCardProps) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
  const hue = theater ? POSTURE_HUES[theater.posture] : 'slate';

  const name = (
    <AppText variant="headline">{t(`common.theaters.${theaterId}`)}</AppText>
  );
  const details = (
    <View style={styles.details}>
      <Badge label={formatPosture(t, theater)} hue={hue} />
      {theater && (
        <AppText variant="caption" color="secondaryText">
          {t('theaters.eventCount', { count: theater.eventCount7d })}
        </AppText>
      )}
    </View>
  );
  const score = theater && <Score theater={theater} />;
  const sparkline = theater && (
    <Sparkline
      values={theater.activity}
      hue={theater.scoreChange === null ? 'slate' : hue}
      width={44}
      height={isNarrow ? 20 : 28}
      minRange={MIN_ACTIVITY_RANGE}
    />
  );

  return (
    <Surface edgeHue={hue} style={styles.card}>
      <Touchable
        aria-label={describeTheater(t, theaterId, theater)}
        testID="theater-row"
        onPress={onPress}
        style={styles.content}
      >
        {isNarrow ? (
          <>
            <View style={styles.line}>
              <View style={styles.text}>{name}</View>
              {score}
            </View>
            <View style={styles.line}>
              <View style={styles.text}>{details}</View>
              {sparkline}
            </View>
          </>
        ) : (
          <View style={styles.line}>
            <View style={styles.text}>
              {name}
              {details}
            </View>
            {sparkline}
            {score}
          </View>
        )}
      </Touchable>
      {pinButton}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  content: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: 70,
  },
});
