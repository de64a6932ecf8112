import { useCallback } from 'react';
import { Badge } from '../../components/common/Badge';
import { DetailHeader } from '../../components/events/DetailHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isIncident, isSerious } from '../../domain/events/eventPredicates';
import { getPublisher } from '../../domain/stories/publishers';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectIsEventStale } from '../../store/selectors/sourceSelectors';
import { selectDevelopingStoryIds } from '../../store/selectors/storySelectors';
import { CATEGORY_SYMBOLS, SEVERITY_HUES } from '../../theme/symbols';
import type { WorldEvent } from '../../types/event.types';
import { DAY_MS } from '../../utils/time';

interface EventHeaderProps {
  event: WorldEvent;
  /** False for a snapshot, which no refresh will update. */
  isCached: boolean;
}

export const EventHeader = ({ event, isCached }: EventHeaderProps) => {
  const { t } = useTranslation();
  const {
    formatDay,
    formatTime,
    formatTimeAgo,
    formatEventTitle,
    formatEventSummary,
  } = useFormatters();
  const isStale = useAppSelector(state => selectIsEventStale(state, event));
  const isDeveloping = useAppSelector(state =>
    selectDevelopingStoryIds(state).has(event.storyId),
  );

  const formatPublicationTime = useCallback(
    (time: number, now: number) => {
      const dayAndTime = t('common.time.dayAndTime', {
        day: formatDay(time, now),
        time: formatTime(time),
      });
      const isRecent = time <= now && now - time < DAY_MS;
      return isRecent
        ? `${dayAndTime} · ${formatTimeAgo(time, now)}`
        : dayAndTime;
    },
    [t, formatDay, formatTime, formatTimeAgo],
  );
  const timeLabel = useTimeLabel(event.publishedAt, formatPublicationTime);

  return (
    <DetailHeader
      badges={
        <>
          <Badge
            {...CATEGORY_SYMBOLS[event.category]}
            label={t(`common.categories.${event.category}`)}
          />
          <Badge
            hue={isIncident(event) ? SEVERITY_HUES[event.severity] : 'slate'}
            isFilled={isSerious(event)}
            label={t('common.severity', { severity: event.severity })}
          />
          {isDeveloping && (
            <Badge
              icon="trending-up"
              hue="amber"
              label={t('feed.story.developing')}
            />
          )}
          {!isCached && (
            <Badge
              icon="archive-outline"
              hue="slate"
              label={t('feed.detail.notInFeed')}
            />
          )}
          {isCached && isStale && (
            <Badge
              icon="clock-outline"
              hue="amber"
              label={t('common.staleSource')}
            />
          )}
        </>
      }
      title={formatEventTitle(event)}
      byline={[
        ...new Set([getPublisher(event), event.sourceDomain]),
        timeLabel,
      ].join(' · ')}
      summary={formatEventSummary(event)}
    />
  );
};
