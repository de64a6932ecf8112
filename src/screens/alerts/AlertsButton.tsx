import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUnreadAlerts } from '../../store/selectors/alertSelectors';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useAreAlertsBlocked } from './useSystemAlertStatus';

const MAX_BADGE_COUNT = 9;

/** Opens Alerts from a hero top bar, and counts the unread ones. */
export const AlertsButton = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const count = useAppSelector(state => selectUnreadAlerts(state).length);
  const isBlocked = useAreAlertsBlocked();
  const labelParts = [
    t('alerts.title'),
    count > 0 && t('alerts.newAlerts', { count }),
    isBlocked && t('alerts.warnings.denied.title'),
  ];
  return (
    <View>
      <IconButton
        icon={isBlocked ? 'bell-cancel-outline' : 'bell-outline'}
        label={labelParts.filter(Boolean).join(': ')}
        color="onHero"
        onPress={() => navigation.navigate('Alerts')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="label"
            color="onDanger"
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: 5,
      right: 3,
      minWidth: 16,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
      pointerEvents: 'none',
    },
  });
