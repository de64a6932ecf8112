import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

interface SeriousToggleProps {
  isOn: boolean;
  onToggle(): void;
}

/** The high-severity filter, shaped like the search field beside it. */
export const SeriousToggle = ({ isOn, onToggle }: SeriousToggleProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const label = t('feed.filters.serious');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={t('feed.filters.seriousHint')}
      onPress={onToggle}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon name="alert" size={18} color={isOn ? 'onAccent' : 'orange'} />
      {!isCompact && (
        <AppText
          variant="secondary"
          weight="medium"
          color={isOn ? 'onAccent' : 'text'}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.control,
    },
    activeToggle: { backgroundColor: colors.accent },
  });
