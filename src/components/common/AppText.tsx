import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/themes';
import { fonts, textStyles } from '../../theme/typography';

/** Above this size, a long word no longer fits the width of a phone. */
const MAX_FONT_SIZE = 38;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  weight?: keyof typeof fonts;
  /** Gives every digit the same width. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  weight,
  isNumeric,
  isCentered,
  maxFontSizeMultiplier = Math.min(
    2,
    MAX_FONT_SIZE / textStyles[variant].fontSize,
  ),
  style,
  ...textProps
}: AppTextProps) => {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        textStyles[variant],
        { color: resolveColor(theme, color) },
        weight && { fontFamily: fonts[weight] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
