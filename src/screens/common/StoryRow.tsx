import { memo } from 'react';
import { isMinorEarthquake } from '../../domain/events/eventPredicates';
import { countPublishers } from '../../domain/stories/publishers';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { EventRow, type EventRowProps } from './EventRow';

interface StoryRowProps extends Omit<
  EventRowProps,
  'event' | 'publisherCount' | 'nearbyCount'
> {
  story: Story;
  /** The report to show. Defaults to the story's lead. */
  event?: WorldEvent;
}

/** A report, with the number of its story's publishers. */
export const StoryRow = memo(
  ({ story, event = story.lead, ...rowProps }: StoryRowProps) => (
    <EventRow
      {...rowProps}
      event={event}
      publisherCount={countPublishers(story)}
      nearbyCount={
        isMinorEarthquake(event)
          ? story.reports.filter(isMinorEarthquake).length - 1
          : 0
      }
    />
  ),
);
