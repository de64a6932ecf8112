import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/common/RowGroup';
import { ExpandRow } from '../../components/events/ExpandRow';
import { TimelineRow } from '../../components/item/TimelineRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  abridgeTimeline,
  type TimelineEntry,
} from '../../domain/stories/buildTimeline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLinks } from '../../hooks/useLinks';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { spacing } from '../../theme/metrics';
import type { WorldEvent } from '../../types/event.types';

const INITIAL_ENTRY_COUNT = 4;
const PAGE_SIZE = 25;

const getDayStart = (time: number): number => startOfDay(time).getTime();

interface StoryTimelineProps {
  entries: readonly TimelineEntry[];
  /** The report that the screen shows. */
  event: WorldEvent;
}

export const StoryTimeline = ({ entries, event }: StoryTimelineProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openUrl } = useLinks();
  const navigation = useAppNavigation();
  const todayStart = useAppSelector(state => getDayStart(selectNow(state)));
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const visibleEntries = abridgeTimeline(entries, entryCount, event.id);
  const hiddenCount = entries.length - visibleEntries.length;
  const currentEntry = entries.find(({ report }) => report.id === event.id);

  return (
    <RowGroup>
      <View testID="timeline" style={styles.entries}>
        {visibleEntries.map((entry, index) => {
          const { report, time, isRevision } = entry;
          return (
            <TimelineRow
              key={`${report.id} ${time} ${isRevision}`}
              entry={entry}
              dateLabel={
                getDayStart(time) === todayStart
                  ? null
                  : formatDate(time, todayStart)
              }
              isNewest={index === 0}
              isEarliest={index === visibleEntries.length - 1}
              isCurrent={entry === currentEntry}
              onOpenReport={
                report.id === event.id
                  ? undefined
                  : () => navigation.push('ItemDetail', { eventId: report.id })
              }
              onOpenSource={() => openUrl(report.url)}
            />
          );
        })}
      </View>
      {hiddenCount > 0 && (
        <ExpandRow
          label={t('feed.timeline.moreReports', { count: hiddenCount })}
          isExpanded={false}
          onPress={() => setEntryCount(entryCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  entries: { paddingVertical: spacing.xs },
});
