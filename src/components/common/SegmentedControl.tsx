import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  style?: StyleProp<ViewStyle>;
  onSelect(value: Value): void;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  selectedValue,
  style,
  onSelect,
}: SegmentedControlProps<Value>) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="secondary"
                weight="semiBold"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control,
      backgroundColor: colors.control,
    },
    target: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      paddingVertical: spacing.xs,
    },
    segment: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: radius.control - 3,
    },
    selectedSegment: { backgroundColor: colors.accent },
  });
