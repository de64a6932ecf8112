import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { fonts } from '../../theme/typography';
import { AppText } from './AppText';
import { GroupLabel } from './GroupLabel';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown beside the label, such as "12 / 40". */
  counter?: string;
  errorMessage?: string;
}

/** A labeled input with its error below. A multiline field fills its container. */
export const TextField = ({
  label,
  counter,
  errorMessage,
  ...inputProps
}: TextFieldProps) => {
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  const hasError = errorMessage !== undefined;
  return (
    <View style={[styles.field, inputProps.multiline && styles.expanded]}>
      <GroupLabel title={label} detail={counter} />
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          hasError && styles.invalidInput,
        ]}
      />
      {hasError && (
        <AppText
          variant="secondary"
          color="red"
          role="alert"
          aria-live="polite"
          // Above the keyboard, a larger message would leave no room for the input.
          maxFontSizeMultiplier={1.3}
        >
          {errorMessage}
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ colors, hues }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    expanded: { flex: 1 },
    input: {
      minHeight: 48,
      padding: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.control,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 16,
    },
    multilineInput: {
      flex: 1,
      lineHeight: 23,
      verticalAlign: 'top',
      backgroundColor: colors.surface,
    },
    invalidInput: { borderColor: hues.red.text },
  });
