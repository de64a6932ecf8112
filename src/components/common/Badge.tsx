import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { HUES, type Hue } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  hue: Hue;
  icon?: IconName;
  isFilled?: boolean;
}

export const Badge = ({ label, hue, icon, isFilled }: BadgeProps) => {
  const { colors, hues } = useAppTheme();
  const fillColor = hue === 'red' ? colors.danger : HUES[hue].onLight;
  const color = isFilled ? 'onDanger' : hue;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isFilled ? fillColor : hues[hue].tint },
      ]}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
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
