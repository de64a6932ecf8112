import { isSameDay } from 'date-fns/isSameDay';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EventCard } from '../../../components/events/EventCard';
import { ListHeading } from '../../../components/events/ListHeading';
import { VisitDivider } from '../../../components/events/VisitDivider';
import { useFormatters } from '../../../contexts/FormattersContext';
import type { FeedRow } from '../../../domain/feed/buildFeedRows';
import { useTimeLabel } from '../../../hooks/useTimeLabel';
import { EventRow } from '../../common/EventRow';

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

const StoryRow = memo(({ event, relatedCount }: RowProps<'story'>) => (
  <EventCard severity={event.severity}>
    <EventRow event={event} relatedCount={relatedCount} />
  </EventCard>
));

/** Passes each field on its own, so that a rebuilt row with equal fields is not rendered again. */
export const renderFeedRow = ({ item: row }: { item: FeedRow }) => {
  switch (row.type) {
    case 'day':
      return <DayRow startTime={row.startTime} storyCount={row.storyCount} />;
    case 'visit':
      return <VisitRow endedAt={row.endedAt} />;
    case 'story':
      return <StoryRow event={row.event} relatedCount={row.relatedCount} />;
  }
};
