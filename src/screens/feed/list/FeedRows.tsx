import { isSameDay } from 'date-fns/isSameDay';
import { memo, useCallback } from 'react';
import { Divider } from '../../../components/common/Divider';
import { EventCard } from '../../../components/events/EventCard';
import { ListHeading } from '../../../components/events/ListHeading';
import { VisitDivider } from '../../../components/events/VisitDivider';
import { useFormatters } from '../../../contexts/FormattersContext';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { FeedRow } from '../../../domain/feed/buildFeedRows';
import { createStory } from '../../../domain/stories/groupStories';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { selectIsNewMatch } from '../../../store/selectors/savedSearchSelectors';
import { selectStoryById } from '../../../store/selectors/storySelectors';
import { StoryRow } from '../../common/StoryRow';
import { EarthquakeFoldCard, GroupFoldRow } from './FoldRows';

type RowProps<Type> = Omit<Extract<FeedRow, { type: Type }>, 'key' | 'type'>;

const DayRow = memo(({ startTime, storyCount }: RowProps<'day'>) => {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatters();
  return (
    <ListHeading
      title={useTimeLabel(startTime, formatDay)}
      detail={t('feed.list.itemCount', {
        count: storyCount,
        value: formatNumber(storyCount),
      })}
    />
  );
});

const VisitRow = memo(({ endedAt }: RowProps<'visit'>) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const formatLabel = useCallback(
    (time: number, now: number) =>
      t(
        isSameDay(time, now)
          ? 'feed.list.lastLookedToday'
          : 'feed.list.lastLookedEarlier',
        { date: formatDate(time, now), time: formatTime(time) },
      ),
    [t, formatDate, formatTime],
  );
  return <VisitDivider label={useTimeLabel(endedAt, formatLabel)} />;
});

/** Shared by all rows, so that no story needs a translation hook of its own. */
interface RowContext {
  newLabel: string;
  onToggleFold(foldKey: string): void;
}

const StoryCard = memo(
  ({
    event,
    fold,
    isNested,
    newLabel,
    onToggleFold,
  }: RowProps<'story'> & RowContext) => {
    // The whole story, so that its publisher count does not depend on the filters.
    const story = useAppSelector(state =>
      selectStoryById(state, event.storyId),
    );
    const isNew = useAppSelector(state => selectIsNewMatch(state, event));
    return (
      <EventCard severity={event.severity} isNested={isNested}>
        <StoryRow
          story={story ?? createStory([event])}
          event={event}
          attributionStyle="domain"
          overline={isNew ? newLabel : undefined}
        />
        {fold && (
          <>
            <Divider />
            <GroupFoldRow fold={fold} onToggle={onToggleFold} />
          </>
        )}
      </EventCard>
    );
  },
);

/** Passes each field on its own, so that a rebuilt row with equal fields is not rendered again. */
export const renderFeedRow = (row: FeedRow, context: RowContext) => {
  switch (row.type) {
    case 'day':
      return <DayRow startTime={row.startTime} storyCount={row.storyCount} />;
    case 'visit':
      return <VisitRow endedAt={row.endedAt} />;
    case 'story':
      return (
        <StoryCard
          event={row.event}
          fold={row.fold}
          isNested={row.isNested}
          {...context}
        />
      );
    case 'earthquakes':
      return (
        <EarthquakeFoldCard fold={row.fold} onToggle={context.onToggleFold} />
      );
  }
};
