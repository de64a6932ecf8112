import type { ReactNode } from 'react';
import { RowGroup } from '../../components/common/RowGroup';
import type { Story } from '../../types/story.types';
import { StoryRow } from './StoryRow';

interface StoryListProps {
  stories: readonly Story[];
  /** Further rows, below the stories. */
  children?: ReactNode;
}

/** A few stories in one card. The list is not virtualized. */
export const StoryList = ({ stories, children }: StoryListProps) => (
  <RowGroup>
    {stories.map(story => (
      <StoryRow key={story.id} story={story} />
    ))}
    {children}
  </RowGroup>
);
