import { memo } from 'react';
import {
  EventSummary,
  type EventSummaryProps,
} from '../../components/events/EventSummary';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectIsEventStale } from '../../store/selectors/sourceSelectors';

export interface EventRowProps extends Omit<
  EventSummaryProps,
  'ageLabel' | 'isStale' | 'onPress'
> {
  /** Defaults to opening Item detail. */
  onPress?(): void;
}

/** An event with its current age and staleness. */
export const EventRow = memo(({ onPress, ...summaryProps }: EventRowProps) => {
  const { id, publishedAt, sourceIds } = summaryProps.event;
  const navigation = useAppNavigation();
  const ageLabel = useTimeLabel(publishedAt, useFormatters().formatAge);
  const isStale = useAppSelector(state =>
    selectIsEventStale(state, { sourceIds }),
  );
  const openDetail = () => navigation.navigate('ItemDetail', { eventId: id });
  return (
    <EventSummary
      {...summaryProps}
      ageLabel={ageLabel}
      isStale={isStale}
      onPress={onPress ?? openDetail}
    />
  );
});
