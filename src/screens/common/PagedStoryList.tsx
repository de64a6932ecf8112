import { useState, type ReactNode } from 'react';
import { ExpandRow } from '../../components/events/ExpandRow';
import { useTranslation } from '../../contexts/TranslationContext';
import type { Story } from '../../types/story.types';
import { StoryList } from './StoryList';

export const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 10;

interface PagedStoryListProps {
  stories: readonly Story[];
  firstPageSize?: number;
  /** Further rows, below the stories. */
  children?: ReactNode;
}

/** The first of `stories`, with a row that shows the next page. A week can hold hundreds for one country. */
export const PagedStoryList = ({
  stories,
  firstPageSize = FIRST_PAGE_SIZE,
  children,
}: PagedStoryListProps) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const hiddenCount = stories.length - visibleCount;
  return (
    <StoryList stories={stories.slice(0, visibleCount)}>
      {hiddenCount > 0 && (
        <ExpandRow
          label={t('common.moreStories', { count: hiddenCount })}
          isExpanded={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </StoryList>
  );
};
