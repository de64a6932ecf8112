import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { ColorName, Theme } from '../../theme/themes';
import { AppText } from './AppText';

interface Figure {
  value: string;
  label: string;
  color?: ColorName;
}

interface FigureRowProps {
  figures: readonly Figure[];
  /** Sets long values, such as prices, in smaller type. */
  isCompact?: boolean;
}

/** Figures side by side, each above its label. Goes inside a `Surface`. */
export const FigureRow = ({ figures, isCompact }: FigureRowProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.figure, index > 0 && styles.separated]}
        >
          <AppText
            variant={isCompact ? 'headline' : 'title'}
            weight={isCompact ? 'semiBold' : 'bold'}
            color={color}
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingVertical: spacing.md },
    figure: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
    separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });
