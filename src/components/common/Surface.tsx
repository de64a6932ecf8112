import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import type { Hue } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';

interface SurfaceProps extends ViewProps {
  /** Colors the left edge, to mark urgency. */
  edgeHue?: Hue;
}

/** A rounded card without padding. */
export const Surface = ({
  edgeHue,
  style,
  children,
  ...viewProps
}: SurfaceProps) => {
  const { hues } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View {...viewProps} style={[styles.surface, style]}>
      {children}
      {edgeHue && (
        <View style={[styles.edge, { backgroundColor: hues[edgeHue].fill }]} />
      )}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1,
      boxShadow: shadows.card,
      overflow: 'hidden',
    },
    edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  });
