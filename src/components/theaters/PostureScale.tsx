import { StyleSheet, View } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  getPosture,
  getPostureBand,
  POSTURES,
} from '../../domain/theaters/posture';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import type { Theater } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { getPostureHue } from './formatPosture';

const TRACK_HEIGHT = 5;
const MARKER_SIZE = 15;

const ScoreMarker = ({ score }: { score: number }) => {
  const styles = useThemedStyles(createStyles);
  const { minScore, maxScore } = getPostureBand(getPosture(score));
  return (
    <>
      <View style={{ flexGrow: score - minScore }} />
      <View style={styles.marker} />
      <View style={{ flexGrow: maxScore - score }} />
    </>
  );
};

/** The five posture bands, with a marker at the theater's score. */
export const PostureScale = ({ theater }: { theater: Theater }) => {
  const { t } = useTranslation();
  const { hues } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.scale}>
      {POSTURES.map(posture => {
        const isCurrent = theater.posture === posture;
        const backgroundColor =
          hues[getPostureHue({ ...theater, posture })].fill;
        return (
          <View key={posture} style={styles.band}>
            <View style={[styles.track, { backgroundColor }]} />
            <View style={styles.markerRow}>
              {isCurrent && <ScoreMarker score={theater.riskScore} />}
            </View>
            <AppText
              variant="caption"
              weight={isCurrent ? 'semiBold' : 'regular'}
              color={isCurrent ? 'onHero' : 'onHeroSecondary'}
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(`common.postures.${posture}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scale: { flexDirection: 'row', gap: spacing.xs },
    band: { flex: 1 },
    track: {
      position: 'absolute',
      top: (MARKER_SIZE - TRACK_HEIGHT) / 2,
      left: 0,
      right: 0,
      height: TRACK_HEIGHT,
      borderRadius: radius.pill,
      backgroundColor: colors.heroControl,
    },
    markerRow: { flexDirection: 'row', height: MARKER_SIZE },
    marker: {
      width: MARKER_SIZE,
      marginHorizontal: -2,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: colors.hero,
      backgroundColor: colors.onHero,
    },
    label: { fontSize: 11 },
  });
