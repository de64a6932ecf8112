import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface NewItemsButtonProps {
  count: number;
  onPress(): void;
}

/** Floats at the top of its parent. */
export const NewItemsButton = ({ count, onPress }: NewItemsButtonProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-live="polite" onPress={onPress} style={styles.button}>
      <Icon name="arrow-up" size={18} color="onAccent" />
      <AppText variant="secondary" weight="semiBold" color="onAccent">
        {t('feed.list.newItems', { count })}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      top: spacing.md,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
      boxShadow: shadows.floating,
    },
  });
