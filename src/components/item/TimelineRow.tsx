import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { isHazard } from '../../domain/events/eventPredicates';
import type { TimelineEntry } from '../../domain/stories/buildTimeline';
import { getPublisher } from '../../domain/stories/publishers';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { useIsCompactLayout } from '../common/useIsCompactLayout';
import { TimelineRail } from './TimelineRail';
import { useFormatDeathCount } from './useFormatDeathCount';

const BYLINE_HEIGHT = 22;
const ROW_PADDING = 11;
/** The length of "14:32". A 12-hour time is longer. */
const SHORT_TIME_LENGTH = 5;

interface TimelineRowProps {
  entry: TimelineEntry;
  /** Null for today. */
  dateLabel: string | null;
  isNewest: boolean;
  isEarliest: boolean;
  /** True for the headline that the screen shows. */
  isCurrent: boolean;
  /** Absent for the report that the screen shows. */
  onOpenReport?(): void;
  onOpenSource(): void;
}

export const TimelineRow = ({
  entry,
  dateLabel,
  isNewest,
  isEarliest,
  isCurrent,
  onOpenReport,
  onOpenSource,
}: TimelineRowProps) => {
  const { t } = useTranslation();
  const { formatTime, formatEventTitle } = useFormatters();
  const formatDeathCount = useFormatDeathCount();
  const isCompact = useIsCompactLayout();
  const { report, deathCount, previousDeathCount } = entry;
  const timeLabel = formatTime(entry.time);

  const time = (
    <>
      <AppText variant="secondary" weight="semiBold" isNumeric>
        {timeLabel}
      </AppText>
      {dateLabel !== null && (
        <AppText variant="caption" color="secondaryText">
          {dateLabel}
        </AppText>
      )}
    </>
  );
  const content = (
    <>
      {!isCompact && (
        <View
          style={[
            styles.time,
            timeLabel.length > SHORT_TIME_LENGTH && styles.longTime,
          ]}
        >
          {time}
        </View>
      )}
      <TimelineRail
        isFirst={isNewest}
        isLast={isEarliest}
        isCurrent={isCurrent}
      />
      <View style={styles.text}>
        {isCompact && <View style={styles.byline}>{time}</View>}
        <View style={styles.byline}>
          <AppText
            variant="secondary"
            weight="medium"
            color="secondaryText"
            style={styles.publisher}
          >
            {entry.isRevision
              ? t('feed.timeline.revisedBy', {
                  publisher: getPublisher(report),
                })
              : getPublisher(report)}
          </AppText>
          {deathCount && previousDeathCount && (
            <Badge
              hue={
                deathCount.value > previousDeathCount.value ? 'red' : 'slate'
              }
              label={t('feed.timeline.deathCountChange', {
                from: formatDeathCount(previousDeathCount),
                to: formatDeathCount(deathCount),
              })}
            />
          )}
          {isEarliest && (
            <Badge hue="blue" label={t('feed.timeline.earliest')} />
          )}
        </View>
        <AppText variant="headline" weight={isCurrent ? 'medium' : 'regular'}>
          {isHazard(report) ? formatEventTitle(report) : entry.title}
        </AppText>
      </View>
    </>
  );

  return (
    <View>
      {onOpenReport ? (
        <Touchable onPress={onOpenReport} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <View style={styles.sourceButton}>
        <IconButton
          icon="open-in-new"
          label={t('feed.detail.openReport', { domain: report.sourceDomain })}
          color="secondaryText"
          size={18}
          onPress={onOpenSource}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  sourceButton: { position: 'absolute', top: 0, right: 0 },
  content: { flexDirection: 'row', paddingHorizontal: spacing.md },
  time: { width: 58, paddingLeft: spacing.xs, paddingTop: ROW_PADDING + 2 },
  longTime: { width: 74 },
  text: {
    flex: 1,
    gap: 2,
    paddingLeft: spacing.sm,
    paddingVertical: ROW_PADDING,
  },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    minHeight: BYLINE_HEIGHT,
    paddingRight: spacing.xl,
  },
  publisher: { flexShrink: 1 },
});
