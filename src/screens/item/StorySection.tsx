import { useMemo } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { Surface } from '../../components/common/Surface';
import { useTranslation } from '../../contexts/TranslationContext';
import { isHazard } from '../../domain/events/eventPredicates';
import { buildTimeline } from '../../domain/stories/buildTimeline';
import { countPublishers, getPublisher } from '../../domain/stories/publishers';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { StoryFigures } from './StoryFigures';
import { StoryTimeline } from './StoryTimeline';

interface StorySectionProps {
  story: Story;
  /** The report that the screen shows. */
  event: WorldEvent;
}

/** How widely a story is reported, and its timeline. */
export const StorySection = ({ story, event }: StorySectionProps) => {
  const { t } = useTranslation();
  const entries = useMemo(() => buildTimeline(story), [story]);

  return (
    <>
      <Surface>
        {countPublishers(story) > 1 ? (
          <StoryFigures story={story} />
        ) : (
          <ListRow
            title={t('feed.story.oneSource')}
            subtitle={t(
              isHazard(event)
                ? 'feed.story.oneProvider'
                : 'feed.story.onePublisher',
              {
                publisher: getPublisher(event),
              },
            )}
            symbol={{
              icon: isHazard(event)
                ? 'access-point'
                : 'newspaper-variant-outline',
              hue: 'slate',
            }}
          />
        )}
      </Surface>
      {entries.length > 1 && (
        <Section title={t('feed.timeline.title')}>
          <StoryTimeline entries={entries} event={event} />
        </Section>
      )}
    </>
  );
};
