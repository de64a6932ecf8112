import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  hue: Hue;
  icon?: IconName;
}

export const Badge = ({ label, hue, icon }: BadgeProps) => {
  const { hues } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: hues[hue].tint }]}>
      {icon && <Icon name={icon} size={13} color={hue} />}
      <AppText variant="label" color={hue} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
