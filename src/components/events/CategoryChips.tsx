import { useEffect, useRef, useState, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EVENT_CATEGORIES } from '../../config/events';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { CATEGORY_SYMBOLS } from '../../theme/symbols';
import type { EventCategory } from '../../types/event.types';
import { Chip } from '../common/Chip';

interface CategoryChipsProps {
  /** In the order of their selection. */
  selectedCategories: readonly EventCategory[];
  onToggle(category: EventCategory): void;
}

/** A scrolling row that centers the last selected chip, since a saved search can select one that is out of view. */
export const CategoryChips = ({
  selectedCategories,
  onToggle,
}: CategoryChipsProps) => {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [centers, setCenters] = useState<
    Partial<Record<EventCategory, number>>
  >({});
  const lastCategory = selectedCategories.at(-1);
  const lastCenter = lastCategory && centers[lastCategory];

  useEffect(() => {
    if (lastCenter !== undefined) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, lastCenter - windowWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [lastCenter, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {EVENT_CATEGORIES.map(category => {
        const isSelected = selectedCategories.includes(category);
        return (
          <View
            key={category}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters(previous => ({
                ...previous,
                [category]: layout.x + layout.width / 2,
              }))
            }
          >
            <Chip
              role="checkbox"
              aria-checked={isSelected}
              label={t(`common.categories.${category}`)}
              symbol={CATEGORY_SYMBOLS[category]}
              variant={isSelected ? 'selected' : 'filled'}
              onPress={() => onToggle(category)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
