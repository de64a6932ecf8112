import { memo, type ReactNode } from 'react';
import { EventSummary } from '../../components/events/EventSummary';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLabel } from '../../hooks/useTimeLabel';
import { selectIsSourceStale } from '../../store/selectors/sourceSelectors';
import type { WorldEvent } from '../../types/event.types';

interface EventRowProps {
  event: WorldEvent;
  relatedCount?: number;
  leading?: ReactNode;
  leadingLabel?: string;
}

/** An event with its current age and staleness, which opens Item detail. */
export const EventRow = memo(
  ({ event, relatedCount = 0, ...leadingProps }: EventRowProps) => {
    const navigation = useAppNavigation();
    const ageLabel = useTimeLabel(event.publishedAt, useFormatters().formatAge);
    const isStale = useAppSelector(state =>
      selectIsSourceStale(state, event.sourceId),
    );
    return (
      <EventSummary
        {...leadingProps}
        event={event}
        ageLabel={ageLabel}
        relatedCount={relatedCount}
        isStale={isStale}
        onPress={() => navigation.navigate('ItemDetail', { eventId: event.id })}
      />
    );
  },
);
