import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { Section } from '../../components/common/Section';
import { EVENT_RETENTION_MS } from '../../config/events';
import { useTranslation } from '../../contexts/TranslationContext';
import { rankByProminence } from '../../domain/stories/prominence';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectWindowCoverage } from '../../store/selectors/coverageSelectors';
import { selectNow } from '../../store/selectors/runtimeSelectors';
import { selectDevelopingStoryIds } from '../../store/selectors/storySelectors';
import type { Story } from '../../types/story.types';
import { DAY_MS } from '../../utils/time';
import { PagedStoryList } from '../common/PagedStoryList';
import { CoverageNotice } from '../coverage/CoverageNotice';
import { EmptyNews } from './EmptyNews';

const FIRST_PAGE_SIZE = 5;
const HALF_LIFE_MS = 2 * DAY_MS;

/** The week's stories about a chokepoint, the most prominent first. */
export const ChokepointStories = ({ stories }: { stories: Story[] }) => {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const developingStoryIds = useAppSelector(selectDevelopingStoryIds);
  const rankedStories = useMemo(
    () =>
      rankByProminence(stories, {
        now,
        developingStoryIds,
        halfLifeMs: HALF_LIFE_MS,
      }),
    [stories, now, developingStoryIds],
  );
  const coverage = useAppSelector(
    state => selectWindowCoverage(state, EVENT_RETENTION_MS),
    shallowEqual,
  );

  return (
    <Section title={t('shipping.stories.title')}>
      {stories.length === 0 ? (
        <EmptyNews message={t('shipping.stories.empty')} />
      ) : (
        <PagedStoryList
          stories={rankedStories}
          firstPageSize={FIRST_PAGE_SIZE}
        />
      )}
      <CoverageNotice coverage={coverage} />
    </Section>
  );
};
