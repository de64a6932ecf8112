import { ActivityIndicator, StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';

/** Continues the native launch screen while stored data, the appearance preference included, is being read. */
export const LaunchScreen = () => {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <ActivityIndicator
      color={colors.secondaryText}
      style={[styles.screen, { backgroundColor: colors.background }]}
    />
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
