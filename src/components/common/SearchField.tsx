import { StyleSheet, TextInput, View } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { fonts } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  /** Also the field's accessibility label. */
  placeholder: string;
  clearLabel: string;
  onChangeText(text: string): void;
}

export const SearchField = ({
  value,
  placeholder,
  clearLabel,
  onChangeText,
}: SearchFieldProps) => {
  const { colors, isDark } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.5}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={clearLabel}
          color="secondaryText"
          size={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.control,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.sm,
      paddingVertical: 0,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: 15,
    },
  });
