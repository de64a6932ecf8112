import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface HeroTagProps {
  icon: IconName;
  label: string;
  isUrgent?: boolean;
}

/** A condition of a location, on the navy background. */
export const HeroTag = ({ icon, label, isUrgent }: HeroTagProps) => {
  const { colors } = useAppTheme();
  const backgroundColor = isUrgent ? colors.danger : colors.heroControl;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Icon name={icon} size={15} color="onHero" />
      <AppText
        variant="caption"
        weight="semiBold"
        color="onHero"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    marginTop: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
