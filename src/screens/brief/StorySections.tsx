import { memo } from 'react';
import { LabeledGroup } from '../../components/common/GroupLabel';
import { Section } from '../../components/common/Section';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Surface } from '../../components/common/Surface';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { ExpandRow } from '../../components/events/ExpandRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import type { CountryGroup } from '../../domain/brief/groupByCountry';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsBriefComplete } from '../../store/selectors/briefPeriodSelectors';
import { selectIsLoading } from '../../store/selectors/runtimeSelectors';
import type { Brief, BriefPeriodName } from '../../types/brief.types';
import { StoryList } from '../common/StoryList';
import { formatGroupCounts } from './formatSummary';
import { PagedStoryList } from '../common/PagedStoryList';

interface TopStoriesProps {
  brief: Brief;
  areOthersVisible: boolean;
  onToggleOthers(): void;
}

export const TopStories = ({
  brief: { watchedSections, topStories, otherStories },
  areOthersVisible,
  onToggleOthers,
}: TopStoriesProps) => {
  const { t } = useTranslation();
  const countryCodes = new Set(
    otherStories.map(({ lead }) => lead.countryCode),
  );
  countryCodes.delete(null);
  const stories = t('common.moreStories', { count: otherStories.length });
  return (
    <Section
      title={t(
        watchedSections.length > 0 ? 'brief.elsewhere' : 'brief.topStories',
      )}
    >
      <StoryList stories={topStories}>
        {otherStories.length > 0 && (
          <ExpandRow
            label={
              countryCodes.size > 1
                ? t('brief.inCountries', {
                    stories,
                    countryCount: countryCodes.size,
                  })
                : stories
            }
            isExpanded={areOthersVisible}
            onPress={onToggleOthers}
          />
        )}
      </StoryList>
    </Section>
  );
};

export const CountryStories = memo(({ group }: { group: CountryGroup }) => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  const { countryCode, stories } = group;
  return (
    <LabeledGroup
      title={countryCode ? formatCountry(countryCode) : t('brief.noCountry')}
      detail={formatGroupCounts(group, t)}
    >
      <PagedStoryList stories={stories} />
    </LabeledGroup>
  );
});

/** The brief of a period without a story. */
export const NoStories = ({ periodName }: { periodName: BriefPeriodName }) => {
  const { t } = useTranslation();
  const isLoading = useAppSelector(selectIsLoading);
  const isComplete = useAppSelector(state =>
    selectIsBriefComplete(state, periodName),
  );
  if (isLoading && !isComplete) {
    return <EventListSkeleton rowCount={3} />;
  }
  const key = isComplete ? 'nothingNew' : 'notUpdated';
  return (
    <Surface>
      <StatusMessage
        icon={isComplete ? 'check-all' : 'clock-alert-outline'}
        hue={isComplete ? 'green' : 'amber'}
        title={t(`brief.${key}.title`)}
        message={t(`brief.${key}.message`)}
      />
    </Surface>
  );
};
