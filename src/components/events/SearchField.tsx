import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { fonts } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  /** The accessibility label. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = ({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        value={value}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('feed.search.clear')}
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
      flex: 1,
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
