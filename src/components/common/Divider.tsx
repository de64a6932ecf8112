import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import type { Theme } from '../../theme/themes';

export const Divider = () => (
  <View style={useThemedStyles(createStyles).line} />
);

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ line: { height: 1, backgroundColor: colors.border } });
