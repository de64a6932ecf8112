import { shallowEqual } from 'react-redux';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useNextFrameValue } from '../../components/common/useNextFrameValue';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenFeed } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsBriefComplete } from '../../store/selectors/briefPeriodSelectors';
import { selectTopStories } from '../../store/selectors/overviewSelectors';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import { StoryList } from '../common/StoryList';

export const TopDevelopments = () => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const status = useAppSelector(selectEvaluationStatus);
  const stories = useAppSelector(selectTopStories, shallowEqual);
  const renderedStories = useNextFrameValue(stories);
  const emptyKey = useAppSelector(state =>
    selectIsBriefComplete(state, '7d') ? 'title' : 'provisionalTitle',
  );
  const title = t('overview.topDevelopments');

  // A hazard source can supply stories even if no news source has responded.
  if (stories.length > 0) {
    const link = {
      label: t('common.seeAll'),
      onPress: () => openFeed({ isSeriousOnly: true }),
    };
    return (
      <Section title={title} link={link}>
        <StoryList stories={renderedStories} />
      </Section>
    );
  }
  if (status === 'noData') {
    return null;
  }
  return (
    <Section title={title}>
      {status === 'loading' ? (
        <EventListSkeleton rowCount={3} />
      ) : (
        <RowGroup>
          <ListRow
            symbol={{ icon: 'newspaper-variant-outline', hue: 'slate' }}
            title={t(`overview.noSeriousStories.${emptyKey}`)}
            subtitle={t('overview.noSeriousStories.message')}
            onPress={() => openFeed({})}
          />
        </RowGroup>
      )}
    </Section>
  );
};
