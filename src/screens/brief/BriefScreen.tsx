import { useTranslation } from 'react-i18next';
import { Section } from '../../components/common/Section';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useOpenFeed } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBrief, type Brief } from '../../store/selectors/briefSelectors';
import { selectIsLoading } from '../../store/selectors/runtimeSelectors';
import { NoDataMessage } from '../common/NoDataMessage';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { ShareButton } from '../common/ShareButton';
import { StoryList } from '../common/StoryList';
import { KeyIndicators } from '../markets/KeyIndicators';
import { BriefHero } from './BriefHero';
import { formatSharedBrief } from './briefText';
import { PostureChangeList } from './PostureChangeList';
import { SearchMatches } from './SearchMatches';
import { useIndicatorShareLines } from './useIndicatorShareLines';

const ShareBriefButton = ({ brief }: { brief: Brief }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const indicatorLines = useIndicatorShareLines();
  const buildContent = () => ({
    title: t('brief.share.title'),
    message: formatSharedBrief(brief, indicatorLines, t, formatters),
  });
  return <ShareButton color="onHero" buildContent={buildContent} />;
};

const TopStories = ({ brief }: { brief: Brief }) => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const isLoading = useAppSelector(selectIsLoading);

  if (brief.storyCount > 0) {
    return (
      <Section
        title={t('brief.mostSerious')}
        link={{ label: t('common.seeAll'), onPress: () => openFeed({}) }}
      >
        <StoryList stories={brief.topStories} />
      </Section>
    );
  }
  if (brief.isCurrent) {
    return (
      <Surface>
        <StatusMessage
          icon="check-all"
          hue="green"
          title={t('brief.nothingNew.title')}
          message={t('brief.nothingNew.message')}
        />
      </Surface>
    );
  }
  return isLoading ? (
    <EventListSkeleton rowCount={3} />
  ) : (
    <Surface>
      <StatusMessage
        icon="clock-alert-outline"
        hue="amber"
        title={t('brief.notUpdated.title')}
        message={t('brief.notUpdated.message')}
      />
    </Surface>
  );
};

export const BriefScreen = () => {
  const { t } = useTranslation();
  const brief = useAppSelector(selectBrief);
  const isLoading = useAppSelector(selectIsLoading);

  return (
    <ScreenLayout
      title={t('brief.title')}
      isHero
      actions={brief && <ShareBriefButton brief={brief} />}
    >
      {brief ? (
        <ScrollContent isRefreshable hero={<BriefHero brief={brief} />}>
          {brief.postureChanges.length > 0 && (
            <Section title={t('brief.postureChanges')}>
              <PostureChangeList changes={brief.postureChanges} />
            </Section>
          )}
          <TopStories brief={brief} />
          <SearchMatches />
          <Section title={t('common.tabs.Markets')}>
            <KeyIndicators hidesEmptyPinnedArea />
          </Section>
        </ScrollContent>
      ) : (
        <ScrollContent isRefreshable>
          {isLoading ? <EventListSkeleton rowCount={5} /> : <NoDataMessage />}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
};
