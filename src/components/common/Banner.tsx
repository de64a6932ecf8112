import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Banner = ({
  icon,
  hue,
  message,
}: IconSymbol & { message: string }) => {
  const { colors, hues } = useAppTheme();
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={{ backgroundColor: colors.surface }}
    >
      <View style={[styles.content, { backgroundColor: hues[hue].tint }]}>
        <Icon name={icon} size={18} color={hue} />
        <AppText
          variant="secondary"
          weight="medium"
          color={hue}
          maxFontSizeMultiplier={1.5}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  message: { flex: 1 },
});
