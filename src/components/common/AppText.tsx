import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { resolveColor, type ColorName } from '../../theme/themes';
import { fonts, textStyles } from '../../theme/typography';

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
  style,
  ...textProps
}: AppTextProps) => {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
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
