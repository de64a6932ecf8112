import { useState } from 'react';
import { ExpandRow } from '../../../components/events/ExpandRow';
import { useTranslation } from '../../../contexts/TranslationContext';
import type { Story } from '../../../types/story.types';
import { StoryList } from '../../common/StoryList';

export const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 10;

/** The first few of `stories`, and a row that shows more. */
export const PagedStoryList = ({ stories }: { stories: readonly Story[] }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = stories.length - visibleCount;
  return (
    <StoryList stories={stories.slice(0, visibleCount)}>
      {hiddenCount > 0 && (
        <ExpandRow
          label={t('locations.moreStories', { count: hiddenCount })}
          isExpanded={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </StoryList>
  );
};
