import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Chip } from '../../components/common/Chip';
import { Section } from '../../components/common/Section';
import { useApplySavedSearch } from '../../hooks/useApplySavedSearch';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSavedSearchSummaries } from '../../store/selectors/savedSearchSelectors';
import { spacing } from '../../theme/metrics';

/** The saved searches that have new matches. Renders nothing if there are none. */
export const SearchMatches = () => {
  const { t } = useTranslation();
  const applySavedSearch = useApplySavedSearch();
  const summaries = useAppSelector(selectSavedSearchSummaries).filter(
    ({ newMatchCount }) => newMatchCount > 0,
  );
  if (summaries.length === 0) {
    return null;
  }
  return (
    <Section title={t('brief.searches')}>
      <View style={styles.chips}>
        {summaries.map(({ search, newMatchCount }) => (
          <Chip
            key={search.id}
            label={search.name}
            variant="outlined"
            trailing={
              <Badge
                label={t('feed.savedSearches.newMatches', {
                  count: newMatchCount,
                })}
                hue="blue"
              />
            }
            onPress={() => applySavedSearch(search)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
