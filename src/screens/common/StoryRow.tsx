import { memo } from 'react';
import { countPublishers } from '../../domain/stories/publishers';
import type { Story } from '../../types/story.types';
import { EventRow, type EventRowProps } from './EventRow';

interface StoryRowProps extends Omit<
  EventRowProps,
  'event' | 'publisherCount'
> {
  story: Story;
}

/** The lead report of a story, with the number of its publishers. */
export const StoryRow = memo(({ story, ...rowProps }: StoryRowProps) => (
  <EventRow
    {...rowProps}
    event={story.lead}
    publisherCount={countPublishers(story)}
  />
));
