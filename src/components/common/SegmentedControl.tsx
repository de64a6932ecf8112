import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

const PALETTES = {
  surface: {
    track: 'control',
    selectedFill: 'accent',
    selectedText: 'onAccent',
    text: 'secondaryText',
  },
  hero: {
    track: 'heroControl',
    selectedFill: 'onHero',
    selectedText: 'hero',
    text: 'onHeroSecondary',
  },
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  isOnHero?: boolean;
  style?: StyleProp<ViewStyle>;
  onSelect(value: Value): void;
}

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  selectedValue,
  isOnHero,
  style,
  onSelect,
}: SegmentedControlProps<Value>) => {
  const { colors } = useAppTheme();
  const palette = isOnHero ? PALETTES.hero : PALETTES.surface;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[palette.track] }, style]}
    >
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
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors[palette.selectedFill] },
              ]}
            >
              <AppText
                variant="secondary"
                weight="semiBold"
                color={isSelected ? palette.selectedText : palette.text}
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

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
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
});
