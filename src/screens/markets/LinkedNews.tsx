import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/common/Footnote';
import { NumberTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import {
  countRelatedReports,
  type Story,
} from '../../domain/events/groupStories';
import {
  findCoveringWindow,
  isBeforeRetainedNews,
} from '../../domain/markets/linkedStories';
import { useOpenFeed } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { selectEvaluationStatus } from '../../store/selectors/theaterSelectors';
import { EventRow } from '../common/EventRow';

const EmptyNews = () => {
  const { t } = useTranslation();
  return useAppSelector(selectEvaluationStatus) === 'loading' ? (
    <EventListSkeleton rowCount={2} />
  ) : (
    <Surface>
      <ListRow
        symbol={{ icon: 'newspaper-variant-outline', hue: 'slate' }}
        title={t('markets.news.empty')}
        titleColor="secondaryText"
      />
    </Surface>
  );
};

interface LinkedNewsProps {
  /** In the order of the chart's marks. */
  stories: readonly Story[];
  startTime: number;
}

export const LinkedNews = ({ stories, startTime }: LinkedNewsProps) => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const window = useAppSelector(state =>
    findCoveringWindow(startTime, selectNow(state)),
  );
  const exceedsRetention = useAppSelector(state =>
    isBeforeRetainedNews(startTime, selectNow(state)),
  );
  const feedLink = {
    label: t('common.seeAll'),
    onPress: () => openFeed({ categories: ['conflict'], window }),
  };

  return (
    <Section
      title={t('markets.news.title')}
      link={stories.length > 0 ? feedLink : undefined}
    >
      {exceedsRetention && (
        <Footnote icon="calendar-range" text={t('markets.news.retention')} />
      )}
      {stories.length === 0 ? (
        <EmptyNews />
      ) : (
        <RowGroup>
          {stories.map((story, index) => (
            <EventRow
              key={story.lead.storyId}
              event={story.lead}
              relatedCount={countRelatedReports(story)}
              leadingLabel={t('markets.news.mark', { value: index + 1 })}
              leading={<NumberTile value={String(index + 1)} hue="red" />}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
