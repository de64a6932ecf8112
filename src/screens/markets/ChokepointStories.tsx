import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Section } from '../../components/common/Section';
import { ExpandRow } from '../../components/events/ExpandRow';
import { EVENT_RETENTION_MS } from '../../config/events';
import { useTranslation } from '../../contexts/TranslationContext';
import { rankByProminence } from '../../domain/stories/prominence';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWindowCoverage } from '../../store/selectors/coverageSelectors';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { selectDevelopingStoryIds } from '../../store/selectors/storySelectors';
import type { Story } from '../../types/story.types';
import { DAY_MS } from '../../utils/time';
import { StoryList } from '../common/StoryList';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { EmptyNews } from './EmptyNews';

const INITIAL_STORY_COUNT = 5;
const PAGE_SIZE = 10;
const HALF_LIFE_MS = 2 * DAY_MS;

/** The week's stories about a chokepoint, the most prominent first. */
export const ChokepointStories = ({ stories }: { stories: Story[] }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_STORY_COUNT);
  const visibleStories = useAppSelector(
    state =>
      rankByProminence(
        stories,
        {
          now: selectNow(state),
          developingStoryIds: selectDevelopingStoryIds(state),
          halfLifeMs: HALF_LIFE_MS,
        },
        visibleCount,
      ),
    shallowEqual,
  );
  const coverage = useAppSelector(
    state => selectWindowCoverage(state, EVENT_RETENTION_MS),
    shallowEqual,
  );
  const hiddenCount = stories.length - visibleStories.length;

  return (
    <Section title={t('shipping.stories.title')}>
      {stories.length === 0 ? (
        <EmptyNews message={t('shipping.stories.empty')} />
      ) : (
        <StoryList stories={visibleStories}>
          {hiddenCount > 0 && (
            <ExpandRow
              label={t('shipping.stories.more', { count: hiddenCount })}
              isExpanded={false}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </StoryList>
      )}
      <CoverageNotice coverage={coverage} />
    </Section>
  );
};
