import { RowGroup } from '../../components/common/RowGroup';
import {
  countRelatedReports,
  type Story,
} from '../../domain/events/groupStories';
import { EventRow } from './EventRow';

/** A few stories in one card. */
export const StoryList = ({ stories }: { stories: readonly Story[] }) => (
  <RowGroup>
    {stories.map(story => (
      <EventRow
        key={story.lead.storyId}
        event={story.lead}
        relatedCount={countRelatedReports(story)}
      />
    ))}
  </RowGroup>
);
