import { StyleSheet, View } from 'react-native';
import { HUES, type Hue } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useTranslation } from 'react-i18next';

interface HeroStatusProps {
  message: string;
  /** Replaces the dot with a clock. */
  isStale?: boolean;
  dotHue?: Hue;
}

/** A line on the hero that says how current its figures are. */
export const HeroStatus = ({ message, isStale, dotHue }: HeroStatusProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {isStale && (
        <Icon
          name="clock-outline"
          size={15}
          color="onHero"
          label={t('common.staleSource')}
        />
      )}
      {!isStale && dotHue && (
        <View style={[styles.dot, { backgroundColor: HUES[dotHue].onDark }]} />
      )}
      <AppText
        variant="caption"
        color={isStale ? 'onHero' : 'onHeroSecondary'}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  message: { flexShrink: 1 },
});
