import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { Theater, TheaterId } from '../../types/theater.types';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Surface } from '../common/Surface';
import { Touchable } from '../common/Touchable';
import { describeTheater, formatEventCount } from './describeTheater';
import { formatPosture, formatRiskScore, getPostureHue } from './formatPosture';
import { TrendArrow } from './TrendArrow';

interface TheaterCardProps {
  theaterId: TheaterId;
  /** Null without data. */
  theater: Theater | null;
  /** The title of the theater's main story, if it has one. */
  headline: string | undefined;
  pinButton: ReactNode;
  onPress(): void;
}

export const TheaterCard = ({
  theaterId,
  theater,
  headline,
  pinButton,
  onPress,
}: TheaterCardProps) => {
  const { t } = useTranslation();
  const hue = getPostureHue(theater);
  const disasterNote =
    theater?.isDisasterDriven && `${t('theaters.mostlyDisasters')} `;
  const description = describeTheater(theaterId, theater, t);

  return (
    <Surface edgeHue={hue}>
      <Touchable
        aria-label={
          headline
            ? `${description}. ${disasterNote || ''}${headline}`
            : description
        }
        testID="theater-row"
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText variant="headline">
              {t(`common.theaters.${theaterId}`)}
            </AppText>
            <View style={styles.details}>
              <Badge label={formatPosture(theater, t)} hue={hue} />
              {theater && (
                <AppText variant="caption" color="secondaryText">
                  {formatEventCount(theater, t)}
                </AppText>
              )}
            </View>
          </View>
          {theater && (
            <View style={styles.score}>
              <AppText
                variant="title"
                weight="bold"
                color={hue}
                isNumeric
                maxFontSizeMultiplier={1.3}
              >
                {formatRiskScore(theater)}
              </AppText>
              <TrendArrow theater={theater} />
            </View>
          )}
        </View>
        {headline !== undefined && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={3}>
            {disasterNote && (
              <AppText variant="secondary" weight="medium">
                {disasterNote}
              </AppText>
            )}
            {headline}
          </AppText>
        )}
      </Touchable>
      <View style={styles.pin}>{pinButton}</View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginRight: MIN_TOUCH_SIZE - spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  score: { alignItems: 'flex-end' },
  pin: { position: 'absolute', top: spacing.md, right: 2 },
});
