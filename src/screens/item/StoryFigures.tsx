import { isSameDay } from 'date-fns/isSameDay';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../components/common/FigureRow';
import { useFormatDeathCount } from '../../components/item/useFormatDeathCount';
import { useFormatters } from '../../contexts/FormattersContext';
import { findStoryDeathCount } from '../../domain/stories/buildTimeline';
import { countPublishers } from '../../domain/stories/publishers';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { Story } from '../../types/story.types';

export const StoryFigures = ({ story }: { story: Story }) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useFormatters();
  const formatDeathCount = useFormatDeathCount();
  const startedAt = story.firstReport.publishedAt;
  const publisherCount = countPublishers(story);
  const deathCount = findStoryDeathCount(story);

  const formatStartLabel = useCallback(
    (time: number, now: number) =>
      isSameDay(time, now)
        ? t('feed.story.firstReport')
        : t('feed.story.firstReportOn', { date: formatDate(time, now) }),
    [t, formatDate],
  );
  const startLabel = useTimeLabel(startedAt, formatStartLabel);

  return (
    <FigureRow
      figures={[
        { value: formatTime(startedAt), label: startLabel },
        {
          value: formatNumber(publisherCount),
          label: t('feed.story.publishers', { count: publisherCount }),
        },
        deathCount
          ? {
              value: formatDeathCount(deathCount),
              label: t('feed.story.reportedDead'),
              color: 'red',
            }
          : {
              value: formatNumber(story.reports.length),
              label: t('feed.story.reports', { count: story.reports.length }),
            },
      ]}
    />
  );
};
