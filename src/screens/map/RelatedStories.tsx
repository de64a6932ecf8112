import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { useTranslation } from '../../contexts/TranslationContext';
import { NEARBY_DISTANCE_KM } from '../../domain/map/relatedStories';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRelatedStories } from '../../store/selectors/mapSelectors';
import { spacing } from '../../theme/metrics';
import type { MapFeature } from '../../types/map.types';
import { PagedStoryList } from '../common/PagedStoryList';

const FIRST_PAGE_SIZE = 4;

/** The latest stories of a conflict zone, or those near a base or a pipeline. */
export const RelatedStories = ({ feature }: { feature: MapFeature }) => {
  const { t } = useTranslation();
  const stories = useAppSelector(state => selectRelatedStories(state, feature));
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
      <PagedStoryList stories={stories} firstPageSize={FIRST_PAGE_SIZE}>
        {count === 0 && (
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.caveat}
          >
            {t('map.stories.noneCaveat')}
          </AppText>
        )}
      </PagedStoryList>
    </LabeledGroup>
  );
};

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
