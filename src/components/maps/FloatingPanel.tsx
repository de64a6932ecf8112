import { StyleSheet, type ViewProps } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { Surface } from '../common/Surface';

/** A rounded surface above the map. */
export const FloatingPanel = ({ style, ...viewProps }: ViewProps) => (
  <Surface
    {...viewProps}
    style={[useThemedStyles(createStyles).panel, style]}
  />
);

const createStyles = ({ shadows }: Theme) =>
  StyleSheet.create({
    panel: { borderRadius: radius.control + 1, boxShadow: shadows.floating },
  });
