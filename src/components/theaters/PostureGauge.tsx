import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPosture } from '../../domain/theaters/posture';
import { HUES, LIGHT_COLORS } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { POSTURE_HUES } from '../../theme/symbols';
import type { Posture } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { PostureScale } from './PostureScale';

const BADGE_HEIGHT = 42;

interface PostureGaugeProps {
  label: string;
  /** Null without data. */
  score: number | null;
  isLoading: boolean;
  /** Shown opposite the badge. */
  children?: ReactNode;
}

// The hero is navy in both themes, so these colors do not follow the theme.
const getBadgeColors = (posture: Posture | null) => {
  const { danger, onDanger, onHero, text } = LIGHT_COLORS;
  if (posture === null) {
    return { backgroundColor: HUES.slate.fill, color: onHero };
  }
  return posture === 'Severe'
    ? { backgroundColor: danger, color: onDanger }
    : { backgroundColor: HUES[POSTURE_HUES[posture]].fill, color: text };
};

/** A hero's large posture badge, above the scale of all five postures. */
export const PostureGauge = ({
  label,
  score,
  isLoading,
  children,
}: PostureGaugeProps) => {
  const { t } = useTranslation();
  const posture = score === null ? null : getPosture(score);
  const postureLabel = t(
    posture ? `common.postures.${posture}` : 'common.noData',
  );
  const { backgroundColor, color } = getBadgeColors(posture);
  return (
    <View style={styles.gauge}>
      <AppText variant="label" color="onHeroSecondary" role="heading">
        {label}
      </AppText>
      <View style={styles.row}>
        {isLoading ? (
          <Skeleton>
            <SkeletonBlock
              width={120}
              height={BADGE_HEIGHT}
              color="heroControl"
            />
          </Skeleton>
        ) : (
          <View
            accessible
            aria-label={`${label}: ${postureLabel}`}
            style={[styles.badge, { backgroundColor }]}
          >
            <AppText
              variant="title"
              weight="bold"
              maxFontSizeMultiplier={1.3}
              style={{ color }}
            >
              {postureLabel}
            </AppText>
          </View>
        )}
        <View style={styles.aside}>{children}</View>
      </View>
      <PostureScale score={score} />
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: { gap: spacing.xs, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingBottom: 6,
  },
  badge: {
    justifyContent: 'center',
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  aside: { flex: 1, minWidth: 110, alignItems: 'flex-end' },
});
