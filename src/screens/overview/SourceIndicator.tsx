import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { CoverageRing } from '../../components/coverage/CoverageRing';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSourceProgress } from '../../store/selectors/overviewSelectors';
import { HUES, type Hue } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

const STATUS_HUES = {
  checking: 'blue',
  healthy: 'green',
  degraded: 'amber',
  failing: 'red',
} satisfies Record<string, Hue>;

/** How many sources are current. Opens Sources. */
export const SourceIndicator = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { status, count, totalCount } = useAppSelector(
    selectSourceProgress,
    shallowEqual,
  );
  const isFailing = status === 'failing';
  const message = t(
    `overview.status.${status === 'checking' ? 'checking' : 'current'}`,
    { sourceCount: count, totalCount },
  );
  return (
    <Touchable
      aria-label={t('overview.sources')}
      aria-valuetext={message}
      onPress={() => navigation.navigate('Sources')}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: isFailing ? colors.danger : colors.heroControl },
        ]}
      >
        <CoverageRing
          share={count / Math.max(totalCount, 1)}
          size={14}
          color={isFailing ? colors.onDanger : HUES[STATUS_HUES[status]].onDark}
        />
        <AppText
          variant="caption"
          color="onHero"
          isNumeric
          maxFontSizeMultiplier={1.3}
        >
          {message}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', height: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
});
