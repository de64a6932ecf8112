import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { AppText } from './AppText';

export const ProgressBar = ({
  label,
  percent,
}: {
  label: string;
  percent: number;
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="secondary" color="secondaryText" isNumeric>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm, padding: spacing.lg },
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.control,
    },
    fill: { height: '100%', backgroundColor: colors.accent },
  });
