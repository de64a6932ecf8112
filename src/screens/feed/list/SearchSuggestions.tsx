import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { useTranslation } from '../../../contexts/TranslationContext';
import {
  suggestLocations,
  type LocationSuggestion,
} from '../../../domain/search/suggestLocations';
import { useLocationFormatters } from '../../../hooks/useLocationFormatters';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import type { IconSymbol } from '../../../theme/symbols';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/typography';
import type { LocationRef } from '../../../types/location.types';
import type { Language } from '../../../types/user.types';
import { useFeedFilter } from './useFeedFilter';

const LOCATION_SYMBOLS: Record<LocationRef['kind'], IconSymbol> = {
  country: { icon: 'earth', hue: 'blue' },
  city: { icon: 'map-marker', hue: 'blue' },
};

/** Looks the locations up in a later task than the keystroke, so that the field is updated first. */
const useSuggestions = (query: string, language: Language) => {
  const [suggestions, setSuggestions] = useState<LocationSuggestion[]>([]);
  useEffect(() => {
    const timer = setTimeout(
      () => setSuggestions(suggestLocations(query, language)),
      0,
    );
    return () => clearTimeout(timer);
  }, [query, language]);
  return suggestions;
};

/** One line of locations that complete the query, or the syntax hint if there are none. */
export const SearchSuggestions = () => {
  const { t, language } = useTranslation();
  const { formatLocationName } = useLocationFormatters();
  const [query, setQuery] = useFeedFilter('query');
  const suggestions = useSuggestions(query, language);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.line}
    >
      {suggestions.length === 0 && (
        <AppText
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t('feed.search.hint')}
        </AppText>
      )}
      {suggestions.map(({ location, completedQuery }, index) => {
        const name = formatLocationName(location);
        return (
          <Chip
            // With the index as its key, a chip is updated on a keystroke instead of mounted again.
            key={index}
            label={name}
            aria-label={t('feed.search.suggestion', { name })}
            symbol={LOCATION_SYMBOLS[location.kind]}
            variant="outlined"
            onPress={() => setQuery(completedQuery)}
          />
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
});
