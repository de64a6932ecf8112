import { Footnote } from '../../components/common/Footnote';
import { NumberTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  findCoveringWindow,
  isBeforeRetainedNews,
} from '../../domain/markets/linkedStories';
import { useOpenFeed } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import type { Story } from '../../types/story.types';
import { StoryRow } from '../common/StoryRow';
import { EmptyNews } from './EmptyNews';

/** `markIndex` is -1 for a story after the last price. */
const LinkedStoryRow = ({
  story,
  markIndex,
}: {
  story: Story;
  markIndex: number;
}) => {
  const { t } = useTranslation();
  return markIndex < 0 ? (
    <StoryRow story={story} />
  ) : (
    <StoryRow
      story={story}
      leadingLabel={t('markets.news.mark', { value: markIndex + 1 })}
      leading={<NumberTile value={String(markIndex + 1)} hue="red" />}
    />
  );
};

interface LinkedNewsProps {
  stories: readonly Story[];
  /** Those of `stories` up to the last price, in the order of the chart's marks. */
  markedStories: readonly Story[];
  startTime: number;
  isCommodity: boolean;
}

export const LinkedNews = ({
  stories,
  markedStories,
  startTime,
  isCommodity,
}: LinkedNewsProps) => {
  const { t } = useTranslation();
  const openFeed = useOpenFeed();
  const window = useAppSelector(state =>
    findCoveringWindow(startTime, selectNow(state)),
  );
  const exceedsRetention = useAppSelector(state =>
    isBeforeRetainedNews(startTime, selectNow(state)),
  );
  const scope = isCommodity ? 'commodity' : 'conflict';
  const feedLink = {
    label: t(isCommodity ? 'markets.news.allConflicts' : 'common.seeAll'),
    onPress: () => openFeed({ categories: ['conflict'], window }),
  };

  return (
    <Section
      title={t(`markets.news.${scope}.title`)}
      link={isCommodity || stories.length > 0 ? feedLink : undefined}
    >
      {exceedsRetention && (
        <Footnote icon="calendar-range" text={t('markets.news.retention')} />
      )}
      {stories.length === 0 ? (
        <EmptyNews message={t(`markets.news.${scope}.empty`)} />
      ) : (
        <RowGroup>
          {stories.map(story => (
            <LinkedStoryRow
              key={story.id}
              story={story}
              markIndex={markedStories.indexOf(story)}
            />
          ))}
        </RowGroup>
      )}
      {isCommodity && stories.length > 0 && (
        <Footnote
          icon="filter-outline"
          text={t('markets.news.commodity.scope')}
        />
      )}
    </Section>
  );
};
