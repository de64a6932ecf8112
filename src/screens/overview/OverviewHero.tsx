import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Skeleton, SkeletonBlock } from '../../components/common/Skeleton';
import { Touchable } from '../../components/common/Touchable';
import { useNextFrameValue } from '../../components/common/useNextFrameValue';
import { DottedWorld } from '../../components/theaters/DottedWorld';
import { PostureHeading } from '../../components/theaters/PostureHeading';
import { VIEW_BOX } from '../../components/theaters/worldDots';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAllTheaterFigures } from '../../hooks/useTheaterFigures';
import { selectLeadStory } from '../../store/selectors/overviewSelectors';
import { selectGlobalThreat } from '../../store/selectors/theaterSelectors';
import { spacing } from '../../theme/metrics';
import { DeferredContent } from '../common/DeferredContent';
import { LeadStory } from './LeadStory';
import { SourceIndicator } from './SourceIndicator';

const MAX_NAMED_DRIVER_COUNT = 2;
const WORLD_SIZE = {
  width: '100%',
  aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
} as const;

interface LoadingProps {
  isLoading: boolean;
}

const ThreatLevel = ({ isLoading }: LoadingProps) => {
  const { t } = useTranslation();
  const threat = useAppSelector(selectGlobalThreat);
  const driverIds = threat?.driverIds ?? [];
  const names = driverIds
    .slice(0, MAX_NAMED_DRIVER_COUNT)
    .map(id => t(`common.theaters.${id}`))
    .join(t('common.listSeparator'));
  const otherCount = driverIds.length - MAX_NAMED_DRIVER_COUNT;
  const drivers = otherCount > 0 ? `${names}\u00A0+${otherCount}` : names;
  return (
    <PostureHeading
      label={t('overview.threatLevel')}
      rating={threat}
      isLoading={isLoading}
    >
      {driverIds.length > 0 && (
        <AppText
          variant="secondary"
          weight="medium"
          color="onHero"
          maxFontSizeMultiplier={1.3}
          aria-label={`${t('overview.drivenBy')} ${drivers}`}
        >
          {drivers}
        </AppText>
      )}
    </PostureHeading>
  );
};

const World = () => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const theaters = useNextFrameValue(useAllTheaterFigures());
  return (
    <Touchable
      aria-label={t('overview.worldMap')}
      onPress={() => openTab('Theaters')}
      style={styles.world}
    >
      <DottedWorld theaters={theaters} />
    </Touchable>
  );
};

const LeadSkeleton = () => (
  <Skeleton style={styles.leadSkeleton}>
    <SkeletonBlock width="40%" color="heroControl" />
    <SkeletonBlock height={18} color="heroControl" />
    <SkeletonBlock width="70%" height={18} color="heroControl" />
  </Skeleton>
);

const Lead = ({ isLoading }: LoadingProps) => {
  const story = useAppSelector(selectLeadStory);
  return story ? <LeadStory story={story} /> : isLoading && <LeadSkeleton />;
};

export const OverviewHero = ({ isLoading }: LoadingProps) => (
  <>
    <ThreatLevel isLoading={isLoading} />
    <View style={styles.worldArea}>
      <View style={styles.worldPlaceholder} />
      <DeferredContent>
        <World />
        <View style={styles.sources}>
          <SourceIndicator />
        </View>
      </DeferredContent>
    </View>
    <DeferredContent fallback={<LeadSkeleton />}>
      <Lead isLoading={isLoading} />
    </DeferredContent>
  </>
);

const styles = StyleSheet.create({
  worldArea: { marginTop: spacing.sm, paddingBottom: 26 },
  worldPlaceholder: WORLD_SIZE,
  world: { ...WORLD_SIZE, position: 'absolute' },
  // This corner of the map is ocean.
  sources: { position: 'absolute', right: 0, bottom: 0 },
  leadSkeleton: { gap: spacing.md, paddingBottom: spacing.sm },
});
