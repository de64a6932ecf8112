import { isSameDay } from 'date-fns/isSameDay';
import { useCallback } from 'react';
import { FigureRow } from '../../components/common/FigureRow';
import { useIsCompactLayout } from '../../components/common/useIsCompactLayout';
import { useFormatDeathCount } from '../../components/item/useFormatDeathCount';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { findStoryDeathCount } from '../../domain/stories/buildTimeline';
import { countPublishers } from '../../domain/stories/publishers';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import type { Story } from '../../types/story.types';

/** A clock time, whose label gives the date unless that is today. */
const useTimeFigure = (name: 'firstReport' | 'latestReport', time: number) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const formatLabel = useCallback(
    (reportTime: number, now: number) =>
      isSameDay(reportTime, now)
        ? t(`feed.story.${name}`)
        : t(`feed.story.${name}On`, { date: formatDate(reportTime, now) }),
    [t, name, formatDate],
  );
  return { value: formatTime(time), label: useTimeLabel(time, formatLabel) };
};

/** The figures of a story that several publishers report. */
export const StoryFigures = ({ story }: { story: Story }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatDeathCount = useFormatDeathCount();
  const isCompact = useIsCompactLayout();
  const firstReport = useTimeFigure(
    'firstReport',
    story.firstReport.publishedAt,
  );
  const latestReport = useTimeFigure(
    'latestReport',
    story.reports[0].publishedAt,
  );
  const deathCount = findStoryDeathCount(story);

  return (
    <FigureRow
      isCompact={isCompact}
      figures={[
        firstReport,
        {
          value: formatNumber(countPublishers(story)),
          label: t('feed.story.publishers'),
        },
        deathCount
          ? {
              value: formatDeathCount(deathCount),
              label: t('feed.story.reportedDead'),
              color: 'red',
            }
          : latestReport,
      ]}
    />
  );
};
