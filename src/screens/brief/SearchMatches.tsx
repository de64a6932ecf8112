import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Chip } from '../../components/common/Chip';
import { Section } from '../../components/common/Section';
import { useTranslation } from '../../contexts/TranslationContext';
import { useApplySavedSearch } from '../../hooks/useApplySavedSearch';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBriefPeriod } from '../../store/selectors/briefPeriodSelectors';
import { selectBriefSearchCounts } from '../../store/selectors/briefSelectors';
import { spacing } from '../../theme/metrics';
import type { BriefPeriodName } from '../../types/brief.types';

/** The saved searches that match stories of the period. Renders nothing if there are none. */
export const SearchMatches = ({
  periodName,
}: {
  periodName: BriefPeriodName;
}) => {
  const { t } = useTranslation();
  const applySavedSearch = useApplySavedSearch();
  const startedAt = useAppSelector(
    state => selectBriefPeriod(state, periodName).startedAt,
  );
  const matches = useAppSelector(state =>
    selectBriefSearchCounts(state, periodName),
  ).filter(({ storyCount }) => storyCount > 0);
  if (matches.length === 0) {
    return null;
  }
  return (
    <Section title={t('brief.searches')}>
      <View style={styles.chips}>
        {matches.map(({ search, storyCount }) => (
          <Chip
            key={search.id}
            label={search.name}
            variant="outlined"
            trailing={
              <Badge
                label={t('brief.storyCount', { count: storyCount })}
                hue="blue"
              />
            }
            onPress={() => applySavedSearch(search, startedAt)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
