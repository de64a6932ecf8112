import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { HUES, LIGHT_COLORS, type Hue } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import type { PostureRating } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { formatPosture, getPostureHue } from './formatPosture';

const BADGE_HEIGHT = 38;

interface PostureHeadingProps {
  label: string;
  /** Null without data. */
  rating: PostureRating | null;
  isLoading: boolean;
  /** Shown below `label`. */
  children?: ReactNode;
}

// The hero is navy in both themes, so these colors do not follow the theme.
const getBadgeColors = (hue: Hue) => {
  const { danger, onDanger, onHero, text } = LIGHT_COLORS;
  return hue === 'red'
    ? { backgroundColor: danger, color: onDanger }
    : {
        backgroundColor: HUES[hue].fill,
        color: hue === 'slate' ? onHero : text,
      };
};

/** The first row of a hero: a label, and the large posture badge opposite. */
export const PostureHeading = ({
  label,
  rating,
  isLoading,
  children,
}: PostureHeadingProps) => {
  const { t } = useTranslation();
  const postureLabel = formatPosture(rating, t);
  const { backgroundColor, color } = getBadgeColors(getPostureHue(rating));
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          variant="label"
          color="onHeroSecondary"
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
        {children}
      </View>
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock
            width={104}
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
            variant="section"
            weight="bold"
            maxFontSizeMultiplier={1.3}
            style={{ color }}
          >
            {postureLabel}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: 150, gap: 1 },
  badge: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
});
