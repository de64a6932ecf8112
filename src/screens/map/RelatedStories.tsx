import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { ExpandRow } from '../../components/events/ExpandRow';
import { useTranslation } from '../../contexts/TranslationContext';
import { NEARBY_DISTANCE_KM } from '../../domain/map/relatedStories';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRelatedStories } from '../../store/selectors/mapSelectors';
import { spacing } from '../../theme/metrics';
import type { MapFeature } from '../../types/map.types';
import { StoryList } from '../common/StoryList';

const INITIAL_STORY_COUNT = 4;
const PAGE_SIZE = 10;

/** The latest stories of a conflict zone, or those near a base or a pipeline. */
export const RelatedStories = ({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const stories = useAppSelector(state => selectRelatedStories(state, feature));
  const [visibleCount, setVisibleCount] = useState(INITIAL_STORY_COUNT);
  const count = stories.length;
  const window = t('common.windows.7d');
  return (
    <LabeledGroup
      title={
        feature.layer === 'conflictZones'
          ? t('map.stories.latest')
          : t('map.stories.nearby', { value: NEARBY_DISTANCE_KM })
      }
      detail={
        count > 0
          ? t('map.stories.count', { count, window })
          : t('map.stories.none', { window })
      }
    >
      <StoryList stories={stories.slice(0, visibleCount)}>
        {count === 0 && (
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.caveat}
          >
            {t('map.stories.noneCaveat')}
          </AppText>
        )}
        {count > visibleCount && (
          <ExpandRow
            label={t('map.stories.showMore')}
            isExpanded={false}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </StoryList>
    </LabeledGroup>
  );
};

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
