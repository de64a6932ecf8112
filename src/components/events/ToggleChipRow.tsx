import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { Chip } from '../common/Chip';

interface ToggleChip {
  label: string;
  accessibilityHint?: string;
  symbol: IconSymbol;
  isSelected: boolean;
  onPress(): void;
}

/** A scrolling row that reveals its first selected chip, since another screen can select one that is out of view. */
export const ToggleChipRow = ({ chips }: { chips: readonly ToggleChip[] }) => {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [rightEdges, setRightEdges] = useState<Partial<Record<string, number>>>(
    {},
  );
  const selectedChip = chips.find(chip => chip.isSelected);
  const selectedRightEdge = selectedChip && rightEdges[selectedChip.label];

  useEffect(() => {
    if (selectedRightEdge !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, selectedRightEdge + spacing.lg - windowWidth),
        animated: !isMotionReduced,
      });
    }
  }, [selectedRightEdge, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {chips.map(({ isSelected, ...chip }) => (
        <View
          key={chip.label}
          onLayout={({ nativeEvent: { layout } }) =>
            setRightEdges(edges => ({
              ...edges,
              [chip.label]: layout.x + layout.width,
            }))
          }
        >
          <Chip
            {...chip}
            role="checkbox"
            aria-checked={isSelected}
            variant={isSelected ? 'selected' : 'filled'}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
